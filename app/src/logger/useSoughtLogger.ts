import { WANTED_LOGGER } from '@rtd/core/logger/wantedLogger';
import type { Sought } from '../pairing/sought';
import { useCockpit } from '../state/contexts';

export const useSoughtLogger = (): Sought => ({
  noun: 'logger',
  wanted: WANTED_LOGGER,
  connect: useCockpit().connection.connect,
});
