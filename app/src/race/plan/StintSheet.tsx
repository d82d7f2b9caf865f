import { driverNamed } from '@rtd/core/garage/drivers';
import type { PlannedStint } from '@rtd/core/race/plan/plan';
import type { Planned } from '@rtd/core/race/plan/planning';
import { stintWishesPreference, withWish } from '@rtd/core/race/plan/wishes';
import { minutesSchema } from '@rtd/core/race/rules';
import { useState } from 'react';
import { useSettings } from '../../state/preferences';
import { Button } from '../../ui/Button';
import { DraftSheet } from '../../ui/DraftSheet';
import { Segmented } from '../../ui/Segmented';
import { NumberField } from '../../ui/TextField';
import { useDesk } from '../terms/desk';
import { formatMinutes } from './wording';

interface StintSheetProps {
  planned: Planned;
  stint: PlannedStint;
  onClose(): void;
}

export function StintSheet({ planned: { brief }, stint, onClose }: StintSheetProps) {
  const [{ crew }, settings] = [useDesk(), useSettings()];
  const [{ number }, { seat, limitMs }] = [stint, brief];
  const isSeated = (each: number) => each === seat.number - Number(seat.isOpen);
  const wishOf = (each: number) => brief.wishes.find((wish) => wish.number === each);
  const driverOf = (each: number) => (isSeated(each) ? seat.driver : (wishOf(each)?.driver ?? null));
  const { lengthMs, isAdded = false } = wishOf(number) ?? {};
  const wishedMin = lengthMs ? lengthMs / 60_000 : null;
  const [driver, setDriver] = useState(driverOf(number));
  const [lengthMin, setLength] = useState(wishedMin);

  const { error } = minutesSchema
    .max(limitMs / 60_000, `The stint limit is ${formatMinutes(limitMs)}.`)
    .nullable()
    .safeParse(lengthMin);
  const clash =
    driver !== null && !isSeated(number) && [number - 1, number + 1].find((each) => driverOf(each) === driver);
  const options = [
    ...(isSeated(number) ? [] : [{ value: null, label: 'Any' }]),
    ...brief.drivers.map(({ name }) => ({ value: name, label: name })),
  ];

  const wish = (fields: Parameters<typeof withWish>[1]) =>
    settings.set(stintWishesPreference, withWish(settings.get(stintWishesPreference), fields));

  function save() {
    const driverId = driver === null || isSeated(number) ? null : driverNamed(settings, driver).id;
    return Promise.all([
      wish({ number, driverId, lengthMin, isAdded }),
      isSeated(number) && driver !== seat.driver && crew.setDriver(driver),
    ]);
  }
  const remove = () => wish({ number, driverId: null, lengthMin: null, isAdded: false }).then(onClose);

  return (
    <DraftSheet
      title={`Stint ${number}`}
      subtitle="What you leave open follows the race."
      isChanged={driver !== driverOf(number) || lengthMin !== wishedMin}
      canSave={!error && !clash}
      actions={isAdded && <Button kind="danger" label="Remove stint" onPress={remove} />}
      onSave={save}
      onClose={onClose}
    >
      {brief.drivers.length > 1 && (
        <Segmented<string | null>
          label="Driver"
          options={options}
          value={driver}
          onChange={setDriver}
          error={clash ? `${driver} drives stint ${clash}. For a double stint, make one of them longer.` : undefined}
        />
      )}
      <NumberField
        label="Length"
        unit="min"
        placeholder={`${Math.round((stint.endMs - stint.startMs) / 60_000)}, as planned`}
        help="One that is well over a tank gets a stop for fuel alone."
        value={lengthMin}
        onChange={setLength}
        error={error?.issues[0].message}
      />
    </DraftSheet>
  );
}
