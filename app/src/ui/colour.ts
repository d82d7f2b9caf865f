import { clamp } from 'es-toolkit';

const HEAT_RAMP = ['#5A6CF5', '#22B8E6', '#5FDB8A', '#F5D63D', '#FF6A2B'];
/** For numbers on a heat colour. */
export const ON_HEAT = '#05080C';

/** Solid, so that text on it has a known contrast. `share` is how much of the second colour. */
export function mix(first: string, second: string, share: number): string {
  const parts = [1, 3, 5].map((at) => {
    const [from, to] = [first, second].map((hex) => parseInt(hex.slice(at, at + 2), 16));
    return Math.round(from + (to - from) * share)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${parts.join('')}`;
}

/** From cold at 0 to hot at 1. */
export function heatColour(fraction: number): string {
  const position = clamp(fraction || 0, 0, 1) * (HEAT_RAMP.length - 1);
  const step = Math.min(Math.floor(position), HEAT_RAMP.length - 2);
  return mix(HEAT_RAMP[step], HEAT_RAMP[step + 1], position - step);
}
