import { NORDIC_UART } from '@rtd/core/links/gatt';

/** Stands in for `navigator.serial`, with real streams and the rule that a locked port cannot close. */
export function simulatedSerial(paddock, id) {
  let link;
  const port = {
    getInfo: () => ({ usbVendorId: 0x16d0, usbProductId: 0x07f1 }),
    async open() {
      if (port.readable) throw new DOMException('The port is already open.', 'InvalidStateError');
      let source;
      const readable = new ReadableStream({ start: (controller) => void (source = controller) });
      const unplug = () => source.error(new DOMException('The device has been lost.', 'NetworkError'));
      link = await paddock.open(id, (bytes) => source.desiredSize !== null && source.enqueue(bytes), unplug);
      Object.assign(port, { readable, writable: new WritableStream({ write: link.write }) });
    },
    async close() {
      if (port.readable.locked || port.writable.locked) throw new TypeError('Cannot cancel a locked stream');
      port.readable = port.writable = null;
      await link.close();
    },
  };
  return { getPorts: async () => [port], requestPort: async () => port };
}

/** Stands in for `navigator.bluetooth`, with a device that has the Nordic UART service and the smallest MTU. */
export function simulatedWebBluetooth(paddock, id, name) {
  let link;
  const service = { uuid: NORDIC_UART, getCharacteristics: async () => [fromLogger, toLogger] };
  const fromLogger = Object.assign(new EventTarget(), {
    service,
    uuid: NORDIC_UART.replace('0001', '0003'),
    properties: { notify: true },
    startNotifications: async () => fromLogger,
  });
  const toLogger = {
    service,
    uuid: NORDIC_UART.replace('0001', '0002'),
    properties: { write: true },
    writeValueWithResponse: async (piece) => (await link).write(piece.subarray(0, 20)),
  };
  function notify(bytes) {
    fromLogger.value = new DataView(Uint8Array.of(0, ...bytes).buffer, 1);
    fromLogger.dispatchEvent(new Event('characteristicvaluechanged'));
  }
  const device = Object.assign(new EventTarget(), { id, name });
  device.gatt = {
    device,
    connect: () => (link = paddock.open(id, notify, () => device.dispatchEvent(new Event('gattserverdisconnected')))),
    disconnect: () =>
      void link.then(
        ({ close }) => close(),
        () => {},
      ),
    getPrimaryServices: async () => [service],
  };
  return { requestDevice: async () => device };
}
