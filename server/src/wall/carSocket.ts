import { Declined, unpackUplink, type ToCar } from '@rtd/core/wall/wire/uplink';
import { Refusal } from '../refusal.ts';
import type { Wall } from './context.ts';
import type { Guest } from './gate.ts';
import { createIntake } from './intake.ts';
import { waitingOrders } from './orders.ts';
import { createPace } from './pace.ts';
import { watchQuota } from './quota.ts';

const done = (reply: unknown): ToCar => ({ type: 'done', reply });

function declined(error: unknown): ToCar {
  if (error instanceof Declined) return { type: 'declined', reason: error.message };
  throw error;
}

/** Answers a car's messages in turn, each once it is stored. After any failure the car dials again and fills the gap. */
export async function serveCar(wall: Wall, guest: Guest) {
  const { socket, teamId, follow, fail } = guest;
  const carId = guest.carId!;
  const pace = createPace(wall.limits.carMessagesPerSecond, wall.limits.carBytesPerSecond);
  const tellWalls = (isFull: boolean) => wall.relay.publish(teamId, { type: 'quota', isFull });
  const quota = await watchQuota(wall, teamId, async (isFull) => {
    send({ type: 'quota', isFull });
    await tellWalls(isFull);
  });
  await tellWalls(quota.isFull());
  const take = createIntake(wall, { ...guest, carId }, quota, pace.charge);
  let turn = Promise.resolve();
  let waiting = 0;

  function send(message: ToCar) {
    const json = JSON.stringify(message);
    pace.charge(json.length);
    socket.send(json);
  }

  async function answer(bytes: Buffer) {
    pace.charge(bytes.length);
    await pace.waitForTurn();
    if (socket.readyState !== socket.OPEN) return;
    const { message, payload } = unpackUplink(bytes);
    const outcome = await take(message, payload).then(done, declined);
    waiting--;
    send(outcome);
  }

  socket.on('message', (bytes: Buffer) => {
    if (++waiting > wall.limits.carMessagesWaiting) return fail(new Refusal(429, 'The car is sending too fast.'));
    turn = turn.then(() => answer(bytes)).catch(fail);
  });
  send({ type: 'welcome', isFull: quota.isFull() });
  follow(carId, (json) => socket.send(json));
  for (const sent of await waitingOrders(wall, carId)) send({ type: 'order', sent });
}
