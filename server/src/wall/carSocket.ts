import { setTimeout as sleep } from 'node:timers/promises';
import { unpackUplink, type ToCar } from '@rtd/core/live/wire/uplink';
import type { Limits } from '../limits.ts';
import { Refusal } from '../refusal.ts';
import type { Wall } from './context.ts';
import type { Guest } from './gate.ts';
import { createIntake } from './intake.ts';
import { waitingOrders } from './orders.ts';

const BURST_MS = 1000;

/** Answers a car's messages in turn, each once it is stored. After any failure the car dials again and fills the gap. */
export async function serveCar(wall: Wall, guest: Guest) {
  const { socket, follow, fail } = guest;
  const carId = guest.carId!;
  const send = (message: ToCar) => socket.send(JSON.stringify(message));
  const take = createIntake(wall, { ...guest, carId });
  const pace = createPace(wall.limits);
  let turn = Promise.resolve();
  let waiting = 0;

  async function answer(bytes: Buffer) {
    await pace(bytes.length);
    if (socket.readyState !== socket.OPEN) return;
    const { message, payload } = unpackUplink(bytes);
    const holdings = await take(message, payload);
    waiting--;
    send({ type: 'done', holdings });
  }

  socket.on('message', (bytes: Buffer) => {
    if (++waiting > wall.limits.carMessagesWaiting) return fail(new Refusal(429, 'The car is sending too fast.'));
    turn = turn.then(() => answer(bytes)).catch(fail);
  });
  send({ type: 'welcome' });
  follow(carId, (json) => socket.send(json));
  for (const sent of await waitingOrders(wall, carId)) send({ type: 'order', sent });
}

/** Holds back a sender that is over its rates. */
function createPace({ carMessagesPerSecond, carBytesPerSecond }: Limits) {
  let paidUntilMs = 0;
  return async (bytes: number) => {
    const nowMs = performance.now();
    paidUntilMs = Math.max(paidUntilMs, nowMs - BURST_MS);
    paidUntilMs += 1000 * Math.max(1 / carMessagesPerSecond, bytes / carBytesPerSecond);
    if (paidUntilMs > nowMs) await sleep(paidUntilMs - nowMs);
  };
}
