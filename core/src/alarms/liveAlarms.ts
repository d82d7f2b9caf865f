import { orderBy, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import type { Faults } from '../base/faults.ts';
import type { Speech } from '../base/ports.ts';
import { watched, type Watched } from '../base/watched.ts';
import type { Channel } from '../channels/channel.ts';
import { unitsPreference } from '../channels/display.ts';
import type { Readings } from '../channels/readings.ts';
import type { Sample } from '../channels/sample.ts';
import type { Documents } from '../database/documents.ts';
import { definePreference, type Preferences } from '../database/preferences.ts';
import type { Recorder, SessionEvent } from '../recording/recorder.ts';
import type { Feed } from '../sources/feed.ts';
import { sessionAlarms, trialOf, type Alarm, type RaisedAlarm } from './alarm.ts';
import { hasLimits, rulesPreference, type Rule } from './rule.ts';
import { createRuleChecker } from './ruleChecker.ts';
import { describeAlarm } from './wording.ts';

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

interface Needs {
  faults: Faults;
  readings: Readings;
  feed: Pick<Feed, 'state' | 'nowMs'>;
  recorder: Pick<Recorder, 'state'>;
  documents: Documents;
  preferences: Preferences;
  speech?: Speech;
}

export const isSounding = ({ level, isSilenced }: RaisedAlarm) => level === 'alarm' && !isSilenced;

export function createLiveAlarms(needs: Needs): LiveAlarms {
  const { faults, feed, recorder, documents, preferences, speech } = needs;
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

  function store(alarms: Alarm[], session = recorder.state.get().session) {
    if (!session || alarms.length === 0) return;
    const shelf = documents.of(sessionAlarms, session.id);
    shelf.put(...alarms).catch(faults.in('saving an alarm'));
  }

  function say(spoken: readonly RaisedAlarm[]) {
    if (spoken.length === 0 || !preferences.get(speakAlarmsPreference)) return;
    const titles = spoken.map((alarm) => describeAlarm(alarm, preferences.get(unitsPreference)).title);
    const urgent = spoken.some(isSounding);
    speech?.say(`${urgent ? 'Alarm' : 'Warning'}. ${titles.join('. ')}.`, { urgent });
  }

  /** A warning is said once. Alarms are repeated until they are silenced. */
  function announce(nowMs: number) {
    if (unspoken.size === 0 && nowMs - spokenMs < REPEAT_EVERY_MS) return;
    const due = state.get().raised.filter((alarm) => !alarm.isTrial && (isSounding(alarm) || unspoken.has(alarm.id)));
    unspoken.clear();
    spokenMs = nowMs;
    say(due.filter((alarm) => checker.ruleOf(alarm)?.isSpoken));
  }

  const checker = createRuleChecker(needs, (alarm) => {
    if (alarm.endMs === null) {
      open.set(alarm.id, { ...alarm, isSilenced: false, isTrial: false });
      unspoken.add(alarm.id);
    } else {
      open.delete(alarm.id);
    }
    publish();
    store([alarm]);
  });

  function silence(id: string) {
    const alarm = open.get(id);
    if (alarm?.isTrial) open.delete(id);
    else if (alarm) open.set(id, { ...alarm, isSilenced: true });
    publish();
  }

  function tryOut(rule: Rule, channel: Channel) {
    const side = hasLimits(rule.high) ? 'high' : 'low';
    const level = rule[side].alarm === null ? 'warn' : 'alarm';
    const trial = trialOf({ rule, channel, level, side, atMs: feed.nowMs() });
    open.set(trial.id, trial);
    publish();
    if (rule.isSpoken) say([trial]);
  }

  const followRules = () => checker.setRules(preferences.get(rulesPreference));
  followRules();
  preferences.onChange(followRules);

  function take(sample: Sample) {
    checker.check(sample.tMs, sample);
    announce(sample.tMs);
  }

  function tick(nowMs: number) {
    checker.check(nowMs);
    announce(nowMs);
    if (nowMs - (open.get('trial')?.startMs ?? nowMs) >= TRIAL_MS) silence('trial');
  }

  // An alarm from the warm-up belongs to the session that follows, and one still up at the end keeps its worst reading.
  const onSession = ({ session }: SessionEvent) => store(checker.current(), session);

  return { state, silence, tryOut, take, tick, onSession };
}
