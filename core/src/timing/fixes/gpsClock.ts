const COMPARE_EVERY_MS = 900;
const COMPARISONS_KEPT = 5;
/** More than this at once is a receiver setting its date, or a restart: not drift. */
const LARGEST_STEP_MS = 700;
/** A healthy crystal stays within this, and is then a better clock than a jittery time stamp. */
const HEALTHY_DRIFT = 0.0002;
const LEAST_DRIFT_MS = 15;

/**
 * How far the logger's clock has fallen behind GPS time. It stays at 0 until the drift stands clear of the time
 * stamps' own jitter, so that jitter alone never changes a lap time.
 */
export function createGpsClock(driftMs = 0) {
  let last = { tMs: -Infinity, gpsMs: NaN };
  let spell = startSpell(0);
  const sorted = new Float64Array(COMPARISONS_KEPT);

  function startSpell(sinceMs: number) {
    return { sinceMs, offsets: [] as number[], baseMs: NaN, steps: 0, steppedMs: 0, isDrifting: false };
  }

  function compare(tMs: number, gpsMs: number) {
    const offsetMs = gpsMs - tMs;
    const stepMs = Math.abs(offsetMs - (last.gpsMs - last.tMs));
    // What the clock lost in a gap belongs to the gap, and not to the lap after it.
    if (tMs - last.tMs > COMPARISONS_KEPT * COMPARE_EVERY_MS) spell.offsets.fill(offsetMs);
    last = { tMs, gpsMs };
    if (stepMs <= LARGEST_STEP_MS) {
      spell.steps++;
      spell.steppedMs += stepMs;
    } else spell = startSpell(tMs);

    if (spell.offsets.push(offsetMs) > COMPARISONS_KEPT) spell.offsets.shift();
    if (spell.offsets.length < COMPARISONS_KEPT) return;
    sorted.set(spell.offsets);
    const usualMs = sorted.sort()[COMPARISONS_KEPT >> 1];
    if (Number.isNaN(spell.baseMs)) spell.baseMs = usualMs - driftMs;
    const allowedMs = LEAST_DRIFT_MS + (4 * spell.steppedMs) / spell.steps + HEALTHY_DRIFT * (tMs - spell.sinceMs);
    spell.isDrifting ||= Math.abs(usualMs - spell.baseMs - driftMs) > allowedMs;
    if (spell.isDrifting) driftMs = usualMs - spell.baseMs;
  }

  /** `gpsMs` is NaN for a fix without a time stamp. */
  return function driftAt(tMs: number, gpsMs: number): number {
    if (gpsMs > 0 && gpsMs !== last.gpsMs && tMs - last.tMs >= COMPARE_EVERY_MS) compare(tMs, gpsMs);
    return driftMs;
  };
}
