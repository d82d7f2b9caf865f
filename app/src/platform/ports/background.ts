import type { LinkKind } from '@rtd/core/links/transport';

export interface Activity {
  /** The hardest to keep. Null where the phone is the only source. */
  link: LinkKind | null;
  /** For a notification. */
  words: string;
}

/** How a phone is kept from suspending the app. A browser has no such thing. */
export interface Background {
  /** Whether this link goes on with the screen off. */
  carries(link: LinkKind): Promise<boolean>;
  /** A phone lets this start only while the app is in view. Null lets the app sleep again. */
  keepRunning(activity: Activity | null): Promise<void>;
  askToNotify?(): Promise<boolean>;
  isBatteryLimited?(): Promise<boolean>;
}

export interface BackgroundServices {
  background?: Background;
}
