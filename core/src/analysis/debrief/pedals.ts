import { mean } from 'es-toolkit';
import { channelThatMeans } from '../../channels/meanings.ts';
import type { SampleReader } from '../../sessions/session.ts';
import { byDistance, type AlignedLap } from '../alignment.ts';
import { extentOf, valueAt, type Series } from '../series.ts';
import { readSignals } from '../stretch.ts';

const CLEAR_CHANGE_MPS2 = 0.7;
const LEAST_EFFECT = 0.1;

/** From 0, the least that the lap saw, to 1, the most, against metres along the reference. */
export interface Pedals {
  brake?: Series;
  throttle?: Series;
}

export async function readPedals(reader: SampleReader, aligned: AlignedLap): Promise<Pedals> {
  const channels = await reader.channels(aligned.lap.sessionId);
  const names = (['brake', 'throttle'] as const).map((meaning) => channelThatMeans(channels, meaning)?.name ?? '');
  const [brake, throttle] = await readSignals(reader, aligned.lap, names);
  return { brake: travelOf(brake, aligned, -1), throttle: travelOf(throttle, aligned, 1) };
}

/** An unplugged sensor still logs noise, so a pedal counts only if the car's speed answers it. */
function travelOf(pedal: Series | null, aligned: AlignedLap, effect: 1 | -1): Series | undefined {
  if (!pedal) return undefined;
  const { from, to } = extentOf(pedal.y);
  const travel = { x: pedal.x, y: pedal.y.map((value) => (value - from) / (to - from)) };
  const speed = { x: aligned.distance.x, y: aligned.speed.y };
  const helping: number[] = [];
  const hindering: number[] = [];
  for (const atMs of speed.x) {
    const changeMps2 = effect * (valueAt(speed, atMs + 500) - valueAt(speed, atMs - 500));
    const pressed = valueAt(travel, atMs);
    if (Math.abs(changeMps2) > CLEAR_CHANGE_MPS2 && pressed >= 0) (changeMps2 > 0 ? helping : hindering).push(pressed);
  }
  return mean(helping) - mean(hindering) > LEAST_EFFECT ? byDistance(aligned, travel) : undefined;
}
