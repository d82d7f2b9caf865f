import { countOf, formatClock, NO_VALUE } from '@rtd/core/channels/numbers';
import type { NextStop } from '@rtd/core/pit/raceStatus';
import { countdownMs } from '@rtd/core/pit/stop';
import { compact } from 'es-toolkit';
import { SegmentBar } from '../../ui/SegmentBar';
import { Text } from '../../ui/Text';
import { Figure, FigurePanel } from '../../wall/Figure';
import { formatRange, NOT_ENOUGH_DATA } from '../wording';
import type { RaceTileProps } from './tile';

const REASONS = { fuel: 'For fuel', stint: 'Stint limit' };

function whenOf({ opens, closes }: NextStop, nowMs: number) {
  if (opens && opens.atMs > nowMs) return `opens in ${Math.ceil((opens.atMs - nowMs) / 60_000)} min`;
  const minutes = Math.floor((closes.atMs - nowMs) / 60_000);
  return minutes > 0 ? `within ${minutes} min` : 'now';
}

/** The window for the next stop, or the stop that is running. */
export function NextStopTile({ status, nowMs, style }: RaceTileProps) {
  const { stop, nextStop, stopsToGo, nextDriver, drivers } = status;
  if (stop) {
    const laneMs = Math.max(0, nowMs - stop.startMs);
    const leaveInMs = countdownMs(stop.leaveAtMs ?? NaN, nowMs);
    const targetMs = stop.confirmed ? stop.targetMs : null;
    return (
      <FigurePanel
        title={stop.confirmed ? 'In the pits' : 'Slow or stopped'}
        note={!targetMs ? '' : leaveInMs > 0 ? `leave in ${formatClock(leaveInMs)}` : 'leave now'}
        footer={
          targetMs ? (
            <SegmentBar fraction={laneMs / targetMs} tone={leaveInMs > 0 ? 'accent' : 'good'} />
          ) : (
            <Text kind="small">{stop.confirmed ? 'No target set' : 'Not confirmed as a pit stop'}</Text>
          )
        }
        style={style}
      >
        <Figure
          text={formatClock(laneMs)}
          after={targetMs ? `of ${formatClock(targetMs)}` : ''}
          tone={stop.confirmed ? 'accent' : 'warn'}
        />
      </FigurePanel>
    );
  }

  const facts = compact([
    nextStop && REASONS[nextStop.reason],
    stopsToGo && `${countOf(stopsToGo, 'stop')} to go`,
    nextStop && nextDriver && drivers.length > 1 && `${nextDriver} is next`,
  ]);
  const footer = stopsToGo === 0 ? 'No stop is needed to reach the flag' : facts.join(' · ') || NOT_ENOUGH_DATA;
  return (
    <FigurePanel
      title="Next stop"
      note={nextStop ? whenOf(nextStop, nowMs) : ''}
      footer={<Text kind="small">{footer}</Text>}
      style={style}
    >
      {nextStop ? (
        <Figure
          before={nextStop.opens ? 'Lap' : 'By lap'}
          text={formatRange((nextStop.opens ?? nextStop.closes).lap, nextStop.closes.lap)}
        />
      ) : (
        <Figure text={stopsToGo === 0 ? 'None' : NO_VALUE} />
      )}
    </FigurePanel>
  );
}
