import { countOf, formatClock } from '@rtd/core/channels/numbers';
import { raceLaps, raceStops, type RaceSpan } from '@rtd/core/race/greenToFlag';
import type { Stint } from '@rtd/core/race/raceStatus';
import { lapsIn } from '@rtd/core/race/stints';
import { withSign } from '@rtd/core/race/stops/accuracy';
import { lengthMs, type PitStop } from '@rtd/core/race/stops/stop';
import { bestLap } from '@rtd/core/timing/laps/bests';
import { formatTimeOf, type Lap } from '@rtd/core/timing/laps/lap';
import { clamp, compact, range } from 'es-toolkit';
import { memo, useMemo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Slant } from '../../ui/Chip';
import { mix } from '../../ui/colour';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { SLANT_DEG, space } from '../../ui/tokens';
import { useSize } from '../../ui/useSize';

const BAR = { top: 20, height: 44 };
const LEAN = BAR.height * Math.tan((SLANT_DEG * Math.PI) / 180);
const LABEL_WIDTH = 56;
const MOST_TICKS = 8;
const TICKS_MIN = [1, 2, 5, 10, 15, 30, 60, 120, 240, 360, 720];

interface StintTimelineProps extends RaceSpan {
  stints: readonly Stint[];
  plan?: readonly Stint[];
  stops: readonly PitStop[];
  laps: readonly Lap[];
  /** The end of the session, unless it `isLive`. */
  nowMs: number;
  isLive?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Stints driven and planned, with the stops above them. Nothing before the first stint. */
export function StintTimeline(props: StintTimelineProps) {
  const { stints, plan = [], stops, race, finishMs, nowMs, isLive, style } = props;
  const laps = useMemo(() => raceLaps(props.laps, { race, finishMs }), [props.laps, race, finishMs]);
  const theme = useTheme();
  const [size, onLayout] = useSize();
  if (stints.length === 0) return null;

  const fromMs = stints[0].startMs;
  const spanMs =
    Math.max(isLive ? Math.max(finishMs ?? nowMs, race?.endMs ?? 0) : (stints.at(-1)?.endMs ?? nowMs), fromMs + 1) -
    fromMs;
  const width = Math.max(LABEL_WIDTH, (size?.width ?? 0) - LEAN);
  const xOf = (atMs: number | null) => Math.round((width * ((atMs ?? nowMs) - fromMs)) / spanMs);
  const labelAt = (x: number) => clamp(x - LABEL_WIDTH / 2, -LABEL_WIDTH / 3, width - LABEL_WIDTH / 2);

  const leastTickMin = spanMs / 60_000 / Math.min(MOST_TICKS, width / (1.3 * LABEL_WIDTH));
  const tickMin = TICKS_MIN.find((minutes) => minutes >= leastTickMin) ?? 1440 * Math.ceil(leastTickMin / 1440);
  const untilMs = isLive ? (plan[0]?.startMs ?? nowMs) : nowMs;
  const made = raceStops(stops, props).filter(({ confirmed, startMs }) => confirmed && startMs >= fromMs);
  const hasRoom = (index: number) =>
    index === 0 || xOf(made[index].startMs) - xOf(made[index - 1].startMs) > 0.7 * LABEL_WIDTH;

  return (
    <Panel
      role="group"
      aria-label="Stint timeline"
      title={plan.length > 0 ? 'Stint plan' : 'Stints and stops'}
      gap={0}
      style={style}
    >
      <View onLayout={onLayout} style={styles.chart}>
        {untilMs > nowMs && (
          <View style={[styles.band, { left: xOf(nowMs), width: Math.max(0, xOf(untilMs) - xOf(nowMs) - 2) + LEAN }]}>
            <Slant colour={mix(theme.surface, theme.accent, 0.2)} />
          </View>
        )}
        {[...stints, ...plan].map((stint, index) => (
          <Block
            key={index}
            {...{ stint, laps }}
            look={index >= stints.length ? 'planned' : stint.endMs === null ? 'running' : 'driven'}
            left={xOf(stint.startMs)}
            width={Math.max(2, xOf(stint.endMs) - xOf(stint.startMs) - 2) + LEAN}
          />
        ))}
        {made.map((stop, index) => (
          <View key={stop.id} style={StyleSheet.absoluteFill}>
            <View
              style={[
                styles.band,
                { left: xOf(stop.startMs) - 1, width: Math.max(2, xOf(stop.endMs) - xOf(stop.startMs)) + LEAN },
              ]}
            >
              <Slant colour={theme.warn} />
            </View>
            {hasRoom(index) && (
              <Text
                kind="small"
                allowFontScaling={false}
                style={[styles.label, { left: labelAt((xOf(stop.startMs) + xOf(stop.endMs)) / 2 + LEAN) }]}
              >
                {withSign(stop.accuracy, formatClock(lengthMs(stop, nowMs)))}
              </Text>
            )}
          </View>
        ))}
        {isLive && race && finishMs === null && (
          <View style={[styles.now, { left: xOf(nowMs) + LEAN / 2 - 1, backgroundColor: theme.text }]} />
        )}
        {range(0, spanMs / 60_000 + 1e-6, tickMin).map((minutes) => (
          <Text
            key={minutes}
            aria-hidden
            kind="small"
            allowFontScaling={false}
            style={[styles.label, { bottom: 0, left: labelAt(xOf(fromMs + minutes * 60_000)) }]}
          >
            {minutes === 0 ? '0' : tickMin >= 30 && minutes >= 60 ? `${minutes / 60} h` : `${minutes} min`}
          </Text>
        ))}
      </View>
    </Panel>
  );
}

const LOOKS = {
  driven: { ground: 'line', ink: 'text', note: 'muted' },
  running: { ground: 'accent', ink: 'bg', note: 'bg' },
  planned: { ground: 'raised', ink: 'muted', note: 'muted' },
} as const;

interface BlockProps {
  stint: Stint;
  laps: readonly Lap[];
  look: keyof typeof LOOKS;
  left: number;
  width: number;
}

const Block = memo(function Block({ stint, laps, look, left, width }: BlockProps) {
  const { ground, ink, note } = LOOKS[look];
  const driven = lapsIn(stint, laps);
  const best = width > 170 && bestLap(driven);
  const name = stint.driver ?? `Stint ${stint.number}`;
  const facts = compact([
    driven.length && countOf(driven.length, 'lap'),
    best && `best ${formatTimeOf(best, best.timeMs, 2)}`,
  ]).join(' · ');
  const isNarrow = width < 76;
  const shortName = stint.driver ? (name.length <= (width - LEAN) / 10 ? name : [...name][0]) : stint.number;
  return (
    <View style={[styles.block, isNarrow && styles.narrow, { left, width }]}>
      <Slant colour={useTheme()[ground]} />
      <Text kind="strong" tone={ink} numberOfLines={1} allowFontScaling={false}>
        {!isNarrow ? name : width > 24 && shortName}
      </Text>
      {!isNarrow && (
        <Text kind="small" tone={note} numberOfLines={1} allowFontScaling={false} style={styles.facts}>
          {look === 'planned' ? 'planned' : facts}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  chart: { height: BAR.top + BAR.height + 22 },
  block: { position: 'absolute', ...BAR, justifyContent: 'center', paddingHorizontal: LEAN + space.xs },
  narrow: { alignItems: 'center', paddingHorizontal: 0 },
  facts: { marginTop: -space.xs },
  band: { position: 'absolute', ...BAR },
  label: { position: 'absolute', width: LABEL_WIDTH, textAlign: 'center' },
  now: {
    position: 'absolute',
    top: BAR.top - 3,
    height: BAR.height + 6,
    width: 2,
    transform: [{ rotate: `${SLANT_DEG}deg` }],
  },
});
