import CarFront from 'lucide-react-native/icons/car-front';
import { View } from 'react-native';
import { Badge } from '../ui/Badge';
import { useWindowClass } from '../ui/useWindowClass';
import { useGarage } from './useGarage';

/** Whose screens and alarms these are, once there is more than one car. */
export function CarBadge() {
  const { car, cars } = useGarage();
  const { size } = useWindowClass();
  if (cars.length === 1) return null;
  return (
    <View style={{ maxWidth: size === 'compact' ? 92 : 160 }}>
      <Badge icon={CarFront} tone="accent" label={car.name} spoken={`Car: ${car.name}`} />
    </View>
  );
}
