import { uniq } from 'es-toolkit';
import { parseChannelList } from '../logger/frame.ts';
import { isObject, objectIn, valueAt, type Json, type JsonObject, type Path } from './json.ts';
import type { LoggerConfig, Note, Section } from './section.ts';
import { isChannel, nameOf, USUAL_RATE_HZ } from './sections/channel.ts';
import { GPS_SWITCHES, gpsSection } from './sections/gps.ts';
import { SECTIONS } from './sections/index.ts';
import { cameraSection, loggingSection } from './sections/triggers.ts';

/** The logger has no list of channels: each sits in its source's section. */
export interface ConfiguredChannel {
  name: string;
  units: Json | undefined;
  isOn: boolean;
  rateHz: Json;
  section: Section;
  partPath: Path;
  /** The values, from the section, that turn it the other way. */
  switchedBy: [Path, Json][];
}

function gpsChannels(value: JsonObject): ConfiguredChannel[] {
  return GPS_SWITCHES.flatMap(({ key, names }) =>
    names.map((name): ConfiguredChannel => ({
      name,
      units: objectIn(value.units)[key],
      isOn: Boolean(value[key]),
      rateHz: value.sr,
      section: gpsSection,
      partPath: [],
      switchedBy: [
        [[key], value[key] ? 0 : 1],
        [['sr'], value.sr || USUAL_RATE_HZ],
      ],
    })),
  );
}

function entriesIn(value: Json, path: Path = []): { path: Path; entry: JsonObject }[] {
  if (Array.isArray(value)) return value.flatMap((item, index) => entriesIn(item, [...path, index]));
  if (!isObject(value)) return [];
  if (isChannel(value)) return [{ path, entry: value }];
  return Object.entries(value).flatMap(([key, item]) => entriesIn(item, [...path, key]));
}

/** A channel turned back on gets the rate that it has in `held`. */
export function channelsIn(section: Section, value: JsonObject, held?: JsonObject): ConfiguredChannel[] {
  if (section === gpsSection) return gpsChannels(value);
  const isListOff = value.en === 0;
  return entriesIn(value).map(({ path, entry }) => {
    const isOn = Boolean(entry.sr) && !isListOff;
    const ratePath = [...path, 'sr'];
    const switchedBy: [Path, Json][] = [[ratePath, isOn ? 0 : entry.sr || valueAt(held, ratePath) || USUAL_RATE_HZ]];
    if (isListOff) switchedBy.push([['en'], 1]);
    return { name: nameOf(entry), units: entry.ut, isOn, rateHz: entry.sr, section, partPath: path, switchedBy };
  });
}

export const channelsOf = (config: LoggerConfig, held?: LoggerConfig) =>
  SECTIONS.flatMap((section) =>
    config[section.key] ? channelsIn(section, config[section.key], held?.[section.key]) : [],
  );

/** The logger's own range, whatever the units. */
const GPS_SPEED = { max: 150, prec: 2 };

/** Those that are on, as the logger would list them. */
export const sentChannelsOf = (config: LoggerConfig) =>
  channelsOf(config).flatMap(({ name: nm, units: ut, isOn, section, partPath }) => {
    const entry =
      section === gpsSection ? { nm, ut, ...(nm === 'Speed' && GPS_SPEED) } : valueAt(config[section.key], partPath);
    return (isOn && parseChannelList([entry])) || [];
  });

const namesOn = (channels: ConfiguredChannel[]) => channels.filter(({ isOn }) => isOn).map(({ name }) => name);

/** What one section's edits do to the channels as a whole. */
export function channelWarnings(section: Section, held: LoggerConfig, wanted: LoggerConfig): Note[] {
  const [before, after] = [held, wanted].map((config) => uniq(namesOn(channelsIn(section, config[section.key]))));
  const all = namesOn(channelsOf(wanted));
  const doubled = after.filter((name) => all.indexOf(name) !== all.lastIndexOf(name));
  const gone: Json[] = before.filter((name) => !all.includes(name));
  const blinded = [loggingSection, cameraSection].filter(
    ({ key }) => wanted[key]?.en && gone.includes(wanted[key].channel),
  );
  return [
    ...doubled.map((name) => ({
      title: `More than one channel is named ${name}.`,
      detail: `The second shows as "${name} 2".`,
    })),
    ...blinded.map(({ key, title }) => ({
      title: `${title} watches ${wanted[key].channel}, which goes away.`,
      detail: 'It will not start by itself until it watches another channel.',
    })),
  ];
}
