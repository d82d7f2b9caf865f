import { isEqual, round } from 'es-toolkit';
import { memoizeLast } from '../../base/memoizeLast.ts';
import { isMath, type Channel } from '../../channels/channel.ts';
import type { Readings } from '../../channels/readings.ts';
import type { Sample } from '../../channels/sample.ts';
import type { Preferences } from '../../database/preferences.ts';
import { mathChannelsPreference } from '../../math/mathChannel.ts';
import type { PositionRule } from '../../privacy/positionRule.ts';
import type { MathOnWire } from '../wire/uplink.ts';

interface Needs {
  preferences: Preferences;
  readings: Readings;
  positionRule: Pick<PositionRule, 'tellingNames'>;
}

/** The same object until the channels or formulas change. */
export type MathSample = Sample & { math: MathOnWire };

/**
 * Gives what the dash's math channels read now, if it has any. One that reads position may remember any place, so
 * neither its value nor its formula leaves the car, even at a track.
 */
export function createOutgoingMath({ preferences, readings, positionRule }: Needs) {
  let known: MathOnWire | undefined;
  const mathOf = memoizeLast((computed: readonly Channel[], measured: readonly Channel[]) => {
    const telling = positionRule.tellingNames(measured);
    const channels = computed.filter((channel) => isMath(channel) && !telling.includes(channel.name));
    const isSent = (formula: { name: string }) => channels.some(({ name }) => name === formula.name);
    const math = { channels, formulas: preferences.get(mathChannelsPreference).filter(isSent) };
    return isEqual(math, known) ? known! : (known = math);
  });

  return (tMs: number): MathSample | undefined => {
    const math = mathOf(readings.computed.get(), readings.measured.get());
    const { channels } = math;
    if (channels.length === 0) return undefined;
    const values = new Float64Array(channels.map(({ name, precision }) => round(readings.value(name), precision)));
    return { tMs, channels, values, math };
  };
}
