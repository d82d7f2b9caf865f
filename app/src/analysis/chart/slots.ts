import { useTheme } from '../../ui/theme';
import type { Tone } from '../../ui/tokens';

const USUAL: Tone[] = ['accent', 'text', 'warn', 'best'];
const COLOUR_BLIND: Tone[] = ['accent', 'text', 'warn', 'bad'];

/** The colours of the chosen lap, the reference and two more. */
export function useSlotTones() {
  const { best, text } = useTheme();
  return best === text ? COLOUR_BLIND : USUAL;
}
