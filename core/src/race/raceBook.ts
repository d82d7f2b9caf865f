import { isEqual, maxBy, pick, remove, sortBy } from 'es-toolkit';
import { UserError } from '../base/errors.ts';
import { watched } from '../base/watched.ts';
import type { Documents } from '../database/documents.ts';
import type { Preferences } from '../database/preferences.ts';
import type { LiveTiming } from '../timing/liveTiming.ts';
import { driverNamesPreference } from '../timing/preferences.ts';
import type { RaceClock } from './raceStatus.ts';
import { sessionDips, sessionRace, type Dip, type RaceRecords } from './records.ts';
import { pitRulesPreference } from './rules.ts';
import { driverAfter, driverBefore, isChangeDue } from './stints.ts';
import {
  isDuring,
  litresSchema,
  overlapMs,
  removedStops,
  sessionStops,
  stopsMade,
  type PitStop,
} from './stops/stop.ts';

export interface BookNeeds {
  documents: Documents;
  preferences: Preferences;
  timing: Pick<LiveTiming, 'setDriverFrom' | 'setPitVisits'>;
}

/** One session's race records. Each change shows at once, is stored, and carries over to the session's laps. */
export function createRaceBook({ documents, preferences, timing }: BookNeeds, sessionId: string, stored: RaceRecords) {
  const records = watched(stored);
  const visits = () => stopsMade(records.get().stops).map((stop) => pick(stop, ['startMs', 'endMs']));
  const changeAt = (stop: PitStop) => records.get().changes.findLast(({ atMs }) => isDuring(stop, atMs));
  const stopWith = (id: string) => records.get().stops.find((stop) => stop.id === id);

  /** `undefined` takes the change back. */
  function setDriverFrom(atMs: number, driver: string | null | undefined) {
    const others = records.get().changes.filter((change) => change.atMs !== atMs);
    records.patch({ changes: driver === undefined ? others : sortBy([...others, { atMs, driver }], ['atMs']) });
    return timing.setDriverFrom(sessionId, atMs, driver);
  }

  async function followWithDriver(before: PitStop | undefined, after: PitStop | undefined) {
    const rules = preferences.get(pitRulesPreference);
    const change = before && changeAt(before);
    if (change) {
      const isBackIn = before.endMs !== null && after?.endMs === null && !after.isDriverChosen;
      if (isBackIn || (before.confirmed && !after?.confirmed)) await setDriverFrom(change.atMs, undefined);
      else if (after?.confirmed && !isDuring(after, change.atMs)) {
        await Promise.all([setDriverFrom(after.startMs, change.driver), setDriverFrom(change.atMs, undefined)]);
      }
    } else if (after && isChangeDue(after, rules) && !(before && isChangeDue(before, rules))) {
      const driver = driverBefore(records.get().changes, after.startMs);
      await setDriverFrom(after.startMs, driverAfter(preferences.get(driverNamesPreference), driver));
    }
  }

  /** Without a stop, it removes that one. */
  async function setStop(id: string, stop?: PitStop) {
    const [before, visitsBefore, shelf] = [stopWith(id), visits(), documents.of(sessionStops, sessionId)];
    const others = records.get().stops.filter((other) => other !== before);
    records.patch({ stops: stop ? sortBy([...others, stop], ['startMs']) : others });
    await Promise.all([
      stop ? shelf.put(stop) : shelf.remove(id),
      followWithDriver(before, stop),
      isEqual(visits(), visitsBefore) || timing.setPitVisits(sessionId, visits()),
    ]);
  }

  return {
    records,
    stopWith,
    setStop,
    setDriverFrom,

    async takeFound(found: readonly PitStop[]) {
      const { stops } = records.get();
      const fresh = found.filter((stop) => !stops.some((known) => known.isByHand && overlapMs(known, stop)));
      for (const known of stops.filter(({ isByHand }) => !isByHand)) {
        const match = maxBy(fresh, (stop) => overlapMs(known, stop));
        const [again] = remove(fresh, (stop) => stop === match && overlapMs(known, stop) > 0);
        await setStop(known.id, again && { ...again, ...pick(known, ['id', 'fuel', 'targetMs', 'isDriverChosen']) });
      }
      const removed = await documents.of(removedStops, sessionId).all();
      for (const stop of fresh) if (!removed.some((gone) => overlapMs(gone, stop))) await setStop(stop.id, stop);
    },

    /** Who drove on from this stop. If it is who came in, their stint goes on. */
    async setDriverAt(stop: PitStop, driver: string | null) {
      const staysIn = driver === driverBefore(records.get().changes, stop.startMs);
      await Promise.all([
        setDriverFrom(changeAt(stop)?.atMs ?? stop.startMs, staysIn ? undefined : driver),
        setStop(stop.id, { ...stop, isDriverChosen: true }),
      ]);
    },

    async addDip(dip: Dip) {
      const { error } = litresSchema.safeParse(dip.litres);
      if (error) throw new UserError(error.issues[0].message);
      records.patch({ dips: [...records.get().dips.filter(({ atMs }) => atMs < dip.atMs), dip] });
      await documents.of(sessionDips, sessionId).put(dip);
    },

    setRace(race: RaceClock | null) {
      records.patch({ race });
      return documents.of(sessionRace, sessionId).replaceAll(race ? [race] : []);
    },
  };
}

export type RaceBook = ReturnType<typeof createRaceBook>;
