import { z } from 'zod';
import { axesOf, createMountingFinder, gAlong, statedMounting, type Axis, type Finding } from '../analysis/mounting.ts';
import type { Faults } from '../base/faults.ts';
import { perChannelList } from '../channels/channel.ts';
import type { Readings } from '../channels/readings.ts';
import type { Sample } from '../channels/sample.ts';
import { convert } from '../channels/units.ts';
import { defineCarSetting, type Preferences } from '../database/preferences.ts';
import { unplacedLoggerPreference } from '../garage/loggers.ts';
import type { SessionEvent } from '../recording/recorder.ts';
import type { Gauge } from './screens.ts';

const JUDGE_EVERY_MS = 5000;
const SAVE_EVERY_MS = 5 * 60_000;

const directionSchema = z.object({ weights: z.array(z.number()), offsetG: z.number() });

/** How the accelerometer sat when the car last ran, so that the g-g circle is right from the pit lane on. */
const mountingPreference = defineCarSetting(
  'mounting',
  z.object({ axes: z.string(), mounting: z.tuple([directionSchema, directionSchema]) }).nullable(),
  null,
);

const keyOf = (axes: readonly Axis[]) =>
  JSON.stringify(axes.map(({ channel: { name, units, isFlipped } }) => [name, units, Boolean(isFlipped)]));

interface Needs {
  faults: Faults;
  preferences: Preferences;
  readings: Readings;
}

type Circle = Pick<Gauge, 'channel' | 'secondChannel'>;

/** The car's lateral and longitudinal g, whichever way its accelerometer points. */
export function createLiveGrip({ faults, preferences, readings }: Needs) {
  function startOn(axes: Axis[]) {
    const [stated, kept] = [statedMounting(axes), preferences.get(mountingPreference)];
    const mounting = kept?.axes === keyOf(axes) ? kept.mounting : undefined;
    const finding: Finding = mounting ? { phase: 'found', mounting } : { phase: 'tooEarly' };
    return { axes, stated, finder: createMountingFinder(axes), finding: finding as Finding, savedMs: -Infinity };
  }

  let search = startOn([]);
  let judgedMs = -Infinity;

  const followChannels = perChannelList((channels) => {
    const axes = axesOf(channels);
    search = keyOf(axes) === keyOf(search.axes) ? { ...search, stated: statedMounting(axes) } : startOn(axes);
  });

  preferences.carId.subscribe(() => followChannels([]));

  function judge(nowMs: number) {
    judgedMs = nowMs;
    const [before, finding] = [search.finding, search.finder.finding()];
    if (finding.phase === 'tooEarly') return;
    search.finding = finding;
    if (finding.phase === before.phase && nowMs - search.savedMs < SAVE_EVERY_MS) return;
    if (preferences.get(unplacedLoggerPreference)) return;
    search.savedMs = nowMs;
    const kept = finding.phase === 'found' ? { axes: keyOf(search.axes), mounting: finding.mounting } : null;
    preferences.set(mountingPreference, kept).catch(faults.in('remembering the mounting'));
  }

  const isAxis = (name: string | null) => search.axes.some(({ channel }) => channel.name === name);
  const isOnAxes = ({ channel, secondChannel }: Circle) => isAxis(channel) && isAxis(secondChannel);
  const finding = (): Finding => (search.stated ? { phase: 'found', mounting: search.stated } : search.finding);

  return {
    /** A circle on any other channels, such as math channels, shows them as they were picked. */
    phaseOf: (circle: Circle) => (isOnAxes(circle) ? finding().phase : 'found'),
    /** In g: 0 is to the right and 1 is forward. NaN unless the axes have been found. */
    read(circle: Circle, direction: 0 | 1): number {
      if (!isOnAxes(circle)) {
        const name = [circle.channel, circle.secondChannel][direction] ?? '';
        return convert(readings.value(name), readings.channel(name)?.units ?? '', 'g');
      }
      const [{ axes }, known] = [search, finding()];
      const readAxis = (axis: number) => readings.value(axes[axis].channel.name);
      return known.phase === 'found' ? gAlong(known.mounting[direction], axes, readAxis) : NaN;
    },
    take(sample: Sample) {
      followChannels(sample.channels);
      if (search.axes.length === 0) return;
      search.finder.take(sample);
      if (sample.tMs - judgedMs >= JUDGE_EVERY_MS) judge(sample.tMs);
    },
    /** The logger may have been moved since the last one. */
    onSession({ type }: SessionEvent) {
      if (type === 'started') search = { ...search, finder: createMountingFinder(search.axes) };
    },
  };
}
