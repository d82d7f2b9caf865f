import { formatDelta, formatSplit, NO_VALUE } from '@rtd/core/channels/numbers';
import { decimalsOf, formatTimeOf, lapWord, scoredMs, type Lap } from '@rtd/core/timing/laps/lap';
import { cumulativeMs, type Rank, type Standing } from '@rtd/core/timing/laps/standings';
import { compact, range } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { Slant } from '../../ui/Chip';
import { mix } from '../../ui/colour';
import { RANK_TONES } from '../../ui/rankTones';
import { Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { fonts, space } from '../../ui/tokens';
import { Touch } from '../../ui/Touch';
import { lapNotes } from './lapNotes';

/** The least width of each column. */
export const WIDTHS = { lap: 44, time: 68, gap: 58, sector: 56 };

const column = (width: number) => ({ flexGrow: width, flexBasis: 0, textAlign: 'right' }) as const;

export const columns = StyleSheet.create({
  row: { justifyContent: 'center', paddingHorizontal: space.s },
  lap: { ...column(WIDTHS.lap), textAlign: 'left' },
  time: column(WIDTHS.time),
  gap: column(WIDTHS.gap),
  sector: { flexGrow: WIDTHS.sector, flexBasis: 0, alignItems: 'flex-end' },
  inset: { paddingHorizontal: 6 },
});

interface LapRowProps {
  lap: Lap;
  standing: Standing;
  sectorCount: number;
  height: number;
  isCumulative: boolean;
  hideTimes: boolean;
  colour?: string;
  onPress?(lap: Lap): unknown;
}

export function LapRow({ lap, standing, sectorCount, height, isCumulative, hideTimes, colour, onPress }: LapRowProps) {
  const theme = useTheme();
  const tone = hideTimes ? 'muted' : RANK_TONES[standing.rank];
  const isBest = !hideTimes && standing.rank === 'overall';
  const time = hideTimes
    ? NO_VALUE
    : lap.didNotFinish
      ? 'DNF'
      : formatTimeOf(lap, scoredMs(lap), lap.timeMs < 600_000 ? 3 : 1);
  const decimals = decimalsOf([lap], 2);
  const gap = hideTimes
    ? ''
    : isBest
      ? 'Best'
      : formatDelta(standing.gapMs, standing.gapMs < 100_000 ? standing.gapDecimals : 0);
  const splitsMs = isCumulative ? cumulativeMs(lap.sectorMs) : lap.sectorMs;
  const notes = lapNotes(lap);
  const splitWords = splitsMs.slice(0, sectorCount).map((ms) => formatSplit(ms, decimals));
  const look = [
    columns.row,
    styles.rule,
    { height, borderColor: theme.line, backgroundColor: colour && mix(theme.surface, colour, 0.1) },
  ];
  const cells = (
    <>
      <Row gap={0}>
        <Row style={columns.lap}>
          <View style={styles.number}>
            {colour && <Slant colour={colour} />}
            <Text kind="strong" align="center" tone={colour ? 'bg' : 'muted'}>
              {lap.number}
            </Text>
          </View>
        </Row>
        <Text
          tone={tone}
          numberOfLines={1}
          style={[columns.time, isBest && styles.bold, lap.excluded && styles.struck]}
        >
          {time}
        </Text>
        <Text tone={isBest ? tone : 'muted'} numberOfLines={1} style={columns.gap}>
          {gap}
        </Text>
        {range(sectorCount).map((sector) => (
          <Split
            key={sector}
            ms={splitsMs[sector] ?? NaN}
            decimals={decimals}
            rank={standing.sectors[sector] ?? 'slow'}
          />
        ))}
      </Row>
      {notes ? (
        <Text kind="small" numberOfLines={1} style={styles.notes}>
          {notes}
        </Text>
      ) : null}
    </>
  );
  const label = compact([`${lapWord(lap)} ${lap.number}`, !hideTimes && time, gap, ...splitWords, notes]).join(', ');
  return onPress ? (
    <Touch aria-label={label} style={look} onPress={() => onPress(lap)}>
      {cells}
    </Touch>
  ) : (
    <View role="group" accessible aria-label={label} style={look}>
      {cells}
    </View>
  );
}

function Split({ ms, decimals, rank }: { ms: number; decimals: number; rank: Rank }) {
  const theme = useTheme();
  const ground = rank === 'overall' ? theme.best : rank === 'driver' && mix(theme.surface, theme.good, 0.14);
  return (
    <View style={columns.sector}>
      <View style={[columns.inset, styles.mayReachLeft]}>
        {ground && <Slant colour={ground} />}
        <Text tone={rank === 'overall' ? 'bg' : RANK_TONES[rank]} style={[styles.split, ground && styles.bold]}>
          {formatSplit(ms, ms < 600_000 ? decimals : 0)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rule: { borderBottomWidth: StyleSheet.hairlineWidth },
  number: { minWidth: 32, paddingHorizontal: space.xs },
  bold: { fontFamily: fonts.bold },
  struck: { textDecorationLine: 'line-through' },
  mayReachLeft: { marginLeft: -space.s },
  split: { fontSize: 14 },
  notes: { paddingLeft: space.m, fontSize: 12, lineHeight: 16 },
});
