/** Finds who drives each stint, for the fewest stops. */
import { sum, sumBy, uniq } from 'es-toolkit';
import { askedOf, fuelReachMs, limitLeftMs, MOST_STOPS, wishFor, type Brief } from './brief.ts';
import { canShare, HAIR_MS, isSound, timeToShareMs, totalsOf, type Slot } from './share.ts';

/** How far the crew's wishes bind, most first: lengths exactly, lengths at most, and drivers alone. */
export const GRIPS = ['exact', 'atMost', 'drivers'] as const;
export type Grip = (typeof GRIPS)[number] | 'none';

const SHORTEST_RUN_MS = 60_000;
/** For each count of stops. It runs in the car beside the dash, and a plan in driving order takes one try a stop. */
const MOST_TRIES = 150;

const holdsLengths = (grip: Grip) => grip === 'exact' || grip === 'atMost';

function slotOf(brief: Brief, grip: Grip, index: number, driver: string | null, fuelStops: number): Slot {
  const asked = askedOf(brief, index);
  const leastMs = fuelStops * (brief.stopMs + SHORTEST_RUN_MS) + (index === 0 ? 0 : SHORTEST_RUN_MS);
  const mostMs = Math.min(limitLeftMs(brief, index), fuelReachMs(brief, index, fuelStops), brief.flagMs - brief.fromMs);
  return {
    driver,
    fuelStops,
    wantedMs: asked?.ms,
    leastMs: asked && grip === 'exact' ? Math.max(leastMs, asked.ms) : leastMs,
    mostMs: asked && holdsLengths(grip) ? Math.min(mostMs, asked.ms) : mostMs,
  };
}

function takingTheFlag(brief: Brief, slots: readonly Slot[]) {
  const index = slots.length - 1;
  const fuelMs = Math.max(0, fuelReachMs(brief, index, slots[index].fuelStops) - brief.lastLapMs);
  return [...slots.slice(0, -1), { ...slots[index], mostMs: Math.min(slots[index].mostMs, fuelMs) }];
}

const fewestStints = ({ wishes, seat }: Brief, grip: Grip) =>
  Math.max(1, ...wishes.map(({ number, isAdded }) => (isAdded && grip !== 'none' ? number - seat.number + 1 : 0)));

/** If drivers had no limits of their own. */
function fewestStops(brief: Brief, grip: Grip) {
  const slots: Slot[] = [];
  let stops = -1;
  const reaches = () =>
    sumBy(takingTheFlag(brief, slots), ({ mostMs }) => mostMs) >= timeToShareMs(brief, slots) - HAIR_MS;
  while (++stops <= MOST_STOPS) {
    const [index, last] = [slots.length - 1, slots.at(-1)];
    const staysIn = last && holdsLengths(grip) && last.fuelStops < (askedOf(brief, index)?.fuelStops ?? 0);
    if (staysIn) slots[index] = slotOf(brief, grip, index, null, last.fuelStops + 1);
    else slots.push(slotOf(brief, grip, index + 1, null, 0));
    if (slots.length >= fewestStints(brief, grip) && reaches()) break;
  }
  return stops;
}

/** Who may follow, the driving order's choice first. Nobody follows themselves, unless they are alone. */
function successorsOf(brief: Brief, grip: Grip, index: number, before: string | null): (string | null)[] {
  const names = brief.drivers.map(({ name }) => name);
  if (names.length < 2) return [names[0] ?? before];
  const next = names.indexOf(before ?? '') + 1;
  const inTurn = [...names.slice(next), ...names.slice(0, next)].filter((name) => name !== before);
  const wished = wishFor(brief, index)?.driver;
  const isOvertaken = wished === before && index === Number(!brief.seat.isOpen);
  if (wished === undefined || isOvertaken) return inTurn;
  return uniq([wished, ...(grip === 'none' ? inTurn : [])]).filter((name) => name !== before);
}

