import type { WebSocket } from '@fastify/websocket';
import { Cancelled, UserError } from '@rtd/core/base/errors';
import { createTurns } from '@rtd/core/base/turns';
import { catchUpSchema, type CarOnWire, type WallEvent } from '@rtd/core/wall/wire/downlink';
import { PULSE_MS } from '@rtd/core/wall/wire/socket';
import { linkRoleSchema } from '@rtd/core/wall/wire/team';
import { attempt } from 'es-toolkit';
import { meetingShelf } from '../official/meetingShelf.ts';
import { createCatchUp } from './catchUp.ts';
import type { Wall } from './context.ts';
import type { Guest } from './gate.ts';
import { recentOrders } from './orders.ts';
import { isTeamFull } from './quota.ts';
import { rosterTopic } from './relay.ts';
import { IS_ON_WALL } from './sessionShelf.ts';

const PULSE = JSON.stringify({ type: 'pulse' } satisfies WallEvent);

export async function serveViewer(wall: Wall, guest: Guest) {
  const { socket, teamId, follow, fail } = guest;
  function send(json: string) {
    if (socket.bufferedAmount > wall.limits.viewerBytesWaiting) socket.terminate();
    else socket.send(json);
  }

  // Events wait behind whatever is being read. One that it already reflects does no harm a second time.
  let turn = Promise.resolve();
  const inTurn = (json: () => string | Promise<string>) => void (turn = turn.then(json).then(send).catch(fail));
  const sendSnapshot = () => inTurn(async () => JSON.stringify(await snapshotFor(wall, guest)));

  follow(teamId, (json) => inTurn(() => json));
  follow(rosterTopic(teamId), sendSnapshot);
  sendSnapshot();

  const pulses = setInterval(() => (socket.readyState === socket.OPEN ? send(PULSE) : clearInterval(pulses)), PULSE_MS);
  pulses.unref();

  const oneAtATime = createTurns();
  const catchUp = createCatchUp(wall, guest, (read) =>
    oneAtATime(async () => {
      let json = '';
      inTurn(async () => (json = JSON.stringify(await read())));
      await turn;
      await arrival(socket);
      return json.length;
    }),
  );
  socket.on('message', (bytes) => {
    const { data } = catchUpSchema.safeParse(attempt(() => JSON.parse(String(bytes)))[1]);
    if (data) catchUp(data);
    else fail(new UserError('A pit wall can only say what it holds on this socket.'));
  });
}

/** Waits for the other end to have all that was sent. Browsers answer a ping by themselves, in order. */
function arrival(socket: WebSocket) {
  return new Promise<void>((resolve, reject) => {
    const onClose = () => reject(new Cancelled());
    if (socket.readyState !== socket.OPEN) return onClose();
    socket.once('close', onClose).once('pong', () => {
      socket.off('close', onClose);
      resolve();
    });
    socket.ping();
  });
}

async function snapshotFor(wall: Wall, { teamId, role }: Guest): Promise<WallEvent> {
  const teams = await wall.database.query('SELECT name FROM teams WHERE id = $1', [teamId]);
  const cars = await wall.database.query<CarOnWire>(
    `SELECT id, number, run, report, acknowledged,
       (extract(epoch FROM now() - reported_at) * 1000)::float8 AS "reportAgeMs",
       (SELECT id FROM sessions WHERE car_id = cars.id AND ${IS_ON_WALL} ORDER BY started_utc_ms DESC LIMIT 1)
         AS "latestSessionId"
     FROM cars WHERE team_id = $1 ORDER BY joined_at`,
    [teamId],
  );
  return {
    type: 'snapshot',
    role: linkRoleSchema.parse(role),
    teamName: teams.rows[0]?.name,
    cars: cars.rows,
    orders: await recentOrders(wall, teamId),
    isFull: await isTeamFull(wall, teamId),
    official: await meetingShelf(wall.database, teamId).latest(),
  };
}
