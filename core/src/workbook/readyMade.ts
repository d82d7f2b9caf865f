import { chunk, compact, groupBy, uniq } from 'es-toolkit';
import { chosenChannels, stripChannels, stripChannelsWithoutFix } from '../analysis/choices.ts';
import type { Channel } from '../channels/channel.ts';
import { channelThatMeans, meaningOf, quantityOf, type Meaning } from '../channels/meanings.ts';
import type { Quantity } from '../channels/units.ts';
import { GRID, layoutOf, reorderPanel, type Layout, type PanelOptions } from '../panels/layout.ts';
import type { WorkSheet } from './sheets.ts';
import { MOST_IN_STRIP, MOST_STRIPS, namesIn, type StripOptions } from './traceOptions.ts';

/** What there is to show. */
export interface Contents {
  channels: readonly Channel[];
  hasLaps: boolean;
  hasMap: boolean;
  hasDebrief: boolean;
  hasVideo: boolean;
  /** Channels that were chosen for this car outside any sheet. */
  remembered: Record<'strips' | 'map' | 'histogram' | 'across' | 'up', readonly string[]>;
}

type Wanted = { kind: string; options?: PanelOptions };

const SIDE_COLUMNS = 7;
const DEBRIEF_ROWS = 7;
const WHEEL = /wheel|(^|[^a-z])([lr]u?d|[lr][fr]|[fr][lr])([^a-z]|$)|speed_?([lr][fr]|[fr][lr])$/i;

/** The first takes the room that the others leave, who share a column at the right. */
function withSide(main: Wanted, beside: (Wanted | false | undefined)[]): Layout {
  const side = compact(beside);
  const columns = GRID.columns - (side.length ? SIDE_COLUMNS : 0);
  return layoutOf([
    { ...main, column: 0, columns, rows: GRID.rows },
    ...side.map((panel) => ({ ...panel, column: columns, columns: SIDE_COLUMNS, rows: GRID.rows / side.length })),
  ]);
}

/** Channels that measure the same thing share a strip, and none is drawn twice. */
function stripsFrom(groups: (Channel | undefined)[][]): StripOptions[] {
  const drawn = new Set<Channel>();
  return groups
    .flatMap((group) => {
      const fresh = uniq(compact(group)).filter((channel) => !drawn.has(channel));
      for (const channel of fresh) drawn.add(channel);
      return Object.values(groupBy(fresh, (channel) => quantityOf(channel) ?? channel.name));
    })
    .flatMap((alike) => chunk(alike, MOST_IN_STRIP))
    .map((alike) => ({ channels: alike.map(({ name }) => name) }))
    .slice(0, MOST_STRIPS);
}

function driverLayout(traces: Wanted, map: Wanted | false, { hasLaps, hasDebrief }: Contents): Layout {
  const side = compact([hasLaps && { kind: 'laps' }, map]);
  const column = side.length ? SIDE_COLUMNS + 1 : 0;
  const main = { column, columns: GRID.columns - column };
  const layout = layoutOf(
    compact([
      { ...traces, ...main, rows: GRID.rows - (hasDebrief ? DEBRIEF_ROWS : 0) },
      hasDebrief && { kind: 'debrief', ...main, rows: DEBRIEF_ROWS },
      ...side.map((panel) => ({ ...panel, column: 0, columns: column, rows: GRID.rows / side.length })),
    ]),
  );
  // The order in which a phone offers them.
  const first = ['map', 'traces', 'debrief'].filter((id) => layout.some((panel) => panel.id === id));
  return first.reduce((ordered, id) => reorderPanel(ordered, id, 0), layout);
}

const OF_ENGINE: (Meaning | undefined)[] = [
  'rpm',
  'gear',
  'oilPressure',
  'fuelPressure',
  'coolant',
  'oilTemp',
  'afr',
  'lambda',
  'manifoldPressure',
  'battery',
];

/** The id of the ready-made sheet that draws this channel, where that is not the first. */
export function sheetFor(channel: Channel) {
  const meaning = meaningOf(channel);
  if (OF_ENGINE.includes(meaning)) return 'engine';
  if (/brake/i.test(channel.name) || meaning === 'longitudinalG') return 'brakes';
  return meaning === 'steering' || meaning === 'lateralG' || quantityOf(channel) === 'travel' ? 'chassis' : undefined;
}

