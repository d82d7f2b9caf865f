import { addCar } from '@rtd/core/cockpit/addCar';
import type { Labels } from '@rtd/core/engine/editing/relabel';
import { carWithId, isCalled, LONGEST_CAR_NAME } from '@rtd/core/garage/cars';
import { driversPreference, LONGEST_DRIVER_NAME, seatedDriver } from '@rtd/core/garage/drivers';
import { ownCarOf } from '@rtd/core/sessions/cars';
import { CONDITION_NAMES, conditionsSchema, WHOSE_NAMES, type Whose } from '@rtd/core/sessions/details';
import { uniqBy } from 'es-toolkit';
import { useCockpit } from '../state/contexts';
import { useLive } from '../state/live';
import { usePreference } from '../state/preferences';
import { Button } from '../ui/Button';
import { Segmented } from '../ui/Segmented';
import { Select } from '../ui/Select';
import { Row, Stack } from '../ui/stacks';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { useGarage } from './useGarage';

const OWNERS = (['own', 'someoneElses'] as Whose[]).map((value) => ({ value, label: WHOSE_NAMES[value] }));
const CONDITIONS = conditionsSchema.options.map((value) => ({ value, label: CONDITION_NAMES[value] }));

const COUNTS: Record<Whose, string> = {
  own: 'Yours or your team’s. They count towards that car and driver’s bests.',
  someoneElses: 'They count towards no best of yours. You can pin them and compare with them.',
  unclaimed: 'Until you say, they count towards no best.',
};

const MOST_OFFERED_DRIVERS = 4;

interface WhoseFieldsProps {
  value: Labels;
  /** Why its owner and car are as they are for now. */
  fixedBecause?: string;
  onChange(value: Labels): void;
}

/** Whose laps they are, in which car and in what weather. */
export function WhoseFields({ value, fixedBecause, onChange }: WhoseFieldsProps) {
  const cockpit = useCockpit();
  const { car: current, cars, all } = useGarage();
  const [known] = usePreference(driversPreference);
  const { whose, carId, theirCar, drivers } = value;
  const change = (fields: Partial<Labels>) => onChange({ ...value, ...fields });
  const car = ownCarOf(value, all);
  const namesNobody = useLive(
    () => whose === 'own' && car !== undefined && !seatedDriver(cockpit.garage.settingsOf(car)),
  );
  const offeredCars = uniqBy([...cars, car ?? { id: carId, name: theirCar || 'Another car' }], ({ id }) => id);
  const disabled = Boolean(fixedBecause);

  function changeOwner(picked: Whose) {
    if (picked === whose) return;
    if (picked === 'own') return change({ whose: picked, carId: (carWithId(all, carId) ?? current).id });
    // One of our own drivers was only offered for laps that name nobody.
    const isOffered = ({ driverId, name }: Labels['drivers'][0]) =>
      !driverId && known.some((each) => each.name === name);
    change({ whose: picked, drivers: drivers.map((each) => (isOffered(each) ? { ...each, name: '' } : each)) });
  }

  function driverField({ driverId, name }: Labels['drivers'][0], index: number) {
    const rename = (typed: string) =>
      change({ drivers: drivers.map((each) => (each.driverId === driverId ? { driverId, name: typed } : each)) });
    const offered = known.filter((each) => whose === 'own' && drivers.length === 1 && each.name !== name);
    const buttons = offered
      .slice(0, MOST_OFFERED_DRIVERS)
      .map((each) => <Button key={each.id} label={each.name} onPress={() => rename(each.name)} />);
    return (
      <TextField
        key={driverId ?? ''}
        label={drivers.length > 1 ? `Driver ${index + 1}` : 'Driver'}
        placeholder="Not named"
        help={
          namesNobody && name && drivers.length === 1
            ? 'The dash names no driver. Clear this if these laps should share its bests.'
            : undefined
        }
        answers={buttons.length > 0 && buttons}
        maxLength={LONGEST_DRIVER_NAME}
        value={name}
        onChange={rename}
      />
    );
  }

  return (
    <Stack gap="m">
      <Segmented
        label="Whose laps"
        help={fixedBecause ?? COUNTS[whose]}
        options={OWNERS}
        disabled={disabled}
        value={whose}
        onChange={changeOwner}
      />
      {drivers.map(driverField)}
      {whose === 'someoneElses' ? (
        <TextField
          label="Their car"
          placeholder="Not named"
          maxLength={LONGEST_CAR_NAME}
          value={theirCar}
          onChange={(typed) => change({ theirCar: typed })}
        />
      ) : (
        offeredCars.length > 1 && (
          <Select
            label="Car"
            options={offeredCars.map(({ id, name }) => ({ value: id, label: name }))}
            disabled={disabled}
            value={carId}
            onChange={(picked) => change({ carId: picked })}
          />
        )
      )}
      {whose === 'own' && theirCar !== '' && !all.some((each) => isCalled(each, theirCar)) && !disabled && (
        <Row wrap justify="flex-end">
          <Text tone="muted" style={{ flexGrow: 1, flexBasis: 140 }}>
            {`It came as “${theirCar}”${car ? `, and counts for ${car.name}` : ''}.`}
          </Text>
          <Button label="Add as a car" onPress={async () => change({ carId: await addCar(cockpit, theirCar) })} />
        </Row>
      )}
      <Segmented
        label="Conditions"
        options={CONDITIONS}
        value={value.conditions}
        onChange={(conditions) => change({ conditions })}
      />
    </Stack>
  );
}
