import { nodeSqlite } from '@rtd/cli/nodeSqlite';
import { expect, test } from 'vitest';
import { testClock } from '../../../test/support/testClock.ts';
import { createListeners } from '../base/listeners.ts';
import { watched } from '../base/watched.ts';
import { correctionsPreference } from '../channels/corrections.ts';
import { createReadings } from '../channels/readings.ts';
import { nameChannelsBetweenSessions } from '../recording/channelNames.ts';
import { openStorage } from '../storage/storage.ts';
import { createCarSources } from './carSources.ts';
import { createFeed } from './feed.ts';
import { carSourcesPreference } from './kinds.ts';
import { channel } from './testing/arrivals.ts';

function ticking(id, hz, clock) {
  const [frames, state] = [createListeners(), watched({ phase: 'disconnected', isLogging: false })];
  const channels = [channel('AccelY', { units: 'G', rateHz: hz })];
  const send = () => frames.emit({ channels, values: Float64Array.of(1), clockMs: clock.monotonicMs() });
  let stop = () => {};
  return {
    ...{ id, state, onFrame: frames.subscribe },
    start() {
      state.patch({ phase: 'connected' });
      stop = clock.every(1000 / hz, send);
    },
    async stop() {
      stop();
      state.patch({ phase: 'disconnected' });
    },
  };
}

async function carWith(kinds, { sql = nodeSqlite(), clock = testClock() } = {}) {
  const needs = { ...(await openStorage(sql, clock)), readings: createReadings(clock) };
  const has = (now) => needs.preferences.set(carSourcesPreference, now);
  await has(kinds);
  const sources = createCarSources(needs, [ticking('racebox', 25, clock), ticking('logger', 1, clock)]);
  const feed = createFeed({ ...needs, sources: sources.all });
  const recorder = { state: watched({ session: null }) };
  nameChannelsBetweenSessions({ ...needs, feed, recorder });
  sources.start();
  const names = () => needs.readings.measured.get().map(({ name }) => name);
  return { ...needs, sql, clock, sources, recorder, has, names };
}

test('only what the car has runs, and each shows the rate at which it speaks', async () => {
  const car = await carWith(['racebox']);
  await car.clock.advance(5000);
  expect(car.sources.state.get()).toMatchObject([{ kind: 'racebox', phase: 'connected', rateHz: 25 }]);
  await car.has(['logger']);
  await car.clock.advance(5000);
  expect(car.sources.state.get()).toMatchObject([{ kind: 'logger', phase: 'connected', rateHz: 1 }]);
  expect(car.names()).toEqual(['AccelY']);
});

test('a RaceBox alone does not take the corrections of the logger', async () => {
  const car = await carWith(['racebox']);
  await car.preferences.set(correctionsPreference, [{ name: 'AccelY', units: 'G', isFlipped: true }]);
  await car.clock.advance(1500);
  expect(car.readings.value('AccelY')).toBe(1);
  await car.has(['logger']);
  await car.clock.advance(1500);
  expect(car.readings.value('AccelY')).toBe(-1);
});

test('a name changes hands only between sessions, and then stays with the best source whichever speaks first', async () => {
  const car = await carWith(['racebox']);
  await car.clock.advance(1000);
  car.recorder.state.set({ session: {} });
  await car.has(['logger', 'racebox']);
  await car.clock.advance(3000);
  expect(car.names()).toEqual(['AccelY (logger)', 'AccelY']);
  car.recorder.state.set({ session: null });
  await car.clock.advance(3000);
  expect(car.names()).toEqual(['AccelY', 'AccelY (racebox)']);

  await car.sources.stop();
  const nextDay = await carWith(['logger', 'racebox'], car);
  await car.clock.advance(500);
  expect(nextDay.names()).toEqual(['AccelY (racebox)']);
});
