import { carWithId, type ListedCar } from '../garage/cars.ts';
import type { Session } from './session.ts';

type Driven = Pick<Session, 'carId' | 'theirCar' | 'whose'>;

/** Nothing, if it is someone else's or names a car that this garage has never had. */
export const ownCarOf = ({ carId, whose }: Omit<Driven, 'theirCar'>, all: readonly ListedCar[]) =>
  whose === 'someoneElses' ? undefined : carWithId(all, carId);

/** Blank where nobody has said. */
export const carNameOf = (session: Driven, all: readonly ListedCar[]) =>
  ownCarOf(session, all)?.name ?? session.theirCar;
