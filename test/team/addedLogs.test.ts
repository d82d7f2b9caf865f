import { loadResults } from '@rtd/core/engine/storedRecord';
import { addToSession, matchSession } from '@rtd/core/logs/sameDrive/addToSession';
import { ecuLog, loggerLog, recordedWithGap } from '@rtd/core/logs/testing/drive';
import { fileOf } from '@rtd/core/logs/testing/logs';
import { sessionGaps } from '@rtd/core/sessions/gaps';
import { ownTracks } from '@rtd/core/tracks/library';
import { bareTrack } from '@rtd/core/tracks/track';
import { expect, test } from 'vitest';
import { invitedBy, phoneAndLaptop, sync, teamOf } from './testing/devices.ts';

const add = async (device, id, text) =>
  addToSession(device, await matchSession(device, await device.sessions.get(id), fileOf(text)));

const heldBy = async (device, id) => ({
  traces: (await device.sessions.traces(id, ['Ramp', 'Mark', 'Speed'])).map(({ tMs, values }) => [tMs, values].join()),
  gaps: await device.documents.of(sessionGaps, id).all(),
  laps: (await loadResults(device, id)).laps.map(({ timeMs }) => timeMs),
});

test('a file that either device adds to a session reaches the other, and one that joins later', async () => {
  const { phone, laptop } = await phoneAndLaptop();
  const { session, timedTrack } = await recordedWithGap(phone);
  const { id } = session;
  await phone.entries.of(ownTracks).put({ ...timedTrack.track, id: bareTrack('own', timedTrack.track).id });
  await sync(phone, laptop);
  await teamOf(laptop).fetch(id);

  await add(laptop, id, loggerLog({ stepMs: 20, toMs: 260_000 }));
  await sync(laptop, phone, laptop);
  expect(await phone.sessions.rowCount(id)).toBe(250_000 / 20 + 1);

  await add(phone, id, ecuLog());
  await sync(phone, laptop, phone);
  const late = await invitedBy(phone);
  await sync(late);
  await teamOf(late).fetch(id);

  const expected = await heldBy(phone, id);
  expect(expected).toMatchObject({ gaps: [], traces: { length: 3 } });
  for (const device of [laptop, late]) expect(await heldBy(device, id)).toEqual(expected);
});
