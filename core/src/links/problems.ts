import { UserError } from '../base/errors.ts';

const MESSAGES = {
  denied: 'Bluetooth is not allowed.',
  off: 'Bluetooth is off.',
  locationOff: 'Location is off.',
  several: 'Several loggers are nearby.',
  notChosen: 'The device has not been chosen on this page.',
  unreachable: 'The device cannot be reached.',
  notALogger: 'That device is not a logger.',
  unrecognised: 'That device is not of the kind that was asked for.',
  otherLogger: 'A different logger answered.',
  silent: 'The logger did not answer.',
  lost: 'The logger is not connected.',
  unreadable: 'Unreadable data.',
  mismatch: 'Samples do not match the channels.',
  noSamples: 'The logger sends no samples.',
};

export type LinkProblem = keyof typeof MESSAGES;

/** Its problem picks the advice that the user sees. */
export class LinkError extends UserError {
  readonly problem: LinkProblem;

  constructor(problem: LinkProblem, message = MESSAGES[problem]) {
    super(message);
    this.problem = problem;
  }
}

/** A device library's own errors all mean the same to a racer. */
export const problemOf = (error: unknown) => (error instanceof LinkError ? error.problem : 'unreachable');
