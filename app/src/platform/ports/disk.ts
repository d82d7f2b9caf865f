import type { Disk } from '@rtd/core/storage/disk';
import type { PlatformServices } from './platform';

export interface DiskServices extends Omit<PlatformServices, 'openSql' | 'freeBytes'> {
  disk: Disk;
  /** Browsers only: rejects while another tab has it. */
  claimDisk?(): Promise<void>;
}
