import { isEqual, omit } from 'es-toolkit';
import { watched } from '../../base/watched.ts';
import { isMath, type Channel } from '../../channels/channel.ts';
import { createChooser } from '../../channels/choice/chooser.ts';
import { withChoice } from '../../channels/choice/layout.ts';
import { correctChannels, createCorrector, type Correction } from '../../channels/corrections.ts';
import { createReadings, STALE_AFTER_MS } from '../../channels/readings.ts';
import { forEachSample } from '../../channels/sample.ts';
import { createWallRace, NO_RACE_ON_WALL, type RaceOnWall, type RacePorts } from '../race/wallRace.ts';
import { decodeBatch, type BatchOnWire } from '../wire/batch.ts';
import type { CarOnWire, CatchUp, Report, Run, WallEvent } from '../wire/downlink.ts';
import { digestedPage, type Page, type PagedRecord } from '../wire/record.ts';
import { PULSE_MS } from '../wire/socket.ts';
import { carStatusSchema, type CarStatus } from '../wire/status.ts';
import { summaryOf } from '../wire/summary.ts';
import { recordOf, withDefaults } from './archive.ts';
import { createHistory } from './history.ts';
import { createSounding } from './sounding.ts';

export interface CarState {
  /** As last reported, however long ago, with the race as the team has changed it since. */
  status: CarStatus | null;
  /** As the car corrects them, like every value. */
  channels: readonly Channel[];
  /** The same list until they change. */
  corrections: readonly Correction[];
  /** The session that is running, or else the last. */
  sessionId: string | null;
  record: PagedRecord;
  race: RaceOnWall;
}

const UNHEARD: CarState = {
  status: null,
  channels: [],
  corrections: [],
  sessionId: null,
  record: recordOf([]),
  race: NO_RACE_ON_WALL,
};

