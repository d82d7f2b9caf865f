import { partition, upperFirst } from 'es-toolkit';
import type { Channel } from '../channels/channel.ts';
import { displayOf, type Shown, type UnitChoice } from '../channels/display.ts';
import { channelLabel, labelOf } from '../channels/labels.ts';
import { formatFlag } from '../channels/numbers.ts';
import type { Alarm } from './alarm.ts';
import { LEVELS, SIDES, type Condition, type Rule } from './rule.ts';

const PAST = { low: 'below', high: 'above', stuck: 'the sensor only repeats' };
const LEVEL_NAMES = { warn: 'warning', alarm: 'alarm' };

/** A limit may be finer than its channel's readings, so it gets one more decimal where it needs it. */
function limitText(limit: number, channel: Shown, choice: UnitChoice) {
  const shownPrecision = (channel.shownPrecision ?? channel.precision) + 1;
  const { format, units, isTime } = displayOf({ ...channel, shownPrecision }, choice);
  return isTime ? format(limit) : `${format(limit).replace(/\.0+$|(\.\d*[1-9])0+$/, '$1')} ${units}`.trim();
}

function conditionText(when: Condition | null, choice: UnitChoice) {
  if (!when) return '';
  const { channel: name, units } = when;
  const repeatsName = units.toLowerCase() === name.toLowerCase();
  const limit = limitText(when.value, { name, units: repeatsName ? '' : units, precision: 1 }, choice);
  return ` while ${labelOf(name)} is ${when.is} ${limit}`;
}

const titleOf = ({ channel, side, worst }: Alarm) =>
  channel.shownAs === 'flag' ? `${formatFlag(worst)} flag` : `${channelLabel(channel)} ${side}`;

/** A dead bus would take a whole straight to list. */
export function spokenTitlesOf(alarms: readonly Alarm[]): string[] {
  const [stuck, others] = partition(alarms, ({ side }) => side === 'stuck');
  return stuck.length > 2 ? [...others.map(titleOf), `${stuck.length} sensors stuck`] : alarms.map(titleOf);
}

/** "Oil pressure low", and "Below 15 psi while RPM is above 2000". */
export function describeAlarm(alarm: Alarm, choice: UnitChoice) {
  const { channel, side, limit, when } = alarm;
  if (channel.shownAs === 'flag') return { title: titleOf(alarm), detail: 'Watch the marshals’ flags' };
  return {
    title: titleOf(alarm),
    detail: `${upperFirst(PAST[side])} ${limitText(limit, channel, choice)}${conditionText(when, choice)}`,
  };
}

/** "Warning below 25 psi, alarm below 15 psi while RPM is above 2000". The rule is in the channel's units. */
export function describeRule(rule: Rule, channel: Channel, choice: UnitChoice): string {
  const levels = LEVELS.flatMap((level) => {
    const limits = SIDES.flatMap((side) => {
      const limit = rule[side][level];
      return limit === null ? [] : `${PAST[side]} ${limitText(limit, channel, choice)}`;
    });
    return limits.length ? `${LEVEL_NAMES[level]} ${limits.join(' or ')}` : [];
  });
  return upperFirst(levels.join(', ')) + conditionText(rule.when, choice);
}
