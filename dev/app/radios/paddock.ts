import type { Link } from '@rtd/core/links/transport';

/** The devices that the simulated radios can reach. */
export interface Paddock {
  /** The phone has joined the first logger's own Wi-Fi and, like many, hears no beacon. */
  isOnLoggersNetwork?: boolean;
  devices(): Promise<{ id: string; name: string }[]>;
  /** `onClosed` is called once, whichever side closes. */
  open(id: string, onBytes: (bytes: Uint8Array) => void, onClosed: () => void): Promise<Link>;
}

const ANNOUNCE_EVERY_MS = 1000;

/** Each device makes itself known at once, and then every second. */
export function hearDevices(paddock: Paddock, onDevice: (device: { id: string; name: string }) => void) {
  let isListening = true;
  const announce = async () => (await paddock.devices()).forEach((device) => isListening && onDevice(device));
  const timer = setInterval(announce, ANNOUNCE_EVERY_MS);
  void announce();
  return () => {
    isListening = false;
    clearInterval(timer);
  };
}
