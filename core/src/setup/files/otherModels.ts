import { omit, partition } from 'es-toolkit';
import { countOf } from '../../channels/numbers.ts';
import { hasFlag, type Capabilities } from '../../logger/identity.ts';
import { channelsIn } from '../channelList.ts';
import { listed } from '../fields.ts';
import { objectIn, valueAt, withValue, type JsonObject } from '../json.ts';
import { entryListOf, type LoggerConfig, type Section } from '../section.ts';
import { nameOf, ratesUpTo } from '../sections/channel.ts';
import { gpsSection } from '../sections/gps.ts';
import { SECTIONS } from '../sections/index.ts';
import { analogSection } from '../sections/inputs.ts';

interface Move {
  from: Capabilities;
  to: Capabilities;
  /** A list that is too long even for the file's own logger was typed so, and stays for the checks to name. */
  isTyped: boolean;
  note(text: string): void;
}

/** What only some models have. */
const EQUIPMENT = [
  ...SECTIONS.flatMap(({ flag, title, key }) => (flag ? { flag, title, path: [key] } : [])),
  { flag: 'can_term', title: 'CAN termination', path: ['canCfg', 'term'] },
  { flag: 'bt', title: 'Bluetooth', path: ['connCfg', 'btCfg'] },
  { flag: 'cell', title: 'Cellular', path: ['connCfg', 'cellCfg'] },
];

/** Older firmware has these features, and does not say so. */
const LATER_FLAGS = ['sd', 'camctl'];

/** The vendor's app saves settings even for what its logger lacks, such as a GPS with every channel off. */
export function withoutFiller(saved: LoggerConfig, { from, to, note }: Move): LoggerConfig {
  const isLacking = (flag: string) => !hasFlag(from, flag) && !(LATER_FLAGS.includes(flag) && hasFlag(to, flag));
  const filler = EQUIPMENT.filter(({ flag, path }) => isLacking(flag) && valueAt(saved, path));
  const kept = filler.filter(({ flag }) => hasFlag(to, flag)).map(({ title }) => title);
  if (kept.length) note(`Kept as they are, since the file's logger has none: ${listed(kept)}.`);
  return filler.reduce(
    (rest, { path: [key, part] }) => (part ? { ...rest, [key]: omit(rest[key] ?? {}, [part]) } : omit(rest, [key])),
    saved,
  );
}

/** The supply is always the last analog input, however many a model has. */
function withBatteryLast(inputs: JsonObject, { from, to, note }: Move): JsonObject {
  const [stated, ours] = [from, to].map(({ channels }) => channels.analog && String(channels.analog - 1));
  const last = String(Object.keys(inputs).length - 1);
  const theirs = stated || (objectIn(inputs[last]).nm === 'Battery' && last);
  if (!theirs || !ours || theirs === ours) return inputs;
  const displaced = objectIn(inputs[ours]);
  if (displaced.sr) note(`${nameOf(displaced)} is left out: this logger has no input for it.`);
  return { ...omit(inputs, [theirs, ours]), ...(theirs in inputs && { [ours]: inputs[theirs] }) };
}

function withRatesInReach(section: Section, value: JsonObject, { from, to, note }: Move) {
  const [theirs, ours] = [from, to].map(({ sampleRates }) =>
    section === gpsSection ? sampleRates.gps : sampleRates.sensor,
  );
  if (!theirs || !ours) return value;
  const tooFast = channelsIn(section, value).filter(({ rateHz }) =>
    ratesUpTo(theirs).some((rate) => rate.value === rateHz && rate.value > ours),
  );
  if (tooFast.length)
    note(`${listed(tooFast.map(({ name }) => name))}: lowered to ${ours} Hz, this logger's highest rate.`);
  return tooFast.reduce((lowered, { partPath }) => withValue(lowered, [...partPath, 'sr'], ours), value);
}

function withListInReach(section: Section, value: JsonObject, { from, to, isTyped, note }: Move) {
  if (!section.list) return value;
  const { key, noun, capacity } = section.list;
  const entries = entryListOf(section, value);
  const lacksBus = ({ bus }: JsonObject) =>
    typeof bus === 'number' && bus >= to.channels.can && bus < from.channels.can;
  const [stranded, reachable] = partition(entries, lacksBus);
  const kept = isTyped && entries.length > capacity(from) ? reachable : reachable.slice(0, capacity(to));
  if (stranded.length) note(`${listed(stranded.map(nameOf))}: left out, as this logger lacks that CAN bus.`);
  if (kept.length < reachable.length) {
    note(`${section.title}: only the first ${countOf(kept.length, noun)} of ${reachable.length} fit this logger.`);
  }
  return kept.length < entries.length ? { ...value, [key]: kept } : value;
}

/**
 * Applies this logger's limits to a section from another model. Only what was within that model's own limits is
 * adapted here.
 */
export function withinLimits(section: Section, value: JsonObject, move: Move) {
  const placed = section === analogSection ? withBatteryLast(value, move) : value;
  return withRatesInReach(section, withListInReach(section, placed, move), move);
}
