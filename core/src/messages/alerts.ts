import { z } from 'zod';
import { MESSAGE_LIFE_MS, type Answer, type Inbox } from './inbox.ts';

const LONGEST_ALERT = 120;

const alertSchema = z.object({ id: z.number(), message: z.string().trim().min(1) });

export type AlertReply = (command: 'alertmsgAck' | 'alertmsgReply', body: object) => void;

type AlertSource = 'logger' | 'podium';

const answeringBy = (reply: AlertReply) => (message: Answer) => reply('alertmsgReply', { priority: 1, message });

/** For when the link is there again after a restart of the app. */
export const takeUpAlert = (inbox: Inbox, source: AlertSource, reply: AlertReply) =>
  void inbox.takeUp(source, answeringBy(reply));

/** Takes the body of an `alertmessage`, which logger and Podium send alike, and answers on the link it came by. */
export function receiveAlert(inbox: Inbox, source: AlertSource, body: unknown, reply: AlertReply) {
  const { data: alert } = alertSchema.safeParse(body);
  if (!alert) return;
  inbox.receive({
    source,
    text: alert.message.slice(0, LONGEST_ALERT),
    expiresInMs: MESSAGE_LIFE_MS,
    onDisplayed: () => reply('alertmsgAck', { id: alert.id }),
    onAnswer: answeringBy(reply),
  });
}
