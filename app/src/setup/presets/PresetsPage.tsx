import { textFile } from '@rtd/core/base/files';
import { countOf } from '@rtd/core/channels/numbers';
import { asksFor, COMMON_PIDS } from '@rtd/core/setup/can/pids';
import { listed } from '@rtd/core/setup/fields';
import type { JsonObject } from '@rtd/core/setup/json';
import { formatPreset, ownPresets, readPreset, type Preset } from '@rtd/core/setup/presets/presets';
import { entryListOf, type Section } from '@rtd/core/setup/section';
import { obd2Section } from '@rtd/core/setup/sections/can';
import { nameOf } from '@rtd/core/setup/sections/channel';
import { sectionOf } from '@rtd/core/setup/sections/index';
import { kebabCase } from 'es-toolkit';
import CircleGauge from 'lucide-react-native/icons/circle-gauge';
import FileUp from 'lucide-react-native/icons/file-up';
import Plug from 'lucide-react-native/icons/plug';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useCockpit, useServices } from '../../state/contexts';
import { useUnits } from '../../state/preferences';
import { entriesOf, useStored } from '../../state/stored';
import { useToasts } from '../../state/toasts';
import { Button, IconButton } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { PageScroll } from '../notices/PageScroll';
import { useOpenSetup, useIsReadOnly } from '../opened/useOpenSetup';
import { useReview } from '../review/reviewing';
import { NewPreset } from './NewPreset';
import { PressureSensor, Thermistor } from './SensorForms';
import { SensorSheet, useSensorInputs } from './SensorSheet';
import { BringOverPanel } from './vendorApp/BringOverPanel';

const SHEETS = { pressure: PressureSensor, thermistor: Thermistor, own: NewPreset };

function useAddEntries() {
  const { openReview } = useReview();
  const { setup } = useCockpit();
  const { toast } = useToasts();
  return (section: Section, offered: JsonObject[]) => {
    const mapped = setup.addEntries(section, offered);
    if (mapped.length === offered.length) return toast('The list has all of these already.');
    if (mapped.length > 0) toast(`${countOf(mapped.length, section.list!.noun)} passed over, as already in the list.`);
    openReview();
  };
}

export function PresetsPage() {
  const { entries } = useCockpit();
  const { files } = useServices();
  const { system } = useUnits();
  const obd2 = useOpenSetup().draft[obd2Section.key];
  const isReadOnly = useIsReadOnly();
  const hasInputs = useSensorInputs().length > 0;
  const addEntries = useAddEntries();
  const [sheet, setSheet] = useState<keyof typeof SHEETS>();
  const OpenSheet = sheet && SHEETS[sheet];

  function addCommonPids() {
    const missing = COMMON_PIDS.filter(({ pid }) => !asksFor(entryListOf(obd2Section, obd2), pid));
    return addEntries(
      obd2Section,
      missing.map((standard) => standard[system]),
    );
  }

  async function importPreset() {
    const [file] = await files.pick();
    if (file) await entries.of(ownPresets).put(await readPreset(file));
  }

  return (
    <PageScroll>
      <Panel title="Ready-made" gap={0}>
        {obd2 && (
          <ListRow
            icon={Plug}
            title="Common OBD-II set"
            detail={`Adds ${listed(COMMON_PIDS.map(({ metric }) => metric.nm))}.`}
            disabled={isReadOnly}
            onPress={addCommonPids}
          />
        )}
        {hasInputs && (
          <>
            <ListRow
              icon={CircleGauge}
              title="Pressure sensor"
              detail="0.5 to 4.5 V, from its full scale."
              disabled={isReadOnly}
              onPress={() => setSheet('pressure')}
            />
            <ListRow
              icon={Thermometer}
              title="Thermistor"
              detail="A temperature sensor, from three points."
              disabled={isReadOnly}
              onPress={() => setSheet('thermistor')}
            />
          </>
        )}
      </Panel>
      <Panel title="Your own">
        <Loaded query={useStored(entriesOf(ownPresets))} what="presets">
          {(presets) =>
            presets.length ? (
              presets.map((preset) => <OwnPreset key={preset.id} preset={preset} />)
            ) : (
              <Text tone="muted">
                Keep a sensor, or a list of PIDs or CAN mappings, to use again or share as a file.
              </Text>
            )
          }
        </Loaded>
        <Row wrap>
          <Button label="New preset" icon={Plus} onPress={() => setSheet('own')} />
          <Button label="Import preset" icon={FileUp} onPress={importPreset} />
        </Row>
      </Panel>
      <BringOverPanel />
      {OpenSheet && <OpenSheet onClose={() => setSheet(undefined)} />}
    </PageScroll>
  );
}

function OwnPreset({ preset }: { preset: Preset }) {
  const { toast } = useToasts();
  const { name, entries } = preset;
  const section = sectionOf(preset.section)!;
  const shelf = useCockpit().entries.of(ownPresets);
  const { files } = useServices();
  const { draft } = useOpenSetup();
  const hasInputs = useSensorInputs().length > 0;
  const addEntries = useAddEntries();
  const [isPlacing, setPlacing] = useState(false);
  const fits = section.list ? section.key in draft : hasInputs;

  const share = () =>
    files.save(textFile(`${kebabCase(`${name} preset`)}.json`, 'application/json', formatPreset(preset)));

  async function remove() {
    await shelf.remove(preset.id);
    toast(`${name} deleted.`, { action: { label: 'Undo', onPress: () => shelf.put(preset) } });
  }

  return (
    <Row gap={0}>
      <ListRow
        title={name}
        detail={section.list ? `${section.title} · ${countOf(entries.length, section.list.noun)}` : 'Analog sensor'}
        style={{ flex: 1 }}
      />
      <Button
        label="Use"
        aria-label={`Use ${name}`}
        disabled={useIsReadOnly() || !fits}
        onPress={() => (section.list ? addEntries(section, entries) : setPlacing(true))}
      />
      <IconButton label={`Share ${name}`} icon={Share} onPress={share} />
      <IconButton label={`Delete ${name}`} icon={Trash} onPress={remove} />
      {isPlacing && (
        <SensorSheet
          title={name}
          usualName={nameOf(entries[0])}
          sensor={entries[0]}
          onClose={() => setPlacing(false)}
        />
      )}
    </Row>
  );
}
