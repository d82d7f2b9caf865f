import { z } from 'zod';
import { litresSchema } from '../../race/stops/stop.ts';
import { lineOfText } from './team.ts';

export const LONGEST_MESSAGE = 80;

/** What the crew can send to a car. */
export const orderSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('message'), text: lineOfText(LONGEST_MESSAGE, 'Write a message.') }),
  z.object({ kind: z.literal('driver'), name: lineOfText(60, 'Choose a driver.') }),
  z.object({ kind: z.literal('fuel'), litres: litresSchema }),
]);

export type Order = z.infer<typeof orderSchema>;

/** A message was displayed, or a correction was made. The driver's answer may follow in a second one. */
export const receiptSchema = z.object({ id: z.uuid(), answer: z.enum(['YES', 'NO', 'OK']).nullable() });

export type Receipt = z.infer<typeof receiptSchema>;

export interface SentOrder extends Receipt {
  carId: string;
  order: Order;
  /** By the server's clock. No two devices' dates are ever compared. */
  ageMs: number;
  isDisplayed: boolean;
}
