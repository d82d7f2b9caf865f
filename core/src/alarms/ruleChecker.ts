import { isEqual } from 'es-toolkit';
import { perChannelList, type Channel } from '../channels/channel.ts';
import type { Readings } from '../channels/readings.ts';
import type { Sample } from '../channels/sample.ts';
import type { Preferences } from '../database/preferences.ts';
import type { Feed } from '../sources/feed.ts';
import { hideTimesPreference } from '../timing/preferences.ts';
import { isLapTiming } from '../timing/timeChannels.ts';
import type { Alarm } from './alarm.ts';
import { fitRules, type Fitted } from './fitting.ts';
import { LEVELS, type Rule } from './rule.ts';
import { watchLevel, type LevelWatch } from './ruleWatch.ts';

interface Needs {
  readings: Readings;
  feed: Pick<Feed, 'state'>;
  preferences: Preferences;
}

interface Entry {
  stored: Rule;
  levels: LevelWatch[];
}

/** An entry whose channel is there. */
type Watching = Entry & Fitted & { channel: Channel; isTiming: boolean };

/** Holds every rule against the readings. `onChange` gets each alarm as it is raised, and again once it has ended. */
export function createRuleChecker({ readings, feed, preferences }: Needs, onChange: (alarm: Alarm) => void) {
  const columnsOf = perChannelList((channels) => new Map(channels.map((channel, column) => [channel, column])));
  let entries: Entry[] = [];
  let watchingIn = perChannelList(fit);

  function fit(channels: readonly Channel[]): Watching[] {
    const rules = entries.map(({ stored }) => stored);
    return fitRules(rules, channels).flatMap(({ channel, ...fitted }, index) =>
      channel ? { ...entries[index], ...fitted, channel, isTiming: isLapTiming(channel) } : [],
    );
  }

  function holds({ rule: { when }, whenChannel }: Fitted) {
    if (!when) return true;
    const value = whenChannel ? readings.value(whenChannel.name) : NaN;
    // On track, a dead rev counter must not switch off the oil pressure alarm.
    if (Number.isNaN(value)) return feed.state.get().isMoving || undefined;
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
        if (!entries.includes(entry)) entry.levels.forEach((level) => level.end());
      }
      watchingIn = perChannelList(fit);
    },
    check(atMs: number, sample?: Sample) {
      for (const watching of watchingIn(readings.all.get())) {
        const { channel, rule, isTiming, levels } = watching;
        const value = newValue(channel, sample);
        if (!Number.isFinite(value)) {
          // A silent sensor is no proof that the engine has recovered, but an old flag must never stay up.
          if (channel.shownAs === 'flag') levels.forEach((level) => level.end());
          continue;
        }
        const applies = !(isTiming && preferences.get(hideTimesPreference)) && holds(watching);
        const check = { atMs, value, channel, rule, applies };
        for (const level of levels) level.take(check);
      }
    },
    ruleOf: ({ id }: Alarm) => entries.find(({ levels }) => levels.some((level) => level.current()?.id === id))?.stored,
    current: () => entries.flatMap(({ levels }) => levels.flatMap((level) => level.current() ?? [])),
  };
}
