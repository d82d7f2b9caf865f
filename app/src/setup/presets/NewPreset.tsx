import { newId } from '@rtd/core/base/ids';
import { countOf } from '@rtd/core/channels/numbers';
import { ownPresets, presetSchema } from '@rtd/core/setup/presets/presets';
import { entryListOf } from '@rtd/core/setup/section';
import { mappingSection, obd2Section } from '@rtd/core/setup/sections/can';
import { analogSection } from '@rtd/core/setup/sections/inputs';
import { useState } from 'react';
import { useCockpit } from '../../state/contexts';
import { DraftSheet } from '../../ui/DraftSheet';
import { Select } from '../../ui/Select';
import { TextField } from '../../ui/TextField';
import { useOpenSetup } from '../opened/useOpenSetup';
import { useSensorInputs } from './SensorSheet';

export function NewPreset({ onClose }: { onClose(): void }) {
  const { entries } = useCockpit();
  const { draft } = useOpenSetup();
  const lists = [mappingSection, obd2Section].map((section) => {
    const entries = entryListOf(section, draft[section.key] ?? {});
    return { label: section.title, detail: countOf(entries.length, section.list!.noun), section: section.key, entries };
  });
  const sensors = useSensorInputs().map(({ title = '', origin, value }) => ({
    label: title,
    detail: origin,
    section: analogSection.key,
    entries: [value],
  }));
  const sources = [...lists, ...sensors].filter(({ entries }) => entries.length > 0);

  const [id] = useState(newId);
  const [name, setName] = useState('');
  const [source, setSource] = useState(0);
  const { data: preset, error } = presetSchema.safeParse({ id, name, ...sources[source] });
  return (
    <DraftSheet
      title="New preset"
      subtitle="From the setup as it stands, edits included."
      onClose={onClose}
      isChanged={name !== ''}
      canSave={Boolean(preset)}
      saveLabel="Save preset"
      onSave={() => entries.of(ownPresets).put(preset!)}
    >
      <TextField
        label="Preset name"
        value={name}
        error={name && error?.issues.find(({ path }) => path[0] === 'name')?.message}
        onChange={setName}
      />
      <Select
        label="Holds"
        options={sources.map((option, value) => ({ ...option, value }))}
        error={sources.length ? undefined : 'Set up a sensor, a PID or a mapping first.'}
        value={source}
        onChange={setSource}
      />
    </DraftSheet>
  );
}
