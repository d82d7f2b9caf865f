import { differenceIn, isDifference, shownLabelOf } from '@rtd/core/channels/units';
import { Text } from '../ui/Text';
import { Toggle } from '../ui/Toggle';

const HOW = 'A difference of 10 °C is 18 °F, not 50.';

interface DegreesChoiceProps {
  typed: string;
  /** The units that the formula's result turns out to have. */
  found: string;
  onChange(units: string): void;
}

/** `OilTemp - 100` may be a temperature or a margin, and only its author knows. Absent for other units. */
export function DegreesChoice({ typed, found, onChange }: DegreesChoiceProps) {
  if (!isDifference(differenceIn(found))) return null;
  if (isDifference(found) && !isDifference(typed)) {
    return <Text kind="small">{`This is a difference of temperatures. ${HOW}`}</Text>;
  }
  return (
    <Toggle
      label="It is a difference"
      help={HOW}
      value={isDifference(typed)}
      onChange={(isOn) => onChange(isOn ? differenceIn(found) : shownLabelOf(typed))}
    />
  );
}
