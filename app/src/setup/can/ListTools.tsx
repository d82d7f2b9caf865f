import { countOf } from '@rtd/core/channels/numbers';
import { readDbc, type DbcSignal } from '@rtd/core/setup/can/dbc';
import { asksFor, STANDARD_PIDS } from '@rtd/core/setup/can/pids';
import { hex } from '@rtd/core/setup/fields';
import type { Json } from '@rtd/core/setup/json';
import { withEntries } from '@rtd/core/setup/presets/presets';
import { entryListOf, type Section } from '@rtd/core/setup/section';
import { busChoices, mappingSection, obd2Section } from '@rtd/core/setup/sections/can';
import { compact } from 'es-toolkit';
import FileUp from 'lucide-react-native/icons/file-up';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useCockpit, useServices } from '../../state/contexts';
import { useUnits } from '../../state/preferences';
import { Button } from '../../ui/Button';
import { Progress } from '../../ui/Progress';
import { Segmented } from '../../ui/Segmented';
import { Row } from '../../ui/stacks';
import { useJob } from '../../ui/useJob';
import { useOpenSetup, useIsReadOnly } from '../opened/useOpenSetup';
import { useOpenPart } from '../parts/PartBrowser';
import { PickList } from './PickList';

function AddBlank({ section, label }: { section: Section; label: string }) {
  const { setup } = useCockpit();
  const open = useOpenPart();
  const { length } = entryListOf(section, useOpenSetup().draft[section.key]);
  function add() {
    setup.setEntries(section, (entries) => withEntries(section, entries, [{}]));
    open({ section, partPath: [section.list!.key, length] });
  }
  return <Button label={label} icon={Plus} fill disabled={useIsReadOnly()} onPress={add} />;
}

export function PidTools() {
  const { system } = useUnits();
  const entries = entryListOf(obd2Section, useOpenSetup().draft[obd2Section.key]);
  const [isPicking, setPicking] = useState(false);
  const offers = STANDARD_PIDS.map(({ pid, meaning, [system]: entry }) =>
    asksFor(entries, pid)
      ? { title: meaning, detail: 'Already in the list.' }
      : { title: meaning, detail: compact([entry.nm, entry.ut, `PID ${hex(pid)}`]).join(' · '), entry },
  );
  return (
    <Row wrap>
      <Button label="Standard PIDs" icon={ListPlus} fill disabled={useIsReadOnly()} onPress={() => setPicking(true)} />
      <AddBlank section={obd2Section} label="Custom PID" />
      {isPicking && (
        <PickList
          section={obd2Section}
          title="Standard PIDs"
          subtitle="Each one slows the rest, and no car answers them all."
          offers={offers}
          onClose={() => setPicking(false)}
        />
      )}
    </Row>
  );
}

export function MappingTools() {
  const { clock, files } = useServices();
  const [dbc, setDbc] = useState<{ name: string; signals: DbcSignal[] }>();
  const isReadOnly = useIsReadOnly();
  const { progress, run } = useJob();
  async function pickDbc() {
    const [file] = await files.pick();
    if (file) setDbc({ name: file.name, signals: await run((job) => readDbc(file, { clock, ...job })) });
  }
  if (progress) return <Progress label="Reading the DBC file" {...progress} />;
  return (
    <Row wrap>
      <Button label="Import DBC" icon={FileUp} fill disabled={isReadOnly} onPress={pickDbc} />
      <AddBlank section={mappingSection} label="Add mapping" />
      {dbc && <DbcSheet {...dbc} onClose={() => setDbc(undefined)} />}
    </Row>
  );
}

function DbcSheet({ name, signals, onClose }: { name: string; signals: DbcSignal[]; onClose(): void }) {
  const buses = busChoices(useOpenSetup().logger.capabilities);
  const [bus, setBus] = useState<Json>(0);
  const offers = signals.map((signal) => {
    const frame = `${signal.message} ${hex(signal.id)}`;
    if (!signal.mapping) return { title: signal.name, detail: `${frame} · Cannot be read. ${signal.reason}` };
    const { mapping, caveat } = signal;
    const detail = compact([frame, mapping.ut, mapping.nm !== signal.name && `as ${mapping.nm}`, caveat]).join(' · ');
    return { title: signal.name, detail, entry: { ...mapping, bus } };
  });
  const beyond = offers.filter(({ entry }) => !entry).length;
  const subtitle = countOf(signals.length, 'signal') + (beyond ? `, of which the logger cannot read ${beyond}` : '');
  return (
    <PickList section={mappingSection} title={name} subtitle={subtitle} offers={offers} onClose={onClose}>
      {buses.length > 1 && <Segmented label="Wired to" options={buses} value={bus} onChange={setBus} />}
    </PickList>
  );
}
