import type { Paddock } from './radios/paddock';
import { webSocketPipe } from './webSocketPipe';

/** The devices behind the bridge of `npm run dev`. */
export const bridgedPaddock: Paddock = {
  devices: () =>
    fetch('/dev/devices')
      .then((response) => response.json())
      .catch(() => []),
  open: (id, onBytes, onClosed) =>
    webSocketPipe.open(`/dev/link/${encodeURIComponent(id)}`, { onBytes, onClosed }, new AbortController().signal),
};
