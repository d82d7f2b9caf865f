import { View } from 'react-native';
import { Slant } from '../../ui/Chip';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { fonts, space } from '../../ui/tokens';

export function CarPlate({ number, isLit = true }: { number: string; isLit?: boolean }) {
  const theme = useTheme();
  return (
    <View
      role="img"
      accessible
      aria-label={`Car ${number}`}
      style={{ minWidth: 68, height: 44, paddingHorizontal: space.l, justifyContent: 'center' }}
    >
      <Slant colour={isLit ? theme.accent : theme.line} />
      <Text kind="value" tone={isLit ? 'bg' : 'text'} align="center" style={{ fontFamily: fonts.boldItalic }}>
        {number}
      </Text>
    </View>
  );
}
