import { formatMeasure } from '@rtd/core/channels/display';
import { countOf } from '@rtd/core/channels/numbers';
import type { Car } from '@rtd/core/garage/cars';
import { sessionsOfCar } from '@rtd/core/outings/history';
import {
  MOST_EARLIER_CYCLES,
  tyreSetLives,
  tyreSetSchema,
  tyreSetsPreference,
  type TyreSet,
} from '@rtd/core/season/tyreSets';
import type { Session } from '@rtd/core/sessions/session';
import { LONGEST_TEXT } from '@rtd/core/setupSheet/fields';
import { compact, sortBy, uniqBy } from 'es-toolkit';
import { useMemo, useState, type ReactNode } from 'react';
import { usePreference, useUnits } from '../state/preferences';
import { Button } from '../ui/Button';
import { DraftSheet } from '../ui/DraftSheet';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { NumberField, TextField } from '../ui/TextField';
import { Toggle } from '../ui/Toggle';
import { FirstFew } from './FirstFew';
import { useFilter, useTyresRun } from './useFilter';

/** The one run last comes first. */
export function useTyreSets(carId: string, sessions: readonly Session[]) {
  const [run, [known]] = [useTyresRun(sessions), usePreference(tyreSetsPreference)];
  return useMemo(
    () => (run ? tyreSetLives(sessionsOfCar(carId, sessions), run, known) : []),
    [carId, sessions, run, known],
  );
}

export function TyreSetsPanel({ car, sessions }: { car: Car; sessions: readonly Session[] }) {
  const units = useUnits();
  const { listSessions } = useFilter();
  const lives = sortBy(useTyreSets(car.id, sessions), [({ set }) => Number(set.isRetired)]);
  const [edited, setEdited] = useState<TyreSet>();

  function list({ name }: TyreSet) {
    setEdited(undefined);
    listSessions({ Car: car.name, Tyres: name });
  }
  return (
    <Panel
      role="group"
      aria-label="Tyre sets"
      title="Tyre sets"
      gap={0}
      aside={lives.length > 0 && <Text kind="label">Heat cycles</Text>}
    >
      {lives.length === 0 && (
        <Text tone="muted">Name a set on a setup sheet, and its heat cycles are counted here.</Text>
      )}
      <FirstFew items={lives} noun="set">
        {({ set, heatCycles, distanceM }) => (
          <ListRow
            key={set.name}
            aria-label={`${set.name}, ${countOf(heatCycles, 'heat cycle')}`}
            title={set.name}
            tone={set.isRetired ? 'muted' : undefined}
            detail={compact([formatMeasure(distanceM / 1000, 'km', 0, units), set.isRetired && 'Retired']).join(' · ')}
            trailing={<Text kind="title">{heatCycles}</Text>}
            onPress={() => setEdited(set)}
          />
        )}
      </FirstFew>
      {edited && (
        <TyreSetSheet
          set={edited}
          actions={<Button label="Its sessions" onPress={() => list(edited)} />}
          onClose={() => setEdited(undefined)}
        />
      )}
    </Panel>
  );
}

interface TyreSetSheetProps {
  /** Without one, it is a new set. */
  set?: TyreSet;
  actions?: ReactNode;
  onSaved?(set: TyreSet): unknown;
  onClose(): void;
}

const UNNAMED: TyreSet = { name: '', earlierCycles: 0, isRetired: false };

export function TyreSetSheet({ set = UNNAMED, actions, onSaved, onClose }: TyreSetSheetProps) {
  const [known, setKnown] = usePreference(tyreSetsPreference);
  const [draft, setDraft] = useState(set);
  const named = { ...draft, name: draft.name.trim() };
  const [takenNames] = useState(set === UNNAMED ? known.map(({ name }) => name) : []);
  const isTaken = takenNames.includes(named.name);
  const isCountSound = tyreSetSchema.shape.earlierCycles.safeParse(draft.earlierCycles).success;

  async function save() {
    await setKnown(uniqBy([named, ...known], ({ name }) => name));
    await onSaved?.(named);
  }
  return (
    <DraftSheet
      title={set.name || 'New tyre set'}
      isChanged={draft !== set}
      canSave={named.name !== '' && !isTaken && isCountSound}
      onSave={save}
      {...{ actions, onClose }}
    >
      {set === UNNAMED && (
        <TextField
          label="Name"
          placeholder="A052, set 2"
          maxLength={LONGEST_TEXT}
          error={isTaken ? 'Another set has that name.' : undefined}
          value={draft.name}
          onChange={(name) => setDraft({ ...draft, name })}
        />
      )}
      <NumberField
        label="Heat cycles that were not recorded"
        largest={MOST_EARLIER_CYCLES}
        isWhole
        error={isCountSound ? undefined : `Enter a whole number up to ${MOST_EARLIER_CYCLES}.`}
        value={draft.earlierCycles === 0 ? null : draft.earlierCycles}
        placeholder="0"
        onChange={(count) => setDraft({ ...draft, earlierCycles: count ?? 0 })}
      />
      {set !== UNNAMED && (
        <Toggle
          label="Retired"
          help="It is no longer offered on a setup sheet."
          value={draft.isRetired}
          onChange={(isRetired) => setDraft({ ...draft, isRetired })}
        />
      )}
    </DraftSheet>
  );
}
