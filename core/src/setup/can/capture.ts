import { z } from 'zod';
import type { Requester } from '../../logger/client.ts';
import { HIGHEST_ID, matches, type CanFrame, type Mapping } from './mapping.ts';

const capturedSchema = z.object({
  msg: z.array(z.object({ bus: z.number(), id: z.number(), data: z.array(z.number()) })),
});

/** The logger captures a range of IDs, whose ends must not be 0. */
export function startCapture({ request }: Requester, { bus, id, idMask }: Pick<Mapping, 'bus' | 'id' | 'idMask'>) {
  const highid = id === 0 ? HIGHEST_ID : idMask ? (id | ~idMask) & HIGHEST_ID : id;
  return request('rxCan', { bus, lowid: id || 1, highid });
}

/** Every answer to OBD-II has the same ID, and names its PID after the service. */
const answers = ({ pid, mode }: { pid?: number; mode?: number }, { data }: CanFrame) =>
  pid === undefined || pid === (mode === 1 ? data[2] : data[2] * 256 + data[3]);

/** The newest frame since the last call that the mapping would read. */
export async function collectFrame({ request }: Requester, mapping: Mapping & { pid?: number; mode?: number }) {
  const frames = capturedSchema.safeParse(await request('rxCan')).data?.msg ?? [];
  return frames.filter((frame) => matches(mapping, frame) && answers(mapping, frame)).at(-1);
}
