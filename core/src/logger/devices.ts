import crc32 from 'crc-32';
import { z } from 'zod';
import type { Clock } from '../base/clock.ts';
import { defineDeviceList, defineDeviceSetting, type Preferences } from '../database/preferences.ts';
import { MOST_CARS } from '../garage/cars.ts';
import type { Garage } from '../garage/garage.ts';
import { carOfLogger } from '../garage/loggers.ts';
import { deviceSchema, isSameDevice, type Device } from '../links/device.ts';
import { LINK_KINDS } from '../links/transport.ts';
import type { LoggerIdentity } from './identity.ts';

const knownLoggerSchema = deviceSchema.extend({
  model: z.string(),
  firmware: z.string(),
  lastConnectedUtcMs: z.number(),
  autoConnect: z.boolean(),
  fingerprint: z.number(),
  /** Those of other loggers that have answered here: each has the same address on its own Wi-Fi. */
  earlier: z.array(z.number()).optional(),
  route: z.string().optional(),
});

export type KnownLogger = z.infer<typeof knownLoggerSchema>;

/** The last one used comes first. */
export const knownLoggersPreference = defineDeviceList(
  'knownLoggers',
  z.array(knownLoggerSchema),
  ({ link, address }) => `${link} ${address}`,
);

/** Where to look while no logger is remembered. Null until the user has said, so that nothing asks for a permission. */
export const searchLinkPreference = defineDeviceSetting('searchLink', z.enum(LINK_KINDS).nullable(), null);

/** Tells loggers apart without keeping a serial number. */
export const fingerprintOf = ({ serial }: Pick<LoggerIdentity, 'serial'>) => crc32.str(serial) >>> 0;

/** It tells no two loggers apart, so it picks no car. */
export const NO_SERIAL = fingerprintOf({ serial: '' });

export interface KnownLoggerNeeds {
  clock: Clock;
  garage: Pick<Garage, 'state'>;
  preferences: Preferences;
}

export function createKnownLoggers({ preferences, garage, clock }: KnownLoggerNeeds) {
  const all = () => preferences.get(knownLoggersPreference);
  const find = (device: Device) => all().find((known) => isSameDevice(known, device));
  const without = (device: Device) => all().filter((known) => !isSameDevice(known, device));
  const fingerprintsOf = (known?: KnownLogger) => (known ? [known.fingerprint, ...(known.earlier ?? [])] : []);

  /** It is the current car's, or in no car and the last to have answered at that address. */
  function isExpected(known: KnownLogger, fingerprint: number) {
    const { car, all: cars } = garage.state.get();
    const placed = carOfLogger(preferences, cars, fingerprint);
    return placed ? placed.id === car.id : fingerprint === known.fingerprint;
  }

  return {
    find,
    all,
    isExpected,
    isInThisCar: (known: KnownLogger) => fingerprintsOf(known).some((fingerprint) => isExpected(known, fingerprint)),
    forget: (device: Device) => preferences.set(knownLoggersPreference, without(device)),
    setAutoConnect: (device: Device, autoConnect: boolean) =>
      preferences.set(
        knownLoggersPreference,
        all().map((known) => (isSameDevice(known, device) ? { ...known, autoConnect } : known)),
      ),
    remember(device: Device, logger: LoggerIdentity, route?: string) {
      const earlier = fingerprintsOf(find(device)).filter((each) => each !== fingerprintOf(logger));
      const known: KnownLogger = {
        ...deviceSchema.parse(device),
        model: logger.model,
        firmware: logger.firmware,
        lastConnectedUtcMs: clock.utcMs(),
        autoConnect: find(device)?.autoConnect ?? true,
        fingerprint: fingerprintOf(logger),
        earlier: earlier.length > 0 ? earlier.slice(0, MOST_CARS) : undefined,
        route,
      };
      return preferences.set(knownLoggersPreference, [known, ...without(device)]);
    },
  };
}
