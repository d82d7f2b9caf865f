import { act, fireEvent, screen } from '@testing-library/react-native';
import { settle } from '../layout/inspect';
import { renderApp, wait } from '../renderApp';

/** Long enough for what was asked of the database or the logger to be drawn. */
export async function pause(ms = 100) {
  await wait(ms);
  await settle();
  await wait(50);
}

/** Of several with that name, the last: the one in the uppermost sheet. */
export async function tap(name, role = 'button') {
  await fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await pause();
}

export async function type(label, text) {
  const field = () => screen.getAllByLabelText(label).at(-1);
  await fireEvent.changeText(field(), text);
  await fireEvent(field(), 'submitEditing');
  await wait(50);
}

/** Opens a sheet, looks at it and closes it. */
export async function peek(look, scene, button, role) {
  await tap(button, role);
  await look(scene);
  await tap('Close');
}

export function fileOf(name, content, isReadable) {
  const bytes = new Uint8Array(Buffer.from(content));
  async function* read() {
    await isReadable;
    yield bytes;
  }
  return { name, sizeBytes: bytes.length, read, readAt: async (at, length) => bytes.subarray(at, at + length) };
}

/** The app past its wizard and connected. `offer` gives the files that the picker will next come back with. */
export async function startApp({ car, services: change } = {}) {
  let offered = [];
  const files = { pick: async () => offered, pickFolder: async () => offered, save: async () => {} };
  const app = await renderApp((services) => ({ ...services, files, ...change?.(services) }), car);
  const driveOff = app.emulator.override('Speed', 0);
  for (const step of [/Pro MK3/, 'Next', 'Later', 'Open the dashboard']) await tap(step);
  await pause(4000);
  const then =
    (go) =>
    async (...to) => {
      await act(() => go(...to));
      await pause(300);
    };
  return {
    ...app,
    driveOff,
    offer: (...picked) => (offered = picked),
    open: then(app.router.openScreen),
    openTab: then(app.router.openTab),
    back: then(app.router.goBack),
  };
}

export const LONG_MESSAGE = 'Full course yellow, debris at turn nine. Can you stretch the fuel two more laps?';

/** Shows a message from the pit for as long as `during` takes. */
export async function withMessage({ message }, text, during) {
  await act(() => message.receive({ source: 'wall', text, expiresInMs: 60_000, onDisplayed() {}, onAnswer() {} }));
  await during();
  await act(() => message.answer(message.state.get().id, 'OK'));
}
