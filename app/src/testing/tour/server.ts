import { act, screen } from '@testing-library/react-native';
import { wait } from '../renderApp';
import { pause } from './steps';

const { outside } = globalThis;
const MOST_TRIES = 2000;
const requests = new Set();
let stalled;

/** Real, and so off the test's clock. */
export const network = () => ({
  openSocket: (url) => {
    const socket = new outside.WebSocket(url);
    const send = socket.send.bind(socket);
    return Object.assign(socket, { send: (data) => (stalled ? stalled.push(() => send(data)) : send(data)) });
  },
  fetch(url, { method, headers, body }) {
    const request = outside.fetch(url, { method, headers, body });
    requests.add(request);
    return request.finally(() => requests.delete(request));
  },
});

export async function whileStalled(during) {
  const waiting = (stalled = []);
  await during().finally(() => (stalled = undefined));
  for (const send of waiting) send();
}

/** Lets both clocks run until the server's answer has come. */
export async function untilShown(text) {
  for (let tries = 0; screen.queryAllByText(text).length === 0; tries++) {
    if (tries > MOST_TRIES) throw new Error(`${text} never came from the server.`);
    await act(() => Promise.allSettled([...requests, outside.sleep(20)]));
    await wait(100);
  }
  await pause();
}
