import { unplacedLoggerPreference } from '@rtd/core/garage/loggers';
import { View } from 'react-native';
import { useDriveLock } from '../navigation/driveLock';
import { inView, useRouter } from '../navigation/routes';
import { useCockpit } from '../state/contexts';
import { useLive } from '../state/live';
import { usePreference } from '../state/preferences';
import { Button } from '../ui/Button';
import { useHasOpenSheet } from '../ui/layers';
import { Notice } from '../ui/Notice';
import { space } from '../ui/tokens';
import { useGarage } from './useGarage';

/** It waits while the car is moving, and holds nothing up. */
export function WhichCarBanner() {
  const [{ carChoice }, { openScreen }] = [useCockpit(), useRouter()];
  const [asked] = usePreference(unplacedLoggerPreference);
  const { car, cars } = useGarage();
  const [{ isDriving }, hasOpenSheet] = [useDriveLock(), useHasOpenSheet()];
  const isInGarage = useLive((state) => inView.get(state).screen === 'Garage');
  if (!asked || isDriving || hasOpenSheet || isInGarage) return null;
  return (
    <View style={{ paddingHorizontal: space.m, paddingBottom: space.s }}>
      <Notice title="Which car is this logger in?" detail={`Until you say, it records as ${car.name}.`}>
        {(cars.length > 2 ? [car] : cars).map(({ id, name }) => (
          <Button key={id} label={name} onPress={() => carChoice.placeLogger(asked.fingerprint, id)} />
        ))}
        {cars.length > 2 && <Button label="Another car" onPress={() => openScreen('Garage')} />}
      </Notice>
    </View>
  );
}
