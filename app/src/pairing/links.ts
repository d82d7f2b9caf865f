import type { LinkKind } from '@rtd/core/links/transport';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import Usb from 'lucide-react-native/icons/usb';
import Wifi from 'lucide-react-native/icons/wifi';
import type { Glyph } from '../ui/Icon';

interface LinkWords {
  name: string;
  icon: Glyph;
  /** Heads the list of its devices. */
  heading: string;
  /** While that list is empty. */
  none(noun: string): string;
}

export const LINKS: Record<LinkKind, LinkWords> = {
  ble: {
    name: 'Bluetooth LE',
    icon: BluetoothSearching,
    heading: 'Nearby · Bluetooth LE',
    none: () => 'Nothing found yet.',
  },
  classic: {
    name: 'Classic Bluetooth',
    icon: Bluetooth,
    heading: 'Paired · Classic Bluetooth',
    none: (noun) =>
      `Pair the ${noun} in the system’s Bluetooth settings first. Its PIN is ${noun === 'logger' ? '1234' : 'usually 1234 or 0000'}.`,
  },
  wifi: {
    name: 'Wi-Fi',
    icon: Wifi,
    heading: 'Wi-Fi',
    none: (noun) => `Join the ${noun}’s network, and give its address.`,
  },
  serial: {
    name: 'USB',
    icon: Usb,
    heading: 'USB and serial ports',
    none: (noun) => `Plug the ${noun} in, then choose it.`,
  },
};
