/** A failure that we foresaw. Its message is one plain line for the user, naming the cause. */
export class UserError extends Error {
  override name = 'UserError';
}

export class Cancelled extends UserError {
  constructor() {
    super('Cancelled.');
  }
}

export function throwIfCancelled(signal: AbortSignal | undefined) {
  if (signal?.aborted) throw new Cancelled();
}

export const messageOf = (error: unknown) => (error instanceof Error ? error.message : String(error));

/** Handed to long work. */
export interface Job {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
}
