import type { Field } from '@rtd/core/setup/fields';
import { valueAt } from '@rtd/core/setup/json';
import type { Part, Section } from '@rtd/core/setup/section';
import { compact, groupBy, isEqual } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCockpit } from '../../state/contexts';
import { Panel } from '../../ui/Panel';
import { Divider, Row, Stack } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { useIsReadOnly, usePartReview } from '../opened/useOpenSetup';
import { FieldControl, widthOf } from './FieldControl';

interface PartFormProps {
  section: Section;
  part: Part;
  /** Already inside a panel or a sheet, so groups are parted by lines. */
  isFlat?: boolean;
  /** Shown at the end of the group of that name. */
  extras?: Record<string, ReactNode>;
}

/** Every edit goes straight to the draft, so there is nothing to lose by leaving. */
export function PartForm({ section, part, isFlat, extras }: PartFormProps) {
  const { setup } = useCockpit();
  const isReadOnly = useIsReadOnly();
  const { changes, problems } = usePartReview(section, part.path);
  const problemWith = (field: Field) => problems.find(({ fieldPath }) => isEqual(fieldPath, field.path))?.message;

  function control(field: Field, _: number, group: Field[]) {
    const was = changes.find(({ label }) => label === field.label)?.was;
    return (
      <View
        key={field.label}
        style={{
          flexGrow: 1,
          flexBasis: group.length === 3 ? '25%' : '40%',
          minWidth: widthOf(field),
          maxWidth: '100%',
        }}
      >
        <FieldControl
          field={field}
          label={field.label}
          help={compact([was && `Was ${was.split('\n')[0]}.`, field.help]).join(' ')}
          error={problemWith(field)}
          disabled={isReadOnly}
          value={valueAt(part.value, field.path)!}
          onChange={(value) => setup.set(section, [[...part.path, ...field.path], value])}
        />
      </View>
    );
  }

  const shown = part.fields.filter((field) => !field.isMoot || problemWith(field));
  const Group = isFlat ? Stack : Panel;
  return Object.entries(groupBy(shown, ({ group = '' }) => group)).map(([group, fields]) => (
    <Group key={group}>
      {isFlat && <Divider />}
      {group ? (
        <Text kind="heading" role="heading" aria-level={isFlat ? 3 : 2}>
          {group}
        </Text>
      ) : null}
      <Row wrap gap="m" align="flex-start">
        {fields.map(control)}
      </Row>
      {extras?.[group]}
    </Group>
  ));
}
