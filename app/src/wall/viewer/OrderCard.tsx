import { formatAge } from '@rtd/core/channels/age';
import { MESSAGE_LIFE_MS } from '@rtd/core/messages/inbox';
import type { WallOrder } from '@rtd/core/wall/viewer/pitWall';
import { isEqual } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useLive } from '../../state/live';
import { Chip } from '../../ui/Chip';
import { Icon, type Glyph } from '../../ui/Icon';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';

export function OrderCard({ order, sentMs, isDisplayed, answer }: WallOrder) {
  const words = order.text;
  const { age, timeLeft } = useLive(({ monotonicMs }) => {
    const ageMs = monotonicMs - sentMs;
    return { age: formatAge(ageMs), timeLeft: ageMs < MESSAGE_LIFE_MS && formatAge(MESSAGE_LIFE_MS - ageMs) };
  }, isEqual);
  return (
    <Panel role="group" aria-label={words} raised gap="xs" style={{ paddingVertical: space.s }}>
      <Row align="baseline">
        <Text kind="strong" fill>
          {words}
        </Text>
        <Text kind="small">{age}</Text>
      </Row>
      <Row justify="space-between" wrap>
        <Row gap="m">
          <Stage icon={Check} label="Sent" />
          {isDisplayed && <Stage icon={CheckCheck} label="Displayed" />}
        </Row>
        {answer && <Chip solid tone={answer === 'NO' ? 'bad' : 'good'} label={`Answer: ${answer}`} />}
        {isDisplayed && !answer && !timeLeft && (
          <Text kind="small" tone="warn">
            No answer
          </Text>
        )}
        {!isDisplayed && (
          <Text kind="small" tone={timeLeft ? 'muted' : 'warn'}>
            {timeLeft ? `Expires in ${timeLeft}` : 'Expired, never shown'}
          </Text>
        )}
      </Row>
    </Panel>
  );
}

function Stage({ icon, label }: { icon: Glyph; label: string }) {
  return (
    <Row gap="xs">
      <Icon glyph={icon} tone="accent" size={16} />
      <Text kind="small">{label}</Text>
    </Row>
  );
}
