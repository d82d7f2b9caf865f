import { FORMULA_DECIMALS } from '@rtd/core/setup/can/mapping';
import { sameFloat } from '@rtd/core/setup/fields';
import { readRcp } from '@rtd/core/setup/files/rcp';
import type { Problem } from '@rtd/core/setup/review';
import type { Section } from '@rtd/core/setup/section';
import { useState } from 'react';
import { useCockpit, useServices } from '../../state/contexts';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Row, Stack } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { NumberField } from '../../ui/TextField';

/** Asks about each factor that the write could change though nobody touched it. */
export function RoundedFactors({ section, doubts }: { section: Section; doubts: Problem[] }) {
  const { setup } = useCockpit();
  const { files } = useServices();

  async function recover() {
    const [file] = await files.pick();
    if (file) setup.recoverFactors(await readRcp(file));
  }

  const confirmAll = () => setup.confirmFactors(...doubts.map(({ unconfirmed }) => unconfirmed!));
  return (
    <Stack gap="m">
      <Notice
        tone="warn"
        title="This could move channels that you did not touch."
        detail="The logger takes its list only whole. Your answers are remembered."
      >
        <Button label="Take from my .rcp file" onPress={recover} />
        {doubts.length > 1 && <Button label="All are exact" onPress={confirmAll} />}
      </Notice>
      {doubts.map((doubt) => (
        <Factor key={[...doubt.partPath, ...doubt.fieldPath].join()} section={section} doubt={doubt} />
      ))}
    </Stack>
  );
}

function Factor({ section, doubt }: { section: Section; doubt: Problem }) {
  const { subject, message, partPath, fieldPath } = doubt;
  const printed = doubt.unconfirmed!;
  const { setup } = useCockpit();
  const [typed, setTyped] = useState<number | null>(printed.value);
  const isRetyped = typed !== printed.value;
  const isNumber = Number.isFinite(typed);
  const settle = () =>
    isRetyped ? setup.set(section, [[...partPath, ...fieldPath], typed]) : setup.confirmFactors(printed);
  return (
    <Stack gap="xs">
      <Text kind="strong">{subject}</Text>
      <Text kind="small">{message}</Text>
      <Row align="flex-start">
        <NumberField
          label={`Exact factor of ${subject}`}
          hideLabel
          fill
          largest={1}
          help={
            isNumber && !sameFloat(typed, printed.value, FORMULA_DECIMALS) ? 'The logger holds another.' : undefined
          }
          value={typed}
          onChange={setTyped}
        />
        <Button
          label={isRetyped ? 'Use this' : 'It is exact'}
          aria-label={`${isRetyped ? 'Use this' : 'It is exact'}: ${subject}`}
          disabled={!isNumber}
          onPress={settle}
        />
      </Row>
    </Stack>
  );
}
