import { spellChannel } from '@rtd/core/math/formula';
import { LAP_CHANNELS } from '@rtd/core/math/lapChannels';
import type { Step } from '@rtd/core/math/plan';
import { union } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button } from '../ui/Button';
import { ChoiceSheet } from '../ui/Select';
import { Row, Stack } from '../ui/stacks';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { useTheme } from '../ui/theme';

const SHOWN_AROUND_FAULT = 18;

const FUNCTIONS = [
  ['if(test, then, otherwise)', 'Tests compare with < <= > >= = != and join with and, or, not(…)'],
  ['smooth(x, seconds)', 'The mean of the last seconds'],
  ['derivative(x)', 'Change per second'],
  ['integral(x, reset)', 'The running total over seconds. The test that resets it may be left out'],
  ['abs(x)', 'Without its sign'],
  ['min(a, b)', 'The lower of two'],
  ['max(a, b)', 'The higher of two'],
  ['hypot(a, b)', 'Two at right angles combined, such as lateral and longitudinal g'],
  ['sqrt(x)', 'Also x^2, exp, ln and log10'],
  ['round(x)', 'Also floor, ceil and sign'],
  ['sin(x)', 'In radians. Also cos, tan, atan, atan2 and pi'],
].map(([label, detail]) => ({ value: label.replace(/\(.*/, '()'), label, detail }));

/** "Reads Speed in km/h.", where the formula reads anything that has units. */
export function unitsReadBy(step: Step | undefined) {
  const readIn = [...(step?.inputs ?? [])].flatMap(([name, { units }]) => (units ? `${name} in ${units}` : []));
  return readIn.length ? `Reads ${readIn.join(', ')}.` : undefined;
}

interface FormulaFieldProps {
  label?: string;
  /** With it, `onChange` waits until the typing ends. */
  onType?(formula: string): void;
  value: string;
  onChange(formula: string): void;
  channelNames: string[];
  help: string;
  error?: string;
  faultAt?: number;
}

export function FormulaField({ channelNames, faultAt, ...field }: FormulaFieldProps) {
  const { value, onChange, error } = field;
  const [caret, setCaret] = useState(Infinity);
  const [inserting, setInserting] = useState<'Channel' | 'Function'>();
  const names = union(
    channelNames,
    Object.values(LAP_CHANNELS).map(({ name }) => name),
  );
  const options = inserting === 'Function' ? FUNCTIONS : names.map((label) => ({ value: spellChannel(label), label }));
  function insert(text: string) {
    onChange(value.slice(0, caret) + text + value.slice(caret));
    setCaret(Math.min(caret, value.length) + text.replace(/\)$/, '').length);
  }
  return (
    <Stack gap={0}>
      <TextField
        label="Formula"
        multiline
        autoCapitalize="none"
        spellCheck={false}
        onSelectionChange={({ nativeEvent }) => setCaret(nativeEvent.selection.end)}
        {...field}
      />
      {error && faultAt !== undefined && <Fault formula={value} at={faultAt} />}
      <Row>
        {(['Channel', 'Function'] as const).map((kind) => (
          <Button key={kind} kind="plain" icon={Plus} label={kind} onPress={() => setInserting(kind)} />
        ))}
      </Row>
      {inserting && (
        <ChoiceSheet
          label={inserting}
          options={options}
          value=""
          onChange={insert}
          onClose={() => setInserting(undefined)}
        />
      )}
    </Stack>
  );
}

/** The formula around a fault, with the place marked. */
function Fault({ formula, at }: { formula: string; at: number }) {
  const [marked] = /^(\w+|\S|)/.exec(formula.slice(at))!;
  return (
    <Text aria-hidden tone="muted">
      {formula.slice(Math.max(0, at - SHOWN_AROUND_FAULT), at)}
      <Text kind="strong" tone="bg" style={{ backgroundColor: useTheme().bad }}>
        {marked || ' ? '}
      </Text>
      {formula.slice(at + marked.length, at + marked.length + SHOWN_AROUND_FAULT)}
    </Text>
  );
}
