import type { Corner } from '@rtd/core/analysis/debrief/corners';
import type { SessionLap } from '@rtd/core/analysis/stretch';
import type { Coaching } from '@rtd/core/coach/coaching';
import { bestIn, displayOfMeasure, sortedBy, valueIn, type Column } from '@rtd/core/coach/table';
import { describeLap } from '@rtd/core/coach/wording';
import { lapWord } from '@rtd/core/timing/laps/lap';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { keyOf } from '../../coach/routes';
import { useUnits } from '../../state/preferences';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/theme';
import { space, touch, type Tone } from '../../ui/tokens';
import { Touch } from '../../ui/Touch';

const BY_LAP = -1;

type Order = 'asc' | 'desc';

interface PassTableProps {
  coaching: Coaching;
  columns: (Column & { heading: string; label: string })[];
  toneOf?(lap: SessionLap): Tone | undefined;
  onPress(lap: SessionLap, corner: Corner): unknown;
}

/** A row for each lap, which stays in view while the columns scroll. A heading sorts by its column. */
export function PassTable({ coaching, columns, toneOf, onPress }: PassTableProps) {
  const { own, modelLaps, model } = coaching;
  const styles = useStyles();
  const units = useUnits();
  const [sort, setSort] = useState<{ by: number; order: Order }>({ by: BY_LAP, order: 'asc' });
  const cell = [styles.cell, { height: touch.least * Math.max(1, useWindowDimensions().fontScale) }];
  const all = [...own, ...modelLaps];
  const sorting = columns.at(sort.by === BY_LAP ? columns.length : sort.by);
  const rows = sortedBy(all, (row) => (sorting ? valueIn(row, sorting) : all.indexOf(row)), sort.order);

  function heading(by: number, text: string, label: string, first: Order, unit?: string) {
    const order = sort.by === by ? sort.order : undefined;
    return (
      <Touch
        repeats
        aria-label={`Sort by ${label}${order ? `, now ${order === 'asc' ? 'lowest' : 'highest'} first` : ''}`}
        onPress={() => setSort({ by, order: order ? (order === 'asc' ? 'desc' : 'asc') : first })}
        style={cell}
      >
        <Row gap={0}>
          {order && <Icon glyph={order === 'asc' ? ArrowUp : ArrowDown} tone="accent" size={14} />}
          <Text kind="label" tone={order ? 'accent' : 'text'}>
            {text}
          </Text>
        </Row>
        {unit && <Text kind="small">{unit}</Text>}
      </Touch>
    );
  }

  return (
    <>
      <Row gap={0} align="flex-start">
        <View>
          {heading(BY_LAP, lapWord(own[0].lap), lapWord(own[0].lap).toLowerCase(), 'asc')}
          {rows.map((row) => (
            <View key={keyOf(row.lap)} style={cell}>
              <Text kind="heading" tone={toneOf?.(row.lap) ?? 'muted'}>
                {`${modelLaps.includes(row) ? '*' : ''}${row.lap.number}`}
              </Text>
            </View>
          ))}
        </View>
        <ScrollView horizontal style={styles.fill} contentContainerStyle={styles.grows}>
          {columns.map((column, by) => {
            const display = displayOfMeasure(column.measure, units);
            const best = bestIn(all, column);
            return (
              <View key={by} role="group" aria-label={column.label} style={styles.column}>
                {heading(by, column.heading, column.label, column.measure.isMoreBetter ? 'desc' : 'asc', display.units)}
                {rows.map((row) => {
                  const [value, counts] = [valueIn(row, column), row.counts[column.corner.ordinal - 1]];
                  const isBracketed = !counts && !Number.isNaN(value);
                  return (
                    <Touch
                      key={keyOf(row.lap)}
                      aria-label={`${describeLap(row.lap, coaching)}, ${column.label}: ${display.format(value)} ${display.units}${counts ? '' : ', left out'}`}
                      onPress={() => onPress(row.lap, column.corner)}
                      style={[cell, toneOf?.(row.lap) && styles.drawn]}
                    >
                      <Text kind="strong" tone={row === best ? 'best' : counts ? 'text' : 'muted'}>
                        {isBracketed ? `(${display.format(value)})` : display.format(value)}
                      </Text>
                    </Touch>
                  );
                })}
              </View>
            );
          })}
        </ScrollView>
      </Row>
      <Text kind="small">
        {model && `* ${model.sessionName ? `From ${model.sessionName}` : `The model: ${model.name}`}. `}
        In brackets: left out as traffic, a slip or a lap off the pace.
      </Text>
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  fill: { flex: 1 },
  grows: { flexGrow: 1 },
  column: { flexGrow: 1, maxWidth: 220 },
  cell: {
    minWidth: touch.finger,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
    borderColor: theme.bg,
  },
  drawn: { backgroundColor: theme.raised },
}));
