/** One standard deviation of each. */
interface Accuracy {
  positionM: number;
  speedMps: number;
}

export const LOGGER_ACCURACY: Accuracy = { positionM: 0.5, speedMps: 0.2 };
/** Only phones give fewer than four fixes a second, and theirs are also the least exact. */
const PHONE_ACCURACY: Accuracy = { positionM: 2.7, speedMps: 0.4 };
const PHONE_FROM_PERIOD_MS = 300;
/** Receivers state the radius that holds two fixes of three. */
const DEVIATIONS_IN_RADIUS = 1.5;

/** How good a receiver is: as it says, or else as those of its rate usually are. Until that shows, it may be a phone. */
export class Receiver implements Accuracy {
  positionM = PHONE_ACCURACY.positionM;
  speedMps = PHONE_ACCURACY.speedMps;
  private periodMs = NaN;

  /** Either may be NaN. */
  takeFix(sinceMs: number, statedM: number) {
    // A fix that is missed says nothing of the rate, so the period lengthens only slowly.
    if (sinceMs > 0) this.periodMs = sinceMs > 1.1 * this.periodMs ? 1.1 * this.periodMs : sinceMs;
    const usual = this.periodMs < PHONE_FROM_PERIOD_MS ? LOGGER_ACCURACY : PHONE_ACCURACY;
    this.speedMps = usual.speedMps;
    this.positionM =
      statedM > 0 ? Math.max(statedM / DEVIATIONS_IN_RADIUS, LOGGER_ACCURACY.positionM) : usual.positionM;
  }
}
