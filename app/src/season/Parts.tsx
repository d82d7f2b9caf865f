import { newId } from '@rtd/core/base/ids';
import type { Channel } from '@rtd/core/channels/channel';
import {
  describeLife,
  HOUR_MS,
  lifeOf,
  MOST_PARTS,
  partsPreference,
  problemsWith,
  renewed,
  type Part,
  type PartLife,
} from '@rtd/core/season/wear';
import type { Session } from '@rtd/core/sessions/session';
import { LONGEST_TEXT } from '@rtd/core/setupSheet/fields';
import { round, sortBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { MeasureField } from '../channels/MeasureField';
import { useCockpit } from '../state/contexts';
import { usePreference, useSettings, useUnits } from '../state/preferences';
import { useToasts } from '../state/toasts';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { DraftSheet } from '../ui/DraftSheet';
import { Panel } from '../ui/Panel';
import { SegmentBar } from '../ui/SegmentBar';
import { Row } from '../ui/stacks';
import { Text } from '../ui/Text';
import { NumberField, TextField } from '../ui/TextField';
import { space } from '../ui/tokens';
import { Touch } from '../ui/Touch';

const STANDINGS = {
  due: { tone: 'bad', word: 'Due' },
  soon: { tone: 'warn', word: 'Soon' },
  good: { tone: 'accent', word: '' },
} as const;
const DISTANCE: Channel = { name: '', units: 'km', precision: 0, min: 0, max: 10_000, rateHz: 1 };

/** The most worn first. `sessions` are the car's own. */
export function usePartLives(sessions: readonly Session[]) {
  const [parts] = usePreference(partsPreference);
  return useMemo(
    () =>
      sortBy(
        parts.map((part) => lifeOf(part, sessions)),
        [({ usedShare }) => -usedShare],
      ),
    [parts, sessions],
  );
}

export function PartsPanel({ sessions }: { sessions: readonly Session[] }) {
  const { clock } = useCockpit();
  const lives = usePartLives(sessions);
  const [edited, setEdited] = useState<Part>();
  const add = () => setEdited(renewed({ id: newId(), name: '', lifeMs: null, lifeM: null }, clock.utcMs()));
  return (
    <Panel
      role="group"
      aria-label="Parts"
      title="Parts"
      aside={<Button kind="plain" label="Add a part" disabled={lives.length >= MOST_PARTS} onPress={add} />}
    >
      {lives.length === 0 && (
        <Text tone="muted">Pads, oil, a belt or a rebuild: whatever falls due by engine hours or distance.</Text>
      )}
      {lives.map((life) => (
        <PartRow key={life.part.id} life={life} onPress={() => setEdited(life.part)} />
      ))}
      {edited && <PartSheet part={edited} onClose={() => setEdited(undefined)} />}
    </Panel>
  );
}

function PartRow({ life, onPress }: { life: PartLife; onPress(): void }) {
  const { tone, word } = STANDINGS[life.standing];
  return (
    <Touch onPress={onPress} style={{ gap: space.xs }}>
      <Row>
        <Text kind="strong" fill>
          {life.part.name}
        </Text>
        {word ? <Chip label={word} tone={tone} /> : null}
      </Row>
      <SegmentBar fraction={life.usedShare} tone={tone} />
      <Text kind="small">{describeLife(life, useUnits())}</Text>
    </Touch>
  );
}

const scaled = (value: number | null, by: number) => (value === null ? null : round(value * by, 6));

function PartSheet({ part, onClose }: { part: Part; onClose(): void }) {
  const { clock } = useCockpit();
  const { get, set } = useSettings();
  const { toast } = useToasts();
  const [draft, setDraft] = useState(part);
  const change = (fields: Partial<Part>) => setDraft({ ...draft, ...fields });
  const problems = problemsWith(draft);
  const { earlier } = draft;
  const replaceWith = (...kept: Part[]) =>
    set(partsPreference, [...get(partsPreference).filter(({ id }) => id !== part.id), ...kept]);

  const withUndo = (message: string, made: () => Part[]) => async () => {
    await replaceWith(...made());
    toast(message, { action: { label: 'Undo', onPress: () => replaceWith(part) } });
    onClose();
  };
  return (
    <DraftSheet
      title={part.name || 'New part'}
      isChanged={draft !== part}
      canSave={draft.name.trim() !== '' && (draft.lifeMs ?? draft.lifeM) !== null && Object.keys(problems).length === 0}
      onSave={() => replaceWith({ ...draft, name: draft.name.trim() })}
      onClose={onClose}
      actions={
        part.name !== '' && (
          <Button kind="danger" label="Remove" onPress={withUndo(`${part.name} removed.`, () => [])} />
        )
      }
    >
      {part.name !== '' && (
        <Button
          label="Renewed just now"
          onPress={withUndo(`${part.name} counts from now.`, () => [renewed(part, clock.utcMs())])}
        />
      )}
      <TextField
        label="Name"
        placeholder="Front pads"
        maxLength={LONGEST_TEXT}
        value={draft.name}
        onChange={(name) => change({ name })}
      />
      <Text kind="small">Give hours, distance or both. It falls due at whichever comes first.</Text>
      <Row align="flex-start">
        <NumberField
          fill
          label="Life in hours"
          unit="h"
          error={problems.lifeMs}
          value={scaled(draft.lifeMs, 1 / HOUR_MS)}
          onChange={(hours) => change({ lifeMs: scaled(hours, HOUR_MS) })}
        />
        <MeasureField
          label="Life in distance"
          channel={DISTANCE}
          error={problems.lifeM}
          value={scaled(draft.lifeM, 0.001)}
          onChange={(km) => change({ lifeM: scaled(km, 1000) })}
        />
      </Row>
      <Text kind="small">What it had done before it was entered here:</Text>
      <Row align="flex-start">
        <NumberField
          fill
          label="Hours before"
          unit="h"
          error={problems.engineMs}
          value={scaled(earlier.engineMs, 1 / HOUR_MS)}
          onChange={(hours) => change({ earlier: { ...earlier, engineMs: scaled(hours, HOUR_MS) } })}
        />
        <MeasureField
          label="Distance before"
          channel={DISTANCE}
          error={problems.distanceM}
          value={scaled(earlier.distanceM, 0.001)}
          onChange={(km) => change({ earlier: { ...earlier, distanceM: scaled(km, 1000) } })}
        />
      </Row>
    </DraftSheet>
  );
}
