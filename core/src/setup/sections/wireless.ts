import { isEqual } from 'es-toolkit';
import { asSwitch, choice, grouped, number, numbered, text, toggle, type Field } from '../fields.ts';
import { objectIn } from '../json.ts';
import { defineSection, RESETS_LAP_COUNT } from '../section.ts';

const KEPT_IF_BLANK = { help: 'The logger never tells it. Blank keeps it.', isWriteOnly: true, needsRestart: true };

const bluetoothFields = grouped(
  'Bluetooth',
  toggle({ path: ['btEn'], label: 'Bluetooth', needsRestart: true }),
  text({ path: ['name'], label: 'New Bluetooth name', maxBytes: 20, ...KEPT_IF_BLANK }),
  text({
    path: ['pass'],
    label: 'New PIN',
    maxBytes: 4,
    pattern: [/^(\d{4})?$/, 'must be 4 digits'],
    isSecret: true,
    ...KEPT_IF_BLANK,
  }),
);

const cellularFields = grouped(
  'Cellular',
  toggle({ path: ['cellEn'], label: 'Cellular module', needsRestart: true }),
  text({ path: ['apnHost'], label: 'APN', maxBytes: 30 }),
  text({ path: ['apnUser'], label: 'APN user', maxBytes: 30 }),
  text({ path: ['apnPass'], label: 'APN password', maxBytes: 30, isSecret: true }),
);

const streamingFields = grouped(
  "Streaming by the logger's own modem",
  choice({ path: ['bgStream'], label: 'Stream', options: numbered('While logging', 'Always'), meant: asSwitch(0, 1) }),
  text({ path: ['deviceId'], label: 'Streaming key', maxBytes: 35, isSecret: true }),
  text({ path: ['host'], label: 'Streaming server', maxBytes: 95 }),
);

const wifiStreamingFields = grouped(
  "Streaming by the logger's own Wi-Fi",
  toggle({ path: ['en'], label: 'Stream over Wi-Fi', help: 'The logger must join a network that has internet.' }),
);

const LINKS: [key: string, flag: string, Field[]][] = [
  ['btCfg', 'bt', bluetoothFields],
  ['cellCfg', 'cell', cellularFields],
  ['telCfg', 'telemstream', streamingFields],
  ['wifiTelCfg', 'wifi', wifiStreamingFields],
];

export const connectionsSection = defineSection({
  key: 'connCfg',
  title: 'Wireless and streaming',
  effects: [RESETS_LAP_COUNT],
  parts: (value, { flags }) =>
    LINKS.map(([key, flag, fields]) => ({
      path: [key],
      value: objectIn(value[key]),
      fields: fields.map((field) => ({ ...field, isMoot: !flags.includes(flag) })),
    })),
  messages: (wanted, held) =>
    Object.entries(wanted).flatMap(([key, part]) => (isEqual(part, held[key]) ? [] : [{ [key]: part }])),
  warnings(wanted, held) {
    const { btEn, name, pass } = objectIn(wanted.btCfg);
    return [
      btEn === 0 &&
        objectIn(held.btCfg).btEn === 1 && {
          title: 'Bluetooth goes off at the next start.',
          detail: 'You will need Wi-Fi or USB to reach the logger.',
        },
      Boolean(name || pass) && {
        title: 'Phones must pair again.',
        detail: 'The name and PIN change at the next start with no phone connected. They cannot be read back.',
      },
    ];
  },
});

const SHORTEST_WPA_PASSWORD = 8;
const SECURITY = ['none', 'wep', 'wpa', 'wpa2', 'wpa/wpa2'].map((value) => ({
  value,
  label: value === 'none' ? 'Open' : value.toUpperCase(),
}));

const wifiFields = [
  toggle({ path: ['active'], label: 'Wi-Fi', isBoolean: true }),
  ...grouped(
    "The logger's own hotspot",
    toggle({ path: ['ap', 'active'], label: 'Hotspot', isBoolean: true }),
    text({ path: ['ap', 'ssid'], label: 'Hotspot name', maxBytes: 23 }),
    text({ path: ['ap', 'password'], label: 'Hotspot password', maxBytes: 23, isSecret: true }),
    choice({ path: ['ap', 'encryption'], label: 'Security', options: SECURITY }),
    number({ path: ['ap', 'channel'], label: 'Radio channel', min: 1, max: 11 }),
  ),
  ...grouped(
    'Another network',
    toggle({ path: ['client', 'active'], label: 'Join a network', isBoolean: true }),
    text({ path: ['client', 'ssid'], label: 'Network name', maxBytes: 23 }),
    text({ path: ['client', 'password'], label: 'Network password', maxBytes: 23, isSecret: true }),
  ),
].map((field) => ({ ...field, needsRestart: true }));

export const wifiSection = defineSection({
  key: 'wifiCfg',
  title: 'Wi-Fi',
  flag: 'wifi',
  parts: (value) => [{ path: [], value, fields: wifiFields }],
  // Applied at once, the change could cut this link before the settings were saved.
  messages: (wanted) => [{ active: wanted.active, apply: false, ...wanted }],
  warnings(wanted, held) {
    const { active, encryption, password } = objectIn(wanted.ap);
    return [
      held.active === true &&
        (wanted.active === false || !isEqual(wanted.ap, held.ap)) && {
          title: wanted.active ? 'The hotspot changes at the next start.' : 'Wi-Fi goes off at the next start.',
          detail: 'A phone that uses it now will not find the logger as before.',
        },
      active === true &&
        JSON.stringify(encryption)?.includes('wpa') &&
        typeof password === 'string' &&
        password.length < SHORTEST_WPA_PASSWORD && {
          title: `WPA needs a password of at least ${SHORTEST_WPA_PASSWORD} characters.`,
          detail: 'With this one the hotspot may not start.',
        },
    ];
  },
});
