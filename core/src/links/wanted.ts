import type { Address } from './address.ts';

/** The kind of device that a caller looks for. Each link reads only its own part. */
export interface Wanted {
  /** Over either kind of Bluetooth. */
  isItsName?(name: string): boolean;
  ble?: WantedOverBle;
  wifi?: {
    /** Its port completes an address that names none. */
    usualAddress: Address;
    /** With this, the usual address is offered under this name while the phone is on the device's own network. */
    usualName?: string;
    beacon?: {
      port: number;
      read(datagram: Uint8Array, sender: string): { address: string; name: string } | undefined;
    };
  };
  serial?: {
    baudRate: number;
    /** Without this, any USB port may be the one. */
    usb?: { name: string; usbVendorId: number; usbProductId: number };
  };
}

export interface WantedOverBle {
  /** Whole UUIDs in lower case, the likeliest first. A phone tries the device's others too; a browser sees no others. */
  services: readonly string[];
  /** For a device that speaks only when spoken to. Without one, nothing is written until the link is open. */
  greeting?: Uint8Array;
  /** Makes a reader for one characteristic, which tells whether the bytes so far show that it is the device. */
  createRecogniser(): (bytes: Uint8Array) => boolean;
}
