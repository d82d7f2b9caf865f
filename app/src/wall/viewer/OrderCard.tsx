import { formatAge } from '@rtd/core/channels/age';
import { formatMeasure, type UnitChoice } from '@rtd/core/channels/display';
import { MESSAGE_LIFE_MS } from '@rtd/core/messages/inbox';
import type { WallOrder } from '@rtd/core/wall/viewer/pitWall';
import type { Order } from '@rtd/core/wall/wire/orders';
import { isEqual } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useLive } from '../../state/live';
import { useUnits } from '../../state/preferences';
import { Chip } from '../../ui/Chip';
import { Icon, type Glyph } from '../../ui/Icon';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';

function wordsOf(order: Order, units: UnitChoice) {
  if (order.kind === 'driver') return `Driver is ${order.name}`;
  return order.kind === 'fuel' ? `Fuel is ${formatMeasure(order.litres, 'L', 1, units)}` : order.text;
}

export function OrderCard({ order, sentMs, isDisplayed, answer }: WallOrder) {
  const words = wordsOf(order, useUnits());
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
          {isDisplayed && <Stage icon={CheckCheck} label={order.kind === 'message' ? 'Displayed' : 'Corrected'} />}
        </Row>
        {answer && <Chip solid tone={answer === 'NO' ? 'bad' : 'good'} label={`Answer: ${answer}`} />}
        {isDisplayed && order.kind === 'message' && !answer && !timeLeft && (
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
