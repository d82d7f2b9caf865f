import { TIME_UNIT_IDS, TIME_UNITS, type TimeUnit, type UnclearTable } from '@rtd/core/logs/reading/timeChoice';
import { capitalize, uniq } from 'es-toolkit';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { Select } from '../ui/Select';
import { Sheet } from '../ui/Sheet';
import { Row, Stack } from '../ui/stacks';
import { Text } from '../ui/Text';
import { space } from '../ui/tokens';
import type { OpenQuestion } from './askingTime';

const MOST_COLUMNS_SHOWN = 12;
const LONGEST_CELL = 28;

function rateInWords(stepMs: number) {
  if (!(stepMs > 0)) return undefined;
  const inThreeDigits = (value: number) => Number(value.toPrecision(3)).toLocaleString('en');
  return stepMs < 950
    ? `${inThreeDigits(1000 / stepMs)} rows a second`
    : `A row every ${inThreeDigits(stepMs / 1000)} s`;
}

export function TimeQuestionSheet({ table, onAnswer }: OpenQuestion) {
  const { header, fileName, reason, names, clocks } = table;
  const likeliestFirst = uniq([...clocks.map(({ column }) => column), ...names.keys()]);
  const [column, setColumn] = useState(likeliestFirst[0]);
  const [unit, setUnit] = useState<TimeUnit>();
  const step = clocks.find((clock) => clock.column === column)?.step ?? NaN;
  const rateIn = (each: TimeUnit) => rateInWords(step * TIME_UNITS[each].ms);
  return (
    <Sheet
      title="Where is the time?"
      subtitle={fileName}
      onClose={() => onAnswer()}
      footer={
        <>
          <Button label="Leave out" onPress={() => onAnswer()} />
          <Button
            label="Import"
            kind="filled"
            fill
            disabled={!unit}
            onPress={() => unit && onAnswer({ header, column: `${column + 1}`, unit })}
          />
        </>
      }
    >
      <Text>{reason}</Text>
      <Row align="flex-start" gap="m">
        <Select
          label="Time column"
          fill
          options={likeliestFirst.map((value) => ({ value, label: names[value] || `Column ${value + 1}` }))}
          value={column}
          onChange={setColumn}
        />
        <Select<TimeUnit | undefined>
          label="It counts"
          fill
          options={TIME_UNIT_IDS.map((value) => ({
            value,
            label: capitalize(TIME_UNITS[value].name),
            detail: rateIn(value),
          }))}
          value={unit}
          onChange={setUnit}
          help={unit && rateIn(unit)}
        />
      </Row>
      <FirstRows table={table} shown={uniq([column, ...names.keys()]).slice(0, MOST_COLUMNS_SHOWN)} />
      <Text kind="small">Your answer holds for every file with this header.</Text>
    </Sheet>
  );
}

/** The chosen column comes first. */
function FirstRows({ table: { names, firstRows }, shown }: { table: UnclearTable; shown: number[] }) {
  const short = (cell: string) => (cell.length > LONGEST_CELL ? `${cell.slice(0, LONGEST_CELL)}…` : cell || '–');
  return (
    <Panel raised>
      <ScrollView horizontal tabIndex={0} aria-label="Its first rows" contentContainerStyle={styles.table}>
        {shown.map((column, place) => (
          <Stack key={column} gap={0}>
            <Text kind="strong" align="right" tone={place === 0 ? 'accent' : 'muted'}>
              {short(names[column])}
            </Text>
            {firstRows.map((cells, row) => (
              <Text key={row} align="right" tone={place === 0 ? 'text' : 'muted'}>
                {short(cells[column])}
              </Text>
            ))}
          </Stack>
        ))}
      </ScrollView>
    </Panel>
  );
}

const styles = StyleSheet.create({ table: { gap: space.xl } });
