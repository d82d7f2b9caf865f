import { mapValues, range } from 'es-toolkit';
import type { Capabilities } from '../../logger/identity.ts';
import { sameFactor } from '../can/factors.ts';
import {
  BLANK_MAPPING,
  CONVERSIONS,
  FORMULA_DECIMALS,
  FRAME_BITS,
  HIGHEST_ID,
  HIGHEST_SUB_ID,
  LONGEST_FIELD_BITS,
  RAW_TYPE,
  signalOf,
  withConversion,
} from '../can/mapping.ts';
import { BLANK_PID } from '../can/pids.ts';
import {
  choice,
  grouped,
  isByte,
  isInt32,
  isUint32,
  number,
  numbered,
  toggle,
  unless,
  unsigned,
  wholeFrom,
  type Field,
} from '../fields.ts';
import { objectsIn, objectIn, valueAt, withValue, type Json, type JsonObject } from '../json.ts';
import type { EntryIds } from '../lists.ts';
import { defineSection, RESETS_LAP_COUNT, type LoggerConfig, type Section } from '../section.ts';
import { channelFields, nameOf, withRoundedRange } from './channel.ts';

const BIT_RATES = [100, 125, 250, 500, 1000].map((kbit) => ({ value: kbit * 1000, label: `${kbit} kbit/s` }));
const busName = (bus: number) => `CAN ${bus + 1}`;

export const busChoices = ({ channels }: Capabilities) => numbered(...range(channels.can).map(busName));

/** The CAN mappings and OBD-II entries that are being logged. */
export const activeMappings = (config: LoggerConfig) =>
  [obd2Section, mappingSection].flatMap((section) => {
    const { key } = section.list!;
    const entries = config[section.key]?.en ? objectsIn(config[section.key][key]) : [];
    return entries.map((entry, index) => ({ section, path: [key, index], entry })).filter(({ entry }) => entry.sr);
  });

export const busSection = defineSection({
  key: 'canCfg',
  title: 'CAN bus',
  flag: 'can',
  parts: (value, { channels }) => [
    {
      path: [],
      value,
      fields: [
        toggle({ path: ['en'], label: 'CAN', isMoot: true }),
        ...range(channels.can).flatMap((bus) =>
          grouped(
            busName(bus),
            choice({ path: ['baud', bus], label: `${busName(bus)} bit rate`, options: BIT_RATES, isHoldable: isInt32 }),
            toggle({
              path: ['term', bus],
              label: `${busName(bus)} termination`,
              help: 'On only where the logger is at one end of the bus.',
            }),
          ),
        ),
      ],
    },
  ],
  warnings: (wanted, held, { capabilities, config }) =>
    range(capabilities.channels.can).map((bus) => {
      const names = activeMappings(config).flatMap(({ entry }) => (entry.bus === bus ? [nameOf(entry)] : []));
      if (names.length === 0 || valueAt(wanted, ['baud', bus]) === valueAt(held, ['baud', bus])) return false;
      return names.length === 1
        ? { title: `${names[0]} uses ${busName(bus)}.`, detail: 'It goes silent if the car runs at another rate.' }
        : {
            title: `${names.length} channels use ${busName(bus)}, including ${names[0]}.`,
            detail: 'They go silent if the car runs at another rate.',
          };
    }),
});

const eitherOf = (no: string, yes: string) => [
  { value: false, label: no },
  { value: true, label: yes },
];

const idField = number({ path: ['id'], label: 'CAN ID', isHex: true, min: 0, max: HIGHEST_ID, isHoldable: isUint32 });

const frameFields = (capabilities: Capabilities, idHelp: string) =>
  grouped(
    'Frame',
    { ...idField, help: idHelp },
    number({ path: ['idMask'], label: 'ID mask', help: '0 is none.', isHex: true, min: 0, max: 0xffffffff }),
    number({
      path: ['subId'],
      label: 'Required first byte',
      help: '−1 is any.',
      min: -1,
      max: HIGHEST_SUB_ID,
      isHoldable: wholeFrom(-128, HIGHEST_SUB_ID),
    }),
    choice({ path: ['bus'], label: 'Bus', options: busChoices(capabilities) }),
  );

