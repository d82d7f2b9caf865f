import { round } from 'es-toolkit';
import { asciiJson } from '../base/asciiJson.ts';
import { perChannelList, type Channel } from '../channels/channel.ts';
import { createChooser } from '../channels/choice/chooser.ts';
import { indexOfMeaning } from '../channels/meanings.ts';
import type { Sample } from '../channels/sample.ts';

export interface PodiumFrame {
  /** The whole line that lists this frame's channels. */
  channelList: string;
  /** The frame's `d`, as JSON. */
  data: string;
}

const CLOCKS = ['Interval', 'Utc'].map((name) => ({ name, units: 'ms', min: 0, max: 0, precision: 0, rateHz: 10 }));

/**
 * Thins samples to Podium's frames: each period's last value of every channel that had one. Podium shows nothing
 * without a real `Utc`, so the phone's date stands in until the logger has a fix.
 */
export function createFramer(rateHz: number, utcMs: () => number) {
  const columnsIn = perChannelList((channels) => {
    const [interval, utc] = [indexOfMeaning(channels, 'interval'), indexOfMeaning(channels, 'utc')];
    const others = [...channels.keys()].filter((index) => index !== interval && index !== utc);
    const channelList = listOf([...CLOCKS, ...others.map((index) => channels[index])], rateHz);
    return { interval, utc, others, channelList, unsent: new Float64Array(others.length).fill(NaN) };
  });
  const chooser = createChooser();
  /** Less the session clock. Another source's samples lack these, and must not make them leap. */
  const ahead = { intervalMs: 0, utcMs: NaN };
  let lastPeriod = -Infinity;

  return function frameOf(outgoing: Sample): PodiumFrame | undefined {
    const { tMs, channels, values } = chooser.sample(outgoing);
    const { interval, utc, others, channelList, unsent } = columnsIn(channels);
    if (values[interval] >= 0) ahead.intervalMs = values[interval] - tMs;
    if (values[utc] > 0) ahead.utcMs = values[utc] - tMs;
    others.forEach((index, place) => {
      if (Number.isFinite(values[index])) unsent[place] = values[index];
    });
    const period = Math.floor((tMs * rateHz) / 1000);
    if (period <= lastPeriod) return undefined;
    lastPeriod = period;

    const row = [
      tMs + ahead.intervalMs,
      tMs + ahead.utcMs || utcMs(),
      ...others.map((index, place) => round(unsent[place], channels[index].precision)),
    ];
    unsent.fill(NaN);
    return { channelList, data: JSON.stringify([...row.filter(Number.isFinite), ...masksOf(row)]) };
  };
}

function listOf(channels: Channel[], mostHz: number) {
  const meta = channels.map(({ name, units, min, max, precision, rateHz }) => {
    return { nm: name, ut: units, min, max, prec: precision, sr: Math.min(rateHz, mostHz) };
  });
  return asciiJson({ s: { meta } });
}

function masksOf(row: number[]) {
  const masks = new Uint32Array(Math.ceil(row.length / 32));
  row.forEach((value, index) => {
    if (Number.isFinite(value)) masks[index >> 5] |= 1 << (index % 32);
  });
  return masks;
}
