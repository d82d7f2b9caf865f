import { useTheme } from '../../ui/theme';
import type { Tone } from '../../ui/tokens';

/** For channels that share a strip, and for the fifth lap on. */
export const LINE_TONES: Tone[] = ['orange', 'lime', 'pink', 'indigo', 'teal', 'sand'];

const USUAL: Tone[] = ['accent', 'text', 'warn', 'best', ...LINE_TONES];
const COLOUR_BLIND: Tone[] = ['accent', 'text', 'warn', 'bad', ...LINE_TONES];

/** The colours of the chosen lap, the reference and the others. */
export function useSlotTones() {
  const { best, text } = useTheme();
  return best === text ? COLOUR_BLIND : USUAL;
}
