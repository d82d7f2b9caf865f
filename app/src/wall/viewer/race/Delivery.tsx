import { countOf } from '@rtd/core/channels/numbers';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import { useLive } from '../../../state/live';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/stacks';
import { Text } from '../../../ui/Text';
import type { CarPanelProps } from '../context';
import { ofCar } from '../wallState';

/** Whether the car has all that the team has changed. */
export function Delivery({ car, style }: CarPanelProps) {
  const isSending = useLive(ofCar(car, ({ state }) => state.race.sending > 0));
  const waiting = useLive(ofCar(car, ({ state }) => state.race.waiting));
  const isDone = !isSending && waiting === 0;
  const words = isSending ? 'Saving' : `${countOf(waiting, 'change')} waiting for the car`;
  return (
    <Row role="status" aria-label="Changes" gap="xs" style={style}>
      <Icon glyph={isDone ? CheckCheck : Clock} tone={isDone ? 'accent' : 'warn'} size={16} />
      <Text kind="small" tone={isDone ? 'muted' : 'warn'} style={{ flexShrink: 1 }}>
        {isDone ? 'The car has every change' : words}
      </Text>
    </Row>
  );
}
