/** What a relay sends, and what the server makes of it. One relay is heeded at a time, and the others stand by. */
import { z } from 'zod';
import type { Meeting, News } from './meeting.ts';
import { wasMissed } from './missed.ts';
import { recordsIn } from './records.ts';
import { msAfter } from './timeline.ts';

/** A wordy feed lists a large field in about 50,000. */
export const MOST_OFFER_CHARS = 100_000;
export const MOST_PIECES = 1000;
/** Soon enough that no driver's flag goes blank. */
const TAKE_OVER_AFTER_MS = 2500;
/** Two relays may differ by this much on when the same line was heard, over a slow link. */
const SAME_WORD_MS = { later: 10_000, earlier: 60_000 };

/** The lines up to a heartbeat, and how long ago they were heard. */
const pieceSchema = z.object({ text: z.string(), ageMs: z.number().min(0).max(1e10) });

export const offerSchema = z.object({
  relayId: z.string().max(64),
  /** The number of the first piece. */
  first: z.int().min(0),
  pieces: z
    .array(pieceSchema)
    .min(1)
    .max(MOST_PIECES)
    .refine((pieces) => textOf(pieces).length <= MOST_OFFER_CHARS + MOST_PIECES),
});

export type Offer = z.infer<typeof offerSchema>;

/** The relay may forget the pieces before `next`. */
export type ToRelay = { type: 'welcome' } | { type: 'taken'; next: number; isHeeded: boolean };

const textOf = (pieces: readonly { text: string }[]) => pieces.map(({ text }) => text).join('\n');

interface Verdict {
  next: number;
  isHeeded: boolean;
  news?: News;
  /** Of the last heartbeat in the news. */
  ageMs?: number;
}

/** `wordAgeMs` is that of the meeting's last heartbeat. */
export function judgeOffer(
  { relay, timeline }: Meeting,
  wordAgeMs: number,
  { relayId: id, first, ...offer }: Offer,
): Verdict {
  const pieces = offer.pieces.map((piece) => ({
    ...piece,
    beat: recordsIn(piece.text).findLast((record) => record.kind === 'heartbeat'),
  }));

  function heedFrom(index: number): Verdict {
    const [taken, next] = [pieces.slice(index), first + pieces.length];
    const news: News | undefined =
      taken.length > 0 ? { kind: 'lines', text: textOf(taken), relay: { id, next } } : undefined;
    return { next, isHeeded: true, news, ageMs: taken.findLast(({ beat }) => beat)?.ageMs };
  }
  if (!relay) return heedFrom(0);
  if (relay.id === id) return heedFrom(Math.max(0, relay.next - first));

  // The feed's own time of day tells what is old, unless it is plainly of another day or another feed.
  const oldCount =
    1 +
    pieces.findLastIndex(({ beat, ageMs }) => {
      const laterByMs = wordAgeMs - ageMs;
      return (
        laterByMs < -SAME_WORD_MS.earlier || (laterByMs < SAME_WORD_MS.later && beat && msAfter(timeline, beat) < 0)
      );
    });
  const missed = pieces.slice(0, oldCount).filter(({ beat }) => beat && wasMissed(timeline, beat));
  const standingBy = { next: first + oldCount, isHeeded: false };
  if (missed.length > 0) return { ...standingBy, news: { kind: 'missed', text: textOf(missed) } };
  return wordAgeMs > TAKE_OVER_AFTER_MS && oldCount < pieces.length ? heedFrom(oldCount) : standingBy;
}
