import { onMeaning } from '@rtd/core/dash/bindings';
import { standingsOf } from '@rtd/core/timing/laps/standings';
import { use, useMemo } from 'react';
import { SourcesContext } from '../../../instruments/Instruments';
import { Remark } from '../../../instruments/Tile';
import { useLive } from '../../../state/live';
import { CarMarker, TrackOutline } from '../../../tracks/outline/TrackOutline';
import { useCarPlace } from '../../../tracks/outline/useCarPlace';
import type { GaugeKind } from './kind';

function Car() {
  const place = useCarPlace();
  return place && <CarMarker place={place} />;
}

function Face() {
  const { hidesTimes } = use(SourcesContext)!;
  const { track, laps, currentLap, driver } = useLive((state) => state.timing);
  const sectorRanks = useMemo(
    () => (currentLap && !hidesTimes ? standingsOf(laps).sectorRanks({ ...currentLap, driver }) : undefined),
    [laps, currentLap, driver, hidesTimes],
  );
  if (!track) return <Remark>No track found yet</Remark>;
  return (
    <TrackOutline track={track} sectorRanks={sectorRanks}>
      <Car />
    </TrackOutline>
  );
}

export const map: GaugeKind = {
  title: 'Track map',
  Face,
  isPicture: true,
  label: 'Track',
  fields: [],
  start: (channels, choice) => onMeaning('latitude', channels, choice),
};
