import { pick, sortBy } from 'es-toolkit';
import type { DocumentRow } from '../../database/documents.ts';
import { driverOrderIn, type Settings } from './garage.ts';
import { driverOf, entriesOf, itemsIn, type Origin, type Said } from './rows.ts';

interface Session {
  source: string;
  name: string | null;
  notes: string | null;
}

interface Lap {
  number: number;
  driver: string | null;
  cones: number;
  penaltyMs: number;
}

interface Mark {
  kind: 'lap' | 'driver' | 'pit';
  atMs: number;
  driver?: string | null;
}

interface Stop {
  id: string;
  startMs: number;
  endMs: number | null;
  stationaryMs: number;
  haltedAtMs: number | null;
  allowanceMs: number | null;
  confirmed: boolean;
  isFinal: boolean;
  isByHand: boolean;
  isDriverChosen: boolean;
  targetMs: number | null;
  fuel: object | null;
}

/** A stop that is under way has lasted at least this long. */
const SHORTEST_STOP_MS = 5000;
const REWRITTEN = ['laps', 'lapMarks', 'removedPitStops', 'fuelDips', 'raceClock', 'video'];
const SEEN = ['id', 'startMs', 'endMs', 'stationaryMs', 'haltedAtMs', 'allowanceMs', 'confirmed', 'isFinal'] as const;

/** Takes one session's documents. Its laps, stops and stints come out just as they were. */
export function upgradeSession(
  session: Session,
  rows: readonly DocumentRow[],
  { settings, carId }: { settings: Settings; carId: string },
  origin: Origin,
) {
  const laps = itemsIn<Lap>(rows, 'laps');
  const stops = sortBy(itemsIn<Stop>(rows, 'pitStops'), ['startMs']);
  const marks = sortBy(itemsIn<Mark>(rows, 'lapMarks'), ['atMs']);
  const changes = marks.filter(({ kind }) => kind === 'driver');
  const changeAt = ({ confirmed, startMs, endMs }: Stop) =>
    changes.findLast(({ atMs }) => confirmed && startMs <= atMs && atMs <= (endMs ?? Infinity));
  const madeAtStops = stops.map(changeAt).filter((change, index) => change?.atMs === stops[index].startMs);

  const details = Object.entries({ name: session.name, notes: session.notes, carId }).filter(([, value]) => value);
  const said: Said[] = [
    ...details.map(([field, value]): Said => ['details', field, value]),
    ...rulesOf(session, settings, laps, stops),
    ...marks.filter(({ kind }) => kind === 'lap').flatMap(lapEditsOf),
    ...changes
      .filter((change) => !madeAtStops.includes(change))
      .map(({ atMs, driver = null }): Said => ['driverChanges', atMs, { atMs, driver: driverOf(driver) }]),
    ...stops.flatMap((stop) => stopEditsOf(stop, changeAt(stop), changes, settings)),
    ...removalsIn(rows, stops),
    ...itemsIn<{ atMs: number }>(rows, 'fuelDips').map((dip): Said => ['fuelDips', dip.atMs, dip]),
    ...itemsIn(rows, 'raceClock').map((clock): Said => ['raceClock', 'race', clock]),
    ...itemsIn(rows, 'video').map((video): Said => ['video', 'video', video]),
    ...itemsIn<{ source: string; track: object }>(rows, 'timedTrack')
      .filter(({ source }) => source === 'chosen')
      .map(({ track }): Said => ['chosenTrack', 'track', track]),
  ];

  const rowOf = (collection: string, id: string, item: object) => ({ collection, id, json: JSON.stringify(item) });
  const documents = [
    ...rows.filter(({ collection }) => !REWRITTEN.includes(collection)),
    ...laps.map((lap) => rowOf('laps', `${lap.number}`, { ...lap, driverId: driverOf(lap.driver)?.id ?? null })),
    ...stops.map((stop) => rowOf('sightings', stop.id, pick(stop, SEEN))),
  ];
  return { documents, entries: entriesOf(said, origin) };
}

