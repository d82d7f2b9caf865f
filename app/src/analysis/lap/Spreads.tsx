import { dotsOf } from '@rtd/core/analysis/chart/dots';
import { shownSeriesOf } from '@rtd/core/analysis/chart/strips';
import { leftOf, topOf, type Frame } from '@rtd/core/analysis/chart/thinning';
import { histogramChannel, scatterAcross, scatterUp } from '@rtd/core/analysis/choices';
import type { Overlay } from '@rtd/core/analysis/comparison';
import { axesOf } from '@rtd/core/analysis/mounting';
import { extentOf, type Series } from '@rtd/core/analysis/series';
import { histogramOf } from '@rtd/core/analysis/spread';
import type { Channel } from '@rtd/core/channels/channel';
import { displayOf } from '@rtd/core/channels/display';
import { formatNumber } from '@rtd/core/channels/numbers';
import { padded, ticksOf } from '@rtd/core/channels/scale';
import { compact } from 'es-toolkit';
import { ScrollView, StyleSheet } from 'react-native';
import { Circle, Rect } from 'react-native-svg';
import { Filled } from '../../charts/marks';
import { XyChart } from '../../charts/XyChart';
import { useUnits } from '../../state/preferences';
import { Loaded } from '../../ui/Loaded';
import { Panel } from '../../ui/Panel';
import { Select } from '../../ui/Select';
import { Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { useChannelChoice } from '../chart/ChannelChoice';
import { useGrip, useOverlays } from '../chart/queries';
import { useScene } from '../chart/scene';
import { useSlotTones } from '../chart/slots';

/** For each lap compared: what goes across, and what goes up. */
type Pairs = (readonly [Series, Series] | null)[];

const EMPTY = { x: new Float64Array(), y: new Float64Array() };

/** Histogram, scatter and g-g. */
export function Spreads() {
  return (
    <ScrollView nestedScrollEnabled tabIndex={0} contentContainerStyle={styles.all}>
      <ScatterPanel />
      <GripPanel />
      <HistogramPanel />
    </ScrollView>
  );
}

const useUnitsOf = (channel?: Channel) => displayOf(channel ?? { units: '', precision: 0 }, useUnits()).units;

function HistogramPanel() {
  const { chosen, single } = useChannelChoice(histogramChannel, useScene().channels);
  const units = useUnitsOf(chosen[0]);
  return (
    <Panel
      title="Histogram"
      aside={<Text kind="small">Share of the time{units && `, by ${units}`}</Text>}
      style={styles.panel}
    >
      <Select label="Histogram of" hideLabel {...single} />
      <Loaded query={useOverlays(chosen)} what="the histogram">
        {({ overlays: [overlay] }) => overlay && <Bars overlay={overlay} />}
      </Loaded>
    </Panel>
  );
}

function Bars({ overlay }: { overlay: Overlay }) {
  const theme = useTheme();
  const tones = useSlotTones();
  const units = useUnits();
  const all = shownSeriesOf(overlay, units).map((series) => series ?? EMPTY);
  const histogram = histogramOf(all, 10 ** -displayOf(overlay.channel, units).precision);
  if (!histogram) return <Text tone="muted">This channel has no values here.</Text>;
  const { from, binSize, shares } = histogram;
  const bins = shares[0].length;
  return (
    <XyChart
      label={`Histogram of ${overlay.channel.name}`}
      across={{ from, to: from + bins * binSize }}
      up={{ from: 0, to: 105 * extentOf(...shares).to }}
      formatUp={(percent, decimals) => `${formatNumber(percent, decimals)}%`}
    >
      {(frame) => {
        const pitch = frame.width / bins;
        const width = (0.84 * pitch) / shares.length;
        return shares.map((ofLap, slot) =>
          ofLap.map((share, bin) => {
            const y = topOf(100 * share, frame);
            const x = (bin + 0.08) * pitch + slot * width;
            return <Rect key={bin} {...{ x, y, width }} height={frame.height - y} fill={theme[tones[slot]]} />;
          }),
        );
      }}
    </XyChart>
  );
}

function usePairs() {
  const units = useUnits();
  return (overlays: Overlay[]): Pairs => {
    const [across = [], up = []] = overlays.map((overlay) => shownSeriesOf(overlay, units));
    return across.map((series, slot) => (series && up[slot] ? [series, up[slot]] : null));
  };
}

function Dots({ pairs, frame }: { pairs: Pairs; frame: Frame }) {
  const theme = useTheme();
  const tones = useSlotTones();
  return pairs
    .map(
      (pair, slot) =>
        pair && (
          <Filled key={slot} path={dotsOf(...pair, frame)} colour={theme[tones[slot]]} opacity={slot ? 0.45 : 0.85} />
        ),
    )
    .reverse();
}

const extentIn = (pairs: Pairs, side: 0 | 1) => extentOf(...compact(pairs).map((pair) => pair[side].y));

function ScatterPanel() {
  const { channels } = useScene();
  const across = useChannelChoice(scatterAcross, channels);
  const up = useChannelChoice(scatterUp, channels);
  const pairsOf = usePairs();
  const units = [useUnitsOf(up.chosen[0]), useUnitsOf(across.chosen[0])];
  return (
    <Panel
      title="Scatter"
      aside={units.every(Boolean) && <Text kind="small">{units.join(' against ')}</Text>}
      style={styles.panel}
    >
      <Row>
        <Select label="Up" hideLabel fill {...up.single} />
        <Text tone="muted">against</Text>
        <Select label="Across" hideLabel fill {...across.single} />
      </Row>
      <Loaded query={useOverlays([...across.chosen, ...up.chosen])} what="the scatter">
        {({ overlays }) => {
          const pairs = pairsOf(overlays);
          return (
            <XyChart label="Scatter" across={padded(extentIn(pairs, 0))} up={padded(extentIn(pairs, 1))}>
              {(frame) => <Dots pairs={pairs} frame={frame} />}
            </XyChart>
          );
        }}
      </Loaded>
    </Panel>
  );
}

function GripPanel() {
  const query = useGrip();
  const sources = compact(query.data ?? []).map(({ source }) => source);
  const from = sources.includes('gps') ? (sources.includes('sensor') ? 'Partly from GPS. ' : 'From GPS. ') : '';
  return (
    <Panel
      title="g-g"
      aside={sources.length > 0 && <Text kind="small">{`${from}Braking is down`}</Text>}
      style={styles.panel}
    >
      <Loaded query={query} what="the g-g diagram">
        {(laps) => <GripCircle pairs={laps.map((lap) => lap?.grip ?? null)} />}
      </Loaded>
    </Panel>
  );
}

const UNKNOWN_AXES =
  'GPS does not show which way the accelerometer points. Say which channel is lateral and which longitudinal, in Channels.';

function GripCircle({ pairs }: { pairs: Pairs }) {
  const { line } = useTheme();
  const { from, to } = extentOf(...compact(pairs).flatMap((pair) => pair.map(({ y }) => y)));
  const hasSensor = axesOf(useScene().channels).length > 0;
  if (from > to)
    return <Text tone="muted">{hasSensor ? UNKNOWN_AXES : 'This needs an accelerometer, or laps with GPS.'}</Text>;
  const reach = 1.05 * Math.max(-from, to, 1);
  const scale = { from: -reach, to: reach };
  const rings = ticksOf({ from: 0, to: reach }, 4).values;
  return (
    <XyChart label="g-g diagram" across={scale} up={scale} isSquare>
      {(frame) => (
        <>
          {rings.map((g) => (
            <Circle
              key={g}
              cx={frame.width / 2}
              cy={frame.height / 2}
              r={leftOf(g, frame) - frame.width / 2}
              stroke={line}
              fill="none"
            />
          ))}
          <Dots pairs={pairs} frame={frame} />
        </>
      )}
    </XyChart>
  );
}

const styles = StyleSheet.create({
  all: { flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'stretch', gap: space.s },
  panel: { flexGrow: 1, flexShrink: 1, flexBasis: 340, minHeight: 280 },
});
