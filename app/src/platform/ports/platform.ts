import type { Clock } from '@rtd/core/base/clock';
import type { InputFile, OutputFile } from '@rtd/core/base/files';
import type { Stop } from '@rtd/core/base/listeners';
import type { Secrets, Speech } from '@rtd/core/base/ports';
import type { Locale } from '@rtd/core/channels/localUnits';
import type { PageStorage } from '@rtd/core/database/pagePreferences';
import type { ServerPorts } from '@rtd/core/ourServer/address';
import type { Disk } from '@rtd/core/storage/disk';
import type { Siren } from './siren';

export interface Files {
  /** Empty if the user backs out. */
  pick(options?: { multiple?: boolean }): Promise<InputFile[]>;
  /** Every file in it, at any depth, with its path as its name. */
  pickFolder?(): Promise<InputFile[]>;
  /** Phones only: files that another app opens with this one, starting with any that launched it. */
  watchOpened?(listener: (files: Promise<InputFile[]>) => void): Stop;
  /** The share sheet on a phone, a download in a browser. If the content throws, nothing is handed over. */
  save(file: OutputFile, options?: { isFurtherPart: boolean }): Promise<void>;
  /** Phones only: removes the copies that picking and sharing leave in the app's cache. */
  clearCopies?(): Promise<void>;
}

/** What a phone or a browser gives every feature. */
export interface PlatformServices extends ServerPorts {
  clock: Clock;
  locale: Locale;
  files: Files;
  secrets: Secrets;
  speech?: Speech;
  disk: Disk;
  /** Browsers only: rejects while another tab has the disk. */
  claimDisk?(): Promise<void>;
  /** Browsers only: asks that our data be spared when space runs low, and tells whether it will be. */
  askToKeepData?(): Promise<boolean>;
  /** Browsers only: where a pit wall keeps its viewer's choices. */
  pageStorage?: PageStorage;
  /** Browsers only: for a pit wall's alarms. */
  openSiren?(): Siren;
  restart(): void;
}
