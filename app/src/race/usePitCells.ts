import { formatClock } from '@rtd/core/channels/numbers';
import { PIT_CHANNELS } from '@rtd/core/race/channels';
import { compact } from 'es-toolkit';
import { useLive } from '../state/live';
import type { Tone } from '../ui/tokens';
import { useLastStopTime } from './terms/useLastStopTime';
import { stintTone } from './terms/wording';

const FUEL_QUESTION = { label: 'Fuel added', text: '?', tone: 'warn' } as const;

/** For the bottom bar, the most important first. While a stop runs, `PitBar` takes the bar's place. */
export function usePitCells(): { label: string; text: string; tone?: Tone }[] {
  const isRacing = useLive(({ race }) => race.race !== null || race.stintLimitMs !== null);
  const asksForFuel = useLive(({ race }) => race.fuel.question !== null);
  const tone = useLive(({ latest, race }) =>
    stintTone(latest[PIT_CHANNELS.stintLeft.name] ?? NaN, race.stintWarningMs),
  );
  const text = useLive(({ latest }) => formatClock(latest[PIT_CHANNELS.stint.name] ?? NaN));
  const [lastStop, stint] = [
    { label: 'Last pit', text: useLastStopTime() },
    { label: 'Stint', text, tone },
  ];
  return compact([tone && stint, asksForFuel && FUEL_QUESTION, lastStop, isRacing && !tone && stint]);
}
