import type { Channel } from '../channels/channel.ts';
import { STALE_AFTER_MS } from '../channels/readings.ts';
import { convert } from '../channels/units.ts';
import { newAlarm, worseOf, type Alarm } from './alarm.ts';
import { isUp, QUIET, stepLatch, type Verdict } from './latch.ts';
import { sideBreached, type Level, type Rule, type Side } from './rule.ts';

interface Check {
  atMs: number;
  channel: Channel;
  /** In the channel's units. */
  rule: Rule;
  value: number;
  /** Whether the rule's condition holds; undefined if there is no telling. */
  applies: boolean | undefined;
}

/** Follows one level of one channel's rule. `onChange` gets an alarm as it is raised, and again once it has ended. */
export function watchLevel(level: Level, onChange: (alarm: Alarm) => void) {
  let latch = QUIET;
  let heardMs = -Infinity;
  let alarm: Alarm | undefined;

  function end(endMs: number) {
    if (alarm) onChange({ ...alarm, endMs });
    alarm = undefined;
  }

  function follow(check: Check, side: Side) {
    // A yellow after a red is another flag, and no lesser reading of the same.
    const isOtherFlag = check.channel.shownAs === 'flag' && alarm?.worst !== check.value;
    if (alarm?.side === side && alarm.channel.name === check.channel.name && !isOtherFlag) {
      const value = convert(check.value, check.channel.units, alarm.channel.units);
      alarm.worst = worseOf(side, alarm.worst, value);
    } else {
      end(check.atMs);
      alarm = { ...newAlarm({ ...check, level, side }), worst: check.value };
      onChange({ ...alarm });
    }
  }

  return {
    current: () => alarm,
    take(check: Check) {
      const { atMs, rule, value, applies } = check;
      const side = applies === false ? undefined : sideBreached(rule, level, value);
      const verdict: Verdict = !side ? 'safe' : applies ? 'breached' : 'unknown';
      if (atMs - heardMs > STALE_AFTER_MS) latch = stepLatch(latch, 'unknown', atMs, rule);
      heardMs = atMs;
      latch = stepLatch(latch, verdict, atMs, rule);
      if (!isUp(latch)) end(atMs);
      else if (side) follow(check, side);
    },
    /** For when the rule is changed or removed. The alarm ends at its last reading. */
    end() {
      end(heardMs);
      latch = QUIET;
    },
  };
}

export type LevelWatch = ReturnType<typeof watchLevel>;
