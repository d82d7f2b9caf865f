import { omit } from 'es-toolkit';
import { z } from 'zod';
import { UserError } from '../../base/errors.ts';
import type { InputFile } from '../../base/files.ts';
import { defineEntries } from '../../database/entry.ts';
import { signalOf } from '../can/mapping.ts';
import { BLANK_PID } from '../can/pids.ts';
import { cutTo } from '../fields.ts';
import { layOverSection } from '../files/layOver.ts';
import { readJsonFile } from '../files/rcp.ts';
import { isObject, type JsonObject } from '../json.ts';
import { entryListOf, type Section } from '../section.ts';
import { NAME_BYTES, nameOf } from '../sections/channel.ts';
import { analogSection } from '../sections/inputs.ts';

/** A stored and shared format: one analog input, or entries for one of the two lists. */
export const presetSchema = z.object({
  id: z.string().min(1).max(50),
  name: z.string().trim().min(1, 'Give the preset a name.').max(80, 'Use at most 80 characters.'),
  section: z.enum(['analogCfg', 'obd2Cfg', 'canChanCfg']),
  entries: z.array(z.custom<JsonObject>(isObject)).min(1).max(1000),
});

export type Preset = z.infer<typeof presetSchema>;

export const ownPresets = defineEntries('setupPresets', presetSchema, ({ id }) => id);

export const formatPreset = (preset: Preset) => JSON.stringify({ loggerPreset: preset }, null, 2);

export async function readPreset(file: InputFile): Promise<Preset> {
  const preset = presetSchema.safeParse((await readJsonFile(file, 'a preset')).loggerPreset).data;
  if (!preset) throw new UserError(`${file.name} is not a preset saved by this app.`);
  return preset;
}

/** The input keeps its own voltage trim. */
export const withSensor = (inputs: JsonObject, index: string, sensor: JsonObject) =>
  layOverSection(analogSection, inputs, { [index]: omit(sensor, ['cal']) });

/** Gives a function that tells under which name, if any, the list already reads an entry's signal. */
export function mappedAs(entries: JsonObject[]) {
  // A standard PID means the same on whichever bus and ID the car answers.
  const keyOf = (entry: JsonObject) => signalOf(entry.mode === BLANK_PID.mode ? omit(entry, ['bus', 'id']) : entry);
  const names = new Map(entries.map((entry) => [keyOf(entry), nameOf(entry)]));
  return (entry: JsonObject) => names.get(keyOf(entry));
}

/** Adds to a list in this logger's shape, numbering any name that the list already has. */
export function withEntries(section: Section, entries: JsonObject[], added: JsonObject[]): JsonObject[] {
  const { key } = section.list!;
  const taken = new Set(entries.map(nameOf));
  const shaped = entryListOf(section, layOverSection(section, { [key]: entries.slice(0, 1) }, { [key]: added }));
  const named = shaped.map((entry) => {
    let nm = nameOf(entry);
    for (let number = 2; taken.has(nm); number++)
      nm = cutTo(NAME_BYTES - String(number).length, nameOf(entry)) + number;
    taken.add(nm);
    return { ...entry, nm };
  });
  return [...entries, ...named];
}
