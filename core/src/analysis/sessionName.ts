import { compact, uniq } from 'es-toolkit';
import { isUndated } from '../sessions/dating.ts';
import type { Session } from '../sessions/session.ts';
import { shortWhen, titleOf } from './sessionList.ts';

/** Enough to tell it from others at the same track: "Sonoma Raceway, 21 Jun 14:05". */
export const sessionNameOf = (session: Session) =>
  uniq(compact([titleOf(session), isUndated(session) ? session.fileName : shortWhen(session)])).join(', ');
