import type { ShownLink } from '@rtd/core/wall/links';
import { useQuery } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Share2 from 'lucide-react-native/icons/share-2';
import { Linking, Platform, Share, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { useToasts } from '../../state/toasts';
import { Button } from '../../ui/Button';
import { Loaded } from '../../ui/Loaded';
import { Sheet } from '../../ui/Sheet';
import { Stack } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { THEMES } from '../../ui/tokens';
import { useWindowClass } from '../../ui/useWindowClass';
import { LINK_ROLES, spellEnd } from './linkWords';

interface LinkSheetProps {
  role: keyof typeof LINK_ROLES;
  /** A viewer can only pass on their own link, of which they know just the address. */
  getLink(): Promise<ShownLink | Pick<ShownLink, 'url'>>;
  onClose(): void;
}

export function LinkSheet({ role, getLink, onClose }: LinkSheetProps) {
  const query = useQuery({ queryKey: ['wallLink', role], queryFn: getLink, gcTime: 0 });
  const { title, detail } = LINK_ROLES[role];
  return (
    <Sheet title={title} subtitle={detail} onClose={onClose} footer={query.data && <Handovers link={query.data.url} />}>
      <Loaded query={query} what="the link">
        {(link) => (
          <Stack align="center">
            <QrCode text={link.url} />
            <Text kind="small" tone="text" align="center" selectable style={{ maxWidth: '100%' }}>
              {link.url}
            </Text>
            <Text kind="small" align="center">
              It opens in any browser, for anyone who has it.{'id' in link && ` ${spellEnd(link)}.`}
            </Text>
          </Stack>
        )}
      </Loaded>
    </Sheet>
  );
}

function Handovers({ link }: { link: string }) {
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
