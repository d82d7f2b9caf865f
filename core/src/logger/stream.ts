import { noop } from 'es-toolkit';
import type { Clock } from '../base/clock.ts';
import type { LinkProblem } from '../links/problems.ts';
import type { LinkKind } from '../links/transport.ts';
import type { Frame } from '../sources/source.ts';
import { createChannelListKeeper } from './channelListKeeper.ts';
import type { LoggerClient } from './client.ts';
import type { LinkCounts } from './counts.ts';
import { hasOwnGps, ignoreRefusal, type LoggerIdentity } from './identity.ts';
import { createPace } from './pace.ts';
import { pushOf, saysLogging, statusSchema, type LoggerStatus, type Push } from './status.ts';
import { CHECK_EVERY_MS, createWatchdog, type LinkHealth } from './watchdog.ts';

const STATUS_EVERY_MS = 1000;
/** The reply is as long as several frames, and crowds them out of a link that is already full. */
const STATUS_WHILE_SLOWED_ONE_IN = 10;
const STATUS_TRIES = 3;
const RESTART_STREAM_EVERY_MS = 2000;
/** A write that lands on the beat may leave no sign in the frames of classic Bluetooth. */
const LIST_EVERY_MS = 60_000;

export interface StreamListener {
  onFrame(frame: Frame): void;
  onPush(push: Push): void;
  onStatus(status: LoggerStatus): void;
  onLogging(isLogging: boolean): void;
  onSlowed(toHz: number | null): void;
  onProblem(problem: LinkProblem | null): void;
}

export interface Stream {
  /**
   * Stops the samples meanwhile, where the link allows it. A channel that is added while a frame is being sent can
   * overrun the firmware's buffer.
   */
  withoutSamples<T>(work: () => Promise<T>): Promise<T>;
}

interface Needs {
  client: LoggerClient;
  link: LinkKind;
  logger: LoggerIdentity;
  clock: Clock;
  counts: LinkCounts;
  listener: StreamListener;
}

/** Skips its turn while the last is unfinished. Failures are left to the watchdog. */
function poll(clock: Clock, periodMs: number, ask: () => Promise<unknown>) {
  let isAsking = false;
  return clock.every(periodMs, async () => {
    if (isAsking) return;
    isAsking = true;
    await ask().catch(noop);
    isAsking = false;
  });
}

/** A logger that never answers this is left alone, or every other request would queue behind the wait. */
function pollStatus(
  { request }: LoggerClient,
  clock: Clock,
  isSlowed: () => boolean,
  onStatus: StreamListener['onStatus'],
) {
  let triesLeft = STATUS_TRIES;
  let slowTurns = 0;
  return poll(clock, STATUS_EVERY_MS, async () => {
    if (isSlowed() && ++slowTurns % STATUS_WHILE_SLOWED_ONE_IN !== 0) return;
    if (triesLeft-- <= 0) return;
    const reply = await request('getStatus', null, { tries: 1 });
    triesLeft = Infinity;
    onStatus(statusSchema.parse(reply));
  });
}

/** Starts the samples and looks after them until the link closes. It closes a link that falls silent. */
export async function startStream({ client, link, logger, clock, counts, listener }: Needs): Promise<Stream> {
  const { request } = client;
  const pace = createPace(counts, (rateHz) => {
    listener.onSlowed(pace.isSlowed() ? rateHz : null);
    if (!isStopped) askForSamples().catch(noop);
  });
  const channelList = createChannelListKeeper({
    request,
    clock,
    counts,
    hasGps: hasOwnGps(logger.capabilities),
    onFrame(frame) {
      listener.onFrame(frame);
      if (link === 'wifi') pace.take(frame);
    },
  });
  let check = createWatchdog();
  let isStopped = false;
  let health: LinkHealth = 'flowing';
  let messages = 0;

  client.onMessage((message) => {
    messages++;
    channelList.take(message);
    if (message.name === 's') return;
    const [push, isLogging] = [pushOf(message), saysLogging(message)];
    if (push) listener.onPush(push);
    if (isLogging !== undefined) listener.onLogging(isLogging);
  });

  function watch() {
    health = check({ ...counts, messages });
    if (client.isActing()) return;
    if (health === 'silent') void client.close();
    else if (!isStopped && !channelList.isHoldingFrames()) listener.onProblem(health === 'flowing' ? null : health);
  }

  // Classic Bluetooth refuses this, and always streams.
  const askForSamples = (rate = pace.rateHz()) =>
    request('setTelemetry', { rate }, { timeoutMs: 2000, tries: 2 }).catch(ignoreRefusal);

  await channelList.start();
  const streamsUnasked = (await askForSamples()) === undefined;
  if (streamsUnasked) channelList.followTheBeat();
  const stops = [
    clock.every(CHECK_EVERY_MS, watch),
    pollStatus(client, clock, pace.isSlowed, listener.onStatus),
    // A logger can restart behind a radio module that keeps the link up.
    poll(clock, RESTART_STREAM_EVERY_MS, async () => health === 'noSamples' && !isStopped && askForSamples()),
    poll(clock, LIST_EVERY_MS, async () => streamsUnasked && request('getMeta')),
  ];
  void client.closed.then(() => stops.forEach((stop) => stop()));

  async function withoutSamples<T>(work: () => Promise<T>) {
    if (streamsUnasked) return work();
    isStopped = true;
    try {
      await askForSamples(0);
      return await work();
    } finally {
      // Should this fail, the watchdog starts the stream again.
      await channelList
        .start()
        .then(() => askForSamples())
        .catch(noop);
      [isStopped, check] = [false, createWatchdog()];
    }
  }
  return { withoutSamples };
}
