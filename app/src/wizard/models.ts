import type { LinkKind } from '@rtd/core/links/transport';

export interface Model {
  name: string;
  detail: string;
  /** The best first. */
  links: LinkKind[];
}

const WITH_BLUETOOTH: Omit<Model, 'name'> = {
  detail: 'Classic Bluetooth, Wi-Fi or USB',
  links: ['classic', 'wifi', 'serial'],
};

/** The choice picks only the link and its instructions. What a logger can do is read from the logger. */
export const MODELS: Model[] = [
  { name: 'RaceCapture/Pro MK3', ...WITH_BLUETOOTH },
  { name: 'RaceCapture/Pro MK2', ...WITH_BLUETOOTH },
  { name: 'RaceCapture/Track MK2', ...WITH_BLUETOOTH },
  { name: 'RaceCapture/Track', detail: 'Wi-Fi or USB', links: ['wifi', 'serial'] },
  { name: 'PodiumConnect', detail: 'Wi-Fi or USB', links: ['wifi', 'serial'] },
  { name: 'Newer model (BLE)', detail: 'Bluetooth LE, Wi-Fi or USB', links: ['ble', 'wifi', 'serial'] },
];

const POWER_ON = 'Switch the logger on.';

export const PAIRING: Record<LinkKind, string[]> = {
  classic: [
    POWER_ON,
    'In this device’s system settings, open Bluetooth and pair with RaceCapture. The PIN is 1234.',
    'Come back here. The app finds the logger by itself.',
  ],
  ble: [
    POWER_ON,
    'Turn Bluetooth on in this device’s system settings. There is no need to pair first: accept if you are asked to.',
    'Keep the two close together.',
  ],
  wifi: [
    POWER_ON,
    'In this device’s system settings, join the Wi-Fi network that begins with RaceCapture or PodiumConnect.',
    'If you are told that it has no internet, choose to stay connected.',
    'Come back here. If the logger is not found, tap Connect.',
  ],
  serial: [POWER_ON, 'Plug it in by USB, and close any other program that uses it.', 'Choose it below.'],
};
