import { Declined, unpackUplink, type ToMember } from '@rtd/core/wall/wire/uplink';
import { tellCar } from '../official/official.ts';
import { Refusal } from '../refusal.ts';
import type { Wall } from './context.ts';
import type { Guest } from './gate.ts';
import { createIntake } from './intake/intake.ts';
import { waitingOrders } from './orders.ts';
import { createPace } from './pace.ts';
import { watchQuota } from './quota.ts';
import { editTopic, libraryTopic } from './relay.ts';

const done = (reply: unknown): ToMember => ({ type: 'done', reply });

function declined(error: unknown): ToMember {
  if (error instanceof Declined) return { type: 'declined', reason: error.message };
  throw error;
}

/**
 * Answers the messages of a car, or of a device of the team's library, in turn: each once it is stored. After any
 * failure it dials again and fills the gap.
 */
export async function serveMember(wall: Wall, guest: Guest) {
  const { socket, teamId, carId, follow, fail } = guest;
  const pace = createPace(wall.limits.carMessagesPerSecond, wall.limits.carBytesPerSecond);
  const tellWalls = async (isFull: boolean) => carId && wall.relay.publish(teamId, { type: 'quota', isFull });
  const quota = await watchQuota(wall, guest, async (isFull) => {
    send({ type: 'quota', isFull });
    await tellWalls(isFull);
  });
  await tellWalls(quota.isFull());
  const official = carId ? await tellCar(wall, guest, carId, () => send({ type: 'official' })) : undefined;
  const take = createIntake(wall, guest, quota, pace.charge, official?.handlers);
  let turn = Promise.resolve();
  let waiting = 0;
  let awaitsEdit = false;

  function send(message: ToMember) {
    const json = JSON.stringify(message);
    pace.charge(json.length);
    socket.send(json);
  }

  async function answer(bytes: Buffer) {
    pace.charge(bytes.length);
    await pace.waitForTurn();
    if (socket.readyState !== socket.OPEN) return;
    const { message, payload } = unpackUplink(bytes);
    if (message.type === 'changes') awaitsEdit = true;
    const outcome = await take(message, payload).then(done, declined);
    waiting--;
    send(outcome);
  }

  socket.on('message', (bytes: Buffer) => {
    if (++waiting > wall.limits.carMessagesWaiting) return fail(new Refusal(429, 'The car is sending too fast.'));
    turn = turn.then(() => answer(bytes)).catch(fail);
  });
  follow(carId ? editTopic(carId) : libraryTopic(teamId), () => {
    if (awaitsEdit) send({ type: 'edited' });
    awaitsEdit = false;
  });
  send({ type: 'welcome', isFull: quota.isFull() });
  if (!carId) return;
  follow(carId, (json) => socket.send(json));
  for (const sent of await waitingOrders(wall, carId)) send({ type: 'order', sent });
  await official?.begin();
}
