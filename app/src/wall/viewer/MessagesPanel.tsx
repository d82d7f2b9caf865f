import { partition } from 'es-toolkit';
import { ScrollView, StyleSheet } from 'react-native';
import { useLive } from '../../state/live';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { ConcernCard, useConcerns } from './Alarms';
import { Composer } from './Composer';
import type { CarPanelProps } from './context';
import { OrderCard } from './OrderCard';
import { ofCar } from './wallState';

export function MessagesPanel({ car, canSend }: CarPanelProps & { canSend: boolean }) {
  const orders = useLive(({ pitWall }) => pitWall.orders).filter(({ carId }) => carId === car.id);
  const concerns = useConcerns(car);
  const isSounding = useLive(ofCar(car, ({ sounding }) => sounding.length > 0));
  const canAlarm = useLive(ofCar(car, ({ state }) => state.status?.canAlarm ?? true));
  const [past, present] = partition(concerns, ({ level }) => level === 'past');
  return (
    <Panel role="region" aria-label="Messages and alarms" title="Messages and alarms" style={styles.grows}>
      <ScrollView tabIndex={0} nestedScrollEnabled style={styles.filling} contentContainerStyle={styles.list}>
        {present.map((concern) => (
          <ConcernCard key={concern.title} {...concern} />
        ))}
        {orders.map((sent) => (
          <OrderCard key={sent.id} {...sent} />
        ))}
        {past.map((concern, index) => (
          <ConcernCard key={index} {...concern} />
        ))}
        {!canAlarm && (
          <Text tone="warn">
            This car has no alarm limits, so nothing will sound. Add them on its phone, under Settings, Alarms.
          </Text>
        )}
        {canAlarm && concerns.length + orders.length === 0 && !isSounding && <Text tone="muted">All quiet.</Text>}
      </ScrollView>
      {canSend && <Composer car={car} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  grows: { flexGrow: 1 },
  filling: { flexGrow: 1, height: 150 },
  list: { gap: space.s },
});
