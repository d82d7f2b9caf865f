import { compact } from 'es-toolkit';
import { carWithId, type ListedCar } from '../garage/cars.ts';
import { CONDITION_NAMES, WHOSE_NAMES } from './details.ts';
import type { Session } from './session.ts';

type Driven = Pick<Session, 'carId' | 'theirCar' | 'whose'>;

/** Nothing, if it is someone else's or names a car that this garage has never had. */
export const ownCarOf = ({ carId, whose }: Omit<Driven, 'theirCar'>, all: readonly ListedCar[]) =>
  whose === 'someoneElses' ? undefined : carWithId(all, carId);

/** Until it is claimed, its file's word stands. Blank where nobody has said. */
export const carNameOf = (session: Driven, all: readonly ListedCar[]) =>
  (session.whose === 'unclaimed' && session.theirCar) || (ownCarOf(session, all)?.name ?? session.theirCar);

/** "Ana, Ben · Miata · Wet", leaving out what goes without saying: the only car, a driver with no name, and dry. */
export function entrantOf(session: Session, all: readonly ListedCar[]) {
  const { drivers, whose, conditions } = session;
  const isOnlyCar = all.length === 1 && ownCarOf(session, all);
  return compact([
    drivers.map(({ name }) => name).join(', '),
    !isOnlyCar && carNameOf(session, all),
    conditions !== 'dry' && CONDITION_NAMES[conditions],
    whose !== 'own' && WHOSE_NAMES[whose],
  ]).join(' · ');
}
