import { UserError } from '@rtd/core/base/errors';

/** Long enough for a page that is being reloaded to let go. */
const HANDOVER_MS = 2000;

export class OpenInAnotherTab extends UserError {
  constructor() {
    super('Only one tab can hold your sessions. Carry on in the other one, or close it and this tab takes over.');
  }
}

/** Holds a lock until the page closes. A second tab is refused, and reloads itself once the first has gone. */
export function claimOnlyTab(): Promise<void> {
  // A page that may not have the lock may not store anything either.
  if (!isSecureContext) return Promise.resolve();
  return new Promise((resolve, reject) => {
    let wasRefused = false;
    const timer = setTimeout(() => {
      wasRefused = true;
      reject(new OpenInAnotherTab());
    }, HANDOVER_MS);
    navigator.locks
      .request('database', () => {
        clearTimeout(timer);
        if (wasRefused) location.reload();
        resolve();
        return new Promise(() => {});
      })
      .catch(() => resolve());
  });
}
