import { realServices } from '@rtd/app/src/shell/realServices';
import { start } from '@rtd/app/src/shell/start';
import { streamingStandIns } from './streamingStandIns';

start({ ...realServices(), ...streamingStandIns() });
