import { NO_RACE } from '@rtd/core/race/raceStatus';
import type { ComponentType } from 'react';
import { StintTimeline } from '../../race/board/StintTimeline';
import type { RaceTileProps } from '../../race/board/tile';
import { useWatched } from '../../state/useWatched';
import { usePolled } from '../../ui/usePolled';
import type { CarPanelProps } from './context';

/** Runs one of the Race screen's parts on the car's clock, which goes on when the car falls silent. */
export function RacePart({ as: Part, car, style }: CarPanelProps & { as: ComponentType<RaceTileProps> }) {
  const { status } = useWatched(car.state);
  return <Part status={status ?? NO_RACE} nowMs={usePolled(car.nowMs)} style={style} />;
}

export function Stints({ car }: CarPanelProps) {
  const { status, records } = useWatched(car.state);
  const nowMs = usePolled(car.nowMs, 1000);
  if (!status || Number.isNaN(nowMs)) return null;
  // On a poor link the records arrive long after the status has said that a stop is over.
  const stops = records.stops.filter(({ endMs }) => endMs !== null || status.stop);
  return <StintTimeline {...status} stops={stops} laps={records.laps} nowMs={nowMs} isLive />;
}
