import type { Model } from '../models.ts';
import { channel, type Settings } from '../settings/factory.ts';
import {
  applyInOrder,
  channelFields,
  clamped,
  decimal,
  group,
  int,
  mode,
  row,
  showChannel,
  word,
  type Fields,
} from '../settings/fields.ts';
import { intOf } from '../wire/tokens.ts';
import { RC, section, type Commands } from './command.ts';

type InputKind = 'analog' | 'imu' | 'timer' | 'gpio' | 'pwm';
type Input<K extends InputKind> = Settings[K][number];

/** What lies in memory past the last input. */
const GARBAGE = channel('\x01\xff\x80', '\x7f', 0, 2 ** 32);

function inputSection<K extends InputKind>(model: Model, kind: K, own: Fields<Input<K>>): Commands {
  const count = model.counts[kind];
  const fields = { ...channelFields(model), ...own };
  if (count === 0) return {};
  return section(
    kind,
    (body, { settings }) => {
      const inputs: Input<K>[] = settings[kind];
      if (body.text === 'null') return { ...inputs.map((input) => showChannel<Input<K>>(fields, input)) };
      const index = body.kind === 'plain' ? intOf(body) : 0;
      if (index < 0 || index > count) return RC.badParameter;
      return { [index]: showChannel<Input<K>>(fields, inputs[index] ?? { ...inputs[0], ...GARBAGE }) };
    },
    (body, logger) => {
      // Only the first input in a message is read.
      const key = body.kind === 'object' && body.size > 0 ? body.next : undefined;
      if (key?.next) {
        const input: Input<K> | undefined = logger.settings[kind][intOf(key)];
        if (!input) return RC.badParameter;
        applyInOrder<Input<K>>(fields, input, key.next);
      }
      logger.channelsChanged();
      return RC.accepted;
    },
  );
}

const alpha = decimal(3);
const factor = decimal(7);

export const inputCommands = (model: Model): Commands => ({
  ...inputSection(model, 'analog', {
    scalMod: mode(2, 0),
    scaling: factor,
    offset: factor,
    alpha,
    cal: factor,
    map: group({ raw: row(decimal(2)), scal: row(decimal(2)) }),
  }),
  ...inputSection(model, 'imu', {
    mode: mode(2, 1),
    chan: mode(5, 0),
    zeroVal: int((value) => (value << 16) >> 16),
    alpha,
  }),
  ...inputSection(model, 'timer', {
    st: int(() => 0),
    mode: mode(3, 1),
    alpha,
    ppr: decimal(6),
    speed: mode(2, 2),
    filter_period: int(),
    edge: word('falling', 'rising'),
  }),
  ...inputSection(model, 'gpio', { mode: mode(1, 0) }),
  ...inputSection(model, 'pwm', {
    outMode: mode(1, 1),
    logMode: mode(2, 2),
    stDutyCyc: clamped(1, 100),
    stPeriod: clamped(1, 2000),
  }),
});
