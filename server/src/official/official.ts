import { UserError } from '@rtd/core/base/errors';
import { choiceSchema } from '@rtd/core/official/meeting';
import { judgeOffer, offerSchema, type ToRelay } from '@rtd/core/official/offers';
import { createTeller } from '@rtd/core/official/word';
import { attempt } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { perMinute } from '../limits.ts';
import { Refusal } from '../refusal.ts';
import { idParams, requireBearer } from '../wall/access.ts';
import type { Wall } from '../wall/context.ts';
import type { Guest } from '../wall/gate.ts';
import type { Handlers } from '../wall/intake/desk.ts';
import { createPace } from '../wall/pace.ts';
import { meetingShelf } from './meetingShelf.ts';

const backlogQuery = z.object({ after: z.coerce.number().pipe(z.int32().min(0)).default(0) });

const closingOf = ({ socket }: Guest) =>
  new Promise((resolve) => (socket.readyState === socket.CLOSED ? resolve(null) : socket.once('close', resolve)));

/** Official timing comes only through a relay's socket. The server dials nothing. */
export function serveOfficialTiming(app: FastifyInstance, wall: Wall) {
  app.get('/api/official', async (request) => {
    const { teamId } = await requireBearer(wall, request, 'crew', 'viewer');
    return meetingShelf(wall.database, teamId).after(backlogQuery.parse(request.query).after);
  });

  app.post('/api/cars/:id/entrants', perMinute(wall.limits.entrantChoicesPerMinute), async (request) => {
    const { teamId } = await requireBearer(wall, request, 'crew');
    const [{ id }, choice] = [idParams.parse(request.params), choiceSchema.parse(request.body)];
    const { rows } = await wall.database.query('SELECT id FROM cars WHERE id = $1 AND team_id = $2', [id, teamId]);
    if (!rows[0]) throw new Refusal(404, 'The team has no such car.');
    const { promise: done, resolve } = Promise.withResolvers<void>();
    try {
      const { add } = await wall.meetingOf(teamId, done);
      await add(() => ({ news: { kind: 'choice', carId: rows[0].id, ...choice } }));
    } finally {
      resolve();
    }
    return {};
  });
}

/** A relay makes one offer at a time, and is answered once that is stored. */
export async function serveRelay({ limits, meetingOf }: Wall, guest: Guest) {
  const { socket, teamId, fail } = guest;
  const { add } = await meetingOf(teamId, closingOf(guest));
  const pace = createPace(limits.relayOffersPerSecond, limits.relayBytesPerSecond);
  const send = (message: ToRelay) => socket.send(JSON.stringify(message));
  let isBusy = false;

  async function answer(bytes: Buffer) {
    if (isBusy) throw new Refusal(429, 'The relay is sending too fast.');
    isBusy = true;
    const { data: offer } = offerSchema.safeParse(attempt(() => JSON.parse(String(bytes)))[1]);
    if (!offer) throw new UserError('The server cannot read what this relay sends, or it is too long.');
    pace.charge(bytes.length);
    await pace.waitForTurn();
    if (socket.readyState !== socket.OPEN) return;
    const { next, isHeeded } = await add((meeting, ageMs) => judgeOffer(meeting, ageMs, offer));
    isBusy = false;
    send({ type: 'taken', next, isHeeded });
  }

  socket.on('message', (bytes: Buffer) => answer(bytes).catch(fail));
  send({ type: 'welcome' });
}

/** Tells a car once that there is news, and answers when it asks. */
export async function tellCar(wall: Wall, guest: Guest, carId: string, announce: () => void) {
  const { now, topic } = await wall.meetingOf(guest.teamId, closingOf(guest));
  const { rows } = await wall.database.query('SELECT number FROM cars WHERE id = $1', [carId]);
  const wordOf = createTeller({ id: carId, number: rows[0]?.number ?? '' });
  let hasBeenTold = false;

  function onNews() {
    if (!hasBeenTold) announce();
    hasBeenTold = true;
  }

  const handlers: Handlers = {
    async official() {
      hasBeenTold = false;
      const { meeting, ageMs } = await now();
      return wordOf(meeting, ageMs);
    },
  };
  async function begin() {
    guest.follow(topic, onNews);
    if ((await now()).ageMs !== null) onNews();
  }
  return { handlers, begin };
}