function positionFields({ bm, offset, len, type }: JsonObject) {
  const [unit, bitsEach] = bm ? ['bits', 1] : ['bytes', 8];
  const longest = LONGEST_FIELD_BITS / bitsEach;
  const [fromBit, bits] = [offset, len].map((count) => (typeof count === 'number' ? count * bitsEach : 0));
  return grouped(
    'Position',
    choice({ path: ['bm'], label: 'Counted in', options: eitherOf('Bytes', 'Bits') }),
    choice({ path: ['bigEndian'], label: 'Byte order', options: eitherOf('Little-endian', 'Big-endian') }),
    number({ path: ['offset'], label: 'Offset', unit, min: 0, max: FRAME_BITS / bitsEach - 1 }),
    unless(
      number({ path: ['len'], label: 'Length', unit, min: 1, max: longest, isHoldable: wholeFrom(0, longest) }),
      fromBit < FRAME_BITS &&
        fromBit + bits > FRAME_BITS &&
        `must be at most ${(FRAME_BITS - fromBit) / bitsEach} at this offset, to end inside the frame's ${FRAME_BITS} bits`,
      fromBit,
    ),
    unless(
      choice({
        path: ['type'],
        label: 'Read as',
        options: numbered('Unsigned', 'Signed', 'Float', 'Sign and magnitude'),
        isHoldable: (held) => held === RAW_TYPE.float,
      }),
      type === RAW_TYPE.float && bits !== 32 && 'can be Float only for a field of 32 bits',
      bits,
    ),
  );
}

const factor = (key: string, label: string) => ({
  ...number({ path: [key], label, decimals: FORMULA_DECIMALS }),
  same: sameFactor,
});

const formulaFields = ({ mult }: JsonObject) =>
  grouped(
    'Formula',
    unless(factor('mult', 'Multiplier'), mult === 0 && 'must not be 0'),
    factor('div', 'Divider'),
    number({ path: ['add'], label: 'Then add', decimals: FORMULA_DECIMALS }),
    choice({
      path: ['filtId'],
      label: 'Convert',
      options: numbered(...CONVERSIONS.map(({ label }) => label)),
      isHoldable: isByte,
    }),
  );

interface MappingList extends Pick<Section, 'key' | 'title' | 'flag'> {
  list: Omit<NonNullable<Section['list']>, 'idsOf'>;
  switchLabel: string;
  origin(entry: JsonObject): string;
  sourceFields(entry: JsonObject, capabilities: Capabilities): Field[];
}

const idsOf = (entry: JsonObject): EntryIds => [nameOf(entry), signalOf(entry)];

const WIDE_KEYS = ['id', 'idMask', 'pid'];
/** A larger number would be cut to 0x7FFFFFFF by a 32-bit processor. */
const signed = (value: Json) => (isUint32(value) ? Number(value) | 0 : value);

function withWideNumbers(entry: JsonObject, spell: (value: Json) => Json): JsonObject {
  if (WIDE_KEYS.every((key) => Object.is(spell(entry[key]), entry[key]))) return entry;
  return mapValues(entry, (value, key) => (WIDE_KEYS.includes(String(key)) ? spell(value) : value));
}

