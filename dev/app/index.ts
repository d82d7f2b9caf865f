import { realServices } from '@rtd/app/src/shell/realServices';
import { start } from '@rtd/app/src/shell/start';
import { AppState } from 'react-native';
import { aerialStandIn } from './aerialStandIn';
import { bridgedPaddock } from './bridgedPaddock';
import { podiumStandIn } from './podiumStandIn';
import { simulatedTransports } from './radios/simulatedTransports';
import { simulatedPhone, simulatedSensorLibraries } from './simulatedPhone';

const services = realServices();

start({
  ...services,
  ...podiumStandIn(),
  ...aerialStandIn,
  ...simulatedPhone(simulatedSensorLibraries(bridgedPaddock, services.clock, AppState)),
  transports: simulatedTransports(bridgedPaddock, services.clock),
});
