import { rulesPreference } from '@rtd/core/alarms/rule';
import { formatMeasure, unitsPreference } from '@rtd/core/channels/display';
import { countOf } from '@rtd/core/channels/numbers';
import { screensPreference } from '@rtd/core/dash/screens';
import type { Settings } from '@rtd/core/database/preferences';
import { LONGEST_CAR_NAME, type ListedCar } from '@rtd/core/garage/cars';
import { carNameProblem } from '@rtd/core/garage/garage';
import { mathChannelsPreference } from '@rtd/core/math/mathChannel';
import { racePreference } from '@rtd/core/race/rules';
import { carSourcesPreference, SOURCE_CATALOGUE } from '@rtd/core/sources/kinds';
import { compact } from 'es-toolkit';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useCockpit } from '../state/contexts';
import { useLive } from '../state/live';
import { useToasts } from '../state/toasts';
import { Button, IconButton } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Confirm } from '../ui/Confirm';
import { DraftSheet } from '../ui/DraftSheet';
import { Panel } from '../ui/Panel';
import { Row, Stack } from '../ui/stacks';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { useTheme } from '../ui/theme';
import { useGarage } from './useGarage';

function fittingsOf({ get }: Settings) {
  const { tankL } = get(racePreference);
  const counted = ({ length }: unknown[], word: string) => length > 0 && countOf(length, word);
  return compact([
    ...get(carSourcesPreference).map((kind) => SOURCE_CATALOGUE[kind].name),
    counted(get(screensPreference), 'screen'),
    counted(get(rulesPreference), 'alarm'),
    counted(get(mathChannelsPreference), 'math channel'),
    tankL && `${formatMeasure(tankL, 'L', 0, get(unitsPreference))} tank`,
  ]).join(' · ');
}

export function CarPanel({ car, sessionCount }: { car: ListedCar; sessionCount: number }) {
  const { garage, carChoice } = useCockpit();
  const theme = useTheme();
  const current = useGarage().car;
  const isRecording = useLive(({ recorder }) => recorder.session !== null);
  const fittings = useLive(() => fittingsOf(garage.settingsOf(car)));
  const [sheet, setSheet] = useState<'edit' | 'change'>();
  const [choose, close] = [() => carChoice.choose(car.id), () => setSheet(undefined)];
  const isCurrent = car.id === current.id;
  return (
    <Panel
      role="group"
      aria-label={car.name}
      style={{ borderWidth: 1, borderColor: isCurrent ? theme.accent : theme.surface }}
    >
      <Row>
        <Stack gap={0} fill>
          <Text kind="title">{car.name}</Text>
          <Text tone="muted">{sessionCount > 0 ? countOf(sessionCount, 'session') : 'No sessions yet'}</Text>
        </Stack>
        <IconButton label={`Edit ${car.name}`} icon={Pencil} onPress={() => setSheet('edit')} />
      </Row>
      <Row wrap justify="flex-end">
        <Text kind="small" style={{ flexGrow: 1, flexBasis: 160 }}>
          {fittings}
        </Text>
        {isCurrent ? (
          <Chip label="Current" tone="accent" solid />
        ) : (
          <Button label="Use this car" onPress={isRecording ? () => setSheet('change') : choose} />
        )}
      </Row>
      {sheet === 'edit' && <CarSheet car={car} onClose={close} />}
      {sheet === 'change' && (
        <Confirm
          title="End the session?"
          detail={`A session of ${current.name} is being recorded. It is kept, and the next belongs to ${car.name}.`}
          action="End and change car"
          onConfirm={choose}
          onClose={close}
        />
      )}
    </Panel>
  );
}

function CarSheet({ car, onClose }: { car: ListedCar; onClose(): void }) {
  const [{ garage }, { toast }] = [useCockpit(), useToasts()];
  const { car: current, cars } = useGarage();
  const [name, setName] = useState(car.name);
  const others = cars.filter(({ id }) => id !== car.id);
  const problem = carNameProblem(name, others);

  async function remove() {
    await garage.remove(car);
    const undo = { label: 'Undo', onPress: () => garage.bringBack(car) };
    toast(`${car.name} removed. Its sessions stay.`, { action: undo });
  }

  return (
    <DraftSheet
      title="Car"
      isChanged={name !== car.name}
      canSave={!problem}
      actions={car.id !== current.id && <Button kind="danger" label="Remove" onPress={remove} />}
      onSave={() => garage.rename(car, name)}
      onClose={onClose}
    >
      <TextField label="Name" maxLength={LONGEST_CAR_NAME} error={problem} value={name} onChange={setName} />
      {car.id === current.id && others.length > 0 && (
        <Text kind="small">To remove this car, change to another first.</Text>
      )}
    </DraftSheet>
  );
}
