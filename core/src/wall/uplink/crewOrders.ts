import { noop } from 'es-toolkit';
import { MESSAGE_LIFE_MS, type Inbox } from '../../messages/inbox.ts';
import type { Receipt, SentOrder } from '../wire/orders.ts';
import type { ServerLink } from './serverLink.ts';

const IDS_KEPT = 200;

export interface CrewOrderNeeds {
  inbox: Inbox;
}

/** Shows each of the crew's messages once, and keeps its receipts until the server has them. */
export function createCrewOrders({ inbox }: CrewOrderNeeds) {
  const receipts: Receipt[] = [];
  let seen: string[] = [];
  let isSending = false;

  const takenUp = inbox.takeUp('wall', (answer, id) => receipts.push({ id, answer }));
  if (takenUp) {
    seen.push(takenUp.sendersId);
    receipts.push({ id: takenUp.sendersId, answer: null });
  }

  return {
    take({ id, order, ageMs }: SentOrder) {
      if (seen.includes(id)) return;
      seen = [...seen, id].slice(-IDS_KEPT);
      inbox.receive({
        source: 'wall',
        text: order.text,
        sendersId: id,
        expiresInMs: MESSAGE_LIFE_MS - ageMs,
        onDisplayed: () => void receipts.push({ id, answer: null }),
        onAnswer: (answer) => receipts.push({ id, answer }),
      });
    },
    step(link: ServerLink) {
      if (isSending || receipts.length === 0) return;
      isSending = true;
      void link
        .ask({ type: 'receipt', ...receipts[0] })
        .then(() => receipts.shift(), noop)
        .finally(() => (isSending = false));
    },
  };
}
