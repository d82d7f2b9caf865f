import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { runOnShow } from './meeting.ts';
import { heartbeat, laps, raceOf } from './testing/feeds.ts';
import { lapsOf, meetingOf, paddock } from './testing/relays.ts';

const flagAt = (second) => (second >= 70 && second < 110 ? 'Yellow' : 'Green ');
const RACE = [...raceOf({ a: [...laps(3, 20), 90, 20], b: laps(8, 21) }, { flagAt }), heartbeat(172)];
const SPELL_S = 6;
const link = fc.array(fc.constantFrom('good', 'good', 'down', 'losesAnswers'), { minLength: 30, maxLength: 30 });

test('however the links of two relays come and go, the server ends with each passing and flag once', async () => {
  const whole = meetingOf(RACE);
  await fc.assert(
    fc.asyncProperty(link, link, async (...links) => {
      const { meeting, addRelay, play } = paddock();
      const relays = ['laptop', 'phone'].map(addRelay);
      play(RACE, (line, second) => {
        for (const [index, relay] of relays.entries()) {
          const state = links[index][Math.floor(second / SPELL_S)];
          relay.hear(line);
          if (state !== 'down') relay.offer({ losesAnswer: state === 'losesAnswers' });
        }
      });
      for (const relay of relays) relay.offer();
      expect(meeting.timeline.flags).toEqual(whole.timeline.flags);
      expect(lapsOf(runOnShow(meeting))).toEqual(lapsOf(runOnShow(whole)));
    }),
  );
});
