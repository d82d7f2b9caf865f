import type { Channel } from '../channels/channel.ts';
import { displayOf, type UnitChoice } from '../channels/display.ts';
import { channelThatMeans, type Meaning } from '../channels/meanings.ts';
import { ruleFor, rulesLacking } from './fitting.ts';
import { blankRule, ruleProblems, type Condition, type Rule, type Side } from './rule.ts';

type Limits = [warn: number, alarm: number | null];

interface Usual {
  meaning: Meaning;
  side: Side;
  /** Round numbers in each unit that the channel may be shown in. One in any other unit gets no suggestion. */
  limits: Record<string, Limits>;
  raiseAfterMs: number;
  clearAfterMs?: number;
  needsEngineRunning?: true;
}

const VOLTS: Limits = [12.5, 11.8];

const USUAL: Usual[] = [
  { meaning: 'coolant', side: 'high', limits: { '°c': [105, 112], '°f': [220, 235] }, raiseAfterMs: 1000 },
  { meaning: 'oilTemp', side: 'high', limits: { '°c': [130, 140], '°f': [265, 285] }, raiseAfterMs: 1000 },
  {
    meaning: 'oilPressure',
    side: 'low',
    limits: { psi: [22, 15], bar: [1.5, 1], kpa: [150, 100] },
    raiseAfterMs: 300,
    needsEngineRunning: true,
  },
  { meaning: 'battery', side: 'low', limits: { v: VOLTS, volts: VOLTS }, raiseAfterMs: 5000, needsEngineRunning: true },
  // Fuel sloshes, so the level must stay low through a whole corner, and high for longer than any straight.
  {
    meaning: 'fuelLevel',
    side: 'low',
    limits: { '%': [10, null], pct: [10, null], l: [6, null], gal: [1.5, null] },
    raiseAfterMs: 10_000,
    clearAfterMs: 60_000,
  },
];

function engineRunning(channels: readonly Channel[], { system }: UnitChoice): Condition | null {
  const [rpm, speed] = [channelThatMeans(channels, 'rpm'), channelThatMeans(channels, 'speed')];
  if (rpm) return { channel: rpm.name, units: rpm.units, is: 'above', value: 2000 };
  const brisk = system === 'metric' ? { units: 'km/h', value: 60 } : { units: 'mph', value: 40 };
  return speed ? { channel: speed.name, is: 'above', ...brisk } : null;
}

/** Starting points for the usual channels that have no rule yet. */
export function suggestRules(channels: readonly Channel[], rules: readonly Rule[], choice: UnitChoice): Rule[] {
  const usual = USUAL.flatMap(({ meaning, side, limits, needsEngineRunning, ...delays }) => {
    const channel = channelThatMeans(channels, meaning);
    if (!channel) return [];
    const { units } = displayOf(channel, choice);
    const when = needsEngineRunning ? engineRunning(channels, choice) : null;
    if (!Object.hasOwn(limits, units.toLowerCase()) || (needsEngineRunning && !when)) return [];
    const [warn, alarm] = limits[units.toLowerCase()];
    const rule = { ...blankRule({ name: channel.name, units }), [side]: { warn, alarm }, ...delays, when };
    const problems = ruleProblems(ruleFor([rule], channel, channels), channel.min < channel.max ? channel : undefined);
    return Object.keys(problems).length ? [] : rule;
  });
  return rulesLacking(rules, usual, channels);
}
