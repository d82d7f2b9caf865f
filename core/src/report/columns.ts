import { z } from 'zod';
import { STATISTIC_NAMES, STATISTICS, statisticSchema, type Statistic } from '../analysis/statistics.ts';
import type { Channel } from '../channels/channel.ts';
import { displayOf, type UnitChoice } from '../channels/display.ts';
import { channelLabel } from '../channels/labels.ts';
import { meaningOf, type Meaning } from '../channels/meanings.ts';
import { formatNumber } from '../channels/numbers.ts';
import { defineCarSetting } from '../database/preferences.ts';
import { limitSchema } from '../math/limit.ts';

export const ROW_KINDS = ['lap', 'corner', 'outing', 'season'] as const;
export type RowKind = (typeof ROW_KINDS)[number];

/** How a report is laid out. A stored format. */
export const reportSchema = z.object({
  by: z.enum(ROW_KINDS).default('lap'),
  /** By the channel's name. One that is not here has the usual ones. */
  statistics: z.record(z.string(), z.array(statisticSchema)).default({}),
  limit: limitSchema.optional(),
});

export type ReportPlan = z.infer<typeof reportSchema>;

export const healthReport = defineCarSetting('healthReport', reportSchema, reportSchema.parse({}));

/** What tells most about each. */
const USUAL: Partial<Record<Meaning, Statistic[]>> = {
  coolant: ['max'],
  oilTemp: ['max'],
  gearboxTemp: ['max'],
  oilPressure: ['min', 'mean'],
  fuelPressure: ['min'],
  battery: ['min', 'mean'],
  rpm: ['max'],
  speed: ['min', 'max'],
  fuelLevel: ['change'],
};

export function statisticsFor(channel: Channel, { statistics }: Pick<ReportPlan, 'statistics'>): Statistic[] {
  const chosen = Object.hasOwn(statistics, channel.name) ? statistics[channel.name] : [];
  if (chosen.length > 0) return STATISTIC_NAMES.filter((each) => chosen.includes(each));
  return USUAL[meaningOf(channel)!] ?? ['min', 'mean', 'max'];
}

/** Its values are in the units shown. */
export interface Column {
  id: string;
  channel: Channel;
  statistic: Statistic;
  /** "Oil pressure min". */
  title: string;
  units: string;
  precision: number;
  format(shown: number): string;
}

export const columnsOf = (channels: readonly Channel[], plan: Pick<ReportPlan, 'statistics'>, choice: UnitChoice) =>
  channels.flatMap((channel) =>
    statisticsFor(channel, plan).map((statistic): Column => {
      const { short, kind } = STATISTICS[statistic];
      const display = displayOf(channel, choice);
      const [units, precision] =
        kind === 'seconds' ? ['', 1] : [display.isTime ? 's' : display.units, display.precision];
      const isOnClock = display.isTime && kind === 'level';
      return {
        ...{ id: `${statistic} ${channel.name}`, channel, statistic, units, precision },
        title: `${channelLabel(channel)} ${short}`,
        format: (shown) => (isOnClock ? display.format(display.fromShown(shown)) : formatNumber(shown, precision)),
      };
    }),
  );
