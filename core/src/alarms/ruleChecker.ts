import { isEqual } from 'es-toolkit';
import { perChannelList, type Channel } from '../channels/channel.ts';
import type { Readings } from '../channels/readings.ts';
import type { Sample } from '../channels/sample.ts';
import { convert } from '../channels/units.ts';
import type { Preferences } from '../database/preferences.ts';
import type { Feed } from '../sources/feed.ts';
import { hideTimesPreference } from '../timing/preferences.ts';
import { isLapTiming } from '../timing/timeChannels.ts';
import type { Alarm } from './alarm.ts';
import { LEVELS, ruleFor, type Condition, type Rule } from './rule.ts';
import { watchLevel, type LevelWatch } from './ruleWatch.ts';

interface Needs {
  readings: Readings;
  feed: Pick<Feed, 'state' | 'nowMs'>;
  preferences: Preferences;
}

interface Entry {
  stored: Rule;
  levels: LevelWatch[];
  /** The rule in the units of the channel as it last came. */
  fitted?: { channel: Channel; rule: Rule; isTiming: boolean };
}

/** Holds every rule against the readings. `onChange` gets each alarm as it is raised, and again once it has ended. */
export function createRuleChecker({ readings, feed, preferences }: Needs, onChange: (alarm: Alarm) => void) {
  const columnsOf = perChannelList((channels) => new Map(channels.map((channel, column) => [channel, column])));
  let entries: Entry[] = [];

  function holds(when: Condition | null) {
    if (!when) return true;
    const reading = readings.value(when.channel);
    // On track, a dead rev counter must not switch off the oil pressure alarm.
    if (Number.isNaN(reading)) return feed.state.get().isMoving || undefined;
    const value = convert(reading, readings.channel(when.channel)!.units, when.units);
    return when.is === 'above' ? value > when.value : value < when.value;
  }

  /** The logger's channels count only where the sample has a new value. Our own values always do. */
  function newValue(channel: Channel, sample?: Sample) {
    const column = columnsOf(readings.measured.get()).get(channel);
    return column === undefined ? readings.value(channel.name) : (sample?.values[column] ?? NaN);
  }

  return {
    /** Rules that have not changed keep their state. */
    setRules(rules: readonly Rule[]) {
      const before = entries;
      entries = rules.map(
        (stored) =>
          before.find((entry) => entry.stored.channel === stored.channel && isEqual(entry.stored, stored)) ?? {
            stored,
            levels: LEVELS.map((level) => watchLevel(level, onChange)),
          },
      );
      for (const entry of before) {
        if (!entries.includes(entry)) entry.levels.forEach((level) => level.end(feed.nowMs()));
      }
    },
    check(atMs: number, sample?: Sample) {
      for (const entry of entries) {
        const channel = readings.channel(entry.stored.channel);
        const value = channel ? newValue(channel, sample) : NaN;
        if (!channel || !Number.isFinite(value)) continue;
        if (entry.fitted?.channel !== channel) {
          entry.fitted = { channel, rule: ruleFor([entry.stored], channel), isTiming: isLapTiming(channel) };
        }
        const { rule, isTiming } = entry.fitted;
        const applies = !(isTiming && preferences.get(hideTimesPreference)) && holds(rule.when);
        const check = { atMs, value, channel, rule, applies };
        for (const level of entry.levels) level.take(check);
      }
    },
    current: () => entries.flatMap(({ levels }) => levels.flatMap((level) => level.current() ?? [])),
  };
}
