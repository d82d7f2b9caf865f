import { isEqual, round } from 'es-toolkit';
import type { Clock } from '../base/clock.ts';
import type { Faults } from '../base/faults.ts';
import type { Stop } from '../base/listeners.ts';
import { watched, type Watched } from '../base/watched.ts';
import { STALE_AFTER_MS } from '../channels/readings.ts';
import type { Preferences } from '../database/preferences.ts';
import { carSourcesPreference, SOURCE_KINDS, type SourceKind } from './kinds.ts';
import type { CarSource, SourceState } from './source.ts';

const COUNT_EVERY_MS = 2000;
const COUNTS_KEPT = 4;

/** What is shown of one source. */
export interface SourceStatus extends Required<
  Pick<SourceState, 'phase' | 'device' | 'problem' | 'battery' | 'advice'>
> {
  kind: SourceKind;
  /** Frames a second, as they have lately come. */
  rateHz: number | null;
  passedOver: number;
}

interface Needs {
  clock: Clock;
  faults: Faults;
  preferences: Preferences;
}

/** Between the last frames of counts that are some way apart, so that a slow source's rate does not flicker. */
function createRateMeter(clock: Clock, source: CarSource) {
  const last = { frames: 0, atMs: -Infinity };
  let marks: (typeof last)[] = [];
  source.onFrame(() => {
    last.frames++;
    last.atMs = clock.monotonicMs();
    if (marks.length === 0) marks.push({ ...last });
  });
  return function measure() {
    marks = clock.monotonicMs() - last.atMs > STALE_AFTER_MS ? [] : [...marks, { ...last }].slice(-COUNTS_KEPT);
    const from = marks.at(0);
    const rateHz =
      from && last.atMs > from.atMs ? (1000 * (last.frames - from.frames)) / (last.atMs - from.atMs) : null;
    return rateHz && round(rateHz, rateHz < 0.75 ? 1 : 0);
  };
}

/** Runs those of the device's sources that the car has, and follows the car's list as it changes. */
export function createCarSources({ clock, faults, preferences }: Needs, offered: readonly (CarSource | undefined)[]) {
  const all = SOURCE_KINDS.flatMap((kind) => offered.find((source) => source?.id === kind) ?? []);
  const slots = all.map((source) => ({
    source,
    isRunning: false,
    measure: createRateMeter(clock, source),
    rateHz: null as number | null,
  }));
  const state = watched<readonly SourceStatus[]>([]);
  const stops: Stop[] = [];

  function show() {
    const running = slots.filter(({ isRunning }) => isRunning);
    const statuses = running.map(({ source, rateHz }): SourceStatus => {
      const { phase, device = null, problem = null, battery = null, advice = null } = source.state.get();
      const passedOver = source.passedOver?.() ?? 0;
      const shown = { phase, device, problem, battery, advice, passedOver };
      return { ...shown, kind: source.id, rateHz: phase === 'connected' ? rateHz : null };
    });
    if (!isEqual(statuses, state.get())) state.set(statuses);
  }

  function followList() {
    for (const slot of slots) {
      if (slot.isRunning === preferences.get(carSourcesPreference).includes(slot.source.id)) continue;
      slot.isRunning = !slot.isRunning;
      if (slot.isRunning) slot.source.start();
      else slot.source.stop().catch(faults.in('stopping a source'));
    }
    show();
  }

  function count() {
    for (const slot of slots) slot.rateHz = slot.measure();
    show();
  }

  return {
    /** Every source that this device could run, the best first. */
    all,
    /** Those that the car has, the best first. */
    state: state as Watched<readonly SourceStatus[]>,
    start() {
      stops.push(
        ...all.map((source) => source.state.subscribe(show)),
        preferences.onChange((key) => key === carSourcesPreference.key && followList()),
        clock.every(COUNT_EVERY_MS, count),
      );
      followList();
    },
    async stop() {
      for (const stop of stops.splice(0)) stop();
      await Promise.all(all.map((source) => source.stop()));
    },
  };
}

export type CarSources = ReturnType<typeof createCarSources>;
