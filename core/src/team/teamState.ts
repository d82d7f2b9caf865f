import type { Session } from '../sessions/session.ts';
import { deletionOf, hasExpired, type Note } from './ledger.ts';
import { hasArrived, sessionOf } from './listing.ts';

/** Where a session stands with one team. */
export type TeamSession =
  /** It is on this device, and the server has yet to get all of it. */
  | { standing: 'waiting' }
  /** The server had it, and has dropped it. */
  | { standing: 'expired' }
  | { standing: 'deleted'; session: Session }
  /** `isWhole`: no more of it is to come. `lacksSome`: our copy has less than the server's. */
  | { standing: 'held'; session: Session; bytes: number; hasSamples: boolean; isWhole: boolean; lacksSome: boolean };

export interface TeamState {
  key: string;
  teamName: string;
  serverUrl: string;
  deviceId: string;
  phase: 'paused' | 'offline' | 'syncing' | 'upToDate';
  problem: string | null;
  /** The server takes no more of the library's samples. */
  isFull: boolean;
  /** Those of our cars whose sessions go to the team. */
  sharedCarIds: readonly string[];
  /** By id. */
  sessions: ReadonlyMap<string, TeamSession>;
}

export function standingOf(note: Note): TeamSession | undefined {
  const { listed, aside, lacksSome } = note;
  if (deletionOf(note)) {
    const session = aside ?? (listed && !deletionOf(note)?.isErased && sessionOf(listed));
    return session ? { standing: 'deleted', session } : undefined;
  }
  if (hasExpired(note)) return { standing: 'expired' };
  if (note.owesSamples && !listed?.isWhole) return { standing: 'waiting' };
  if (!hasArrived(listed)) return undefined;
  const { bytes, heldMs, isWhole } = listed;
  return { standing: 'held', session: sessionOf(listed), bytes, hasSamples: heldMs > 0, isWhole, lacksSome };
}
