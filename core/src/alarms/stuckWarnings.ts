import { newId } from '../base/ids.ts';
import type { Readings } from '../channels/readings.ts';
import type { Sample } from '../channels/sample.ts';
import type { Alarm } from './alarm.ts';
import { watchSensors, type StuckSensor } from './stuckSensors.ts';

const JUDGE_EVERY_MS = 200;

const warningOf = ({ channel, value, sinceMs }: StuckSensor): Alarm => ({
  ...{ id: newId(), channel, level: 'warn', side: 'stuck' },
  ...{ limit: value, worst: value, when: null, startMs: sinceMs, endMs: null },
});

/** Warns of each stuck sensor, and takes its value off the gauges. `onChange` gets a warning as it begins and ends. */
export function createStuckWarnings(readings: Readings, onChange: (alarm: Alarm) => void) {
  let sensors = watchSensors();
  let open: Alarm[] = [];
  let judgedMs = -Infinity;

  function take(sample: Sample) {
    sensors.take(sample);
    if (sample.tMs - judgedMs < JUDGE_EVERY_MS) return;
    judgedMs = sample.tMs;
    const before = open;
    open = sensors
      .stuck()
      .map((stuck) => before.find(({ channel }) => channel.name === stuck.channel.name) ?? warningOf(stuck));
    readings.setStuck(open.map(({ channel }) => channel.name));
    for (const alarm of before) if (!open.includes(alarm)) onChange({ ...alarm, endMs: sample.tMs });
    for (const alarm of open) if (!before.includes(alarm)) onChange(alarm);
  }

  function forget() {
    const before = open;
    [sensors, open] = [watchSensors(), []];
    for (const alarm of before) onChange({ ...alarm, endMs: judgedMs });
  }

  return { take, forget, current: () => open };
}
