import { expect, test } from 'vitest';
import { newPhone } from '../backup/testing/phones.ts';
import { sessionGaps } from '../sessions/gaps.ts';
import { createSessionWriter } from './sessionWriter.ts';

const channels = [{ name: 'RPM', units: '', min: 0, max: 0, precision: 0, rateHz: 10 }];
const at = (tMs) => ({ tMs, channels, values: Float64Array.of(tMs) });

test.for([false, true])(
  'a frame that is late for its own source, but ahead of the others, is stored in its place (a write between: %s)',
  async (writesBetween) => {
    const storage = await newPhone();
    const session = { id: 's', carId: 'c', source: 'live', status: 'recording', startMs: 0, startedUtcMs: 1 };
    const failures = [];
    const writer = createSessionWriter({ ...storage, onOutcome: (error) => error && failures.push(error) }, session);
    writer.add(at(0));
    writer.add(at(100));
    for (const tMs of [250, 50, 900]) writer.insert(at(tMs));
    if (writesBetween) await writer.drain();
    for (const tMs of [200, 300]) writer.add(at(tMs));
    await writer.end();

    const stored = [];
    for await (const { columns } of storage.sessions.blocks('s')) stored.push(...columns[0]);
    expect(stored).toEqual([0, 50, 100, 200, 250, 300, 900]);
    expect([failures, await storage.documents.of(sessionGaps, 's').all()]).toEqual([[], []]);
  },
);
