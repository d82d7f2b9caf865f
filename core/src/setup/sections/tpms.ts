import { objectsIn, type JsonObject, type Path } from '../json.ts';
import { defineSection } from '../section.ts';
import { channelFields, isChannel, nameOf } from './channel.ts';
import { entriesOf } from './inputs.ts';

const sensorsIn = (value: JsonObject): { path: Path; value: JsonObject }[] => [
  ...entriesOf(value).map(([key, entry]) => ({ path: [key], value: entry })),
  ...Object.entries(value).flatMap(([key, list]) =>
    objectsIn(list).map((entry, at) => ({ path: [key, at], value: entry })),
  ),
];

/** Its commands are not public, so it has no flag: it is offered when the logger returns it, in whatever shape. */
export const tpmsSection = defineSection({
  key: 'tpmsCfg',
  title: 'TPMS',
  effects: [
    { title: 'TPMS settings are untried on a real logger.', detail: 'Reading back shows whether it took them.' },
  ],
  parts: (value, capabilities) => [
    { path: [], value, fields: [] },
    ...sensorsIn(value).map((sensor, index) => ({
      ...sensor,
      title: nameOf(sensor.value),
      origin: `Tyre sensor ${index + 1}`,
      fields: isChannel(sensor.value) ? channelFields(sensor.value, capabilities) : [],
    })),
  ],
});
