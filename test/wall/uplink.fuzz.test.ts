import { UserError } from '@rtd/core/base/errors';
import { createInbox } from '@rtd/core/messages/inbox';
import { createBacklog } from '@rtd/core/podium/backlog';
import { dialPodium } from '@rtd/core/podium/podiumLink';
import { CLOSE_CODES } from '@rtd/core/wall/wire/socket';
import { summaryOf } from '@rtd/core/wall/wire/summary';
import { packUplink, unpackUplink } from '@rtd/core/wall/wire/uplink';
import { attempt, flattenObject, noop } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { testClock } from '../support/testClock.ts';
import { bareSocket, BATCH, libraryTokenOf, newTeam, RUN, samplesAt, SESSION } from './testing/bareClient.ts';
import { rowsOf, serverFor, wallOn } from './testing/team.ts';

const STATUS = {
  ...{ gps: '3d', isMoving: true, isLoggerHeard: true, trackName: 'Sonoma', driver: 'Jo', alarms: [], pastAlarms: [] },
  phone: { batteryPct: 50, isCharging: false, isHot: false },
  units: { system: 'metric', pressure: 'bar', temperature: '°C' },
  lap: { number: 1, startMs: 0, sectorMs: [1] },
  reference: null,
  race: { startMs: 0, endMs: 9 },
};
const TRACK = { track: { id: 't', name: 'T', startFinish: { lat: 1, lon: 2 } }, source: 'chosen', otherCourses: [] };
const BACKFILL = { type: 'backfill', session: SESSION, channels: RUN.channels };
const MESSAGES = [
  ...[RUN, BATCH, BACKFILL],
  { type: 'fill', fromMs: 0, toMs: 5000 },
  { type: 'position', sessionId: SESSION.id, channels: RUN.channels, fromMs: 0, toMs: 5000, lacksPosition: false },
  { type: 'holdings', sessionId: SESSION.id },
  { type: 'comparePages', sessionId: SESSION.id, summary: summaryOf([]) },
  { type: 'compareEntries', owner: SESSION, summary: summaryOf([]) },
  { type: 'changes', editedAfter: 0 },
  { type: 'entries', owner: 'wall', entries: [{ kind: 'drivers', id: 'jo', json: '{}', revision: 1 }] },
  { type: 'entries', owner: SESSION, entries: [{ kind: 'fuelDips', id: '5', json: '{}', revision: 1 }] },
  { type: 'fetchEntries', owner: SESSION, digests: [1] },
  { type: 'page', session: SESSION, page: { digest: 1, name: 'track', index: 0, items: [TRACK] } },
  { type: 'status', nowMs: 1, sampleAgeMs: 1, changes: STATUS },
  { type: 'receipt', id: '00000000-0000-4000-8000-000000000000', answer: 'OK' },
  { type: 'card', session: SESSION, card: { fields: { trackName: 'Sonoma' }, searchedUnder: 1 } },
  { type: 'entries', owner: 'deletions', entries: [{ kind: 'teamDeletions', id: 'other', json: '{}', revision: 1 }] },
  { type: 'sentWhole', sessionId: SESSION.id },
  { type: 'lastEdits' },
  { type: 'fetchPages', sessionId: SESSION.id, heads: [{ name: 'documents:alarms', index: 0, digest: 1 }] },
  { type: 'fetchSamples', sessionId: SESSION.id, fromMs: 0, toMs: 5000 },
];

const oddValues = fc.oneof(
  fc.jsonValue({ maxDepth: 1 }),
  fc.integer(),
  fc.constantFrom('\0', '\ud800', 1e13, -1e13, 2 ** 53, 0.5),
);
const moments = fc.array(fc.oneof(fc.nat(5000), fc.integer(), fc.constant(2 ** 53 - 1)), { maxLength: 4 });
const mutated = fc
  .tuple(fc.constantFrom(...MESSAGES), fc.array(fc.tuple(fc.nat(), oddValues), { maxLength: 2 }), moments)
  .map(([valid, edits, tMs]) => {
    const message = structuredClone(valid);
    const paths = Object.keys(flattenObject(valid));
    for (const [at, value] of edits) set(message, paths[at % paths.length], value);
    return packUplink(message, samplesAt(tMs.sort((one, other) => one - other)));
  });
const damaged = fc
  .tuple(mutated, fc.nat(), fc.nat(255))
  .map(([bytes, at, byte]) => bytes.with(at % bytes.length, byte));
const anyMessage = fc.oneof(fc.uint8Array(), damaged, { arbitrary: mutated, weight: 6 });

test('any bytes unpack to a message or a clear error', async () => {
  await fc.assert(
    fc.property(anyMessage, (bytes) => {
      const [error, unpacked] = attempt(() => unpackUplink(bytes));
      return error ? error instanceof UserError : MESSAGES.some(({ type }) => type === unpacked.message.type);
    }),
  );
});

test('the server stores a car’s or device’s message or refuses it as bad, and all that it stores can be read in order', async () => {
  const logged = [];
  const limits = { requestsPerMinute: Number.MAX_SAFE_INTEGER, carMessagesPerSecond: Infinity };
  const server = await serverFor({ limits, log: { write: (line) => logged.push(line) } });
  const team = await newTeam(server);
  await fc.assert(
    fc.asyncProperty(
      anyMessage,
      fc.constantFrom(team.car, await libraryTokenOf(server, team)),
      async (bytes, token) => {
        const car = await bareSocket(server, '/api/uplink', token);
        for (const opening of [RUN, BACKFILL]) await car.ask(opening);
        expect(['done', CLOSE_CODES.badMessage]).toContain(await car.send(bytes));
        car.socket.close();
      },
    ),
  );
  const { archive } = await wallOn({ serverUrl: server.url, token: team.viewer });
  for (const { id } of await archive.sessions()) {
    const times = (await rowsOf(archive.reader, id)).map(parseFloat);
    expect(times).toEqual(times.toSorted((one, other) => one - other));
  }
  expect(logged).toEqual([]);
});

test('whatever Podium sends, the car answers with nothing but its key and receipts', async () => {
  const reply = fc.dictionary(
    fc.constantFrom('status', 'lt', 'hb', 'alertmessage', 'facReset'),
    fc.oneof(oddValues, fc.constant('ok'), fc.record({ lt: oddValues, id: oddValues, message: fc.string() })),
  );
  const bytes = fc.oneof(
    fc.uint8Array(),
    reply.map((message) => Buffer.from(`${JSON.stringify(message)}\n`)),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(bytes), async (pieces) => {
      const [clock, written] = [testClock(), []];
      let listener;
      const link = { write: async (line) => void written.push(Buffer.from(line).toString()), close: noop };
      const openPodium = async (given) => ((listener = given), link);
      const parts = { clock, backlog: createBacklog(clock), inbox: createInbox({ clock }) };
      dialPodium({ ...parts, openPodium, auth: {}, onAccepted: noop, onEnd: noop });
      await clock.advance(0);
      pieces.forEach(listener.onBytes);
      expect(written.filter((line) => !line.startsWith('{"alertmsgAck"'))).toEqual(['{}\n']);
    }),
  );
});
