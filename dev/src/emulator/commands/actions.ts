import { MAX_CHANNELS } from '../logger.ts';
import { imuCounts } from '../sensing/inputs.ts';
import { channel, factoryFlash } from '../settings/factory.ts';
import { applyInOrder, channelFields } from '../settings/fields.ts';
import { metaOf } from '../wire/print.ts';
import { floatOf, intOf, scan, scanInt, textOf, type Token } from '../wire/tokens.ts';
import { action, RC, type Command, type Commands } from './command.ts';

const ALERT_BYTES = 16;

function alertText(body: Token) {
  const message = scan(body, 'message', 'string');
  return message ? textOf(message).slice(0, ALERT_BYTES) : '';
}

/** Passes a message on to the other links. The sender gets an empty line. */
const relay =
  (messageOf: (body: Token) => object | undefined): Command =>
  (body, logger, port) => {
    const message = messageOf(body);
    if (!message) return RC.badParameter;
    if (scan(body, 'fwd')?.text !== 'false') logger.push(message, port);
    return '\r\n';
  };

export const alertCommands: Commands = {
  alertmessage: relay((body) => ({
    alertmessage: { message: alertText(body), id: scanInt(body, 'id') ?? 0, priority: scanInt(body, 'priority') ?? 0 },
  })),
  alertmsgReply: relay((body) => ({
    alertmsgReply: { message: alertText(body), priority: scanInt(body, 'priority') ?? 0 },
  })),
  alertmsgAck: relay((body) => scan(body, 'id') && { alertmsgAck: { id: scanInt(body, 'id') } }),
};

export const streamCommands: Commands = {
  getMeta: (_, logger) => ({ meta: metaOf(logger.channels) }),
  s: (body, logger) => logger.pollFrame(Boolean(scanInt(body, 'meta'))),
  setTelemetry(body, _, port) {
    const rateHz = scanInt(body, 'rate') ?? 0;
    if (port.link.alwaysStreams) return RC.notOnThisLink;
    if (rateHz === 0 && !port.isStreaming) return RC.unspecified;
    port.streamAt(rateHz);
    return RC.accepted;
  },
};

export const setVChan: Command = (body, logger) => {
  const value = scan(body, 'val');
  const sent = { ...applyInOrder(channelFields(logger.device.model), channel(), body), sr: 1 };
  if (!value || !sent.nm) return RC.badParameter;
  const known = logger.virtualChannels.find(({ nm }) => nm === sent.nm);
  if (known) known.value = floatOf(value);
  else if (logger.channels.length >= MAX_CHANNELS) return RC.failed;
  else {
    logger.virtualChannels.push({ ...sent, value: floatOf(value) });
    logger.debug(`[api] New virtual channel ${sent.nm}`);
    logger.channelsChanged();
  }
  return RC.accepted;
};

export const actionCommands: Commands = {
  log: action((body, logger) => logger.logging.turn(intOf(body) !== 0, logger.uptimeMs)),
  resetLapStats: action((_, logger) => logger.laps.resetSession(logger.uptimeMs)),
  calImu: action((_, { settings, senses }) => {
    for (const axis of settings.imu) axis.zeroVal = imuCounts(senses, axis.chan);
  }),
  flashCfg: action((_, { device, settings }) => {
    device.flash.settings = structuredClone(settings);
  }),

  txCan: (body) => (scan(body, 'id') && scan(body, 'bus') && scan(body, 'data', 'array') ? RC.accepted : RC.failed),
  rxCan(body, logger) {
    const [lowId, highId] = [scanInt(body, 'lowid'), scanInt(body, 'highid')];
    if (!lowId || !highId) return { rxCan: { msg: logger.bus.collect() } };
    logger.bus.capture({ bus: scanInt(body, 'bus') ?? 0, lowId, highId });
    return RC.accepted;
  },

  getLogfile: (_, logger) => ({ logfile: logger.takeDebugText() }),
  setLogfileLevel: (body) => (scan(body, 'level') ? RC.accepted : RC.badParameter),

  sysReset: (_, { device }) => void device.restart(),
  facReset(_, { device }) {
    device.flash = factoryFlash(device.model, device.serial);
    device.restart();
    return undefined;
  },
};
