/** One standard deviation of each. */
export interface Accuracy {
  positionM: number;
  speedMps: number;
}

const LOGGER: Accuracy = { positionM: 0.5, speedMps: 0.2 };
/** Only phones give fewer than four fixes a second, and theirs are also the least exact. */
const PHONE: Accuracy = { positionM: 2.7, speedMps: 0.4 };
const PHONE_FROM_PERIOD_MS = 250;

/** What to expect of a receiver that does not say how good it is. */
export const usualAccuracy = (periodMs: number) => (periodMs > PHONE_FROM_PERIOD_MS ? PHONE : LOGGER);
