import type { Alarm } from '@rtd/core/alarms/alarm';
import { describeAlarm } from '@rtd/core/alarms/wording';
import { STATISTICS } from '@rtd/core/analysis/statistics';
import type { Stretch } from '@rtd/core/analysis/stretch';
import { isMath, type Channel } from '@rtd/core/channels/channel';
import { displayOf } from '@rtd/core/channels/display';
import { channelLabel } from '@rtd/core/channels/labels';
import { NO_VALUE } from '@rtd/core/channels/numbers';
import type { Cell, Line } from '@rtd/core/report/cells';
import type { Column } from '@rtd/core/report/columns';
import type { ReportRow } from '@rtd/core/report/rows';
import { groupBy, maxBy, sumBy, uniq } from 'es-toolkit';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { use, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { CorrectionSheet } from '../../channels/CorrectionSheet';
import { CockpitContext } from '../../state/contexts';
import { useUnits } from '../../state/preferences';
import { mix } from '../../ui/colour';
import { Icon } from '../../ui/Icon';
import { Divider, Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { RADIUS, space, touch } from '../../ui/tokens';
import { Touch } from '../../ui/Touch';

const DIGIT_WIDTH = 8.4;
/** A channel's columns are together wide enough for its name. */
const WIDTH = { label: 76, longLabel: 124, channel: 132, mark: 28 };
const SIDES: Partial<Record<Column['statistic'], Alarm['side']>> = { min: 'low', max: 'high' };

export interface Sorting {
  /** The column's. */
  id: string;
  order: 'asc' | 'desc';
}

interface ReportTableProps {
  rowName: string;
  /** Whose channels the columns are. */
  sessionId: string;
  columns: Column[];
  lines: Line[];
  chosen?: Stretch;
  sorting?: Sorting;
  onSort(sorting: Sorting | undefined): void;
  goTo(row: ReportRow, atMs: number, channel: Channel): unknown;
}

const sized = (width: number): ViewStyle => ({ flexGrow: width, width, maxWidth: 1.6 * width });

export function ReportTable({ rowName, sessionId, columns, lines, chosen, sorting, onSort, goTo }: ReportTableProps) {
  const { fontScale } = useWindowDimensions();
  const channels = uniq(columns.map(({ channel }) => channel));
  const columnsFor = (channel: Channel) => columns.filter((column) => column.channel === channel);
  const widthOf = ({ channel, precision }: Column) =>
    fontScale *
    Math.max(WIDTH.channel / columnsFor(channel).length, WIDTH.mark + DIGIT_WIDTH * Math.max(6, precision + 5));
  const isLong = lines.some(({ row }) => Math.max(row.label.length, row.detail?.length ?? 0) > 8);
  const label = { width: fontScale * (isLong ? WIDTH.longLabel : WIDTH.label) };
  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.table}>
      <Row gap={0}>
        <View style={label} />
        {channels.map((channel) => (
          <Heading key={channel.name} {...{ channel, sessionId }} style={sized(sumBy(columnsFor(channel), widthOf))} />
        ))}
      </Row>
      <Row gap={0}>
        <View style={label} />
        {columns.map((column) => (
          <SortButton key={column.id} {...{ column, sorting, onSort }} style={sized(widthOf(column))} />
        ))}
      </Row>
      {lines.map(({ row, cells }) => {
        const isChosen = row.sessionId === chosen?.sessionId && row.fromMs === chosen.startMs && !chosen.isWhole;
        const name = row.detail ? `${row.label}, ${row.detail}` : row.label;
        return (
          <View key={`${row.sessionId} ${row.fromMs}`} role="group" aria-label={`${rowName}: ${name}`}>
            <Divider />
            <Row gap={0} align="stretch">
              <View style={[styles.label, label]}>
                <Text kind="strong" tone={isChosen ? 'accent' : 'muted'} numberOfLines={1}>
                  {row.label}
                </Text>
                {row.detail && (
                  <Text kind="small" numberOfLines={1}>
                    {row.detail}
                  </Text>
                )}
              </View>
              {columns.map((column, index) => (
                <Value
                  key={column.id}
                  {...{ column, row, name, goTo }}
                  cell={cells[index]}
                  style={sized(widthOf(column))}
                />
              ))}
            </Row>
            <RaisedAlarms alarms={row.alarms ?? []} />
          </View>
        );
      })}
    </ScrollView>
  );
}

