import { heatColour, mix, ON_HEAT } from '../../../../ui/colour';
import type { Theme } from '../../../../ui/theme';

/** A zone's colours, from cold at 0 to hot at 1, or NaN when stale. */
export function zoneColours(fraction: number, theme: Theme) {
  if (Number.isNaN(fraction)) return { ground: theme.line, foot: theme.line, ink: theme.muted };
  const heat = heatColour(fraction);
  // A block of full colour would dazzle at night, so there it shrinks to a line at the foot.
  if (theme.name === 'night')
    return { ground: mix(theme.bg, heat, 0.14), foot: mix(theme.bg, heat, 0.7), ink: theme.onAlarm };
  // The cold end is lightened, or its numbers would lack contrast.
  const ground = mix(heat, '#FFFFFF', Math.max(0.03, 0.27 - fraction));
  return { ground, foot: ground, ink: ON_HEAT };
}
