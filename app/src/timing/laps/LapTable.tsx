import { formatDelta, formatLapTime, formatSplit } from '@rtd/core/channels/numbers';
import { rivalLaps } from '@rtd/core/sessions/rivals';
import { bestLap, theoreticalBest } from '@rtd/core/timing/laps/bests';
import { decimalsOf, lapWord, scoredMs, type Lap } from '@rtd/core/timing/laps/lap';
import { cumulativeMs, standingsOf } from '@rtd/core/timing/laps/standings';
import { compact, range } from 'es-toolkit';
import { useMemo } from 'react';
import { FlatList, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Divider, Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { space, touch } from '../../ui/tokens';
import { columns, LapRow, WIDTHS } from './LapRow';

export const SPLIT_VIEWS = [
  { value: 'each', label: 'Each' },
  { value: 'cumulative', label: 'Cumulative' },
] as const;

export type SplitView = (typeof SPLIT_VIEWS)[number]['value'];

const ROWS_IN_VIEW = 8.5;
const HEAD_AND_FOOT = 90;

/** For one on a page that scrolls. */
export const heightOfTable = (laps: readonly Lap[]) =>
  Math.min(laps.length, ROWS_IN_VIEW) * touch.finger + HEAD_AND_FOOT;

interface LapTableProps {
  laps: readonly Lap[];
  splits?: SplitView;
  newestFirst?: boolean;
  /** For a mouse. */
  dense?: boolean;
  /** Laps are listed without their times. */
  hideTimes?: boolean;
  /** Marks a selected lap. */
  colourOf?(lap: Lap): string | undefined;
  onPress?(lap: Lap): unknown;
}

/** Laps with their gaps, splits and the theoretical best. It fills its parent and scrolls by itself. */
export function LapTable({ laps, splits, newestFirst, dense, hideTimes = false, colourOf, onPress }: LapTableProps) {
  const scale = Math.max(1, useWindowDimensions().fontScale);
  const standings = useMemo(() => standingsOf(laps), [laps]);
  const rows = useMemo(() => (newestFirst ? [...laps].reverse() : laps), [laps, newestFirst]);
  const sectorCount = hideTimes ? 0 : laps.reduce((most, lap) => Math.max(most, lap.sectorMs.length), 0);
  const minWidth = scale * (WIDTHS.lap + WIDTHS.time + WIDTHS.gap + sectorCount * WIDTHS.sector) + 2 * space.s;
  const height = scale * (dense ? 40 : touch.finger);
  const firstMarked = rows.findIndex((lap) => colourOf?.(lap));
  const shared = { sectorCount, height, hideTimes, onPress, isCumulative: splits === 'cumulative' };
  return (
    <ScrollView horizontal tabIndex={0} style={styles.fills} contentContainerStyle={[styles.table, { minWidth }]}>
      <Row gap={0} style={[columns.row, styles.edge]}>
        <Text kind="label" style={columns.lap}>
          {` ${lapWord(laps[0])}`}
        </Text>
        <Text kind="label" style={columns.time}>
          Time
        </Text>
        <Text kind="label" style={columns.gap}>
          Gap
        </Text>
        {range(sectorCount).map((sector) => (
          <View key={sector} style={columns.sector}>
            <Text kind="label" style={columns.inset}>
              {shared.isCumulative && sector > 0 ? `S1–${sector + 1}` : `S${sector + 1}`}
            </Text>
          </View>
        ))}
      </Row>
      <Divider />
      <FlatList
        tabIndex={0}
        nestedScrollEnabled
        style={styles.fills}
        data={rows}
        initialScrollIndex={firstMarked > 5 ? firstMarked - 2 : undefined}
        windowSize={5}
        initialNumToRender={14}
        keyExtractor={({ number }) => String(number)}
        getItemLayout={(_, index) => ({ index, length: height, offset: height * index })}
        renderItem={({ item }) => (
          <LapRow {...shared} lap={item} standing={standings.of(item)} colour={colourOf?.(item)} />
        )}
      />
      {!hideTimes && <IdealRow laps={laps} isCumulative={shared.isCumulative} />}
    </ScrollView>
  );
}

/** Of the driver who has the fastest lap. */
function IdealRow({ laps, isCumulative }: { laps: readonly Lap[]; isCumulative: boolean }) {
  const [ideal, best] = useMemo(() => {
    const fastest = bestLap(laps);
    return [fastest && theoreticalBest(rivalLaps(fastest, laps)), fastest] as const;
  }, [laps]);
  if (!ideal || !best) return null;
  const eachMs = ideal.sectors.map(({ timeMs }) => timeMs);
  const sources = ideal.sectors.map(({ lapNumber }) => lapNumber);
  const from = laps.filter(({ number }) => sources.includes(number));
  const word = lapWord(best).toLowerCase();
  const whose = compact([best.courseName, laps.some(({ driverId }) => driverId !== best.driverId) && best.driver]).join(
    ', ',
  );
  const label = `Theoretical best ${formatLapTime(ideal.timeMs, decimalsOf(from))}, from ${word}s ${sources.join(', ')}`;
  return (
    <>
      <Divider />
      <Row
        role="group"
        accessible
        aria-label={compact([label, whose]).join(', ')}
        gap={0}
        align="flex-start"
        style={[columns.row, styles.edge]}
      >
        <Text kind="label" style={[columns.lap, styles.besideTime]}>
          Ideal
        </Text>
        <Text kind="strong" style={columns.time}>
          {formatLapTime(ideal.timeMs, decimalsOf(from))}
        </Text>
        <Text tone={ideal.timeMs < scoredMs(best) ? 'good' : 'muted'} style={columns.gap}>
          {formatDelta(ideal.timeMs - scoredMs(best), decimalsOf(from, 2))}
        </Text>
        {(isCumulative ? cumulativeMs(eachMs) : eachMs).map((ms, sector) => (
          <View key={sector} style={columns.sector}>
            <Text kind="small" align="right" style={columns.inset}>
              {`${formatSplit(ms, decimalsOf(from, 2))}\n${word}\u00a0${sources[sector]}`}
            </Text>
          </View>
        ))}
        {whose !== '' && (
          <Text kind="small" numberOfLines={1} style={styles.course}>
            {whose}
          </Text>
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  fills: { flex: 1 },
  table: { flex: 1, flexDirection: 'column' },
  course: { position: 'absolute', left: space.s, bottom: space.xs, maxWidth: WIDTHS.lap + WIDTHS.time + WIDTHS.gap },
  besideTime: { paddingTop: 3 },
  edge: { paddingVertical: space.s },
});
