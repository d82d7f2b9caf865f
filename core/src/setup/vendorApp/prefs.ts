import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { MOST_RULES } from '../../alarms/rule.ts';
import { MOST_SCREENS } from '../../dash/screens.ts';
import { parseChannelList } from '../../logger/frame.ts';
import { objectIn, objectsIn, valueAt, type Json } from '../json.ts';

const MOST_ITEMS = 200;

const maybeNumber = z.number().optional().catch(undefined);
/** An item that cannot be read is null, so that it costs none of the others. */
const listOf = <T>(item: z.ZodType<T>) => z.array(item.nullable().catch(null)).max(MOST_ITEMS);

const overrideSchema = z.object({ min_value: maybeNumber, max_value: maybeNumber, precision: maybeNumber });

/** Places and sizes are shares of the screen, with y upwards. */
const gaugeSchema = z
  .object({
    center_x: z.number(),
    center_y: z.number(),
    size_hint_x: z.number().positive(),
    size_hint_y: z.number().positive(),
    config: z.object({
      'Gauge Type': z.object({ gauge: z.string().max(80) }),
      Channel: z
        .object({ channel: z.string().min(1).max(80), overrides: z.record(z.string(), overrideSchema).catch({}) })
        .optional()
        .catch(undefined),
    }),
  })
  .transform(({ center_x: x, center_y: y, size_hint_x: width, size_hint_y: height, config }) => ({
    kind: config['Gauge Type'].gauge,
    channel: config.Channel?.channel,
    override: Object.entries(config.Channel?.overrides ?? {}).find(([name]) => name === config.Channel?.channel)?.[1],
    across: { from: x - width / 2, to: x + width / 2 },
    down: { from: 1 - y - height / 2, to: 1 - y + height / 2 },
  }));

const dashSchema = z.object({ dash_name: z.string().catch(''), gauges: listOf(gaugeSchema).catch([]) });

const actionSchema = z.object({ color: z.array(z.number()).catch([1, 0, 0]), message: z.string().catch('') });

const alertSchema = z.object({
  enabled: z.coerce.boolean().default(true),
  range_type: z.enum(['>=', '<=', '-']),
  low_threshold: maybeNumber,
  high_threshold: maybeNumber,
  activate_sec: z.number().catch(0),
  deactivate_sec: z.number().catch(0),
  alert_actions: z.array(z.record(z.string(), actionSchema)).max(MOST_ITEMS).default([]),
});

const alertsSchema = z.object({ alert_rules: listOf(alertSchema) });

export type VendorGauge = z.infer<typeof gaugeSchema>;
export type VendorAlert = z.infer<typeof alertSchema>;

/** The bar that runs under every screen has no places of its own. Here it is one more screen. */
function barIn(prefs: Json | undefined): [string, Json][] {
  const gauges = objectsIn(valueAt(prefs, ['dashboard_bar', 'gauges', 'gauges'])).map((gauge, at, { length }) => ({
    ...gauge,
    ...{ center_x: 0.5, size_hint_x: 1, center_y: 1 - (at + 0.5) / length, size_hint_y: 1 / length },
  }));
  return gauges.length ? [['Bottom bar', { gauges }]] : [];
}

/** The `app_prefs` of a file saved by the vendor's app. Its format is known only from such files. */
export function vendorPrefsIn(prefs: Json | undefined) {
  const entriesOf = (key: string, most: number) => Object.entries(objectIn(objectIn(prefs)[key])).slice(0, most);
  const general = objectIn(valueAt(prefs, ['general_prefs', 'dashboard_preferences']));
  const bar = general.bottom_gauge_bar_enabled === '0' ? [] : barIn(prefs);
  const [, lastList] = attempt(() => JSON.parse(String(general.last_channel_meta)));
  return {
    /** Only newer files have them. */
    lastChannels: parseChannelList(lastList),
    dashes: [...entriesOf('dashboard', MOST_SCREENS - bar.length), ...bar].map(([key, dash]) => {
      const { dash_name: name = '', gauges = [] } = dashSchema.safeParse(dash).data ?? {};
      return { name: name.trim() || key.trim() || 'Screen', gauges };
    }),
    alerts: entriesOf('alerts', MOST_RULES)
      .filter(([channel]) => channel)
      .map(([channel, alerts]) => ({ channel, alerts: alertsSchema.safeParse(alerts).data?.alert_rules ?? [null] })),
  };
}
