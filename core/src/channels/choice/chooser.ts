import { identity } from 'es-toolkit';
import { perChannelList, type Channel } from '../channel.ts';
import { gpsColumnsOf, QUALITY_3D } from '../gps.ts';
import { asSent, type Sample, type SampleBlock } from '../sample.ts';
import { sourceNumberOf } from '../sourceKinds.ts';
import { converter } from '../units.ts';
import { chosenChannelsFor, columnOfChosen, offersIn, othersBeside, type ChosenMeaning, type Offer } from './layout.ts';
import { byMerit, createReferee } from './referee.ts';

/** From a source's column to a chosen one. */
interface Move {
  from: number;
  to: number;
  convert(value: number): number;
}

const WITH_POSITION: ChosenMeaning[] = ['latitude', 'longitude', 'heading', 'altitude', 'gpsAccuracy'];
const OF_RECEPTION: ChosenMeaning[] = ['gpsQuality', 'satellites', 'utc'];

/**
 * Gives corrected samples one position and one speed, from the best source that is alive. It takes them in time order.
 * `settled` is what to call those, where the blocks are only part of a session.
 */
export function createChooser(settled?: readonly Channel[]) {
  const referee = createReferee();

  function wire({ id, hasPosition, channels: own }: Offer, channels: readonly Channel[], chosen: readonly Channel[]) {
    const columnOf = (key: keyof typeof own) => channels.indexOf(own[key]!);
    const movesOf = (meanings: ChosenMeaning[]) =>
      meanings.flatMap((meaning): Move | [] => {
        const [from, to] = [columnOf(meaning), columnOfChosen(chosen, meaning)];
        if (from < 0 || to < 0) return [];
        const [sent, wanted] = [channels[from], chosen[to]];
        const bySpeed = (value: number) => (value * mpsIn(sent)) / mpsIn(wanted);
        return { from, to, convert: converter(sent.units, wanted.units) ?? (meaning === 'speed' ? bySpeed : identity) };
      });
    return {
      contender: referee.enter(id, sourceNumberOf(id), { hasPosition, rateHz: own.latitude?.rateHz ?? 0 }),
      ...{ lat: columnOf('latitude'), lon: columnOf('longitude') },
      ...{ latDrift: columnOf('latDrift'), lonDrift: columnOf('lonDrift') },
      ...{ speed: columnOf('speed'), quality: columnOf('gpsQuality'), mpsPerUnit: own.speed ? mpsIn(own.speed) : NaN },
      moves: { position: movesOf(WITH_POSITION), speed: movesOf(['speed']), reception: movesOf(OF_RECEPTION) },
    };
  }

  const planFor = perChannelList((apart) => {
    const chosen = settled ?? chosenChannelsFor(apart);
    const wirings = offersIn(apart).map((offer) => wire(offer, apart, chosen));
    const others = othersBeside(chosen, apart);
    return {
      count: chosen.length,
      channels: [...chosen, ...others.map(({ channel }) => channel)],
      kept: others.map(({ column }) => column),
      wirings: wirings.sort((one, other) => byMerit(one.contender, other.contender)),
      ...{ lat: columnOfChosen(chosen, 'latitude'), lon: columnOfChosen(chosen, 'longitude') },
      quality: columnOfChosen(chosen, 'gpsQuality'),
    };
  });
  type Plan = ReturnType<typeof planFor>;

  function hear({ wirings }: Plan, tMs: number, read: (column: number) => number) {
    for (const { contender, lat, lon, speed, quality, mpsPerUnit } of wirings) {
      if (read(lat) > -Infinity || read(speed) >= 0 || read(quality) >= 0) {
        referee.hear(contender, tMs, read(lat), read(lon), read(speed) * mpsPerUnit, read(quality));
      }
    }
  }

  function fill(plan: Plan, tMs: number, read: (column: number) => number, into: Float64Array) {
    const leader = referee.leader(tMs);
    const speedometer = leader && leader.speedMps >= 0 ? leader : referee.speedometer(tMs);
    const searcher = leader ?? referee.searcher(tMs);
    const make = ({ from, to, convert }: Move) => (into[to] = convert(read(from)));
    into.fill(NaN, 0, plan.count);
    for (const { contender, moves, latDrift, lonDrift } of plan.wirings) {
      if (contender === leader) {
        moves.position.forEach(make);
        into[plan.lat] -= read(latDrift) / 1e6 || 0;
        into[plan.lon] -= read(lonDrift) / 1e6 || 0;
      }
      if (contender === speedometer) moves.speed.forEach(make);
      if (contender === searcher) moves.reception.forEach(make);
    }
    if (!leader || Number.isNaN(into[plan.lat])) return;
    // Or the last word of a source that lost its fix would stand.
    if (plan.quality >= 0) into[plan.quality] = leader.quality >= 0 ? leader.quality : QUALITY_3D;
    into[plan.count - 1] = leader.number;
  }

  /** By the choice as it stands, which this does not change. */
  function preview(apart: Sample): Sample {
    const plan = planFor(apart.channels);
    if (plan.count === 0) return apart;
    const values = new Float64Array(plan.channels.length);
    fill(plan, apart.tMs, (column) => apart.values[column], values);
    for (let at = 0; at < plan.kept.length; at++) values[plan.count + at] = apart.values[plan.kept[at]];
    return { tMs: apart.tMs, channels: plan.channels, values, sent: asSent(apart), apart };
  }

  return {
    preview,
    spareUntilMs: referee.spareUntilMs,

    sample(apart: Sample): Sample {
      hear(planFor(apart.channels), apart.tMs, (column) => apart.values[column]);
      return preview(apart);
    },

    block(apart: SampleBlock): SampleBlock {
      const [plan, { tMs }] = [planFor(apart.channels), apart];
      if (plan.count === 0) return apart;
      const columns = Array.from({ length: plan.count }, () => new Float64Array(tMs.length));
      const values = new Float64Array(plan.count);
      let row = 0;
      const read = (column: number) => (column < 0 ? NaN : apart.columns[column][row]);
      for (; row < tMs.length; row++) {
        hear(plan, tMs[row], read);
        fill(plan, tMs[row], read, values);
        for (let column = 0; column < plan.count; column++) columns[column][row] = values[column];
      }
      return { channels: plan.channels, tMs, columns: [...columns, ...plan.kept.map((at) => apart.columns[at])] };
    },
  };
}

const mpsIn = (speed: Channel) => gpsColumnsOf([speed]).toMps(1);