function defineMappingList({ switchLabel, origin, sourceFields, ...section }: MappingList): Section {
  const { key } = section.list;

  // One keystroke leaves the other 99 entries as they were. An entry belongs to one logger, so it is key enough.
  const described = new WeakMap<JsonObject, Field[]>();
  function fieldsOf(entry: JsonObject, capabilities: Capabilities) {
    const fields = described.get(entry) ?? [
      ...channelFields(entry, capabilities),
      ...sourceFields(entry, capabilities),
      ...positionFields(entry),
      ...formulaFields(entry),
    ];
    described.set(entry, fields);
    return fields;
  }

  return defineSection({
    ...section,
    list: { ...section.list, idsOf },
    effects: [
      RESETS_LAP_COUNT,
      { title: 'CAN and OBD-II values stall for about 2 s.', detail: 'They then restart from 0.' },
    ],
    settle: (value) => ({
      ...value,
      [key]: objectsIn(value[key]).map((entry) => withWideNumbers(withRoundedRange(entry), unsigned)),
    }),
    warnings: (wanted, _, { capabilities, config }) =>
      range(capabilities.channels.can).map(
        (bus) =>
          valueAt(config, [busSection.key, 'baud', bus]) === 0 &&
          activeMappings({ [section.key]: wanted }).some(({ entry }) => entry.bus === bus) && {
            title: `${busName(bus)} has no bit rate.`,
            detail: 'It runs at 100 kbit/s until one is set on the CAN bus page.',
          },
      ),
    edit(value, path, to) {
      if (path[2] !== 'filtId') return withValue(value, path, to);
      const entryPath = path.slice(0, 2);
      return withValue(value, entryPath, withConversion(objectIn(valueAt(value, entryPath)), Number(to)));
    },
    parts: (value, capabilities) => [
      { path: [], value, fields: [toggle({ path: ['en'], label: switchLabel })] },
      ...objectsIn(value[key]).map((entry, index) => ({
        path: [key, index],
        value: entry,
        title: nameOf(entry),
        ids: idsOf(entry),
        origin: origin(entry),
        fields: fieldsOf(entry, capabilities),
      })),
    ],
    // Writing an entry damages the name of the next, so the list always goes whole.
    messages({ [key]: list, ...rest }) {
      const entries = objectsIn(list).map((entry) => withWideNumbers(entry, signed));
      return range(Math.max(entries.length, 1)).map((index) => ({
        ...rest,
        index,
        [key]: entries.slice(index, index + 1),
        ...(index >= entries.length - 1 && { last: true }),
      }));
    },
  });
}

export const mappingSection = defineMappingList({
  key: 'canChanCfg',
  title: 'CAN mappings',
  flag: 'can',
  list: { key: 'chans', noun: 'mapping', capacity: ({ channels }) => channels.canChan, blank: BLANK_MAPPING },
  switchLabel: 'Read CAN mappings',
  origin: ({ bus, id }) => `${typeof bus === 'number' ? busName(bus) : 'CAN'} ${idField.show(id)}`,
  sourceFields: (_, capabilities) => frameFields(capabilities, 'Decimal, or hex after 0x. 0 matches every frame.'),
});

/** PodiumConnect has OBD-II, but does not say for how many. */
const USUAL_PIDS = 20;

const pidField = (mode: unknown) =>
  number({
    path: ['pid'],
    label: 'PID',
    isHex: true,
    min: 0,
    max: mode === 1 ? 0xff : 0xffffffff,
    isHoldable: isUint32,
  });

export const obd2Section = defineMappingList({
  key: 'obd2Cfg',
  title: 'OBD-II',
  flag: 'obd2',
  list: { key: 'pids', noun: 'PID', capacity: ({ channels }) => channels.obd2 || USUAL_PIDS, blank: BLANK_PID },
  switchLabel: 'Ask the car over OBD-II',
  origin: ({ pid, mode }) => `PID ${pidField(mode).show(pid)}`,
  sourceFields: ({ mode }, capabilities) => [
    ...grouped(
      'Request',
      number({
        path: ['mode'],
        label: 'Service',
        help: "0x1, or 0x22 for a maker's own.",
        isHex: true,
        min: 0,
        max: 0xff,
      }),
      pidField(mode),
      toggle({ path: ['pass'], label: 'Listen only', help: 'Where another device does the asking.', isBoolean: true }),
    ),
    ...frameFields(capabilities, 'Of the answer: 0x7E8, or 0x18DAF110 on 29-bit cars.'),
  ],
});
