import { isEqual, pick } from 'es-toolkit';
import type { Channel } from '../channels/channel.ts';
import type { UnitChoice } from '../channels/display.ts';
import { findChannel } from '../channels/findChannel.ts';
import { fitGauge } from './fitting.ts';
import { isReadyMadeId, readyMadeScreens } from './readyMade.ts';
import type { DashScreen, Gauge } from './screens.ts';

/** What the user may have set on a gauge. Those in one group make sense only together. */
const SETTINGS: (keyof Gauge)[][] = [
  ['min', 'max', 'redline'],
  ['type', 'secondChannel', 'corners'],
  ['label'],
  ['isRounded'],
  ['isFlipped'],
  ['showScale'],
];

function editsTo(typical: Gauge, own: Gauge): Partial<Gauge> {
  const edited = SETTINGS.filter((group) => !isEqual(pick(typical, group), pick(own, group))).flat();
  return pick(own, edited.includes('max') ? [...edited, 'units'] : edited);
}

/** Pairs each gauge with another on its channel, and of its own type where there is one. */
function pairsOf(gauges: readonly Gauge[], others: readonly Gauge[], channelOf = (gauge: Gauge) => gauge.channel) {
  const pairs = new Map<Gauge, Gauge>();
  const free = new Set(others);
  for (const isAnyType of [false, true]) {
    for (const gauge of gauges.filter((each) => !pairs.has(each))) {
      const twin = [...free].find(
        ({ type, channel }) =>
          (channel === channelOf(gauge) && (isAnyType || type === gauge.type)) ||
          (type === 'thermal' && type === gauge.type),
      );
      if (twin && free.delete(twin)) pairs.set(gauge, twin);
    }
  }
  return pairs;
}

/**
 * A ready-made screen that was chosen before the car was heard, made again for the car's channels.
 * What the user has changed meanwhile is kept. Any other screen stays as it is.
 */
export function fitWaitingScreen(
  { fitLater = '', shapedFor, ...screen }: DashScreen,
  channels: readonly Channel[],
  choice: UnitChoice,
): DashScreen[] {
  if (!isReadyMadeId(fitLater)) return [screen];
  const typical = readyMadeScreens(fitLater, [], choice, shapedFor).at(0)?.gauges ?? [];
  const [first, ...more] = readyMadeScreens(fitLater, channels, choice);
  if (!first) return [screen];

  const owns = pairsOf(typical, screen.gauges);
  const fitted = pairsOf(
    typical,
    first.gauges,
    ({ channel: name }) => findChannel(channels, { name })?.channel.name ?? name,
  );
  const slots = typical.map((was) => ({ was, own: owns.get(was), now: fitted.get(was) }));
  const withEdits = (now: Gauge) => {
    const { was, own } = slots.find((slot) => slot.now === now) ?? {};
    return was && own ? fitGauge({ ...now, id: own.id, ...editsTo(was, own) }, channels).gauge : now;
  };

  const isArrangedAsGiven =
    screen.gauges.length === slots.length &&
    slots.every(({ was, own }, at) => own === screen.gauges[at] && own.span === was.span && own.rows === was.rows);
  if (isArrangedAsGiven) return [{ ...screen, gauges: first.gauges.map(withEdits) }, ...more];

  // The user's arrangement stands. A gauge that the car has no channel for gives its place to one that it has.
  const spares = first.gauges.filter((now) => now.rows === 1 && slots.every((slot) => slot.now !== now));
  const gauges = screen.gauges.flatMap((own) => {
    const slot = slots.find((each) => each.own === own);
    if (!slot) return own;
    const now = slot.now ?? (own.rows > 0 && spares.shift());
    return now ? { ...withEdits(now), span: own.span, rows: own.rows } : [];
  });
  return [{ ...screen, gauges }, ...more];
}
