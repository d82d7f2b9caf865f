import { remove } from 'es-toolkit';
import { STALE_AFTER_MS } from '../channels/readings.ts';
import type { Recorder } from '../recording/recorder.ts';
import type { Storage } from '../storage/storage.ts';
import { sessionAlarms, worseOf, type Alarm } from './alarm.ts';

/** As often as samples are, so that a kill costs an alarm no more than it costs them. */
const SAVE_EVERY_MS = 400;

export interface AlarmLogNeeds extends Pick<Storage, 'faults' | 'documents' | 'sessions'> {
  recorder: Pick<Recorder, 'state'>;
}

const kindOf = ({ channel, level, side }: Alarm) => [channel.name, channel.units, level, side].join();

/** Keeps the running session's list of alarms true at every moment, and across a restart. */
export function createAlarmLog({ faults, documents, sessions, recorder }: AlarmLogNeeds) {
  const savedWorst = new Map<string, number>();
  /** By a new alarm's id, the one from before a restart that it carries on. */
  const carriedOn = new Map<string, Alarm>();
  let [firstMs, savedMs] = [Infinity, -Infinity];

  /** Ends the alarms that were up when the app was killed, and gives them. */
  async function endThoseCutShort(sessionId?: string) {
    const session = sessionId && (await sessions.get(sessionId));
    if (!session) return [];
    const shelf = documents.of(sessionAlarms, session.id);
    const open = (await shelf.all()).filter(({ endMs }) => endMs === null);
    await shelf.put(...open.map((alarm) => ({ ...alarm, endMs: Math.max(alarm.startMs, session.endMs) })));
    return open;
  }

  const cutShort = endThoseCutShort(recorder.state.get().session?.id).catch(faults.in('taking up alarms'));

  function joined(alarm: Alarm): Alarm {
    const { id, startMs, worst } = carriedOn.get(alarm.id) ?? alarm;
    return { ...alarm, id, startMs, worst: worseOf(alarm.side, alarm.worst, worst) };
  }

  function save(alarms: readonly Alarm[], session = recorder.state.get().session) {
    if (!session || alarms.length === 0) return;
    for (const { id, worst, endMs } of alarms) {
      if (endMs === null) savedWorst.set(id, worst);
      else savedWorst.delete(id);
    }
    const shelf = documents.of(sessionAlarms, session.id);
    cutShort.then(() => shelf.put(...alarms.map(joined))).catch(faults.in('saving an alarm'));
  }

  return {
    save,
    /** One that is raised as soon after a restart as its delay allows never stopped. */
    begin(alarm: Alarm, raiseAfterMs: number) {
      const isAtOnce = alarm.startMs - firstMs <= raiseAfterMs + STALE_AFTER_MS;
      void cutShort.then((all) => {
        const [earlier] = remove(all ?? [], (each) => kindOf(each) === kindOf(alarm));
        if (earlier && isAtOnce) carriedOn.set(alarm.id, earlier);
      });
      save([alarm]);
    },
    heard: (tMs: number) => void (firstMs = Math.min(firstMs, tMs)),
    /** Saves those that have got worse. */
    follow(nowMs: number, current: () => readonly Alarm[]) {
      if (nowMs - savedMs < SAVE_EVERY_MS) return;
      savedMs = nowMs;
      save(current().filter(({ id, worst }) => savedWorst.get(id) !== worst));
    },
  };
}