export function readyMadeSheets(contents: Contents): WorkSheet[] {
  const { channels, hasMap, hasVideo, remembered } = contents;
  const meaning = (wanted: Meaning) => channelThatMeans(channels, wanted);
  const meanings = (...wanted: Meaning[]) => wanted.map(meaning);
  const called = (pattern: RegExp, ...quantities: Quantity[]) =>
    channels.filter((channel) => pattern.test(channel.name) && quantities.includes(quantityOf(channel)!));
  const nameFor = (kept: readonly string[], ...usual: Meaning[]) => kept[0] ?? compact(meanings(...usual))[0]?.name;
  const traces = (strips: StripOptions[], showsDelta = false) => ({ kind: 'traces', options: { strips, showsDelta } });
  const values = (strips: StripOptions[]) => ({ kind: 'values', options: { channels: namesIn(strips) } });
  const map = (colour?: string) => hasMap && { kind: 'map', options: colour ? { channel: colour } : {} };

  const lacksFix = meaning('latitude') && !hasMap;
  const speed = lacksFix ? [] : meanings('speed');
  const driven = chosenChannels(channels, remembered.strips, lacksFix ? stripChannelsWithoutFix : stripChannels);
  const driver = traces(stripsFrom(driven.map((channel) => [channel])), true);
  const driverMap = map(nameFor(remembered.map, 'speed'));

  const brakes = stripsFrom([
    speed,
    [meaning('brake'), ...called(/brake/i, 'pressure', 'share', 'travel', 'force')],
    meanings('longitudinalG'),
    called(WHEEL, 'speed'),
    called(/brake|rotor|disc|caliper/i, 'temperature'),
  ]);
  const engine = stripsFrom([
    meanings('rpm'),
    meanings('throttle'),
    meanings('gear'),
    meanings('oilPressure', 'fuelPressure'),
    meanings('coolant', 'oilTemp'),
    meaning('lambda') ? meanings('lambda', 'lambdaTarget') : meanings('afr'),
    meanings('manifoldPressure'),
    meanings('battery'),
  ]);
  const chassis = stripsFrom([
    speed,
    meanings('steering'),
    meanings('lateralG'),
    channels.filter(({ name }) => /^yaw/i.test(name)).slice(0, 1),
    called(/height|ride/i, 'travel'),
    called(/damp|shock|susp/i, 'travel'),
    called(/t[iy]re|tpms/i, 'pressure'),
  ]);
  const [across, up] = [nameFor(remembered.across, 'speed'), nameFor(remembered.up, 'rpm')];
  const counted = nameFor(remembered.histogram, 'rpm', 'throttle', 'speed');
  const [mixture, load, revs] = [
    nameFor([], 'afr', 'lambda'),
    nameFor([], 'manifoldPressure', 'engineLoad', 'throttle'),
    nameFor([], 'rpm'),
  ];

  const layouts = {
    Driver: driverLayout(driver, driverMap, contents),
    Brakes: withSide(traces(brakes), [
      hasMap && { kind: 'map', options: { channel: nameFor([], 'brake', 'speed') ?? '', showsPoints: true } },
      values(brakes),
    ]),
    Engine: withSide(traces(engine), [
      Boolean(across && up) && { kind: 'scatter', options: { across, up, colour: nameFor([], 'throttle') ?? '' } },
      Boolean(mixture && load && revs) && { kind: 'table', options: { channel: mixture, across: load, down: revs } },
      Boolean(counted) && { kind: 'histogram', options: { channels: [counted] } },
    ]),
    Chassis: withSide(traces(chassis), [{ kind: 'grip' }, values(chassis)]),
    Report: layoutOf([{ kind: 'report', column: 0, columns: GRID.columns, rows: GRID.rows }]),
    ...(hasVideo && {
      Video: layoutOf(
        compact([
          { kind: 'video', column: 0, columns: 11, rows: hasMap ? 15 : GRID.rows },
          { ...driver, column: 11, columns: 13, rows: GRID.rows },
          driverMap && { ...driverMap, column: 0, columns: 11, rows: 9 },
        ]),
      ),
    }),
  };
  return Object.entries(layouts).map(([name, layout]) => ({ id: name.toLowerCase(), name, layout, isReadyMade: true }));
}
