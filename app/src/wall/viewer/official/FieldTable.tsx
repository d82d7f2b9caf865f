import { formatLapTime, formatNumber } from '@rtd/core/channels/numbers';
import type { FieldRow } from '@rtd/core/official/field';
import type { Entrant } from '@rtd/core/official/run';
import { compact, isEqual, sortBy, sumBy } from 'es-toolkit';
import Pin from 'lucide-react-native/icons/pin';
import { memo } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { areInferred, entrantTitle, gapText, stopsText } from '../../../official/wording';
import { mix } from '../../../ui/colour';
import { Icon } from '../../../ui/Icon';
import { Divider, Row, Stack } from '../../../ui/stacks';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { space, touch } from '../../../ui/tokens';
import { Touch } from '../../../ui/Touch';
import { useSize } from '../../../ui/useSize';

const WIDTHS = { position: 30, leastName: 104 };

/** In a narrow panel, those of the highest `rank` go first. */
const COLUMNS = [
  { title: 'Laps', width: 44, rank: 3, textOf: ({ entrant }) => formatNumber(entrant.standing?.laps ?? NaN, 0) },
  { title: 'Gap', width: 64, rank: 1, textOf: ({ gap }) => gapText(gap) },
  { title: 'Int', width: 64, rank: 6, textOf: ({ interval }) => gapText(interval) },
  { title: 'Last', width: 72, rank: 2, textOf: ({ lastLap }) => formatLapTime(lastLap?.lapMs ?? NaN, 1) },
  { title: 'Best', width: 76, rank: 5, textOf: ({ entrant }) => formatLapTime(entrant.best?.timeMs ?? NaN) },
  { title: 'Stops', width: 50, rank: 4, textOf: ({ stops }) => `${areInferred(stops) ? '~' : ''}${stops.length}` },
] satisfies { title: string; width: number; rank: number; textOf(row: FieldRow): string }[];

function columnsWithin(room: number, isByBestLap: boolean) {
  const byRank = sortBy(COLUMNS, [({ title, rank }) => (isByBestLap && title === 'Best' ? 0 : rank)]);
  return COLUMNS.filter((column) => sumBy(byRank.slice(0, byRank.indexOf(column) + 1), ({ width }) => width) <= room);
}

interface FieldTableProps {
  rows: FieldRow[];
  ours?: Entrant;
  rivals: Entrant[];
  isOneClass: boolean;
  isByBestLap: boolean;
  onPress(reg: string): void;
}

/** It fills its parent, and scrolls by itself. */
export function FieldTable({ rows, ours, rivals, isOneClass, isByBestLap, onPress }: FieldTableProps) {
  const scale = Math.max(1, useWindowDimensions().fontScale);
  const [size, onLayout] = useSize();
  const columns = columnsWithin(
    ((size?.width ?? 0) - 2 * space.xs) / scale - WIDTHS.position - WIDTHS.leastName,
    isByBestLap,
  );
  const height = scale * touch.least;
  return (
    <Stack gap={0} style={styles.table} onLayout={onLayout}>
      <Row aria-hidden gap={0} style={styles.row}>
        <Text kind="label" fill>
          Pos
        </Text>
        {columns.map(({ title, width }) => (
          <Text key={title} kind="label" align="right" style={{ width: scale * width }}>
            {title}
          </Text>
        ))}
      </Row>
      <Divider />
      <FlatList
        tabIndex={0}
        nestedScrollEnabled
        style={styles.list}
        data={rows}
        windowSize={5}
        initialNumToRender={20}
        keyExtractor={({ entrant }) => entrant.reg}
        getItemLayout={(_, index) => ({ index, length: height, offset: height * index })}
        renderItem={({ item: row }) => (
          <Line
            {...{ scale, height, onPress }}
            reg={row.entrant.reg}
            position={isOneClass ? row.classPosition : row.position}
            title={entrantTitle(row.entrant)}
            note={isOneClass ? `P${row.position} overall` : `P${row.classPosition} in ${row.className ?? 'class'}`}
            role={row.entrant === ours ? 'our car' : rivals.includes(row.entrant) ? 'pinned' : undefined}
            cells={columns.map(({ title, width, textOf }) => ({
              width,
              text: textOf(row),
              spoken: title === 'Stops' ? stopsText(row.stops) : `${title} ${textOf(row)}`,
            }))}
          />
        )}
      />
    </Stack>
  );
}

interface LineProps {
  reg: string;
  position: number;
  title: string;
  note: string;
  role?: 'our car' | 'pinned';
  cells: { width: number; text: string; spoken: string }[];
  scale: number;
  height: number;
  onPress(reg: string): void;
}

const Line = memo(function Line({ reg, position, title, note, role, cells, scale, height, onPress }: LineProps) {
  const theme = useTheme();
  const isOurs = role === 'our car';
  return (
    <Touch
      aria-label={compact([`P${position}`, title, role, ...cells.map(({ spoken }) => spoken)]).join(', ')}
      onPress={() => onPress(reg)}
      style={isOurs && { backgroundColor: mix(theme.surface, theme.accent, 0.16) }}
    >
      <Row gap={0} style={[styles.row, { height }]}>
        <Text kind="heading" tone={isOurs ? 'accent' : 'text'} style={{ width: scale * WIDTHS.position }}>
          {position}
        </Text>
        <Stack gap={0} fill>
          <Text kind="strong" numberOfLines={1}>
            {title}
          </Text>
          <Row gap="xs">
            {role === 'pinned' && <Icon glyph={Pin} tone="accent" size={12} />}
            <Text kind="small" numberOfLines={1} fill>
              {isOurs ? `Ours · ${note}` : note}
            </Text>
          </Row>
        </Stack>
        {cells.map(({ width, text }, index) => (
          <Text key={index} align="right" numberOfLines={1} style={{ width: scale * width }}>
            {text}
          </Text>
        ))}
      </Row>
    </Touch>
  );
}, isEqual);

const styles = StyleSheet.create({
  table: { flexGrow: 1, flexBasis: 3 * touch.least, flexShrink: 1 },
  list: { flex: 1 },
  row: { paddingHorizontal: space.xs },
});
