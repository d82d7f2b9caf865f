import { realServices } from '@rtd/app/src/shell/realServices';
import { start } from '@rtd/app/src/shell/start';
import { bridgedPaddock } from './bridgedPaddock';
import { simulatedTransports } from './radios/simulatedTransports';
import { streamingStandIns } from './streamingStandIns';

const services = realServices();

start({ ...services, ...streamingStandIns(), transports: simulatedTransports(bridgedPaddock, services.clock) });
