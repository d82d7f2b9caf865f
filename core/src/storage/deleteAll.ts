import { UserError } from '../base/errors.ts';
import { secretNames, type Secrets } from '../base/ports.ts';
import type { Garage } from '../garage/garage.ts';
import type { Keeper } from './keeper.ts';

interface Needs {
  keeper: Keeper;
  garage: Pick<Garage, 'slots'>;
  secrets: Secrets;
  /** The cockpit's. */
  stop(): Promise<unknown>;
  /** Whatever else the platform holds. */
  clearCopies?(): Promise<void>;
}

/** If it rejects, the cockpit is still running. Otherwise it has stopped, and the app must restart. */
export async function deleteAll({ keeper, garage, secrets, stop, clearCopies }: Needs) {
  const forgetKeys = () => Promise.all(secretNames(garage.slots()).map((name) => secrets.set(name, null)));
  try {
    await clearCopies?.();
    await forgetKeys();
    await keeper.erase();
  } catch (cause) {
    throw new UserError('Not everything could be deleted. Try again, or restart the app first.', { cause });
  }
  // Setup saves the passwords of its edits as it stops.
  await stop()
    .finally(forgetKeys)
    .catch(() => {});
}
