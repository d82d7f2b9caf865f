import Warehouse from 'lucide-react-native/icons/warehouse';
import type { Feature } from '../navigation/feature';
import { CarBadge } from './CarBadge';
import { GarageScreen } from './GarageScreen';
import { WhichCarBanner } from './WhichCarBanner';

declare module '../navigation/routes' {
  interface Routes {
    Garage: undefined;
  }
}

export const garageFeature: Feature = {
  Badge: CarBadge,
  Banner: WhichCarBanner,
  onStart({ garage }, { toast }) {
    let carId = garage.carId();
    garage.state.subscribe(({ car }) => {
      if (car.id !== carId) toast(`Changed to ${car.name}.`);
      carId = car.id;
    });
  },
  screens: [
    {
      name: 'Garage',
      path: 'settings/garage',
      title: 'Garage',
      component: GarageScreen,
      inSettings: { group: 'Driving', icon: Warehouse, detail: 'Name your car, or add another' },
    },
  ],
};
