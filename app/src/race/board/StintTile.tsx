import { formatClock } from '@rtd/core/channels/numbers';
import { lengthMs } from '@rtd/core/race/stops/stop';
import { compact } from 'es-toolkit';
import { Figure, FigurePanel } from '../../instruments/Figure';
import { SegmentBar } from '../../ui/SegmentBar';
import { Text } from '../../ui/Text';
import { stintTone } from '../terms/wording';
import type { RaceTileProps } from './tile';

export function StintTile({ status, nowMs, style }: RaceTileProps) {
  const { stints, stintLimitMs, stintWarningMs, nextDriver, finishMs } = status;
  const last = stints.at(-1);
  // A driver who has got in has a stint that begins at pit exit.
  const stint =
    last?.endMs && finishMs === null
      ? { number: last.number + 1, driver: nextDriver, startMs: nowMs, endMs: null }
      : last;
  const drivenMs = stint ? Math.max(0, lengthMs(stint, nowMs)) : NaN;
  const leftMs = (stintLimitMs ?? NaN) - drivenMs;
  const tone = finishMs === null ? stintTone(leftMs, stintWarningMs) : undefined;
  const toLimit = `${formatClock(Math.abs(leftMs))} ${leftMs > 0 ? 'to' : 'over the'} limit`;
  return (
    <FigurePanel
      title={stint ? compact([`Stint ${stint.number}`, stint.driver]).join(' · ') : 'Stint'}
      note={finishMs !== null ? 'Finished' : Number.isNaN(leftMs) ? '' : toLimit}
      footer={
        stintLimitMs ? (
          <SegmentBar fraction={drivenMs / stintLimitMs} tone={tone} />
        ) : (
          <Text kind="small">No limit set</Text>
        )
      }
      style={style}
    >
      <Figure text={formatClock(drivenMs)} tone={tone} />
    </FigurePanel>
  );
}
