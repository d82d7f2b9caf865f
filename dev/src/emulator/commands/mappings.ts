import type { Model } from '../models.ts';
import type { Mapping, Pid, Settings, SlotList } from '../settings/factory.ts';
import {
  applyByScanning,
  applyInOrder,
  bool,
  byte,
  channelFields,
  decimal,
  int,
  mode,
  showChannel,
  unsigned,
  type Fields,
} from '../settings/fields.ts';
import { childrenOf, scan, scanInt } from '../wire/tokens.ts';
import { RC, section, type Commands } from './command.ts';

const ENTRIES_PER_MESSAGE = 4;

const mappingFields = (model: Model): Fields<Mapping> => ({
  bm: bool,
  bus: int((bus) => Math.min(bus & 0xff, model.counts.can - 1)),
  id: unsigned,
  subId: int((value) => (value << 24) >> 24),
  idMask: int(),
  bigEndian: bool,
  offset: byte,
  len: byte,
  mult: decimal(5),
  div: decimal(5),
  add: decimal(5),
  type: mode(3, 0),
  filtId: byte,
});

interface ListKind<T> {
  name: string;
  entriesKey: string;
  listIn(settings: Settings): SlotList<T>;
  fields: Fields<T>;
  /** `subId` is one byte but is stored as four. The other three land on whatever follows the mapping. */
  spill(bytes: number[], entry: T, next: T | undefined): void;
}

function listSection<T extends Mapping>(model: Model, { name, entriesKey, listIn, fields, spill }: ListKind<T>) {
  const channel = channelFields(model) as Fields<T>;
  return section(
    name,
    (_, { settings }) => {
      const { en, length, slots } = listIn(settings);
      return { en, [entriesKey]: slots.slice(0, length).map((entry) => showChannel({ ...channel, ...fields }, entry)) };
    },
    (body, logger) => {
      const list = listIn(logger.settings);
      const first = scanInt(body, 'index') ?? 0;
      const sent = childrenOf(scan(body, entriesKey, 'array'));
      const end = first + sent.length;
      const fits = first >= 0 && first <= list.length && Math.max(end, first + 1) <= list.slots.length;
      if (!fits || sent.length > ENTRIES_PER_MESSAGE) return RC.badParameter;

      sent.forEach((token, index) => {
        const entry = applyByScanning(fields, applyInOrder(channel, list.slots[first + index], token), token);
        const subId = scanInt(token, 'subId');
        if (subId !== undefined) {
          const bytes = [8, 16, 24].map((shift) => (subId >> shift) & 0xff);
          spill(bytes, entry, list.slots[first + index + 1]);
          // Fields that were sent are stored after the spill, and so undo it.
          applyByScanning(fields, entry, token);
        }
        entry.offset = Math.min(entry.offset, entry.bm ? 63 : 7);
        entry.len = Math.min(entry.len, entry.bm ? 32 : 4);
      });
      list.length = scan(body, 'last')?.text === 'true' ? end : Math.max(list.length, end);
      list.en = (scanInt(body, 'en') ?? list.en) & 0xff;
      logger.bus.mappingsChanged(logger.uptimeMs);
      logger.channelsChanged();
      return RC.accepted;
    },
  );
}

export const mappingCommands = (model: Model): Commands => ({
  ...listSection<Mapping>(model, {
    name: 'canChan',
    entriesKey: 'chans',
    listIn: (settings) => settings.canChan,
    fields: mappingFields(model),
    spill(bytes, _, next) {
      if (next) [next.nm] = (String.fromCharCode(...bytes) + next.nm.slice(bytes.length)).split('\0');
    },
  }),
  ...listSection<Pid>(model, {
    name: 'obd2',
    entriesKey: 'pids',
    listIn: (settings) => settings.obd2,
    fields: { ...mappingFields(model), pid: unsigned, mode: byte, pass: bool },
    spill(bytes, entry) {
      entry.mode = bytes[0];
      entry.pass = bytes[1] !== 0;
    },
  }),
});
