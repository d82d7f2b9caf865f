import { UserError } from '../base/errors.ts';

const REFUSALS: Record<number, string | undefined> = {
  0: 'it has no such command',
  [-1]: 'a value is wrong or missing',
  [-2]: 'the message is malformed',
  [-3]: 'it cannot do that over this link',
};

/** The logger answered with a result code other than 1. */
export class LoggerRefusal extends UserError {
  readonly rc: number;

  constructor(rc: number) {
    super(`The logger refused: ${REFUSALS[rc] ?? 'it gave no reason'}.`);
    this.rc = rc;
  }
}
