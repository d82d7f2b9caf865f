import { formatAge } from '@rtd/core/channels/age';
import type { ShownMessage } from '@rtd/core/messages/inbox';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { use } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ZoomContext } from '../instruments/Tile';
import { useCockpit } from '../state/contexts';
import { useLive } from '../state/live';
import { defineShared, useTrueWhileMounted } from '../state/shared';
import { Icon } from '../ui/Icon';
import { useHasOpenSheet } from '../ui/layers';
import { Row, Stack } from '../ui/stacks';
import { Text } from '../ui/Text';
import { themedStyles } from '../ui/theme';
import { RADIUS, space, touch } from '../ui/tokens';
import { Touch } from '../ui/Touch';
import { useWindowClass } from '../ui/useWindowClass';

const SENDERS = { wall: 'From the pit', logger: 'Via the logger', podium: 'Via Podium' };

const hasPanel = defineShared('hasMessagePanel', false);

/** It takes room of its own above the screen, so it covers nothing. */
export function MessageBanner() {
  const message = useLive((state) => state.message);
  const { size, isShort } = useWindowClass();
  const [isInPanel, hasOpenSheet] = [useLive(hasPanel.get), useHasOpenSheet()];
  if (!message || (isInPanel && !hasOpenSheet)) return null;
  return <Message key={message.id} message={message} isOneLine={isShort || size !== 'compact'} style={styles.banner} />;
}

/** For a screen that has a place for messages. While it is mounted, it stands in for the banner. */
export function MessagePanel({ style }: { style?: StyleProp<ViewStyle> }) {
  const message = useLive((state) => state.message);
  useTrueWhileMounted(hasPanel);
  return message && <Message key={message.id} message={message} style={style} />;
}

function Message({
  message,
  isOneLine,
  style,
}: {
  message: ShownMessage;
  isOneLine?: boolean;
  style?: StyleProp<ViewStyle>;
}) {
  const { id, source, text, answers, sentMs } = message;
  const inbox = useCockpit().message;
  const themed = useThemed();
  const age = useLive(({ monotonicMs }) => formatAge(monotonicMs - sentMs));
  const fontSize = use(ZoomContext) * (text.length <= 28 ? 36 : text.length <= 44 ? 28 : 22);
  return (
    <Stack role="alert" style={[themed.card, isOneLine && styles.oneLine, style]}>
      <Stack gap={0} style={styles.shares}>
        <Row>
          <Icon glyph={MessageSquare} tone="accent" size={16} />
          <Text kind="label" tone="accent" fill={!isOneLine} allowFontScaling={false}>
            {SENDERS[source]}
          </Text>
          <Text kind="small" aria-hidden allowFontScaling={false}>
            {age} ago
          </Text>
        </Row>
        <Text kind="value" style={{ fontSize, lineHeight: fontSize * 1.2 }}>
          {text}
        </Text>
      </Stack>
      <Row>
        {answers.map((answer) => (
          <Touch
            key={answer}
            glove
            onPress={() => inbox.answer(id, answer)}
            style={[themed.answer, !isOneLine && styles.shares]}
          >
            <Text kind="title" allowFontScaling={false}>
              {answer}
            </Text>
          </Touch>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.m, marginBottom: space.xs },
  oneLine: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.xs, paddingRight: space.xs },
  shares: { flexGrow: 1, flexShrink: 1 },
});

const useThemed = themedStyles((theme) => ({
  card: {
    padding: space.m,
    borderWidth: 2,
    borderRadius: RADIUS,
    borderColor: theme.accent,
    backgroundColor: theme.surface,
  },
  answer: {
    width: 112,
    height: touch.glove,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: theme.outline,
    backgroundColor: theme.raised,
  },
}));
