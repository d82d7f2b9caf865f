import { chunk, compact, sortBy, uniq } from 'es-toolkit';
import { newId } from '../../base/ids.ts';
import type { Channel } from '../../channels/channel.ts';
import { displayOf, type UnitChoice } from '../../channels/display.ts';
import { meaningOf } from '../../channels/meanings.ts';
import { ggCircleOn, onChannel, onMeaning, thermalOn } from '../../dash/bindings.ts';
import { newGauge, type Binding } from '../../dash/gauge.ts';
import { readyMadeScreens } from '../../dash/readyMade.ts';
import { CELLS, COLUMNS, LONGEST_TITLE, type DashScreen } from '../../dash/screens.ts';
import { TIMING_CHANNELS } from '../../timing/channels.ts';
import type { BroughtAlerts } from './alerts.ts';
import { onTheGrid } from './layout.ts';
import type { VendorGauge } from './prefs.ts';

const { delta, predicted, best, last, lapTime, lapNumber } = TIMING_CHANNELS;

/** The app times laps itself. */
const OUR_TIMING = new Map<string, Channel>(
  Object.entries({
    LapDelta: delta,
    PredTime: predicted,
    BestLap: best,
    LapTime: last,
    ElapsedTime: lapTime,
    CurrentLap: lapNumber,
  }),
);

export interface Car {
  /** All that the file or the logger tells of. */
  channels: readonly Channel[];
  /** Those that the logger is sending. */
  heard: readonly Channel[];
  channelNamed(name: string): Channel;
  alerts: BroughtAlerts[];
  choice: UnitChoice;
}

function onOwnChannel({ kind, override }: VendorGauge, channel: Channel, { alerts, choice }: Car): Binding {
  const usual = onChannel(channel, choice);
  const { min_value: min = usual.min, max_value: max = usual.max, precision } = override ?? {};
  const isWhole = precision === 0 && displayOf({ ...channel, shownPrecision: 0 }, choice).precision === 0;
  const binding = {
    ...usual,
    ...(min < max && { min, max }),
    isRounded: precision === undefined ? meaningOf(channel) === 'speed' : isWhole,
  };
  if (/bar/i.test(kind)) return { ...binding, type: 'bar' };
  if (!/analog/i.test(kind)) return meaningOf(channel) === 'gear' ? { ...binding, type: 'gear' } : binding;
  const redline = alerts.find((each) => each.channel.name === channel.name)?.shiftLights?.max ?? NaN;
  const isTacho = redline >= binding.min && redline <= binding.max;
  return isTacho ? { ...binding, type: 'tacho', redline } : { ...binding, type: 'round' };
}

/** The last three have not been seen in a file, so any name that says as much will do. */
const WITHOUT_CHANNEL: [kind: RegExp, type: string, bind: (car: Car) => Binding | undefined][] = [
  [/delta/i, 'delta', ({ choice }) => onChannel(delta, choice)],
  [/^lap ?time$/i, 'digital', ({ choice }) => onChannel(lapTime, choice)],
  [/heat|thermal|t[iy]re/i, 'thermal', ({ channels, choice }) => thermalOn('tyres', channels, choice)],
  [/map/i, 'map', ({ channels, choice }) => onMeaning('latitude', channels, choice)],
  [/imu|g.?force/i, 'gg', ({ channels, choice }) => ggCircleOn(channels, choice)],
];

function bringGauge(gauge: VendorGauge, car: Car): { binding?: Binding; note?: string } {
  const { kind, channel: name } = gauge;
  const [, type, bind] = WITHOUT_CHANNEL.find(([pattern]) => pattern.test(kind)) ?? [];
  if (bind) {
    const binding = bind(car);
    return binding
      ? { binding: { ...binding, type } }
      : { note: `"${kind}" is left out: no channels are known for it.` };
  }
  if (!name || name === 'Utc') return { note: `"${name ?? kind}" is left out: the app has no such gauge.` };
  const timing = OUR_TIMING.get(name);
  if (timing) return { binding: { ...onChannel(timing, car.choice), type: timing === delta ? 'delta' : 'digital' } };
  const note = /bar|analog|digital/i.test(kind) ? undefined : `${name} shows as a number, in place of "${kind}".`;
  return { binding: onOwnChannel(gauge, car.channelNamed(name), car), note };
}

export interface BroughtDash {
  name: string;
  /** None if nothing of it can come, and several if it is too full for one. */
  screens: DashScreen[];
  notes: string[];
}

export function bringDash({ name, gauges }: { name: string; gauges: (VendorGauge | null)[] }, car: Car): BroughtDash {
  const isList = ({ kind }: VendorGauge) => /raw channels/i.test(kind);
  const readable = compact(gauges);
  const brought = readable.filter((gauge) => !isList(gauge)).map((gauge) => ({ ...gauge, ...bringGauge(gauge, car) }));
  const fromTheTop = sortBy(
    brought.filter(({ binding }) => binding),
    [({ down }) => down.from],
  );

  const pages = chunk(fromTheTop, CELLS).map((page) => {
    const strips = car.alerts.flatMap(({ channel: { name: channel, units }, shiftLights }) =>
      shiftLights && page.some((gauge) => gauge.channel === channel)
        ? newGauge({ type: 'shift', channel, units, ...shiftLights, span: COLUMNS, rows: 0 })
        : [],
    );
    const placed = onTheGrid(page).map(({ box, span, rows }) => newGauge({ ...box.binding!, span, rows }));
    return { id: newId(), gauges: [...strips.slice(0, 1), ...placed] };
  });
  const screens = [...pages, ...(readable.some(isList) ? readyMadeScreens('all', car.heard, car.choice) : [])];

  const notes = compact([
    ...brought.map(({ note }) => note),
    gauges.includes(null) && 'A gauge could not be read.',
    gauges.length === 0 && 'It has no gauges that can be read.',
    pages.length > 1 && `A screen holds ${CELLS} gauges, so it becomes ${pages.length}.`,
  ]);
  const titleAt = (index: number) =>
    screens.length > 1 ? `${name.slice(0, LONGEST_TITLE - 3)} ${index + 1}` : name.slice(0, LONGEST_TITLE);
  return { name, screens: screens.map((screen, index) => ({ ...screen, title: titleAt(index) })), notes: uniq(notes) };
}
