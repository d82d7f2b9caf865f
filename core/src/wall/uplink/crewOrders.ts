import { noop } from 'es-toolkit';
import type { Faults } from '../../base/faults.ts';
import { MESSAGE_LIFE_MS, type Inbox } from '../../messages/inbox.ts';
import type { Receipt, SentOrder } from '../wire/orders.ts';
import type { ServerLink } from './serverLink.ts';

const IDS_KEPT = 200;

export interface CrewOrderNeeds {
  faults: Faults;
  inbox: Inbox;
  race: { setDriver(name: string): Promise<unknown>; setFuel(litres: number): Promise<unknown> };
}

/** Carries out each of the crew's orders once, and keeps its receipts until the server has them. */
export function createCrewOrders({ faults, inbox, race }: CrewOrderNeeds) {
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
      const onDisplayed = () => void receipts.push({ id, answer: null });
      if (order.kind !== 'message') {
        const correcting = order.kind === 'driver' ? race.setDriver(order.name) : race.setFuel(order.litres);
        return void correcting.then(onDisplayed, faults.in('making a correction'));
      }
      inbox.receive({
        source: 'wall',
        text: order.text,
        sendersId: id,
        expiresInMs: MESSAGE_LIFE_MS - ageMs,
        onDisplayed,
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
