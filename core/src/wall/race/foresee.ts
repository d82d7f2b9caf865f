/** What the car will make of the team's entries, worked out on the wall while the car has yet to hear of them, or is not heard. */
import { compact } from 'es-toolkit';
import { entering, type EntryChange } from '../../database/entry.ts';
import type { Settings } from '../../database/preferences.ts';
import { judgeSession, type SessionRecord } from '../../engine/results.ts';
import { sessionEntriesOf, withChanges } from '../../engine/sessionEntries.ts';
import { driverNamed } from '../../garage/drivers.ts';
import { assessRace } from '../../race/assess.ts';
import { fuelDips, raceClock, raceEventsOf } from '../../race/events.ts';
import { NO_SENSORS } from '../../race/fuel/fuelLog.ts';
import { planSettingsOf } from '../../race/plan/wishes.ts';
import type { RaceState } from '../../race/raceStatus.ts';
import { todaysRules } from '../../race/sessionRules.ts';
import { isDuring, sessionSightings } from '../../race/stops/stop.ts';
import { driverChanges } from '../../timing/laps/edits.ts';
import type { Report } from '../wire/downlink.ts';
import { earlyWordPreference } from '../wire/earlyWord.ts';
import type { PagedRecord } from '../wire/record.ts';

/** `isAhead`: the wall has entries that the car lacks, so a stop that was started by hand may have no sighting yet. */
export function recordOnWall(paged: PagedRecord, changes: readonly EntryChange[], isAhead: boolean): SessionRecord {
  const entries = sessionEntriesOf(changes);
  const isSeen = (atMs: number) =>
    paged.sightings.some((seen) => seen.confirmed && (isDuring(seen, atMs) || seen.startMs > atMs));
  const unseen = entries.handStarts
    .filter(({ atMs }) => isAhead && !isSeen(atMs))
    .map(({ atMs }) =>
      sessionSightings.schema.parse({
        id: `hand ${atMs}`,
        startMs: atMs,
        endMs: null,
        stationaryMs: 0,
        haltedAtMs: atMs,
        confirmed: true,
      }),
    );
  const sightings = [...paged.sightings, ...unseen];
  const measured = { timedTrack: paged.track[0] ?? null, laps: paged.laps, sightings, legs: [], restingLaps: [] };
  return { entries, results: judgeSession(measured, entries) };
}

interface Known {
  report: Report | null;
  /** Of the session that is running, and else empty. */
  record: SessionRecord;
  settings: Settings;
  nowMs: number;
  serverUtcMs: number;
}

/** Longer than any wait between reports. */
export const UNHEARD_AFTER_MS = 15_000;

export function foresee({
  report,
  record,
  settings,
  nowMs,
  serverUtcMs,
}: Known): RaceState & { driver: string | null } {
  const { clock, fuel, seat } = settings.get(earlyWordPreference);
  const momentOf = ({ utcMs }: { utcMs: number }) => Math.round(nowMs + utcMs - serverUtcMs);
  const { session = null, driver: seatedName, fuel: sensed, isMoving } = report?.status ?? {};
  const startMs = session?.startMs ?? Math.min(nowMs, ...compact([clock, fuel]).map(momentOf));
  const seated = seat ? seat.driver : seatedName ? driverNamed(settings, seatedName) : null;

  const entries = withChanges(
    record.entries,
    compact([
      clock && entering(raceClock, { startMs: momentOf(clock), endMs: momentOf(clock) + clock.lengthMs }),
      fuel && entering(fuelDips, { atMs: momentOf(fuel), litres: fuel.litres }),
      !session && entering(driverChanges, { atMs: startMs, driver: seated }),
    ]),
  );
  const results = judgeSession(record.results, entries);
  const events = raceEventsOf({ entries, results });
  const driver = results.changes.at(-1)?.driver ?? null;

  // The wall has no fuel sensors, so what the car last made of them stands in: its level as a dip, and its use.
  const stopMs = events.stops.findLast(({ confirmed }) => confirmed)?.startMs ?? -Infinity;
  const isOverruled = events.dips.some(({ atMs }) => atMs > Math.min(stopMs, report?.nowMs ?? Infinity));
  const level =
    report && sensed?.isMeasured && sensed.litres !== null && !isOverruled
      ? [{ atMs: report.nowMs, litres: sensed.litres }]
      : [];
  const rules = todaysRules(settings);
  const reportedUse = (rules.race.usesFuelSensors && sensed?.sensedUse) || undefined;

  const drive = {
    session: session ?? { id: '', startMs },
    laps: results.laps,
    events: { ...events, dips: [...events.dips, ...level] },
  };
  const isUnheard = nowMs - (report?.nowMs ?? -Infinity) > UNHEARD_AFTER_MS && Boolean(isMoving || events.race);
  const state = assessRace(
    {
      rules,
      plan: planSettingsOf(settings),
      driver,
      drive: session || clock || fuel ? drive : undefined,
    },
    NO_SENSORS,
    { nowMs, guessed: [], isUnheard, reportedUse },
  );
  return { ...state, session, isClockGuessed: report?.status.isClockGuessed ?? false, driver: driver?.name ?? null };
}
