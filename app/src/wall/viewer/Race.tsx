import { NO_RACE } from '@rtd/core/race/raceStatus';
import type { ComponentType } from 'react';
import { StintTimeline } from '../../race/board/StintTimeline';
import type { RaceTileProps } from '../../race/board/tile';
import { useLive, useLiveEvery } from '../../state/live';
import type { CarPanelProps } from './context';
import { clockOfCar, stateOf } from './wallState';

/** Runs one of the Race screen's parts on the car's clock, which goes on when the car falls silent. */
export function RacePart({ as: Part, car, style }: CarPanelProps & { as: ComponentType<RaceTileProps> }) {
  const { status } = useLive(stateOf(car));
  return <Part status={status ?? NO_RACE} nowMs={useLive(clockOfCar(car))} style={style} />;
}

export function Stints({ car, style }: CarPanelProps) {
  const { status, record } = useLive(stateOf(car));
  const nowMs = useLiveEvery(1000, clockOfCar(car));
  if (!status || Number.isNaN(nowMs)) return null;
  // On a poor link the record arrives long after the status has said that a stop is over.
  const stops = record.stops.filter(({ endMs }) => endMs !== null || status.stop);
  return <StintTimeline {...status} stops={stops} laps={record.laps} nowMs={nowMs} isLive style={style} />;
}