function Heading({ channel, sessionId, style }: { channel: Channel; sessionId: string; style: ViewStyle }) {
  const [label, { units }] = [channelLabel(channel), displayOf(channel, useUnits())];
  const [isCorrecting, setCorrecting] = useState(false);
  const canCorrect = use(CockpitContext) !== null && !isMath(channel);
  const content = (
    <>
      <Row gap="xs" justify="flex-end">
        <Text kind="small" align="right" numberOfLines={2} fill>
          <Text kind="label" tone="text">
            {label}
          </Text>{' '}
          {units.toLowerCase() === label.toLowerCase() ? '' : units}
        </Text>
        {canCorrect && <Icon glyph={Pencil} tone="muted" size={14} />}
      </Row>
      <Divider />
    </>
  );
  if (!canCorrect) return <View style={[style, styles.heading]}>{content}</View>;
  return (
    <>
      <Touch
        aria-label={`${label} ${units}: correct it`}
        style={[style, styles.heading]}
        onPress={() => setCorrecting(true)}
      >
        {content}
      </Touch>
      {isCorrecting && (
        <CorrectionSheet name={channel.name} sessionId={sessionId} onClose={() => setCorrecting(false)} />
      )}
    </>
  );
}

interface SortButtonProps extends Pick<ReportTableProps, 'sorting' | 'onSort'> {
  column: Column;
  style: ViewStyle;
}

/** The worst comes first, then the best, then the rows are as they were. */
function SortButton({ column: { id, title, statistic }, sorting, onSort, style }: SortButtonProps) {
  const order = sorting?.id === id ? sorting.order : undefined;
  const [first, second] =
    statistic === 'min' || statistic === 'low' ? (['asc', 'desc'] as const) : (['desc', 'asc'] as const);
  const said = order ? `Sorted by ${title}, ${order === 'asc' ? 'lowest' : 'highest'} first` : `Sort by ${title}`;
  return (
    <Touch
      aria-label={said}
      repeats
      style={[style, styles.cell]}
      onPress={() => onSort(order === second ? undefined : { id, order: order ? second : first })}
    >
      {order && <Icon glyph={order === 'asc' ? ArrowUp : ArrowDown} tone="accent" size={14} />}
      <Text kind="small" tone={order ? 'accent' : 'muted'}>
        {STATISTICS[statistic].short}
      </Text>
    </Touch>
  );
}

const toneOf = (alarms: Alarm[]) => (alarms.some(({ level }) => level === 'alarm') ? 'bad' : 'warn');

interface ValueProps extends Pick<ReportTableProps, 'goTo'> {
  column: Column;
  row: ReportRow;
  name: string;
  cell: Cell | null;
  style: ViewStyle;
}

function Value({ column: { channel, statistic, title, format }, row, name, cell, goTo, style }: ValueProps) {
  const theme = useTheme();
  if (!cell) {
    return (
      <View style={[style, styles.cell]}>
        <Text tone="muted">{NO_VALUE}</Text>
      </View>
    );
  }
  const { value, atMs, unusual } = cell;
  const raised = row.alarms?.filter((alarm) => alarm.channel.name === channel.name && alarm.side === SIDES[statistic]);
  return (
    <Touch
      aria-label={`${title}, ${name}: ${format(value)}${unusual ? `, unusually ${unusual}` : ''}`}
      style={[style, styles.cell, unusual && { backgroundColor: mix(theme.surface, theme.warn, 0.16) }]}
      onPress={() => goTo(row, atMs, channel)}
    >
      {unusual && <Icon glyph={unusual === 'high' ? ChevronsUp : ChevronsDown} tone="warn" size={14} />}
      <Text kind={unusual || raised?.length ? 'strong' : 'body'} tone={raised?.length ? toneOf(raised) : 'text'}>
        {format(value)}
      </Text>
    </Touch>
  );
}

function RaisedAlarms({ alarms }: { alarms: Alarm[] }) {
  const choice = useUnits();
  return Object.entries(groupBy(alarms, (alarm) => describeAlarm(alarm, choice).title)).map(([title, alike]) => {
    const { channel, side, worst } = maxBy(alike, (alarm) => (alarm.side === 'high' ? alarm.worst : -alarm.worst))!;
    const { format, units } = displayOf(channel, choice);
    return (
      <Row key={title} style={styles.raised}>
        <Icon glyph={TriangleAlert} tone={toneOf(alike)} size={16} />
        <Text kind="small" tone={toneOf(alike)}>
          {`${title}${alike.length > 1 ? `, ${alike.length} times` : ''}: ${side === 'stuck' ? 'repeated' : 'reached'} ${format(worst)} ${units}`}
        </Text>
      </Row>
    );
  });
}

const styles = StyleSheet.create({
  table: { flexGrow: 1, flexDirection: 'column' },
  heading: { minHeight: touch.least, justifyContent: 'flex-end', paddingLeft: space.l, paddingRight: space.s },
  label: { justifyContent: 'center' },
  cell: {
    minHeight: touch.least,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
    paddingRight: space.s,
    borderRadius: RADIUS / 2,
  },
  raised: { paddingBottom: 6 },
});
