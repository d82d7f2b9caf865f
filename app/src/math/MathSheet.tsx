import type { Fitted } from '@rtd/core/analysis/usualFormulas';
import { newId } from '@rtd/core/base/ids';
import type { Channel } from '@rtd/core/channels/channel';
import { checkDraft } from '@rtd/core/math/draft';
import { mathChannelsPreference, type MathChannel } from '@rtd/core/math/mathChannel';
import { isEqual, uniq, uniqBy } from 'es-toolkit';
import { useState } from 'react';
import { usePreference, useUnits } from '../state/preferences';
import { useStored, writesToSession } from '../state/stored';
import { ConfirmButton } from '../ui/ConfirmButton';
import { DraftSheet } from '../ui/DraftSheet';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/stacks';
import { Text } from '../ui/Text';
import { NumberField, TextField } from '../ui/TextField';
import { DegreesChoice } from './DegreesChoice';
import { FormulaField, unitsReadBy } from './FormulaField';
import { MathPreview, type PreviewSample } from './MathPreview';
import { ReadyMadeButton } from './ReadyMadeButton';

interface MathSheetProps {
  editing?: MathChannel;
  sample?: PreviewSample;
  /** The connected logger's channels. */
  live?: readonly Channel[];
  onSaved?(channel: Channel): unknown;
  onClose(): void;
}

const blank = (): MathChannel => ({ id: newId(), name: '', formula: '', inputUnits: [], units: '', precision: 2 });

export function MathSheet({ editing, sample, live = [], onSaved, onClose }: MathSheetProps) {
  const [saved, setSaved] = usePreference(mathChannelsPreference);
  const [initial] = useState(editing ?? blank);
  const [draft, setDraft] = useState(initial);
  const stored = useStored({
    queryKey: ['recordedChannels', sample?.stretch.sessionId],
    follows: writesToSession(sample?.stretch.sessionId),
    read: () => sample?.reader.channels(sample.stretch.sessionId) ?? [],
  });
  const recorded = uniqBy([...(stored.data ?? []), ...live], ({ name }) => name);
  const { problems, faultAt, step, ready } = checkDraft(draft, saved, recorded, useUnits());
  const change = (fields: Partial<MathChannel>) => setDraft({ ...draft, ...fields });
  const [note, setNote] = useState<string>();

  function takeReadyMade({ note: toCheck, ...fitted }: Fitted) {
    setDraft({ ...initial, ...fitted });
    setNote(toCheck);
  }

  async function save() {
    await setSaved(editing ? saved.map((each) => (each.id === editing.id ? ready! : each)) : [...saved, ready!]);
    await onSaved?.(step!.channel);
  }
  function remove() {
    onClose();
    return setSaved(saved.filter(({ id }) => id !== draft.id));
  }

  const deleteButton = (
    <ConfirmButton
      label="Delete"
      title="Delete this math channel?"
      detail="Gauges, alarms and formulas that use it will have no value."
      action="Delete channel"
      onConfirm={remove}
    />
  );
  return (
    <DraftSheet
      title={editing ? 'Edit math channel' : 'New math channel'}
      isChanged={!isEqual(draft, initial)}
      canSave={Boolean(ready)}
      actions={editing && deleteButton}
      onSave={save}
      onClose={onClose}
    >
      {!editing && <ReadyMadeButton channels={recorded} sample={sample} onFitted={takeReadyMade} />}
      {note && <Text tone="muted">{note}</Text>}
      <TextField
        label="Name"
        value={draft.name}
        error={draft.name || step ? problems.name : undefined}
        onChange={(name) => change({ name })}
      />
      <FormulaField
        value={draft.formula}
        onChange={(formula) => change({ formula })}
        channelNames={uniq([...recorded, ...saved].map(({ name }) => name))}
        help={unitsReadBy(step) ?? 'For example: hypot(AccelX, AccelY)'}
        error={draft.formula ? problems.formula : undefined}
        faultAt={faultAt}
      />
      <Row align="flex-start">
        <TextField
          label="Units"
          fill
          autoCapitalize="none"
          value={draft.units}
          placeholder={step?.channel.units}
          error={problems.units}
          onChange={(units) => change({ units })}
        />
        <NumberField
          label="Decimals"
          fill
          value={draft.precision}
          error={problems.precision}
          onChange={(precision) => change({ precision: precision ?? NaN })}
        />
      </Row>
      {step && <DegreesChoice typed={draft.units} found={step.channel.units} onChange={(units) => change({ units })} />}
      {sample && (
        <Panel title="Preview" raised style={{ height: 200 }}>
          {step ? (
            <MathPreview sample={sample} step={step} />
          ) : (
            <Text tone="muted">The result is drawn here as you type.</Text>
          )}
        </Panel>
      )}
    </DraftSheet>
  );
}
