import { formatClock, formatLapTime, formatNumber, NO_VALUE } from '@rtd/core/channels/numbers';
import type { RaceReport } from '@rtd/core/race/report';
import Pencil from 'lucide-react-native/icons/pencil';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { useUnits } from '../../state/preferences';
import { IconButton } from '../../ui/Button';
import { Panel } from '../../ui/Panel';
import { Divider, Row, Stack } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { space, touch } from '../../ui/tokens';
import { useSize } from '../../ui/useSize';
import { formatFuel } from '../terms/wording';

const HEADINGS = ['Time', 'Laps', 'Fuel a lap', 'Best', 'Average', 'Consistency'];
const ONE_LINE_FROM = 700;

type PaceRow = Omit<RaceReport['drivers'][number], 'driver'> & { name: string; onRename?(): void };

/** A table where there is room, and otherwise a card for each row. */
export function PaceTable({ title, rows }: { title: string; rows: PaceRow[] }) {
  const units = useUnits();
  const [size, onLayout] = useSize();
  const isTable = (size?.width ?? 0) >= ONE_LINE_FROM;
  const fastestMs = Math.min(...rows.map(({ bestMs }) => bestMs || Infinity));
  const Line = isTable ? Row : Stack;

  const cellsOf = (row: PaceRow) => [
    formatClock(row.drivenMs),
    `${row.laps}`,
    formatFuel(row.fuelPerLapL, units, 2),
    formatLapTime(row.bestMs, row.decimals),
    formatLapTime(row.meanMs, row.decimals),
    Number.isNaN(row.deviationMs) ? NO_VALUE : `±${formatNumber(row.deviationMs / 1000, row.decimals)} s`,
  ];
  const headings = isTable && (
    <Row aria-hidden gap={0} style={styles.cells}>
      {HEADINGS.map((heading) => (
        <Text key={heading} kind="label" align="right" fill>
          {heading}
        </Text>
      ))}
    </Row>
  );
  return (
    <Panel role="group" aria-label={title} title={title} aside={headings} gap="xs" onLayout={onLayout}>
      {rows.map((row) => (
        <Fragment key={row.name}>
          <Divider />
          <Line role="group" aria-label={row.name} gap={isTable ? 's' : 0}>
            <Row gap={0} fill={isTable} style={styles.name}>
              <Text kind="heading" numberOfLines={1} style={{ flexShrink: 1 }}>
                {row.name}
              </Text>
              {row.onRename && (
                <IconButton label={`Change the driver of ${row.name}`} icon={Pencil} onPress={row.onRename} />
              )}
            </Row>
            <Row gap={0} wrap={!isTable} style={isTable && styles.cells}>
              {cellsOf(row).map((text, column) => (
                <Stack
                  key={column}
                  role="group"
                  aria-label={HEADINGS[column]}
                  gap={0}
                  style={isTable ? styles.cell : styles.card}
                >
                  {!isTable && <Text kind="label">{HEADINGS[column]}</Text>}
                  <Text
                    kind="strong"
                    tone={
                      text === NO_VALUE
                        ? 'muted'
                        : HEADINGS[column] === 'Best' && row.bestMs === fastestMs
                          ? 'best'
                          : 'text'
                    }
                  >
                    {text}
                  </Text>
                </Stack>
              ))}
            </Row>
          </Line>
        </Fragment>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  name: { minHeight: touch.finger - space.s },
  cells: { flex: 3.4 },
  cell: { flex: 1, alignItems: 'flex-end' },
  card: { minWidth: '33.3%', paddingBottom: space.s },
});
