import { loggerTrackOf } from '@rtd/core/logger/loggerTrack';
import { objectIn, type Json, type JsonObject } from '@rtd/core/setup/json';
import { ownTracks } from '@rtd/core/tracks/library';
import type { Track } from '@rtd/core/tracks/track';
import { keepPreviousData } from '@tanstack/react-query';
import { groupBy } from 'es-toolkit';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { useState } from 'react';
import { useCockpit } from '../../state/contexts';
import { useStored, writesToShelf } from '../../state/stored';
import { TrackPicker } from '../../tracks/library/TrackPicker';
import { Button } from '../../ui/Button';
import { useIsReadOnly } from '../opened/useOpenSetup';

/** The logger keeps no names, so its tracks are looked up by the IDs that this app gave them. */
export function useKnownTracks(held: JsonObject[]) {
  const { tracks } = useCockpit();
  const ids = held.map(({ id }) => id);
  const { data = [] } = useStored({
    queryKey: ['tracksOnLogger', ids],
    follows: writesToShelf(ownTracks),
    placeholderData: keepPreviousData,
    async read() {
      const found = (await tracks.list()).filter((track) => ids.includes(loggerTrackOf(track).id));
      // Layouts with the same points are one track to the logger, so only their venue can be named.
      const named = Object.values(groupBy(found, (track) => loggerTrackOf(track).id)).map((alike) =>
        alike.length === 1 ? alike[0] : { ...(alike.find(({ primary }) => primary) ?? alike[0]), layout: undefined },
      );
      return Promise.all(named.map(tracks.withOutline));
    },
  });
  return new Map<Json, Track>(data.map((track) => [loggerTrackOf(track).id, track]));
}

export function PickTrack({ label, onPick }: { label: string; onPick(track: JsonObject): unknown }) {
  const [isPicking, setPicking] = useState(false);
  return (
    <>
      <Button label={label} icon={MapPinned} disabled={useIsReadOnly()} onPress={() => setPicking(true)} />
      {isPicking && (
        <TrackPicker onPick={(track) => onPick(objectIn(loggerTrackOf(track)))} onClose={() => setPicking(false)} />
      )}
    </>
  );
}
