import { z } from 'zod';
import { LinkError } from '../links/problems.ts';
import type { Requester } from './client.ts';
import { LoggerRefusal } from './refusal.ts';

/** Below it, the same CAN mapping can give another number, so Setup is read-only. */
export const MINIMUM_FIRMWARE = '2.19.0';

const count = z.number().catch(0);
const part = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z.preprocess((given) => (z.object({}).safeParse(given).success ? given : {}), z.looseObject(shape));

/** A missing count is 0. Fields that we do not know are kept, for diagnostics. */
const capabilitiesSchema = part({
  flags: z.array(z.string()).catch([]),
  channels: part({
    analog: count,
    imu: count,
    timer: count,
    gpio: count,
    pwm: count,
    can: count,
    canChan: count,
    obd2: count,
  }),
  sampleRates: part({ sensor: count, gps: count }),
  db: part({ tracks: count, sectors: count, script: count }),
});

export type Capabilities = z.infer<typeof capabilitiesSchema>;

/** The oldest firmware lists no flags. */
export const hasFlag = ({ flags }: Capabilities, flag: string) => flags.length === 0 || flags.includes(flag);

export const hasOwnGps = (capabilities: Capabilities) => hasFlag(capabilities, 'gps');

const versionSchema = z.object({
  name: z.string(),
  fname: z.string().catch(''),
  major: count,
  minor: count,
  bugfix: count,
  serial: z.string().catch(''),
});

export interface LoggerIdentity {
  /** `RCP_MK3` */
  modelCode: string;
  /** `RaceCapture/Pro MK3` */
  model: string;
  /** `2.19.0` */
  firmware: string;
  /** Stays out of logs, diagnostics and backups. */
  serial: string;
  capabilities: Capabilities;
  /** As the logger gave them, serial included. */
  replies: { ver: unknown; capabilities: unknown };
}

/** For `.catch`, where a logger may lack a command. */
export function ignoreRefusal(error: unknown) {
  if (!(error instanceof LoggerRefusal)) throw error;
}

export function identityOf(replies: LoggerIdentity['replies']): LoggerIdentity {
  const version = versionSchema.safeParse(replies.ver).data;
  if (!version) throw new LinkError('notALogger');
  const { name, fname, major, minor, bugfix, serial } = version;
  const capabilities = capabilitiesSchema.parse(replies.capabilities);
  const firmware = `${major}.${minor}.${bugfix}`;
  return { modelCode: name, model: fname || name, firmware, serial, capabilities, replies };
}

export const identify = async ({ request }: Requester) =>
  identityOf({ ver: await request('getVer'), capabilities: await request('getCapabilities').catch(ignoreRefusal) });

export function isFirmwareBefore(firmware: string, other = MINIMUM_FIRMWARE) {
  const [ours, theirs] = [firmware, other].map((version) => version.split('.').map(Number));
  return (ours.map((number, place) => number - theirs[place]).find(Boolean) ?? 0) < 0;
}
