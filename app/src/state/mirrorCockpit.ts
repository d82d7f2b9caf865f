import type { Readings } from '@rtd/core/channels/readings';
import type { DeviceCockpit } from '@rtd/core/cockpit/startOnDevice';
import { changed, mirror, type Latest, type Store } from './live';

export function mirrorCockpit(store: Store, { parts, readings, connection, feed, clock, keeper }: DeviceCockpit) {
  for (const [name, { state }] of Object.entries(parts)) mirror(store, { [name]: state });
  mirror(store, {
    measuredChannels: readings.measured,
    channels: readings.all,
    loggerStatus: connection.status,
    storage: keeper.state,
    rescue: keeper.rescue,
  });

  function tick() {
    store.dispatch(
      changed({
        latest: latestOf(readings),
        linkCounts: { ...connection.counts },
        sessionMs: feed.nowMs(),
        monotonicMs: clock.monotonicMs(),
      }),
    );
  }
  feed.onTick(tick);
  tick();
}

export function latestOf({ measured, computed, value }: Readings): Latest {
  const entries = [...measured.get(), ...computed.get()].map(({ name }) => [name, value(name)] as const);
  return Object.fromEntries(entries.filter(([, reading]) => !Number.isNaN(reading)));
}
