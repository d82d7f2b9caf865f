import { mapValues, omit } from 'es-toolkit';
import type { Logger } from '../logger.ts';
import { GPS_LIMIT_HZ, type Model } from '../models.ts';
import { type ChannelSettings, type Settings } from '../settings/factory.ts';
import {
  applyByScanning,
  applyInOrder,
  bool,
  byte,
  channelFields,
  decimal,
  group,
  int,
  rate,
  row,
  show,
  showChannel,
  text,
  unsigned,
  word,
  zeroOrOne,
  type Field,
  type Fields,
} from '../settings/fields.ts';
import { scan, scanInt } from '../wire/tokens.ts';
import { action, RC, section, type Commands } from './command.ts';
import { trackField } from './tracks.ts';

/** A section that is read and written in one message. */
function whole<K extends keyof Settings>(name: K, fields: Fields<Settings[K]>, afterWrite?: (logger: Logger) => void) {
  return section(
    name,
    (_, { settings }) => show(fields, settings[name]),
    action((body, logger) => {
      applyByScanning(fields, logger.settings[name], body);
      afterWrite?.(logger);
    }),
  );
}

const channelGroup = <T extends ChannelSettings>(fields: Fields<T>): Field<T> => ({
  ...group(fields, applyInOrder),
  show: (entry) => showChannel(fields, entry),
});

function gpsSection(): Commands {
  const allOff = { pos: 0, speed: 0, alt: 0, sats: 0, qual: 0, dop: 0 };
  const fields: Fields<Settings['gps']> = {
    sr: rate(GPS_LIMIT_HZ),
    ...mapValues(allOff, () => zeroOrOne),
    units: group({ alt: word('ft', 'm'), speed: word('mph', 'kph') }),
  };
  return {
    ...whole('gps', fields),
    // The firmware keeps only a rate for each channel: no rate means no channels, and the other way round.
    setGpsCfg: action((body, logger) => {
      const { units } = logger.settings.gps;
      const off = { sr: 0, ...allOff, units };
      const sent = applyByScanning(fields, { ...off }, body);
      const anyOn = Object.values(omit(sent, ['sr', 'units'])).includes(1);
      logger.settings.gps = sent.sr > 0 && anyOn ? sent : off;
      logger.channelsChanged();
    }),
  };
}

function lapSection(model: Model) {
  const entry = channelGroup(channelFields(model));
  const fields: Fields<Settings['lap']> = {
    ...{ lapCount: entry, lapTime: entry, predTime: entry, sector: entry, sectorTime: entry },
    ...{ elapsedTime: entry, currentLap: entry, dist: entry, sessionTime: entry },
    ...(model.newerSettings.includes('bestLap') && { bestLap: entry, lapDelta: entry }),
  };
  return whole('lap', fields, (logger) => {
    const linked = Object.values(omit(logger.settings.lap, ['predTime', 'bestLap', 'lapDelta']));
    const highestHz = Math.max(...linked.map(({ sr }) => sr));
    for (const channel of linked) channel.sr = highestHz;
    logger.settings.lap.dist.prec = 4;
    logger.channelsChanged();
  });
}

const ENCRYPTIONS = ['none', 'wep', 'wpa', 'wpa2', 'wpa/wpa2'];

function wifiSection(): Commands {
  const network = { active: bool, ssid: text(23, 'password'), password: text(23) };
  const fields: Fields<Settings['wifi']> = {
    active: bool,
    client: group(network),
    ap: group({ ...network, channel: int(), encryption: word('none', ...ENCRYPTIONS) }),
  };
  return {
    ...whole('wifi', fields),
    setWifiCfg(body, { settings: { wifi } }) {
      // What comes before the access point is stored even if that is then refused.
      applyByScanning(omit(fields, ['ap']), wifi, body);
      const ap = scan(body, 'ap', 'object');
      if (!ap) return RC.accepted;
      const channel = scanInt(ap, 'channel') ?? wifi.ap.channel;
      const encryption = scan(ap, 'encryption', 'string')?.text ?? '';
      if (channel < 1 || channel > 11 || !ENCRYPTIONS.includes(encryption)) return RC.badParameter;
      applyByScanning({ ap: fields.ap }, wifi, body);
      return RC.accepted;
    },
  };
}

const neverShown: Field<string> = { kind: 'string', read: () => '' };
const threshold = group({ thresh: decimal(2), gt: bool, time: unsigned });
const trigger = { channel: text(11), start: threshold, stop: threshold };

function connectionSection({ newerSettings }: Model) {
  const isNewer = newerSettings.includes('wifiStreaming');
  const cell = { cellEn: byte, apnHost: text(30, 'apnUser'), apnUser: text(30, 'apnPass'), apnPass: text(30) };
  const fields: Fields<Settings['conn']> = {
    btCfg: group({ btEn: byte, name: neverShown, pass: neverShown }),
    cellCfg: group({ ...cell, ...(isNewer && { profile: text(7) }) }),
    telCfg: group({ bgStream: zeroOrOne, deviceId: text(35, 'host'), host: text(95) }),
    ...(isNewer && { wifiTelCfg: group({ en: zeroOrOne }) }),
  };
  return whole('conn', fields, (logger) => logger.channelsChanged());
}

/** Its entries have never been seen, so it stays empty. */
const unknownList = row(int());

export function sectionCommands(model: Model): Commands {
  const has = (flag: string) => model.flags.includes(flag);
  const tpms = { pressEn: zeroOrOne, pressUnits: byte, tempEn: zeroOrOne, tempUnits: byte, sensors: unknownList };
  return {
    ...(has('gps') && gpsSection()),
    ...lapSection(model),
    ...whole('track', { rad: decimal(5, 0.00001, 0.001), autoDetect: byte, track: trackField }, (logger) => {
      logger.laps.forgetTrack();
      logger.channelsChanged();
    }),
    ...whole('can', { en: byte, baud: row(int()), ...(has('can_term') && { term: row(zeroOrOne) }) }),
    ...connectionSection(model),
    ...wifiSection(),
    ...whole('sdLogCtrl', { en: bool, ...trigger }),
    ...(has('camctl') && whole('camCtrl', { en: bool, makeModel: byte, ...trigger })),
    ...(model.newerSettings.includes('tpms') && whole('tpms', tpms, (logger) => logger.channelsChanged())),
    ...(model.newerSettings.includes('driverId') &&
      whole('driverId', { en: zeroOrOne, hrEn: zeroOrOne, drivers: unknownList })),
  };
}
