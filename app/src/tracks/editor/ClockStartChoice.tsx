import type { ClockStart } from '@rtd/core/tracks/track';
import { Segmented, type ChoiceProps, type Option } from '../../ui/Segmented';

const WAYS: Option<ClockStart | undefined>[] = [
  { value: 'beam', label: 'At a beam', detail: 'As you cross the start line. Put it where the timing lights are.' },
  { value: 'launch', label: 'On launch', detail: 'As you move off, after a stop within 15 m of the start.' },
  { value: undefined, label: 'Auto', detail: 'On launch if your first runs begin on the line, or else at a beam.' },
];

export function ClockStartChoice(choice: Pick<ChoiceProps<ClockStart | undefined>, 'value' | 'onChange'>) {
  const help = WAYS.find(({ value }) => value === choice.value)?.detail;
  return <Segmented label="The clock starts" options={WAYS} help={help} {...choice} />;
}
