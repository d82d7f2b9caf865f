import { loadPreferences } from '@rtd/core/database/preferences';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { CockpitContext } from '../../state/contexts';
import { createStore } from '../../state/live';
import { mirrorPreferences } from '../../state/preferences';
import { Toasts } from '../../ui/Toasts';
import { RuleSetsPanel } from './RuleSetsPanel';

afterEach(() => jest.clearAllTimers());

test('rules are called saved only once they are stored', async () => {
  const entries = { all: async () => [], onMerge() {}, change: jest.fn() };
  const [store, preferences] = [createStore(), await loadPreferences({ entries, carId: 'car' })];
  mirrorPreferences(store, preferences);
  await render(
    <Provider store={store}>
      <CockpitContext value={{ preferences }}>
        <RuleSetsPanel />
        <Toasts edge="bottom" />
      </CockpitContext>
    </Provider>,
  );
  async function saveAs(name) {
    await fireEvent.changeText(screen.getByLabelText('Name for these rules'), name);
    await fireEvent(screen.getByLabelText('Name for these rules'), 'submitEditing');
  }

  entries.change.mockRejectedValueOnce(new Error('The disk is full.'));
  await saveAs('Splash');
  expect(await screen.findByText(/The disk is full/)).toBeOnTheScreen();
  expect(screen.queryByText('Splash saved.')).toBeNull();
  await saveAs('Splash');
  expect(await screen.findByText('Splash saved.')).toBeOnTheScreen();
});
