import type { Clock } from '../../base/clock.ts';
import { watched } from '../../base/watched.ts';
import type { Channel } from '../../channels/channel.ts';
import { createReadings, STALE_AFTER_MS } from '../../channels/readings.ts';
import { forEachSample } from '../../channels/sample.ts';
import { decodeBatch } from '../wire/batch.ts';
import type { CarOnWire, Report, Run, WallEvent } from '../wire/downlink.ts';
import type { Page, PagedRecord } from '../wire/record.ts';
import { PULSE_MS } from '../wire/socket.ts';
import type { CarStatus } from '../wire/status.ts';
import { recordOf, type Archive } from './archive.ts';
import { createHistory, HISTORY_MS } from './history.ts';

export interface CarState {
  /** As last reported, however long ago. */
  status: CarStatus | null;
  channels: readonly Channel[];
  /** The session that is running, or else the last. */
  sessionId: string | null;
  record: PagedRecord;
  /** Rises whenever the server has recent samples that `history` lacks. */
  historyVersion: number;
}

interface Needs {
  clock: Clock;
  archive: Archive;
  onFailure(): void;
}

const UNHEARD: CarState = { status: null, channels: [], sessionId: null, record: recordOf([]), historyVersion: 0 };
const keyOf = ({ name, index }: Page) => `${name} ${index}`;

/** One car as a pit wall knows it. */
export function watchCar({ clock, archive, onFailure }: Needs, { id, number }: CarOnWire) {
  const state = watched(UNHEARD);
  const readings = createReadings(clock);
  const history = createHistory();
  let run: Run | null = null;
  let pages = new Map<string, Page>();
  let deltaMs = NaN;
  let lastSampleMs = -Infinity;
  /** By this device's monotonic clock. */
  const at = { sample: NaN, word: NaN, sessionZero: NaN };

  const since = (thenMs: number) => clock.monotonicMs() - thenMs;
  const isFresh = () => since(at.sample) <= STALE_AFTER_MS;
  const missHistory = () => state.patch({ historyVersion: state.get().historyVersion + 1 });

  function openSession(sessionId: string | null) {
    const opened = (pages = new Map());
    if (sessionId !== state.get().sessionId) state.patch({ sessionId, record: UNHEARD.record });
    missHistory();
    if (!sessionId) return;
    archive.pages(sessionId).then((stored) => {
      // A page that came as an event in the meantime is the newer.
      for (const page of stored) if (!opened.has(keyOf(page))) opened.set(keyOf(page), page);
      if (opened === pages) state.patch({ record: recordOf(pages.values()) });
    }, onFailure);
  }

  function takeReport({ status, nowMs, sampleAgeMs }: Report, ageMs: number) {
    at.word = clock.monotonicMs() - ageMs;
    if (!isFresh()) at.sessionZero = at.word - nowMs;
    // Samples that the phone has, and we have not, do not make what we show any younger.
    if (Number.isNaN(at.sample)) at.sample = at.word - (sampleAgeMs ?? NaN);
    state.patch({ status });
  }

  function takeBatch(batch: Extract<WallEvent, { type: 'batch' }>) {
    if (batch.channelListId !== run?.channelListId) return;
    const block = decodeBatch(batch, run.channels);
    if (block.tMs[0] < lastSampleMs) history.clear();
    lastSampleMs = block.tMs[block.tMs.length - 1];
    at.word = clock.monotonicMs();
    at.sample = at.word - 1000 * batch.lateS;
    at.sessionZero = at.sample - lastSampleMs;
    deltaMs = batch.deltaMs ?? NaN;
    history.take(block);
    forEachSample(block, readings.take);
  }

  /** Ignores what concerns another car. */
  function take(event: WallEvent) {
    if ('carId' in event && event.carId !== id) return;
    if ('sessionId' in event && event.sessionId !== state.get().sessionId) return;
    switch (event.type) {
      case 'run':
        run = event.run;
        state.patch({ channels: run.channels });
        return run.sessionId && run.sessionId !== state.get().sessionId ? openSession(run.sessionId) : undefined;
      case 'batch':
        return takeBatch(event);
      case 'report':
        return takeReport(event.report, 0);
      case 'page':
        return state.patch({ record: recordOf(pages.set(keyOf(event.page), event.page).values()) });
      case 'filled':
        return event.toMs > lastSampleMs - HISTORY_MS ? missHistory() : undefined;
    }
  }

  return {
    id,
    number,
    state,
    readings,
    history,
    take,
    takeSnapshot(car: CarOnWire) {
      run = car.run;
      if (run) state.patch({ channels: run.channels });
      if (car.report) takeReport(car.report, car.reportAgeMs ?? 0);
      openSession(run?.sessionId ?? car.latestSessionId);
    },
    async loadHistory() {
      const fromMs = at.word - at.sessionZero - HISTORY_MS;
      if (!run?.sessionId || Number.isNaN(fromMs)) return;
      for await (const block of archive.reader.blocks(run.sessionId, { fromMs })) history.take(block);
    },
    /** The car's session clock. NaN until it has been heard, like the age. */
    nowMs: () => since(at.sessionZero),
    sampleAgeMs: () => since(at.sample),
    isFresh,
    isPhoneHeard: () => since(at.word) <= PULSE_MS + STALE_AFTER_MS,
    deltaMs: () => (isFresh() ? deltaMs : NaN),
  };
}

export type WatchedCar = ReturnType<typeof watchCar>;
