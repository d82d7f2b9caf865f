import { loadPreferences } from '@rtd/core/database/preferences';
import { render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { changed, createStore } from '../../state/live';
import { OrderCard } from './OrderCard';

const MESSAGE = { order: { kind: 'message', text: 'Pit now' }, sentMs: 0, isDisplayed: true };

test.each([
  ['a message that is still on the dash', MESSAGE, 59_000, /Displayed$/],
  ['one that left the dash unanswered', MESSAGE, 61_000, /DisplayedNo answer$/],
  ['one that was answered', { ...MESSAGE, answer: 'OK' }, 61_000, /Answer: OK$/],
  ['one that never arrived', { ...MESSAGE, isDisplayed: false }, 61_000, /SentExpired, never shown$/],
])('the wall says what became of %s', async (_what, sent, monotonicMs, words) => {
  const store = createStore();
  store.dispatch(changed({ monotonicMs, preferences: await loadPreferences() }));
  await render(
    <Provider store={store}>
      <OrderCard {...sent} />
    </Provider>,
  );
  expect(screen.root).toHaveTextContent(words);
});
