import type { ComponentProps } from 'react';
import { DriverSheet } from '../../timing/laps/DriverSheet';
import { useRace } from '../terms/desk';

/** From the driving order of the desk's car. */
export const ChooseDriver = (props: Omit<ComponentProps<typeof DriverSheet>, 'order'>) => (
  <DriverSheet {...props} order={useRace(({ drivers }) => drivers)} />
);
