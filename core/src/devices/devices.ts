import { mapValues } from 'es-toolkit';
import { elm327 } from './elm327/elm327.ts';
import { createLinkedSource, type LinkedNeeds } from './linked/linkedSource.ts';
import type { DeviceKind, Protocol } from './linked/protocol.ts';
import { nmeaReceiver } from './nmea/receiver.ts';
import { raceBox } from './racebox/raceBox.ts';

export const PROTOCOLS: Record<DeviceKind, Protocol> = { racebox: raceBox, nmea: nmeaReceiver, elm327 };

export const isDeviceKind = (kind: string): kind is DeviceKind => Object.hasOwn(PROTOCOLS, kind);

/** The sources besides the logger that are reached over a link. */
export const createDevices = (needs: LinkedNeeds) =>
  mapValues(PROTOCOLS, (protocol, kind) => createLinkedSource(kind, protocol, needs));
