import { cannedPreference, LONGEST_MESSAGE, MOST_CANNED } from '@rtd/core/wall/wire/orders';
import { compact, isEqual, uniq } from 'es-toolkit';
import { useState } from 'react';
import { DraftSheet } from '../../ui/DraftSheet';
import { TextField } from '../../ui/TextField';
import type { CarPanelProps } from './context';

export function CannedSheet({ car, onClose }: CarPanelProps & { onClose(): void }) {
  const { settings } = car.race;
  const [typed, setTyped] = useState(settings.get(cannedPreference));
  const texts = uniq(compact(typed.map((text) => text.trim())));
  const fields = typed.length < MOST_CANNED && typed.at(-1) !== '' ? [...typed, ''] : typed;
  return (
    <DraftSheet
      title="Ready-made messages"
      subtitle="For all of this car’s crew. Clear one to remove it."
      isChanged={!isEqual(texts, settings.get(cannedPreference))}
      canSave={cannedPreference.schema.safeParse(texts).success}
      onSave={() => settings.set(cannedPreference, texts)}
      onClose={onClose}
    >
      {fields.map((text, index) => (
        <TextField
          key={index}
          label={`Ready-made ${index + 1}`}
          hideLabel
          placeholder="Add one"
          maxLength={LONGEST_MESSAGE}
          value={text}
          onChange={(next) => setTyped(fields.map((each, at) => (at === index ? next : each)))}
        />
      ))}
    </DraftSheet>
  );
}
