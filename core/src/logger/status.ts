import { z } from 'zod';
import type { Message } from './lines.ts';

const part = <Shape extends z.ZodRawShape>(shape: Shape) => z.looseObject(shape).partial().optional().catch(undefined);
const [number, text, flag] = [z.number(), z.string(), z.coerce.boolean()];

/** The reply to `getStatus`, under the logger's own names. Any part may be absent. */
export const statusSchema = z.looseObject({
  system: part({ uptime: number }),
  GPS: part({ init: number, qual: number, lat: number, lon: number, sats: number, DOP: number }),
  bt: part({ init: number }),
  cell: part({ init: number, state: text, sig_str: number }),
  telemetry: part({ status: number, state: text, dur: number }),
  /** 0 idle, 1 logging, 2 write error, 3 no card, 4 overflow. */
  logging: part({ status: number, dur: number }),
  track: part({ status: number, valid: flag, trackId: number, inLap: flag, armed: flag }),
  imu: part({ init: flag }),
  wifi: part({ active: flag, ap: part({ active: flag }), client: part({ active: flag, connected: flag }) }),
});

export type LoggerStatus = z.infer<typeof statusSchema>;

/** Undefined if the message says nothing about logging. A fault of the card hides status 1, but not the duration. */
export function saysLogging({ name, body }: Message): boolean | undefined {
  if (name === 'logStart' || name === 'logEnd') return name === 'logStart';
  const logging = name === 'status' ? statusSchema.safeParse(body).data?.logging : undefined;
  return logging && (logging.status === 1 || Boolean(logging.status && logging.dur));
}

const priority = number.catch(0);

const pushSchema = z.discriminatedUnion('name', [
  z.object({ name: z.literal('button'), body: z.object({ id: number, state: number }) }),
  z.object({ name: z.literal('alertmessage'), body: z.object({ id: number, priority, message: text }) }),
  z.object({ name: z.literal('alertmsgAck'), body: z.object({ id: number }) }),
  z.object({ name: z.literal('alertmsgReply'), body: z.object({ priority, message: text }) }),
]);

/** What the logger says unasked. A button's `state` is 1 when pressed and 0 when let go. */
export type Push = z.infer<typeof pushSchema>;

export const pushOf = (message: Message) => pushSchema.safeParse(message).data;
