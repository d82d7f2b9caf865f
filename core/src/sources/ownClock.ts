/** How much faster or slower than ours a sound clock may run. */
export const MOST_DRIFT = 0.01;
/** How far a source's clock may differ from ours across a break, and still be believed. */
const SLACK_MS = 2000;
/** A longer step is checked against our own clock, since one wrong digit would look like hours. */
const LONGEST_TRUSTED_STEP_MS = 60_000;

/** The milliseconds from a source's last frame to this one, or why its clock cannot say. */
export type Step = number | 'restarted' | 'unknown';

function judge(theirsMs: number, oursMs: number, isNewLink: boolean): Step {
  const shortestMs = isNewLink ? Math.max(0, oursMs * (1 - MOST_DRIFT) - SLACK_MS) : 0;
  const longestMs = Math.max(LONGEST_TRUSTED_STEP_MS, oursMs * (1 + MOST_DRIFT) + SLACK_MS);
  if (theirsMs < shortestMs) return 'restarted';
  return theirsMs <= longestMs ? theirsMs : 'unknown';
}

/** Decides, frame by frame, whether one source's own clock is to be believed. */
export function createOwnClock() {
  let lastClockMs: number | undefined;
  let lastMeasuredMs = 0;
  let isNewLink = true;

  return {
    linkDropped() {
      isNewLink = true;
    },

    /** `measuredMs` is the same moment on the phone's monotonic clock, as far as is known. */
    stepTo(clockMs: number | undefined, measuredMs: number): Step {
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
