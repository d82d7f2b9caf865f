import { problemOf, type LinkProblem } from '@rtd/core/links/problems';
import { untilAborted, within } from '@rtd/core/links/signals';
import type { SearchingTransport, Sighting } from '@rtd/core/links/transport';
import type { Wanted } from '@rtd/core/links/wanted';
import { sortBy } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { useServices } from '../state/contexts';

const LOOK_AGAIN_MS = 2000;

/** Those of the wanted kind come first, and otherwise rows stay where they appeared, so that none moves under a finger. */
function withSighting(sightings: Sighting[], sighting: Sighting) {
  const others = sightings.filter(({ address }) => address !== sighting.address);
  const seen = sightings.find(({ address }) => address === sighting.address);
  const isNews = !seen || (sighting.isWanted && !seen.isWanted) || (seen.isGuess && !sighting.isGuess);
  return isNews ? sortBy([...others, sighting], [({ isWanted }) => !isWanted]) : sightings;
}

/** Looks for devices for as long as it is mounted. */
export function useSightings(transport: SearchingTransport, wanted: Wanted) {
  const { clock } = useServices();
  const [sightings, setSightings] = useState<Sighting[]>([]);
  const [problem, setProblem] = useState<LinkProblem | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    async function keepLooking() {
      while (!signal.aborted) {
        const stopTimer = clock.after(LOOK_AGAIN_MS / 4, () => setProblem(null));
        const scan = transport.scan((sighting) => setSightings((seen) => withSighting(seen, sighting)), signal, wanted);
        setProblem(await scan.then(() => null, problemOf));
        stopTimer();
        await within(clock, LOOK_AGAIN_MS, signal, untilAborted);
      }
    }
    void keepLooking();
    return () => controller.abort();
  }, [transport, wanted, clock]);

  return { sightings, problem };
}
