import { isEqual, mapValues } from 'es-toolkit';
import { choice, unless, type Field } from '../fields.ts';
import { objectIn, withValue, type Json, type JsonObject } from '../json.ts';
import { defineSection, RESETS_LAP_COUNT } from '../section.ts';
import { changedFields, channelFields, nameOf } from './channel.ts';
import { entriesOf, withRoundedRanges } from './inputs.ts';

const MEANINGS: Record<string, string | undefined> = {
  lapCount: 'Laps completed',
  lapTime: 'Last lap time',
  predTime: 'Predicted lap',
  sector: 'Current sector',
  sectorTime: 'Last sector time',
  elapsedTime: 'Time in this lap',
  currentLap: 'Current lap',
  dist: 'Distance in this lap',
  sessionTime: 'Session time',
};

const NEWER_MEANINGS: typeof MEANINGS = { bestLap: 'Best lap time', lapDelta: 'Gap to the best lap' };

/** The logger raises all of these to the highest rate among them. */
export const sharesLapRate = (key: string | number) => key !== 'predTime' && key in MEANINGS;

export const highestLapRate = (value: JsonObject) =>
  Math.max(...entriesOf(value).map(([key, { sr }]) => (sharesLapRate(key) && typeof sr === 'number' ? sr : -Infinity)));

export const withLapRate = (value: JsonObject, sr: Json): JsonObject =>
  mapValues(value, (entry, key) => (sharesLapRate(key) ? { ...objectIn(entry), sr } : entry));

/** Whether newer channels must share the rate is not known, so those that have it now keep in step. */
function withSharedRate(value: JsonObject, sr: Json) {
  const inStep = entriesOf(value).filter(
    ([key, entry]) => !(key in MEANINGS) && entry.sr && entry.sr === highestLapRate(value),
  );
  return inStep.reduce((laps, [key]) => withValue(laps, [key, 'sr'], sr), withLapRate(value, sr));
}

function adapt(field: Field, key: string, entry: JsonObject, sharedHz: number): Field {
  const [name] = field.path;
  if (name === 'sr' && sharesLapRate(key)) {
    return unless(
      { ...field, help: 'Shared by all but the predicted lap.' },
      entry.sr !== sharedHz && `must be ${sharedHz} Hz, since all lap channels but the predicted lap share one rate`,
      sharedHz,
    );
  }
  if (key === 'dist' && name === 'prec') {
    const options = [{ value: entry.prec, label: field.show(entry.prec) }];
    return choice({ ...field, options, help: 'Fixed by the logger.' });
  }
  if (key === 'dist' && name === 'ut') return { ...field, help: '"km" gives kilometres; anything else, miles.' };
  return field;
}

export const lapSection = defineSection({
  key: 'lapCfg',
  title: 'Lap timing',
  effects: [RESETS_LAP_COUNT],
  settle: withRoundedRanges,
  parts: (value, capabilities) =>
    entriesOf(value).map(([key, entry]) => ({
      path: [key],
      value: entry,
      title: nameOf(entry),
      origin: MEANINGS[key] ?? NEWER_MEANINGS[key] ?? key,
      fields: channelFields(entry, capabilities).map((field) => adapt(field, key, entry, highestLapRate(value))),
    })),
  edit: (value, path, to) =>
    path[1] === 'sr' && sharesLapRate(path[0]) ? withSharedRate(value, to) : withValue(value, path, to),
  // The whole section can outgrow a message, yet a lower rate holds only if it reaches every channel at once.
  messages(wanted, held) {
    const changed = entriesOf(wanted).filter(([key, entry]) => !isEqual(entry, held[key]));
    const reworded = changed.filter(([key, entry]) => !isEqual(entry, { ...objectIn(held[key]), sr: entry.sr }));
    const hasNewRate = changed.some(([key, { sr }]) => sr !== objectIn(held[key]).sr);
    const rates = Object.fromEntries(entriesOf(wanted).map(([key, { sr }]) => [key, { sr }]));
    return [
      ...reworded.map(([key, entry]) => ({ [key]: changedFields(entry, objectIn(held[key])) })),
      ...(hasNewRate ? [rates] : []),
    ];
  },
});
