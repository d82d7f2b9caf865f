import { IMPERFECT_LAPS, ovalLog } from '@rtd/core/analysis/testing/ovalLog';
import { fireEvent, screen } from '@testing-library/react-native';
import { press, renderApp, wait } from '../testing/renderApp';

afterEach(() => jest.clearAllTimers());

test('a log is imported and debriefed, and its costliest corner opens in the traces and plays', async () => {
  const bytes = new TextEncoder().encode(ovalLog(IMPERFECT_LAPS));
  async function* read() {
    yield bytes;
  }
  const files = {
    pick: async () => [
      {
        name: 'oval.log',
        sizeBytes: bytes.length,
        read,
        readAt: async (at, length) => bytes.subarray(at, at + length),
      },
    ],
  };
  const { cockpit, emulator } = await renderApp((services) => ({ ...services, files }));
  // A moving car would hide the tabs.
  emulator.override('Speed', 0);
  for (const name of [/Pro MK3/, 'Next', 'Later', 'Open the dashboard']) await press(name);
  await press(/Analysis/, 'tab');
  await press('Import');
  await wait(2000);
  await press('Open session');
  await wait(500);
  await press(/^Turn [AB].*slower at the apex/);
  await wait(500);

  const layout = { width: 366, height: 300 };
  for (const view of screen.container.queryAll(({ props }) => props.onLayout)) {
    await fireEvent(view, 'layout', { nativeEvent: { layout }, persist() {} });
  }
  // In km/h: 18 m/s against 20.
  expect(screen.getByLabelText('Speed at the cursor')).toHaveTextContent('64.8072.00');
  const before = screen.getByLabelText('Cursor').props.style;
  await press('Play');
  await wait(500);
  expect(screen.getByLabelText('Cursor').props.style).not.toEqual(before);

  for (const sheet of ['Engine', 'Chassis', 'Video']) {
    await press(/^Sheet: /);
    await press(sheet, 'radio');
  }
  await wait(100);
  expect(screen.getByText('No video')).toBeOnTheScreen();
  expect(cockpit.faults.recent.get()).toEqual([]);
});
