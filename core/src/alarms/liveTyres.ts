import { z } from 'zod';
import { isCalled, perChannelList, type Channel } from '../channels/channel.ts';
import type { Readings } from '../channels/readings.ts';
import type { Sample } from '../channels/sample.ts';
import { convert } from '../channels/units.ts';
import { CORNER_NAMES, cornerNamedBy, CORNERS, sensorsAt } from '../channels/wheels.ts';
import { defineCarSetting, type Preferences } from '../database/preferences.ts';
import type { Feed } from '../sources/feed.ts';
import { watchAirLoss } from './airLoss.ts';
import { blankRule, rulesPreference, type Rule } from './rule.ts';

const JUDGE_EVERY_MS = 1000;

const pickedSchema = z.partialRecord(z.enum(CORNERS), z.string());

export const tyrePressuresPreference = defineCarSetting('tpmsCorners', pickedSchema, {});

/** For each corner, its channel's name. That follows from the names, or former names, until the user picks another. */
export function tyrePressureNames(
  channels: readonly Pick<Channel, 'name' | 'otherNames'>[],
  picked: z.infer<typeof pickedSchema>,
) {
  const formerly = channels.flatMap(({ otherNames = [] }) => otherNames.map((name) => ({ name })));
  return CORNERS.map((corner) => {
    const presentOf = (wanted = '') =>
      channels.find(({ name }) => name === wanted) ??
      channels.find((channel) => isCalled(channel, wanted) && (cornerNamedBy(channel.name) ?? corner) === corner);
    const named = [channels, formerly].flatMap((some) => sensorsAt(some, corner)('pressures'));
    return [picked[corner], ...named].map(presentOf).find(Boolean)?.name;
  });
}

const LOSS_CHANNELS = CORNERS.map((corner): Channel => {
  return { name: `${CORNER_NAMES[corner]} air loss`, units: '%', min: 0, max: 100, precision: 0, rateHz: 1 };
});

const AIR_LOSS_LIMITS = { warn: 8, alarm: 15 };

export const airLossRules = (): Rule[] =>
  LOSS_CHANNELS.map((channel) => ({ ...blankRule(channel), high: AIR_LOSS_LIMITS, raiseAfterMs: 2500 }));

export const isAirLossRule = ({ channel }: Rule) => LOSS_CHANNELS.some(({ name }) => name === channel);

interface Needs {
  preferences: Preferences;
  readings: Readings;
  feed: Pick<Feed, 'state'>;
}

/** Publishes each tyre's loss of air, for as long as the car has a rule that watches one. */
export function createLiveTyres({ preferences, readings, feed }: Needs) {
  let watch: ReturnType<typeof watchAirLoss> | undefined;
  let columnsOf = perChannelList(findColumns);
  let judgedMs = -Infinity;

  function findColumns(channels: readonly Channel[]) {
    const names = tyrePressureNames(channels, preferences.get(tyrePressuresPreference));
    return names.map((wanted) => channels.findIndex(({ name }) => name === wanted));
  }

  function follow(key: string) {
    if (key === tyrePressuresPreference.key) [watch, columnsOf] = [undefined, perChannelList(findColumns)];
    const isWanted = preferences.get(rulesPreference).some(isAirLossRule);
    if (isWanted === Boolean(watch)) return;
    watch = isWanted ? watchAirLoss(CORNERS.length) : undefined;
    for (const channel of LOSS_CHANNELS) {
      if (isWanted) readings.publish(channel, NaN);
      else readings.withdraw(channel.name);
    }
  }

  function take({ tMs, channels, values }: Sample) {
    if (!watch) return;
    for (const [tyre, column] of columnsOf(channels).entries()) {
      if (Number.isFinite(values[column]))
        watch.hear(tyre, tMs, convert(values[column], channels[column].units, 'kPa'));
    }
    tick(tMs);
  }

  function tick(nowMs: number) {
    if (!watch || nowMs - judgedMs < JUDGE_EVERY_MS) return;
    judgedMs = nowMs;
    const losses = watch.lossesAt(nowMs, feed.state.get().isMoving);
    losses.forEach((loss = NaN, tyre) => readings.publish(LOSS_CHANNELS[tyre], 100 * loss));
  }

  follow(rulesPreference.key);
  preferences.onChange(follow);
  return { take, tick };
}
