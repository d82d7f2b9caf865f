import { createListeners } from '../../base/listeners.ts';
import type { SessionStore } from '../session.ts';

export async function openSessionStore(_needs: object): Promise<SessionStore> {
  return { list: async () => [], onChange: createListeners<string>().subscribe } as unknown as SessionStore;
}
