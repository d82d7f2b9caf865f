import type { JsonObject } from '@rtd/core/setup/json';
import { withSensor } from '@rtd/core/setup/presets/presets';
import { analogSection } from '@rtd/core/setup/sections/inputs';
import { useState, type ReactNode } from 'react';
import { useCockpit } from '../../state/contexts';
import { DraftSheet } from '../../ui/DraftSheet';
import { Select } from '../../ui/Select';
import { Row } from '../../ui/stacks';
import { TextField } from '../../ui/TextField';
import { useParts } from '../opened/useOpenSetup';
import { useReview } from '../review/reviewing';

interface SensorSheetProps {
  title: string;
  subtitle?: string;
  usualName: string;
  /** Undefined until the facts about it make sense. */
  sensor: JsonObject | undefined;
  /** Some have been typed. */
  hasFacts?: boolean;
  onClose(): void;
  children?: ReactNode;
}

/** The last analog input is always the logger's own supply. */
export const useSensorInputs = () => useParts(analogSection).slice(0, -1);

/** Puts a sensor's scaling on one of the analog inputs. */
export function SensorSheet({ usualName, sensor, hasFacts = false, children, ...sheet }: SensorSheetProps) {
  const { openReview } = useReview();
  const { setup } = useCockpit();
  const inputs = useSensorInputs();
  const [index, setIndex] = useState(() =>
    Math.max(
      0,
      inputs.findIndex(({ value }) => !value.sr),
    ),
  );
  const [nm, setName] = useState(usualName);
  const input = inputs[index];
  const problem = input.fields.find(({ path }) => path[0] === 'nm')?.problem(nm);

  function apply() {
    setup.update(analogSection, (value) => withSensor(value, String(input.path[0]), { ...sensor, nm }));
    openReview();
  }

  return (
    <DraftSheet
      {...sheet}
      isChanged={hasFacts || nm !== usualName}
      canSave={Boolean(sensor) && !problem}
      saveLabel={`Put on ${input.origin}`}
      onSave={apply}
    >
      <Row gap="m" align="flex-start">
        <TextField label="Channel name" fill value={nm} error={problem && `Name ${problem}.`} onChange={setName} />
        <Select
          label="Wired to"
          fill
          options={inputs.map(({ origin = '', title, value }, at) => ({
            value: at,
            label: origin,
            detail: value.sr ? `Replaces ${title}` : 'Free',
          }))}
          help={input.value.sr ? `Replaces ${input.title}.` : undefined}
          value={index}
          onChange={setIndex}
        />
      </Row>
      {children}
    </DraftSheet>
  );
}
