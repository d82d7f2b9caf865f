import { isEqual, noop, range } from 'es-toolkit';
import type { Clock } from '../base/clock.ts';
import { withUniqueNames, type Channel } from '../channels/channel.ts';
import type { Frame } from '../sources/source.ts';
import type { Requester } from './client.ts';

/** For 2 s after a list is written, each place in it keeps the value of the entry that was there before. */
const STALLED_MS = 2500;
/** Each then reads 0 until its next frame comes. */
const ZEROED_MS = 5000;
/** A list that is being written changes with every message, so one that lasts this long is what the logger holds. */
const STANDS_AFTER_MS = 2000;

const BEFORE_THE_BUS = /^(Interval|Utc|ElapsedTime|Gsum|GsumMax|GsumPct)$/;
const LAP_CHANNEL = /^(LapCount|LapTime|Sector|SectorTime|PredTime|CurrentLap|Distance|SessionTime|BestLap|LapDelta)$/;

/** Writing a CAN mapping empties the name of the next, or starts it with three bytes that are no text. */
const isDamaged = ({ name }: Channel) => /^( \d+)?$|^\ufffd{3}/.test(name);

/** A list does not say where a channel comes from, so this takes in the pulse, digital and script channels too. */
function busColumnsOf(channels: readonly Channel[], hasGps: boolean) {
  const names = channels.map(({ name }) => name);
  const from = names.findLastIndex((name) => BEFORE_THE_BUS.test(name)) + 1;
  const gps = hasGps ? names.findLastIndex((name) => /^Latitude( \d+)?$/.test(name)) : -1;
  return range(from, gps >= from ? gps : names.findLastIndex((name) => !LAP_CHANNEL.test(name)) + 1);
}

/** While entries move up a list, one is in it twice. */
function isHalfWritten(listed: readonly Channel[], before: readonly Channel[] = listed) {
  const isNewRepeat = ({ name }: Channel) =>
    listed.some((first) => name !== first.name && name.replace(/ \d+$/, '') === first.name) &&
    !before.some((old) => old.name === name);
  return listed.some((channel) => isDamaged(channel) || isNewRepeat(channel));
}

interface Needs extends Requester {
  clock: Clock;
  hasGps: boolean;
  onFrame(frame: Frame): void;
}

/** Keeps out the names and values that the logger gets wrong while its CAN or OBD-II list is written, by any client. */
export function createWriteGuard({ request, clock, hasGps, onFrame }: Needs) {
  let listed: readonly Channel[] | undefined;
  let shown: { channels: readonly Channel[]; busColumns: number[] } | undefined;
  /** Frames go on under the last whole list. `columns` says where each of its channels now is. */
  let halfWritten: { columns: number[]; askAtMs: number } | undefined;
  let doubt: { sinceMs: number; heard: Set<number> } | undefined;

  const doubtTheBus = () => void (doubt = { sinceMs: clock.monotonicMs(), heard: new Set() });

  function show(channels: readonly Channel[]) {
    if (isEqual(channels, shown?.channels)) return;
    const next = { channels, busColumns: busColumnsOf(channels, hasGps) };
    const [was, now] = [shown ?? next, next].map((list) => list.busColumns.map((at) => list.channels[at].name));
    if (!isEqual(was, now)) doubtTheBus();
    shown = next;
  }

  function accept(channels: readonly Channel[]) {
    halfWritten = undefined;
    show(withUniqueNames(channels.map((channel) => (isDamaged(channel) ? { ...channel, name: 'Unnamed' } : channel))));
  }

  function follow(channels: readonly Channel[]) {
    listed = channels;
    if (!isHalfWritten(channels, shown?.channels)) return accept(channels);
    if (!shown) show(channels.filter((channel) => !isDamaged(channel)));
    halfWritten = {
      columns: shown!.channels.map((own) => channels.findIndex((channel) => isEqual(channel, own))),
      askAtMs: clock.monotonicMs() + STANDS_AFTER_MS,
    };
  }

  function blankDoubtful(values: Float64Array, { sinceMs, heard }: NonNullable<typeof doubt>) {
    const ageMs = clock.monotonicMs() - sinceMs;
    if (ageMs >= ZEROED_MS) return void (doubt = undefined);
    for (const column of shown!.busColumns) {
      if (ageMs >= STALLED_MS && values[column]) heard.add(column);
      if (!heard.has(column)) values[column] = NaN;
    }
  }

  function take(frame: Frame) {
    if (frame.channels !== listed) follow(frame.channels);
    let { values } = frame;
    if (halfWritten) {
      values = Float64Array.from(halfWritten.columns, (column) => frame.values[column] ?? NaN);
      doubtTheBus();
      if (clock.monotonicMs() >= halfWritten.askAtMs) {
        halfWritten.askAtMs = Infinity;
        request('getMeta').catch(noop);
      }
    }
    if (doubt) blankDoubtful(values, doubt);
    onFrame({ channels: shown!.channels, values });
  }

  /** The logger has listed the same channels again. */
  function confirmList() {
    if (halfWritten?.askAtMs === Infinity) accept(listed!);
  }

  return { take, doubtTheBus, confirmList };
}