const fieldByField = (kind: string, id: string | number, anchor: object, fields: object) =>
  Object.entries(fields).flatMap(([field, value]): Said[] =>
    value === undefined ? [] : [[kind, `${id} ${field}`, { ...anchor, [field]: value }]],
  );

/** Version 1 kept only each stop's target and each cone's cost. For the rest, it read the settings of the day. */
function rulesOf({ source }: Session, settings: Settings, laps: Lap[], stops: Stop[]): Said[] {
  const pitRulesFor = (stop?: Stop) => ({
    ...settings.pitRules,
    ...((source === 'imported' || stops.length > 0) && { enabled: true }),
    targetStopS: stop?.targetMs ? stop.targetMs / 1000 : null,
  });
  const penalised = laps.find(({ cones }) => cones > 0);
  const newTargets = stops.filter((stop, index) => index > 0 && stop.targetMs !== stops[index - 1].targetMs);
  return [
    ...fieldByField(
      'rules',
      0,
      { atMs: 0 },
      {
        pit: pitRulesFor(stops[0]),
        race: settings.race ?? {},
        conePenaltyS: penalised ? penalised.penaltyMs / penalised.cones / 1000 : settings.conePenaltyS,
        driverOrder: source === 'live' ? driverOrderIn(settings) : undefined,
      },
    ),
    ...newTargets.flatMap((stop) =>
      fieldByField('rules', stop.startMs, { atMs: stop.startMs }, { pit: pitRulesFor(stop) }),
    ),
  ];
}

function lapEditsOf({ kind: _kind, atMs, driver, ...fields }: Mark) {
  return fieldByField(
    'lapEdits',
    atMs,
    { atMs },
    { ...fields, driver: driver === undefined ? undefined : driverOf(driver) },
  );
}

function stopEditsOf(stop: Stop, change: Mark | undefined, changes: Mark[], { pitRules, driverNames = [] }: Settings) {
  const { id, startMs, endMs, stationaryMs, confirmed } = stop;
  const { driverChangeS = 20 } = pitRules ?? {};
  const wouldBeProposed = confirmed && endMs !== null && stationaryMs >= 1000 * (driverChangeS ?? Infinity);
  const cameIn = changes.findLast(({ atMs }) => atMs < startMs)?.driver ?? '';
  const nextInOrder = driverNames[(driverNames.indexOf(cameIn) + 1) % driverNames.length];
  const isProposed = !stop.isDriverChosen && endMs !== null && (!change?.driver || change.driver === nextInOrder);
  const who = isProposed ? 'proposed' : 'goesOut';
  return fieldByField(
    'stopEdits',
    id,
    {
      of: {
        id,
        startMs,
        endMs: endMs ?? Math.max(startMs + stationaryMs, stop.haltedAtMs ?? 0) + SHORTEST_STOP_MS,
        stationaryMs,
        confirmed,
      },
    },
    {
      ...(stop.isByHand && { startMs, confirmed }),
      ...(stop.isByHand && endMs !== null && !stop.isFinal && { endMs, stationaryMs }),
      ...(stop.fuel && { fuel: stop.fuel }),
      ...(!change && (stop.isDriverChosen || wouldBeProposed) && { [who]: 'sameDriver' }),
      ...(change?.atMs === startMs && { [who]: driverOf(change.driver ?? null) }),
    },
  );
}

/** Undoing a removal left it on the list. */
function removalsIn(rows: readonly DocumentRow[], stops: Stop[]) {
  return itemsIn<{ startMs: number; endMs: number }>(rows, 'removedPitStops')
    .filter((gone) => !stops.some(({ startMs, endMs }) => startMs < gone.endMs && gone.startMs < (endMs ?? Infinity)))
    .flatMap((gone) => {
      const of = { ...gone, id: `removed at ${gone.startMs}`, stationaryMs: 0, confirmed: true };
      return fieldByField('stopEdits', of.id, { of }, { isRemoved: true });
    });
}
