import { orderBy, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import type { Speech } from '../base/ports.ts';
import { watched, type Watched } from '../base/watched.ts';
import type { Channel } from '../channels/channel.ts';
import type { Readings } from '../channels/readings.ts';
import type { Sample } from '../channels/sample.ts';
import { definePreference, type Preferences } from '../database/preferences.ts';
import type { SessionEvent } from '../recording/recorder.ts';
import type { Feed } from '../sources/feed.ts';
import { trialOf, type Alarm, type RaisedAlarm } from './alarm.ts';
import { createAlarmLog, type AlarmLogNeeds } from './alarmLog.ts';
import { createLiveTyres } from './liveTyres.ts';
import { hasLimits, rulesPreference, type Rule } from './rule.ts';
import { createRuleChecker } from './ruleChecker.ts';
import { createStuckWarnings } from './stuckWarnings.ts';
import { spokenTitlesOf } from './wording.ts';

const REPEAT_EVERY_MS = 10_000;
const TRIAL_MS = 8000;

export const speakAlarmsPreference = definePreference('speakAlarms', z.boolean(), true);

export interface AlarmsState {
  /** One for each channel past a limit, at its higher level. The most pressing comes first. */
  raised: readonly RaisedAlarm[];
}

export interface LiveAlarms {
  state: Watched<AlarmsState>;
  /** Ends its banner and speech. It stays raised until the channel recovers. */
  silence(id: string): void;
  /** Raises the rule for a few seconds, whatever the channel reads. The rule is in the channel's units. */
  tryOut(rule: Rule, channel: Channel): void;
  take(sample: Sample): void;
  tick(nowMs: number): void;
  onSession(event: SessionEvent): void;
}

interface Needs extends AlarmLogNeeds {
  readings: Readings;
  feed: Pick<Feed, 'state' | 'markMs' | 'mayStepBack'>;
  preferences: Preferences;
  speech?: Speech;
}

export const isSounding = ({ level, isSilenced }: RaisedAlarm) => level === 'alarm' && !isSilenced;

export function createLiveAlarms(needs: Needs): LiveAlarms {
  const { readings, feed, preferences, speech } = needs;
  const log = createAlarmLog(needs);
  const state = watched<AlarmsState>({ raised: [] });
  const open = new Map<string, RaisedAlarm>();
  const unspoken = new Set<string>();
  let spokenMs = -Infinity;

  function publish() {
    const ranked = orderBy(
      [...open.values()],
      [isSounding, ({ level }) => level === 'alarm', ({ isTrial }) => !isTrial, 'startMs'],
      ['desc'],
    );
    state.set({ raised: uniqBy(ranked, ({ channel }) => channel.name) });
  }

  function say(spoken: readonly RaisedAlarm[]) {
    if (spoken.length === 0 || !preferences.get(speakAlarmsPreference)) return;
    const titles = spokenTitlesOf(spoken);
    const urgent = spoken.some(isSounding);
    speech?.say(`${urgent ? 'Alarm' : 'Warning'}. ${titles.join('. ')}.`, { urgent });
  }

  /** A warning is said once. Alarms are repeated until they are silenced. */
  function announce(nowMs: number) {
    if (unspoken.size === 0 && nowMs - spokenMs < REPEAT_EVERY_MS) return;
    const due = state.get().raised.filter((alarm) => !alarm.isTrial && (isSounding(alarm) || unspoken.has(alarm.id)));
    unspoken.clear();
    spokenMs = nowMs;
    say(due.filter((alarm) => checker.ruleOf(alarm)?.isSpoken ?? true));
  }

  function onChange(alarm: Alarm) {
    if (alarm.endMs === null) {
      open.set(alarm.id, { ...alarm, isSilenced: false, isTrial: false });
      unspoken.add(alarm.id);
      log.begin(alarm, checker.ruleOf(alarm)?.raiseAfterMs ?? 0);
    } else {
      open.delete(alarm.id);
      log.save([alarm]);
    }
    publish();
  }

  const checker = createRuleChecker(needs, onChange);
  const stuck = createStuckWarnings(readings, onChange);
  const tyres = createLiveTyres(needs);
  const current = () => [...checker.current(), ...stuck.current()];

  function silence(id: string) {
    const alarm = open.get(id);
    if (alarm?.isTrial) open.delete(id);
    else if (alarm) open.set(id, { ...alarm, isSilenced: true });
    publish();
  }

  function tryOut(rule: Rule, channel: Channel) {
    const side = hasLimits(rule.high) ? 'high' : 'low';
    const level = rule[side].alarm === null ? 'warn' : 'alarm';
    const trial = trialOf({ rule, channel, level, side, atMs: feed.markMs() });
    open.set(trial.id, trial);
    publish();
    if (rule.isSpoken) say([trial]);
  }

  const followRules = () => checker.setRules(preferences.get(rulesPreference));
  followRules();
  preferences.onChange(followRules);
  // Nothing that was raised in one car is true of the next, even under the very same rule.
  preferences.carId.subscribe(() => {
    checker.setRules([]);
    stuck.forget();
  });

  function take(sample: Sample) {
    stuck.take(sample);
    tyres.take(sample);
    checker.check(sample.tMs, sample);
    announce(sample.tMs);
    log.heard(sample.tMs);
    log.follow(sample.tMs, current);
  }

  function tick(nowMs: number) {
    if (feed.mayStepBack()) return;
    tyres.tick(nowMs);
    checker.check(nowMs);
    announce(nowMs);
    log.follow(nowMs, current);
    if (nowMs - (open.get('trial')?.startMs ?? nowMs) >= TRIAL_MS) silence('trial');
  }

  // An alarm from the warm-up belongs to the session that follows, and one still up at the end keeps its worst reading.
  const onSession = ({ session }: SessionEvent) => log.save(current(), session);

  return { state, silence, tryOut, take, tick, onSession };
}
