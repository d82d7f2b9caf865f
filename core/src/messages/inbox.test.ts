import { expect, test } from 'vitest';
import { testClock } from '../../../test/support/testClock.ts';
import { createInbox } from './inbox.ts';

function driver() {
  const clock = testClock();
  const inbox = createInbox({ clock });
  const log = [];
  clock.every(200, inbox.step);
  const send = (text, expiresInMs = 60_000) =>
    inbox.receive({
      ...{ source: 'wall', text, expiresInMs },
      onDisplayed: () => log.push(text),
      onAnswer: (answer) => log.push(`${text} ${answer}`),
    });
  return { clock, inbox, log, send, shown: inbox.state.get };
}

test('a newer message takes over once the last has had time to be read, and a late tap answers neither', async () => {
  const { clock, inbox, log, send, shown } = driver();
  send('Fuel OK?');
  const { id } = shown();
  send('Pit now');
  await clock.advance(7800);
  expect(shown().text).toBe('Fuel OK?');
  await clock.advance(200);
  inbox.answer(id, 'YES');
  expect([shown().answers, log]).toEqual([['OK'], ['Fuel OK?', 'Pit now']]);
});

test('a message that grows old while it waits is never shown, and an unanswered one leaves the dash', async () => {
  const { clock, log, send, shown } = driver();
  send('Yellow flag');
  send('Pit now', 5000);
  await clock.advance(60_000);
  expect([shown(), log]).toEqual([null, ['Yellow flag']]);
});
