const STEPS = [
  ['d', 86_400_000],
  ['h', 3_600_000],
  ['min', 60_000],
] as const;

/** "20 s", "5 min". A unit is used from two of it up, so 90 s is never shown as a minute. */
export function formatAge(ms: number): string {
  const [unit, unitMs] = STEPS.find(([, stepMs]) => ms >= 2 * stepMs) ?? ['s', 1000];
  return `${Math.floor(Math.max(0, ms) / unitMs)} ${unit}`;
}
