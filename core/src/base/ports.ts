/** Keys and tokens. A phone keeps them in its keychain; a browser only in memory, until the page closes. */
export interface Secrets {
  survivesRestart: boolean;
  get(name: SecretName): Promise<string | null>;
  /** Null forgets it. */
  set(name: SecretName, value: string | null): Promise<void>;
}

export const SECRET_NAMES = ['deviceKey', 'pitWallTeam', 'loggerPasswords'] as const;
export type SecretName = (typeof SECRET_NAMES)[number];

export interface Speech {
  /** Urgent words cut off whatever is being said; others wait their turn. */
  say(words: string, options?: { urgent?: boolean }): void;
}
