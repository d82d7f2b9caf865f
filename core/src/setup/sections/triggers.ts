import { choice, grouped, isByte, isUint32, number, numbered, text, toggle, type Field } from '../fields.ts';
import { defineSection, type Section } from '../section.ts';

const SIDES = [
  { value: true, label: 'Above' },
  { value: false, label: 'Below' },
];

const condition = (key: string, verb: string) =>
  grouped(
    verb,
    choice({ path: [key, 'gt'], label: `${verb} when`, options: SIDES }),
    number({ path: [key, 'thresh'], label: `${verb} threshold`, help: "In the channel's units.", decimals: 2 }),
    number({
      path: [key, 'time'],
      label: `${verb} after`,
      help: '0 means never.',
      unit: 's',
      min: 0,
      isHoldable: isUint32,
    }),
  );

const defineTrigger = (section: Pick<Section, 'key' | 'title' | 'flag'>, ...more: Field[]) =>
  defineSection({
    ...section,
    parts: (value) => [
      {
        path: [],
        value,
        fields: [
          toggle({ path: ['en'], label: 'Start and stop automatically', isBoolean: true }),
          ...more,
          text({ path: ['channel'], label: 'Channel watched', maxBytes: 11, namesChannel: true }),
          ...condition('start', 'Start'),
          ...condition('stop', 'Stop'),
        ],
      },
    ],
  });

export const loggingSection = defineTrigger({ key: 'sdLogCtrlCfg', title: 'Logging', flag: 'sd' });

export const cameraSection = defineTrigger(
  { key: 'camCtrlCfg', title: 'Camera control', flag: 'camctl' },
  choice({
    path: ['makeModel'],
    label: 'GoPro model',
    help: "The logger must join the camera's Wi-Fi.",
    options: numbered('Hero 2 or 3', 'Hero 4 or 5'),
    isHoldable: isByte,
  }),
);
