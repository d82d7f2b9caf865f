import { formatDelta } from '@rtd/core/channels/numbers';
import { PIT_CHANNELS } from '@rtd/core/race/channels';
import { rivalLaps } from '@rtd/core/sessions/rivals';
import { TIMING_CHANNELS } from '@rtd/core/timing/channels';
import { bestLap } from '@rtd/core/timing/laps/bests';
import { decimalsOf, scoredMs } from '@rtd/core/timing/laps/lap';
import { gapTone } from '@rtd/core/timing/timeChannels';
import { DigitalFace } from '../../../instruments/DigitalFace';
import { Caption } from '../../../instruments/Tile';
import { isOfficial, OfficialAge } from '../../../official/OfficialAge';
import { useLive } from '../../../state/live';
import type { FaceProps, GaugeKind } from './kind';
import { Peak } from './Peak';

const WITHOUT_PEAKS = new Set(
  [...Object.values(TIMING_CHANNELS), ...Object.values(PIT_CHANNELS)].map(({ name }) => name),
);

/** The best lap says which it was, and the last lap how it compares. */
function Aside(props: FaceProps) {
  const { name } = props.meter.channel;
  const laps = useLive((state) => state.timing.laps);
  const driverId = useLive((state) => state.timing.driverId);
  if (isOfficial(name)) return <OfficialAge name={name} />;
  if (!WITHOUT_PEAKS.has(name)) return <Peak {...props} />;
  const [last, showsBest] = [laps.at(-1), name === TIMING_CHANNELS.best.name];
  const best = last && bestLap(rivalLaps(showsBest ? { ...last, driverId } : last, laps));
  if (best && showsBest) return <Caption size={13}>{`Lap ${best.number}`}</Caption>;
  if (!best || name !== TIMING_CHANNELS.last.name) return null;
  const gapMs = scoredMs(last) - scoredMs(best);
  return (
    <Caption size={14} tone={last === best ? 'best' : gapTone(gapMs)}>
      {last === best ? 'Best' : formatDelta(gapMs, decimalsOf([last, best], 2))}
    </Caption>
  );
}

export const digital: GaugeKind = {
  title: 'Digital',
  Face: DigitalFace,
  Aside,
  fields: ['channel', 'range', 'rounding', 'limits'],
};
