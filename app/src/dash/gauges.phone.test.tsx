import { clockOf } from '@rtd/core/base/clock';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { getAnimatedStyle } from 'react-native-reanimated';
import { Provider } from 'react-redux';
import savedScreens from '../../../test/fixtures/dash-screens-v1.json';
import { channel, testCar } from '../../../test/support/testCar';
import { Instruments } from '../instruments/Instruments';
import { createStore, mirror } from '../state/live';
import { mirrorPreferences } from '../state/preferences';
import { press, renderApp, wait } from '../testing/renderApp';
import { GaugeView } from './gauges/GaugeView';

afterEach(() => jest.clearAllTimers());

const DIAL = savedScreens.screens[1].gauges[0];
const needle = () => getAnimatedStyle(screen.getByTestId('needle')).transform[0].rotate;

async function carWith(...gauges) {
  const car = await testCar({ clock: clockOf(globalThis) });
  const store = createStore();
  mirrorPreferences(store, car.preferences);
  mirror(store, { measuredChannels: car.readings.measured, channels: car.readings.all });
  await render(
    <Provider store={store}>
      <Instruments readings={car.readings} raised={[]}>
        {gauges.map(({ height = 180, ...gauge }) => (
          <GaugeView key={gauge.channel} gauge={gauge} width={180} height={height} />
        ))}
      </Instruments>
    </Provider>,
  );
  return car;
}

test('after five seconds of 100 Hz arrive at once, the next frame has the newest value, and all are stored', async () => {
  const car = await carWith(DIAL);
  const channels = [channel('OilPress', 'psi', 0)];
  car.recorder.begin();
  const [steady, burst] = [Array(100).fill(50), [...range(499).map((index) => index % 90), 100]];
  for (const psi of steady) {
    await act(() => car.send(channels, [psi]));
    await wait(10);
  }
  expect(needle()).toBe('0deg');

  for (const psi of burst) car.send(channels, [psi]);
  await act(() => jest.advanceTimersToNextFrame());
  expect(needle()).toBe('125deg');
  await wait(120);
  expect(screen.getByText('6.9')).toBeOnTheScreen();

  await car.recorder.flush();
  const [stored] = await car.sessions.traces(car.recorder.state.get().session.id, ['OilPress']);
  expect([...stored.values]).toEqual([...steady, ...burst]);
});

test('while frames run late the gear shows on the next, and the last needle and digits follow', async () => {
  const slowFrames = jest
    .spyOn(globalThis, 'requestAnimationFrame')
    .mockImplementation((draw) => setTimeout(() => draw(performance.now()), 70));
  const car = await carWith(DIAL, { ...DIAL, type: 'gear', channel: 'Gear', units: '' });
  const channels = [channel('OilPress', 'psi', 0), channel('Gear', '', 0)];
  const angles = new Set();
  for (const psi of range(1, 101)) {
    await act(() => car.send(channels, [psi, -(psi % 2)]));
    await wait(70);
    expect(screen.getByText(psi % 2 ? 'R' : 'N')).toBeOnTheScreen();
    if (psi > 50) angles.add(needle());
  }
  // 50 frames in 3.5 s.
  expect(angles.size).toBeGreaterThanOrEqual(5 * 3.5);
  expect(angles.size).toBeLessThan(25);

  await wait(300);
  expect(needle()).toBe('125deg');
  expect(screen.getByText('6.9')).toBeOnTheScreen();
  await wait(3000);
  expect(screen.getAllByText('—')).toHaveLength(2);
  slowFrames.mockRestore();
});

test('a rev counter with nothing in its middle shows the revs where its dial does not fit', async () => {
  const car = await carWith({
    ...DIAL,
    type: 'tacho',
    channel: 'RPM',
    units: '',
    secondChannel: null,
    max: 8000,
    height: 80,
  });
  await act(() => car.send([channel('RPM', '', 0)], [3655]));
  await wait(300);
  expect(screen.getByText('3655')).toBeOnTheScreen();
});

test('every type of gauge draws, and so does its editor', async () => {
  const { cockpit, emulator } = await renderApp();
  emulator.override('Speed', 0);
  for (const step of [/Pro MK3/, 'Next', 'Later', 'Open the dashboard']) await press(step);
  await wait(4000);
  await act(() => cockpit.dash.add(savedScreens));
  await press('Edit the dash');
  await fireEvent(screen.getByLabelText('Gauges'), 'layout', { nativeEvent: { layout: { width: 366, height: 600 } } });
  expect(screen.getByRole('button', { name: 'Edit Rev counter' })).toHaveTextContent(/\d{3}rpm/);
  await press('Car', 'tab');
  await press('Edit Tyres');
  expect(screen.getByRole('switch', { name: 'Flip zones' })).toBeChecked();
  expect(cockpit.faults.recent.get()).toEqual([]);
});
