import { realServices } from '@rtd/app/src/shell/realServices';
import { start } from '@rtd/app/src/shell/start';
import { bridgedPaddock } from './bridgedPaddock';
import { podiumStandIn } from './podiumStandIn';
import { simulatedTransports } from './radios/simulatedTransports';

const services = realServices();

start({ ...services, ...podiumStandIn(), transports: simulatedTransports(bridgedPaddock, services.clock) });
