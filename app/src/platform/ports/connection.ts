import type { ConnectionPorts } from '@rtd/core/logger/connection';

export interface ConnectionServices extends ConnectionPorts {
  /** Shows the system's question if it is still open, and tells whether location is allowed. */
  askForLocation(): Promise<boolean>;
  /** The pages of the system's settings that this platform lets an app open. */
  systemSettings: Partial<Record<'app' | 'bluetooth' | 'wifi' | 'location', () => Promise<void>>>;
}
