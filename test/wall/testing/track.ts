import { relayFromNode } from '@rtd/cli/nodeRelay';
import { createListeners } from '@rtd/core/base/listeners';
import { serveFeed } from '@rtd/dev/field/rmonitor';
import { onTestFinished } from 'vitest';
import { until } from './networkedCar.ts';

/** A timekeeper on loopback. Without a feed, it says only what the test makes it `send`. */
export async function trackWith(feed = undefined) {
  const { emit, subscribe } = createListeners();
  let clients = 0;
  function onLines(listener) {
    const stop = (feed?.onLines ?? subscribe)(listener);
    clients++;
    return () => (clients--, stop());
  }
  const track = await serveFeed({ listing: feed?.listing ?? (() => []), onLines });
  onTestFinished(track.close);
  return {
    ...track,
    send: emit,
    clients: () => clients,
    async addRelay(credentials) {
      const [before, relay] = [clients, relayFromNode(track.address, credentials)];
      onTestFinished(relay.stop);
      await until(() => clients > before && relay.state.get().server === 'live');
      return relay;
    },
  };
}
