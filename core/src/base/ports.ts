/** Keys and tokens. A phone keeps them in its keychain; a browser only in memory, but for its place in a library. */
export interface Secrets {
  survivesRestart: boolean;
  get(name: SecretName): Promise<string | null>;
  /** Null forgets it. */
  set(name: SecretName, value: string | null): Promise<void>;
}

const SECRET_NAMES = ['deviceKey', 'loggerPasswords', 'teamLibraries', 'relayLink'] as const;

/** Tells apart what this device keeps for each car: nothing for the first that it ran, then `.1`, `.2`. */
export type CarSlot = '' | `.${number}`;

export type SecretName = (typeof SECRET_NAMES)[number] | `pitWallTeam${CarSlot}`;

export const secretNames = (slots: readonly CarSlot[]): SecretName[] => [
  ...SECRET_NAMES,
  ...slots.map((slot) => `pitWallTeam${slot}` as const),
];

export interface Speech {
  /** Urgent words cut off whatever is being said; others wait their turn. */
  say(words: string, options?: { urgent?: boolean }): void;
}
