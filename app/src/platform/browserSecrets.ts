import { memorySecrets } from '@rtd/core/base/memorySecrets';
import type { SecretName, Secrets } from '@rtd/core/base/ports';

/** A laptop stays in its team's library until it signs out. That token is its own, and the team can revoke it. */
const KEPT: SecretName = 'teamLibraries';

/** A browser has no keychain, so every other key lasts only until the page closes. */
export function browserSecrets(): Secrets {
  const inMemory = memorySecrets();
  return {
    ...inMemory,
    get: async (name) => (name === KEPT ? localStorage.getItem(name) : inMemory.get(name)),
    async set(name, value) {
      if (name !== KEPT) return inMemory.set(name, value);
      if (value === null) localStorage.removeItem(name);
      else localStorage.setItem(name, value);
    },
  };
}
