import { z } from 'zod';
import { defineCarSetting } from '../../database/preferences.ts';
import { lineOfText } from './team.ts';

export const LONGEST_MESSAGE = 80;
export const MOST_CANNED = 12;

export const messageTextSchema = lineOfText(LONGEST_MESSAGE, 'Write a message.');

/** The messages that the crew sends with one tap. */
export const cannedPreference = defineCarSetting('cannedMessages', z.array(messageTextSchema).max(MOST_CANNED), [
  'Pit now',
  'Pit next lap',
  'Fuel OK?',
  'Yellow flag',
  'Save fuel',
  'Push',
]);

/** What the crew sends to the driver. It expires, unlike what they change of the race. */
export const orderSchema = z.object({ kind: z.literal('message'), text: messageTextSchema });

export type Order = z.infer<typeof orderSchema>;

/** A message was displayed. The driver's answer may follow in a second one. */
export const receiptSchema = z.object({ id: z.uuid(), answer: z.enum(['YES', 'NO', 'OK']).nullable() });

export type Receipt = z.infer<typeof receiptSchema>;

export interface SentOrder extends Receipt {
  carId: string;
  order: Order;
  /** By the server's clock. No two devices' dates are ever compared. */
  ageMs: number;
  isDisplayed: boolean;
}
