import type { Device } from '@rtd/core/links/device';
import type { Wanted } from '@rtd/core/links/wanted';

/** The kind of device that the user is picking. */
export interface Sought {
  /** As in "the dongle". */
  noun: string;
  wanted: Wanted;
  connect(device: Device): void;
}
