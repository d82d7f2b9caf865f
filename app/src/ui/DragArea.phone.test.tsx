import { render } from '@testing-library/react-native';
import { GestureHandlerRootView, usePanGesture } from 'react-native-gesture-handler';
import { DragArea } from './DragArea';

jest.mock('react-native-gesture-handler', () => {
  const library = jest.requireActual('react-native-gesture-handler');
  return { ...library, usePanGesture: jest.fn(library.usePanGesture) };
});

// RNPanHandler.m starts the pan after any hold that it is given, even one of 0 ms, which cancels the press under it.
test('outside a scroll no hold is asked for, so an iPhone leaves taps and long presses to the gauges', async () => {
  await render(
    <GestureHandlerRootView>
      <DragArea onDrop={() => {}} />
    </GestureHandlerRootView>,
  );
  expect(usePanGesture.mock.lastCall[0].activateAfterLongPress).toBeUndefined();
});
