import { acceptEdits } from '@rtd/core/base/acceptEdits';
import type { Preference } from '@rtd/core/database/preferences';
import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { z } from 'zod';
import { usePreference } from '../state/preferences';
import { useToasts } from '../state/toasts';

interface Edit<T> {
  key: keyof T;
  value: unknown;
  /** What was stored when it was made. It lapses if that is changed from elsewhere. */
  over: unknown;
}

/**
 * Props for each field of a form that has no Save button. A choice is stored at once, and text when the typing ends.
 * A refused value stays on show with its error, and holds back no other.
 */
export function useSavingForm<T extends object>(schema: z.ZodType<T>, stored: T, store: (next: T) => Promise<unknown>) {
  const { toastFailure } = useToasts();
  const [made, setMade] = useState<Edit<T>[]>([]);
  const edits = made.filter(({ key, over }) => isEqual(stored[key], over));
  const judge = (some: Edit<T>[]) =>
    acceptEdits(
      schema,
      stored,
      some.map(({ key, value }) => [key, value]),
    );
  const { refusals } = judge(edits);

  function save(all: Edit<T>[]) {
    const verdict = judge(all);
    setMade(all.filter(({ key }) => key in verdict.refusals));
    if (!isEqual(verdict.accepted, stored)) store(verdict.accepted).catch(toastFailure);
  }

  return <Key extends keyof T>(key: Key) => {
    const own = edits.find((edit) => edit.key === key);
    const withEdit = (value: unknown) => [...edits.filter((edit) => edit !== own), { key, value, over: stored[key] }];
    return {
      value: own ? (own.value as T[Key]) : stored[key],
      error: refusals[key],
      onType: (value: T[Key] | null) => setMade(withEdit(value)),
      onChange: (value: T[Key] | null) => save(withEdit(value)),
    };
  };
}

/** The same for one value. */
export const useSavingField = <T>(schema: z.ZodType<T>, value: T, store: (next: T) => Promise<unknown>) =>
  useSavingForm<{ value: T }>(z.object({ value: schema }) as z.ZodType<{ value: T }>, { value }, (next) =>
    store(next.value),
  )('value');

/** The same for a preference. */
export const useSettingsForm = <T extends object>(preference: Preference<T>) =>
  useSavingForm(preference.schema, ...usePreference(preference));
