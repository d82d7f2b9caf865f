import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Share2 from 'lucide-react-native/icons/share-2';
import { Linking, Platform, Share, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { useToasts } from '../state/toasts';
import { Button } from './Button';
import { Stack } from './stacks';
import { Text } from './Text';
import { THEMES } from './tokens';
import { useWindowClass } from './useWindowClass';

export function LinkCode({ url, note }: { url: string; note: string }) {
  return (
    <Stack align="center">
      <QrCode text={url} />
      <Text kind="small" tone="text" align="center" selectable style={{ maxWidth: '100%' }}>
        {url}
      </Text>
      <Text kind="small" align="center">
        {note}
      </Text>
    </Stack>
  );
}

export function Handovers({ link }: { link: string }) {
  const { toast } = useToasts();
  const copy = async () =>
    toast((await setStringAsync(link)) ? 'Link copied.' : 'Select the link and copy it by hand.');
  return (
    <>
      {Platform.OS === 'web' ? (
        <Button label="Open" icon={ExternalLink} onPress={() => Linking.openURL(link)} />
      ) : (
        <Button label="Share" icon={Share2} onPress={() => Share.share({ message: link })} />
      )}
      <Button kind="filled" label="Copy" icon={Copy} onPress={copy} />
    </>
  );
}

/** Dark on light in every theme, which is all that some cameras read. */
function QrCode({ text }: { text: string }) {
  const side = useWindowClass().isShort ? 170 : 240;
  const { size, data } = encode(text, { border: 4, ecc: 'M' });
  const squares = data.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')));
  return (
    <View role="img" accessible aria-label="QR code of the link">
      <Svg width={side} height={side} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} rx={1.5} fill={THEMES.daylight.bg} />
        <Path d={squares.join('')} fill={THEMES.daylight.text} />
      </Svg>
    </View>
  );
}
