import type { Speech } from './ports.ts';

/** On the slow side for a phone's voice, which takes a moment to start. A digit is a word. */
const SAYING = { startMs: 300, letterMs: 70, lettersInDigit: 5 };

export const sayingMs = (words: string) =>
  SAYING.startMs + SAYING.letterMs * words.replace(/\d/g, ' '.repeat(SAYING.lettersInDigit)).length;

/** Speech that knows whether new words would have to wait, for those that are no use late. */
export interface Voice extends Speech {
  isBusy(): boolean;
}

export function voiceOf(speech: Speech, nowMs: () => number): Voice {
  let freeAtMs = -Infinity;
  return {
    isBusy: () => nowMs() < freeAtMs,
    say(...said) {
      const [words, options] = said;
      freeAtMs = (options?.urgent ? nowMs() : Math.max(nowMs(), freeAtMs)) + sayingMs(words);
      speech.say(...said);
    },
  };
}
