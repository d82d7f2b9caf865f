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
  none: string;
}

export const LINKS: Record<LinkKind, LinkWords> = {
  ble: { name: 'Bluetooth LE', icon: BluetoothSearching, heading: 'Nearby · Bluetooth LE', none: 'Nothing found yet.' },
  classic: {
    name: 'Classic Bluetooth',
    icon: Bluetooth,
    heading: 'Paired · Classic Bluetooth',
    none: 'Pair the logger in the system’s Bluetooth settings first. Its PIN is 1234.',
  },
  wifi: { name: 'Wi-Fi', icon: Wifi, heading: 'Wi-Fi', none: 'Join the logger’s network, or give its address.' },
  serial: { name: 'USB', icon: Usb, heading: 'USB and serial ports', none: 'Plug the logger in, then choose it.' },
};
