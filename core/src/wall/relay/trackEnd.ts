import type { Clock } from '../../base/clock.ts';
import { inTimeToOpen } from '../../links/openLink.ts';
import { createRedial } from '../../links/redial.ts';
import { onAbort } from '../../links/signals.ts';
import type { Transport } from '../../links/transport.ts';
import { createRecordReader, type FeedRecord } from '../../official/records.ts';

/** A feed beats every second. A link that the Wi-Fi has dropped says nothing of it. */
const DEAD_AFTER_MS = 10_000;

/** "silent" is a link that opened, and has given no record. */
export type TrackPhase = 'dialling' | 'unreachable' | 'silent' | 'heard';

/** Listens to a timing feed, and dials it again whenever it is lost. It never writes to it. */
export function listenToTrack(
  { clock, transport }: { clock: Clock; transport: Transport },
  address: string,
  listener: { onRecord(record: FeedRecord, line: string): void; onRead(): void },
) {
  const redial = createRedial(clock, { firstMs: 500, longestMs: 5000 });
  let phase: TrackPhase = 'dialling';
  let call: { ending: AbortController; heardMs: number } | undefined;

  function hangUp(then: TrackPhase) {
    const ending = call?.ending;
    [call, phase] = [undefined, then];
    ending?.abort();
    redial.failed();
  }

  function dial() {
    const own = (call = { ending: new AbortController(), heardMs: Infinity });
    const onLost = () => void (call === own && hangUp('unreachable'));
    // Each link has a reader of its own, so that a line cut by one's end is not joined to the next one's first.
    const reader = createRecordReader((record, line) => {
      [own.heardMs, phase] = [clock.monotonicMs(), 'heard'];
      redial.reset();
      listener.onRecord(record, line);
    });
    function onBytes(bytes: Uint8Array) {
      reader.take(bytes);
      listener.onRead();
    }
    const open = (signal: AbortSignal) => transport.open(address, { onBytes, onClosed: onLost }, signal);
    inTimeToOpen(transport, clock, own.ending.signal, open).then((link) => {
      onAbort(own.ending.signal, () => void link.close());
      if (call === own && own.heardMs === Infinity) [own.heardMs, phase] = [clock.monotonicMs(), 'silent'];
    }, onLost);
  }

  return {
    phase: () => phase,
    step() {
      if (call && clock.monotonicMs() - call.heardMs > DEAD_AFTER_MS) hangUp('silent');
      if (!call && redial.isDue()) dial();
    },
    stop: () => hangUp('dialling'),
  };
}
