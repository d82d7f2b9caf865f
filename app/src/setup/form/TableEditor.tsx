import { withValue } from '@rtd/core/setup/json';
import { TABLE_POINTS, tableIn } from '@rtd/core/setup/sections/table';
import { range } from 'es-toolkit';
import { Field } from '../../ui/Field';
import { Row, Stack } from '../../ui/stacks';
import { NumberField } from '../../ui/TextField';
import type { ControlProps } from './control';
import { TableChart } from './TableChart';

const POINTS = range(TABLE_POINTS);
const VOLTS = { unit: 'V', largest: 100 };

export function TableEditor({ value, onChange, disabled, label, error }: ControlProps) {
  const table = tableIn(value) ?? { raw: POINTS, scal: POINTS };
  const cell = (column: 'raw' | 'scal', point: number) => (
    <NumberField
      label={`Point ${point + 1} ${column === 'raw' ? 'volts' : 'value'}`}
      {...(column === 'raw' && VOLTS)}
      hideLabel
      fill
      disabled={disabled}
      value={table[column][point]}
      onChange={(typed) => onChange(withValue(table, [column, point], typed ?? NaN))}
    />
  );
  return (
    <Field label={label} error={error} help="Straight between the points, and flat past the ends.">
      <Row wrap gap="m" align="stretch">
        <Stack style={{ flexGrow: 3, flexBasis: 260 }}>
          <TableChart table={table} />
        </Stack>
        <Stack gap="xs" style={{ flexGrow: 1, flexBasis: 200 }}>
          {POINTS.map((point) => (
            <Row key={point} gap="xs">
              {cell('raw', point)}
              {cell('scal', point)}
            </Row>
          ))}
        </Stack>
      </Row>
    </Field>
  );
}
