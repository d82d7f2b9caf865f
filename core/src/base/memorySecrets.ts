import type { Secrets } from './ports.ts';

/** For a browser, which has no safe place to write a key. */
export function memorySecrets(): Secrets {
  const held = new Map<string, string | null>();
  return {
    survivesRestart: false,
    get: async (name) => held.get(name) ?? null,
    set: async (name, value) => void held.set(name, value),
  };
}
