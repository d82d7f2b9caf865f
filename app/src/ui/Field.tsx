import type { ReactNode } from 'react';
import { Row, Stack } from './stacks';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** The label is then for screen readers only. */
  hideLabel?: boolean;
  help?: string;
  error?: string;
  /** Shares a Row with other fields. */
  fill?: boolean;
}

/** A label above a control, and its error or help below. */
export function Field(props: FieldProps & { answers?: ReactNode; children: ReactNode }) {
  const { label, hideLabel, help, error, fill, answers, children } = props;
  return (
    <Stack gap="xs" fill={fill}>
      {!hideLabel && <Text kind="label">{label}</Text>}
      {children}
      {error ? (
        <Text kind="small" tone="bad" role="alert">
          {error}
        </Text>
      ) : help ? (
        <Text kind="small">{help}</Text>
      ) : null}
      {answers && <Row wrap>{answers}</Row>}
    </Stack>
  );
}