/** One car as a pit wall knows it. */
export function watchCar(ports: RacePorts, { id, number }: CarOnWire) {
  const { clock } = ports;
  const state = watched(UNHEARD);
  const readings = createReadings(clock);
  const history = createHistory();
  let run: Run | null = null;
  let report: Report | null = null;
  let corrector = createCorrector([]);
  let chooser = createChooser();
  const pages = new Map<string, Page>();
  const sounding = createSounding();
  let mathValues: number[] = [];
  let unasked = { pages: true, traces: true };
  let deltaMs = NaN;
  let lastSampleMs = -Infinity;
  /** By this device's monotonic clock. */
  const at = { sample: NaN, word: NaN, sessionZero: NaN };

  const since = (thenMs: number) => clock.monotonicMs() - thenMs;
  const isFresh = () => since(at.sample) <= STALE_AFTER_MS;
  const isPhoneHeard = () => since(at.word) <= PULSE_MS + STALE_AFTER_MS;
  const nowMs = () => since(at.sessionZero);
  const race = createWallRace(ports, {
    id,
    report: () => report,
    held: state.get,
    nowMs,
    isHeard: isPhoneHeard,
    onChange: showRace,
  });

  function showRace() {
    const shown = race.view();
    const status = report && { ...report.status, ...omit(shown.state, ['stops', 'flags']), driver: shown.driver };
    state.patch({ race: shown, status });
  }

  function openSession(sessionId: string | null) {
    unasked = { pages: true, traces: true };
    if (sessionId === state.get().sessionId) return;
    pages.clear();
    history.clear();
    state.patch({ sessionId, record: UNHEARD.record });
    race.sync.turnTo(sessionId);
  }

  function takePages(changed: readonly Page[]) {
    for (const page of changed) pages.set(digestedPage(page).key, withDefaults(page));
    state.patch({ record: recordOf(pages.values()) });
    showRace();
  }

  function takeTraces({ batches, channelLists }: Extract<WallEvent, { type: 'traces' }>) {
    const { block: choose } = createChooser();
    for (const batch of batches) {
      history.take(choose(corrector.block(decodeBatch(batch, channelLists[batch.channelListId]))));
      if (batch.math) history.take(decodeBatch(batch.math, channelLists[batch.math.channelListId]));
      history.noteSpan(batch);
    }
  }

  function takeTrends({ batches, channelLists, spans }: Extract<WallEvent, { type: 'trends' }>) {
    for (const batch of batches) {
      const block = decodeBatch(batch, channelLists[batch.channelListId]);
      history.takeThinned(block.channels.some(isMath) ? block : createChooser().block(corrector.block(block)));
    }
    for (const [fromMs, toMs] of spans) history.noteSpan({ fromMs, toMs });
  }

  function listMath(math: readonly Channel[]) {
    for (const { name } of readings.computed.get()) readings.withdraw(name);
    math.forEach((channel, column) =>
      readings.publishMoving(channel, () => (isFresh() ? (mathValues[column] ?? NaN) : NaN)),
    );
    mathValues = [];
    return math;
  }

  function takeMath({ math }: BatchOnWire) {
    const block = run?.math && math?.channelListId === run.math.channelListId && decodeBatch(math, run.math.channels);
    mathValues = block ? block.columns.map((values) => values[values.length - 1]) : [];
    if (block) history.take(block);
  }

  function forgetTraces() {
    history.clear();
    unasked.traces = true;
  }

  function listChannels(corrections = state.get().corrections) {
    const measured = run && withChoice(correctChannels(run.channels, corrections));
    const math = listMath(run?.math?.channels ?? []);
    state.patch({ corrections, ...(measured && { channels: [...measured, ...math] }) });
  }

  function takeCorrections(corrections: readonly Correction[]) {
    if (isEqual(corrections, state.get().corrections)) return;
    corrector = createCorrector(corrections);
    forgetTraces();
    listChannels(corrections);
  }

  function takeReport(heard: Report, ageMs: number) {
    const { status, sampleAgeMs } = (report = heard);
    at.word = clock.monotonicMs() - ageMs;
    if (!isFresh()) at.sessionZero = at.word - heard.nowMs;
    // Samples that the phone has, and we have not, do not make what we show any younger.
    if (Number.isNaN(at.sample)) at.sample = at.word - (sampleAgeMs ?? NaN);
    takeCorrections(status.corrections);
    sounding.hear(heard, ageMs);
    readings.setStuck(status.alarms.flatMap(({ side, channel }) => (side === 'stuck' ? channel.name : [])));
    // One that was begun by hand may have no samples to name it.
    if (status.session && status.session.id !== state.get().sessionId) openSession(status.session.id);
    showRace();
  }

  function takeBatch(batch: Extract<WallEvent, { type: 'batch' }>) {
    if (batch.channelListId !== run?.channelListId) return;
    const apart = corrector.block(decodeBatch(batch, run.channels));
    if (apart.tMs[0] < lastSampleMs) {
      forgetTraces();
      chooser = createChooser();
    }
    const block = chooser.block(apart);
    lastSampleMs = block.tMs[block.tMs.length - 1];
    at.word = clock.monotonicMs();
    at.sample = at.word - 1000 * batch.lateS;
    at.sessionZero = at.sample - lastSampleMs;
    deltaMs = batch.deltaMs ?? NaN;
    history.take(block);
    history.noteSpan(batch);
    forEachSample(block, readings.take);
    takeMath(batch);
  }

  /** Ignores what concerns another car. */
  function take(event: WallEvent) {
    if ('carId' in event && event.carId !== id) return;
    if ('sessionId' in event && event.sessionId !== state.get().sessionId) return;
    switch (event.type) {
      case 'run':
        run = event.run;
        listChannels();
        return run.sessionId && run.sessionId !== state.get().sessionId ? openSession(run.sessionId) : undefined;
      case 'trends':
        return takeTrends(event);
      case 'acknowledged':
        return sounding.settle(event.alarmIds);
      case 'batch':
        return takeBatch(event);
      case 'report':
        return takeReport(event.report, 0);
      case 'pages':
        return takePages(event.pages);
      case 'traces':
        return takeTraces(event);
      case 'raceEdited':
        return race.sync.miss();
      case 'race':
        return race.sync.take(event);
    }
  }

  return {
    id,
    number,
    state,
    readings,
    sounding,
    formulas: () => run?.math?.formulas ?? [],
    history,
    race,
    take,
    takeSnapshot(car: CarOnWire) {
      sounding.settle(car.acknowledged);
      run = car.run;
      race.sync.startAgain();
      listChannels();
      // One that an older server stored lacks the fields that have been added since.
      const status = carStatusSchema.safeParse(car.report?.status).data;
      if (car.report && status) takeReport({ ...car.report, status }, car.reportAgeMs ?? 0);
      openSession(status?.session?.id ?? run?.sessionId ?? car.latestSessionId);
    },
    /** These two say what the wall holds, once for each time that it may have missed something. */
    pagesToCatchUp(): CatchUp['pages'] {
      const [{ sessionId }, isDue] = [state.get(), unasked.pages];
      unasked.pages = false;
      return sessionId && isDue ? [{ sessionId, summary: summaryOf([...pages.values()].map(digestedPage)) }] : [];
    },
    tracesToCatchUp(): NonNullable<CatchUp['traces']> {
      if (!run?.sessionId) return [];
      unasked.traces = false;
      return [{ sessionId: run.sessionId, spans: history.spans() }];
    },
    lacksTraces: () => unasked.traces && Boolean(run?.sessionId),
    missTraces: () => void (unasked.traces = true),
    /** The car's session clock. NaN until it has been heard, like the age. */
    nowMs,
    sampleAgeMs: () => since(at.sample),
    isFresh,
    isPhoneHeard,
    deltaMs: () => (isFresh() ? deltaMs : NaN),
  };
}

export type WatchedCar = ReturnType<typeof watchCar>;