/** False only where no use of the stops that are left could keep every rule. */
function mayWork(brief: Brief, slots: readonly Slot[], stopsLeft: number) {
  const [totals, ms] = [totalsOf(brief, slots), timeToShareMs(brief, slots)];
  const runMs = Math.min(brief.tankMs, brief.limitMs, brief.flagMs - brief.fromMs);
  const stopsOwed = sumBy(totals, ({ needMs, mostMs }) =>
    Math.max(0, Math.ceil((needMs - mostMs - HAIR_MS) / (runMs + brief.stopMs))),
  );
  if (stopsOwed > stopsLeft || sumBy(totals, ({ lowMs }) => lowMs) > ms + HAIR_MS) return false;
  if (totals.some(({ lowMs, roomMs }) => lowMs > roomMs + HAIR_MS)) return false;

  const listed = brief.drivers.length > 0 ? totals.slice(0, brief.drivers.length) : totals;
  // Somebody else drives between two stints of one driver, so each has at most every second one.
  const turnsOf = (driver: string | null) =>
    listed.length < 2
      ? stopsLeft
      : driver === slots.at(-1)!.driver
        ? 1 + Math.floor(stopsLeft / 2)
        : Math.ceil(stopsLeft / 2);
  const stintMs = Math.min(brief.limitMs, brief.flagMs - brief.fromMs);
  const sparesMs = listed.map(({ driver, roomMs, highMs }) => {
    const countedMs = listed.length > 1 && driver === slots.at(-1)!.driver ? slots.at(-1)!.mostMs : 0;
    return Math.min(roomMs - highMs, stopsLeft * runMs, turnsOf(driver) * stintMs - countedMs);
  });
  const fullRuns = Math.min(
    stopsLeft,
    sumBy(sparesMs, (spareMs) => Math.floor((spareMs + HAIR_MS) / runMs)),
  );
  const partRunsMs = sparesMs.map((spareMs) => (spareMs + HAIR_MS) % runMs).sort((one, other) => other - one);
  const gainMs = stopsLeft * brief.stopMs + fullRuns * runMs + sum(partRunsMs.slice(0, stopsLeft - fullRuns));
  return sumBy(totals, ({ highMs }) => highMs) + gainMs >= ms - HAIR_MS;
}

function withStops(brief: Brief, grip: Grip, stops: number) {
  let triesLeft = MOST_TRIES + stops;

  function handOver(slots: readonly Slot[], before: string | null, stopsLeft: number) {
    for (const driver of successorsOf(brief, grip, slots.length, before)) {
      const found = carryOn([...slots, slotOf(brief, grip, slots.length, driver, 0)], stopsLeft);
      if (found) return found;
    }
    return undefined;
  }

  function carryOn(slots: readonly Slot[], stopsLeft: number): Slot[] | undefined {
    if (triesLeft-- <= 0 || !mayWork(brief, slots, stopsLeft)) return undefined;
    if (stopsLeft === 0) {
      const whole = takingTheFlag(brief, slots);
      return whole.length >= fewestStints(brief, grip) && canShare(brief, whole) ? whole : undefined;
    }
    const index = slots.length - 1;
    const { driver, fuelStops } = slots[index];
    const askedStops = holdsLengths(grip) ? askedOf(brief, index)?.fuelStops : undefined;
    const mayLeave = isSound(slots[index]) && fuelStops >= (askedStops ?? 0);
    const handedOver = mayLeave ? handOver(slots, driver, stopsLeft - 1) : undefined;
    if (handedOver || fuelStops === askedStops) return handedOver;
    const longer = slotOf(brief, grip, index, driver, fuelStops + 1);
    return longer.mostMs > takingTheFlag(brief, slots)[index].mostMs
      ? carryOn([...slots.slice(0, -1), longer], stopsLeft - 1)
      : undefined;
  }

  const { isOpen, driver } = brief.seat;
  return isOpen ? handOver([], driver, stops) : carryOn([slotOf(brief, grip, 0, driver, 0)], stops);
}

export function lineUpFor(brief: Brief, grip: Grip) {
  const fewest = fewestStops(brief, grip);
  for (let stops = fewest; stops <= Math.min(MOST_STOPS, fewest + brief.drivers.length + 1); stops++) {
    const found = withStops(brief, grip, stops);
    if (found) return found;
  }
  return undefined;
}
