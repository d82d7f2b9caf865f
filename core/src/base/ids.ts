import { nanoid } from 'nanoid/non-secure';

/** Names a session, screen or track. Guessable, so never a secret. */
export const newId = () => nanoid(16);
