import type { Preference } from '@rtd/core/database/preferences';
import { useState } from 'react';
import { usePreference } from '../../state/preferences';

/** Props for each field of a preference. A change is stored at once if it is valid, and is otherwise only shown. */
export function useSettingsForm<T extends object>(preference: Preference<T>) {
  const [stored, store] = usePreference(preference);
  const [refused, setRefused] = useState<{ over: T; values: T }>();
  const values = refused?.over === stored ? refused.values : stored;
  const issues = preference.schema.safeParse(values).error?.issues;

  return <Key extends keyof T>(key: Key) => ({
    value: values[key],
    error: issues?.find(({ path }) => path[0] === key)?.message,
    onChange(value: T[Key] | null) {
      const next = { ...values, [key]: value };
      if (preference.schema.safeParse(next).success) void store(next);
      else setRefused({ over: stored, values: next });
    },
  });
}
