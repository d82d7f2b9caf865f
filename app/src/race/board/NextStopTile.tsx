import { countOf, formatClock, NO_VALUE } from '@rtd/core/channels/numbers';
import type { NextStop } from '@rtd/core/race/raceStatus';
import { withSign } from '@rtd/core/race/stops/accuracy';
import { countdownMs } from '@rtd/core/race/stops/stop';
import { compact } from 'es-toolkit';
import { Figure, FigurePanel } from '../../instruments/Figure';
import { SegmentBar } from '../../ui/SegmentBar';
import { Text } from '../../ui/Text';
import { formatRange, NOT_ENOUGH_DATA } from '../terms/wording';
import type { RaceTileProps } from './tile';

const REASONS = { fuel: 'For fuel', stint: 'Stint limit', plan: 'As planned' };

function whenOf({ opens, closes }: NextStop, nowMs: number) {
  if (opens && opens.atMs > nowMs) return `opens in ${Math.ceil((opens.atMs - nowMs) / 60_000)} min`;
  const minutes = Math.floor((closes.atMs - nowMs) / 60_000);
  return minutes > 0 ? `within ${minutes} min` : 'now';
}

/** The window for the next stop, or the stop that is running. */
export function NextStopTile({ status, nowMs, style }: RaceTileProps) {
  const { stop, nextStop, stopsToGo, nextDriver, drivers, finishMs, breaksRule } = status;
  if (stop) return <RunningStopTile {...{ stop, nowMs, style }} />;

  const facts = compact([
    breaksRule ? 'The plan breaks a rule' : nextStop && REASONS[nextStop.reason],
    stopsToGo && `${countOf(stopsToGo, 'stop')} to go`,
    nextStop && nextDriver && drivers.length > 1 && `${nextDriver} is next`,
  ]);
  const noStop = finishMs === null ? 'No stop is needed to reach the flag' : 'The race is over';
  const footer = (stopsToGo === 0 && !breaksRule) || finishMs !== null ? noStop : facts.join(' · ') || NOT_ENOUGH_DATA;
  return (
    <FigurePanel
      title="Next stop"
      note={nextStop ? whenOf(nextStop, nowMs) : ''}
      footer={
        <Text kind="small" tone={breaksRule ? 'warn' : undefined}>
          {footer}
        </Text>
      }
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

type RunningStopTileProps = Omit<RaceTileProps, 'status'> & { stop: NonNullable<RaceTileProps['status']['stop']> };

/** The crew releases the car, so a timed stop leads with its countdown. */
function RunningStopTile({ stop, nowMs, style }: RunningStopTileProps) {
  const { confirmed, targetMs } = stop;
  const laneMs = Math.max(0, nowMs - stop.startMs);
  const inLane = withSign(stop.accuracy, formatClock(laneMs));
  if (!confirmed || !targetMs) {
    return (
      <FigurePanel
        title={confirmed ? 'In the pits' : 'Slow or stopped'}
        footer={<Text kind="small">{confirmed ? 'No required time set' : 'Not confirmed as a pit stop'}</Text>}
        style={style}
      >
        <Figure text={inLane} tone={confirmed ? 'accent' : 'warn'} />
      </FigurePanel>
    );
  }

  const leaveInMs = countdownMs(stop.leaveAtMs ?? NaN, nowMs);
  const tone = leaveInMs > 0 ? 'accent' : 'good';
  return (
    <FigurePanel
      title="In the pits"
      note={`${inLane} of ${formatClock(targetMs)}`}
      footer={<SegmentBar fraction={laneMs / targetMs} tone={tone} />}
      style={style}
    >
      {leaveInMs > 0 ? (
        <Figure before="Leave in" text={formatClock(leaveInMs)} tone={tone} />
      ) : (
        <Figure before="Leave now" text="GO" tone={tone} />
      )}
    </FigurePanel>
  );
}
