import { z } from 'zod';
import type { RaisedAlarm } from '../../alarms/alarm.ts';
import { watched } from '../../base/watched.ts';
import { defineDeviceSetting } from '../../database/preferences.ts';
import type { Report } from '../wire/downlink.ts';

/** To a page that has just opened, an alarm that was last heard of longer ago is history. */
const NEWS_FOR_MS = 10 * 60_000;

export const alarmSoundPreference = defineDeviceSetting('wallAlarmSound', z.boolean(), true);

const kindOf = ({ channel, side }: RaisedAlarm) => `${side} ${channel.name}`;

/** A car's alarms that nobody has acknowledged, newest first. One that clears by itself stays, and the latest of a kind stands for all. */
export function createSounding() {
  const alarms = watched<readonly RaisedAlarm[]>([]);
  const settled = new Set<string>();
  const heard = new Map<string, RaisedAlarm>();
  let hasBegun = false;

  function show() {
    const next = [...heard.values()].filter(({ id }) => !settled.has(id));
    if (next.length + alarms.get().length > 0) alarms.set(next.sort((one, other) => other.startMs - one.startMs));
  }

  return {
    alarms,
    hear({ status, nowMs }: Report, ageMs: number) {
      const listed = [...status.pastAlarms, ...status.alarms].filter(({ level }) => level === 'alarm');
      for (const [kind, alarm] of heard) heard.set(kind, { ...alarm, endMs: alarm.endMs ?? nowMs });
      for (const alarm of listed) {
        if (!hasBegun && ageMs + nowMs - (alarm.endMs ?? nowMs) > NEWS_FOR_MS && alarm.endMs !== null)
          settled.add(alarm.id);
        // One that was on when the car fell silent long ago sounds only if the car comes back with it.
        if (hasBegun || ageMs <= NEWS_FOR_MS) heard.set(kindOf(alarm), alarm);
      }
      hasBegun ||= ageMs <= NEWS_FOR_MS;
      show();
    },
    settle(alarmIds: readonly string[]) {
      for (const id of alarmIds) settled.add(id);
      show();
    },
  };
}
