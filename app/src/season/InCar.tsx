import { carWithId } from '@rtd/core/garage/cars';
import type { ReactNode } from 'react';
import { useLive } from '../state/live';
import { SettingsContext } from '../state/preferences';
import { useStored } from '../state/stored';
import { Loaded } from '../ui/Loaded';

/** The current one, unless this names another. */
export const useCar = (carId = '') => useLive(({ carChoice: { car, all } }) => carWithId(all, carId) ?? car);

/** Gives its children the settings of that car, which need not be the current one. */
export function InCar({ carId, children }: { carId: string; children: ReactNode }) {
  const query = useStored({
    queryKey: ['settingsOfCar', carId],
    read: ({ preferences }) => preferences.ofCar(carId),
    staleTime: Infinity,
  });
  return (
    <Loaded query={query} what="the car">
      {(settings) => <SettingsContext value={settings}>{children}</SettingsContext>}
    </Loaded>
  );
}
