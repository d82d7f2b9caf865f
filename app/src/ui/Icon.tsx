import type Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { useTheme } from './theme';
import type { Tone } from './tokens';

export type Glyph = typeof Check;

/** Decoration only: the words or the control beside it carry the meaning. */
export function Icon({ glyph: Shape, size = 20, tone = 'text' }: { glyph: Glyph; size?: number; tone?: Tone }) {
  return (
    <View aria-hidden>
      <Shape size={size} color={useTheme()[tone]} />
    </View>
  );
}
