import { lineSchema, type Line } from '@rtd/core/tracks/track';
import { useState } from 'react';
import { DraftSheet } from '../../ui/DraftSheet';
import { NumberField } from '../../ui/TextField';

const FIELDS = [
  { name: 'lat', label: 'Latitude', help: '−90 to 90. South is negative.' },
  { name: 'lon', label: 'Longitude', help: '−180 to 180. West is negative.' },
  {
    name: 'headingDeg',
    label: 'Heading',
    help: '0 to 360, clockwise from north. Leave it blank to take it from the path driven.',
  },
] as const;

export function PositionSheet({
  line,
  onChange,
  onClose,
}: {
  line?: Line;
  onChange(line: Line): void;
  onClose(): void;
}) {
  const [typed, setTyped] = useState<Partial<Line>>(line ?? {});
  const { data, error } = lineSchema.safeParse(typed);
  return (
    <DraftSheet
      title="Type a position"
      isChanged={FIELDS.some(({ name }) => typed[name] !== line?.[name])}
      canSave={Boolean(data)}
      saveLabel="Place the line"
      onSave={() => onChange(data!)}
      onClose={onClose}
    >
      {FIELDS.map(({ name, label, help }) => (
        <NumberField
          key={name}
          label={label}
          unit="°"
          largest={360}
          help={help}
          error={typed[name] !== undefined && error?.issues.some(({ path }) => path[0] === name) ? help : undefined}
          value={typed[name] ?? null}
          onChange={(value) => setTyped({ ...typed, [name]: value ?? undefined })}
        />
      ))}
    </DraftSheet>
  );
}
