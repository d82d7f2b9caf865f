/** How much faster or slower than ours a sound clock may run. */
export const MOST_DRIFT = 0.01;
/** How far a source's clock may differ from ours across a break, and still be believed. */
const SLACK_MS = 2000;
/** A longer step is checked against our own clock, since one wrong digit would look like hours. */
const LONGEST_TRUSTED_STEP_MS = 60_000;
/** A source whose frames lack its clock for longer no longer has one. */
const CLOCK_LOST_AFTER_MS = 3000;

export const leastStepMs = (oursMs: number) => Math.max(0, oursMs * (1 - MOST_DRIFT) - SLACK_MS);
export const mostStepMs = (oursMs: number) => oursMs * (1 + MOST_DRIFT) + SLACK_MS;

/** The milliseconds from a source's last frame to this one, or why its clock cannot say. */
export type Step = number | 'restarted' | 'lacking' | 'unknown';

function judge(theirsMs: number, oursMs: number, isNewLink: boolean): Step {
  if (theirsMs < (isNewLink ? leastStepMs(oursMs) : 0)) return 'restarted';
  return theirsMs <= Math.max(LONGEST_TRUSTED_STEP_MS, mostStepMs(oursMs)) ? theirsMs : 'unknown';
}

/** Decides, frame by frame, whether one source's own clock is to be believed. */
export function createOwnClock() {
  let lastClockMs: number | undefined;
  let lastMeasuredMs = 0;
  let isNewLink = true;
  let lackingSinceMs: number | undefined;

  return {
    linkDropped() {
      isNewLink = true;
    },

    /** `measuredMs` is the same moment on the phone's monotonic clock, as far as is known. */
    stepTo(clockMs: number | undefined, measuredMs: number): Step {
      lackingSinceMs = clockMs === undefined ? (lackingSinceMs ?? measuredMs) : undefined;
      // Placed by its arrival, a frame that lacks the clock would add the link's delay to every frame after it.
      const isLacking = lackingSinceMs !== undefined && measuredMs - lackingSinceMs <= CLOCK_LOST_AFTER_MS;
      if (isLacking && lastClockMs !== undefined) return 'lacking';

      const step =
        clockMs === undefined || lastClockMs === undefined
          ? 'unknown'
          : judge(clockMs - lastClockMs, measuredMs - lastMeasuredMs, isNewLink);
      lastClockMs = clockMs;
      lastMeasuredMs = measuredMs;
      isNewLink = false;
      return step;
    },
  };
}
