import type { Json } from '@rtd/core/setup/json';

/** What every field's control is given. */
export interface ControlProps {
  label: string;
  help?: string;
  error?: string;
  disabled: boolean;
  value: Json;
  onChange(value: Json): void;
}

export const numberIn = (value: Json | undefined) => (typeof value === 'number' ? value : null);
