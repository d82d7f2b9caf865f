import type { FixSentence, Sentence } from './sentences.ts';

type Type = FixSentence['type'];
type Timed = Extract<Sentence, { type: Type | 'noFix' }>;

/** What a receiver said of one moment. */
export interface Epoch {
  clockMs?: number;
  sentences: Timed[];
  /** Its first sentence has been handed on, and this is the other. */
  isAfterthought: boolean;
}

const typeOf = (sentence: Timed) => (sentence.type === 'noFix' ? sentence.of : sentence.type);

/**
 * Joins the RMC and GGA of each moment, in either order. The first waits for the second only if the last two moments
 * had both, so a receiver that sends one of them seldom or never is not a fix behind.
 */
export function createEpochs(onEpoch: (epoch: Epoch) => void) {
  let heard: Timed[] = [];
  let handedOn = 0;
  let pairsInARow = 2;

  function handOn() {
    const [sentences, isAfterthought] = [heard.slice(handedOn), handedOn > 0];
    handedOn = heard.length;
    if (sentences.length > 0) onEpoch({ clockMs: sentences[0].clockMs, sentences, isAfterthought });
  }

  function take(sentence: Timed) {
    const isRepeat = heard.some((earlier) => typeOf(earlier) === typeOf(sentence));
    const isSameMoment = heard[0]?.clockMs === sentence.clockMs && !(isRepeat && sentence.clockMs === undefined);
    // Some receivers say each fix once for each system of satellites.
    if (isSameMoment && isRepeat) return;
    if (!isSameMoment && heard.length > 0) {
      handOn();
      pairsInARow = heard.length === 2 ? pairsInARow + 1 : 0;
      [heard, handedOn] = [[], 0];
    }
    if (heard.push(sentence) === 2 || pairsInARow < 2) handOn();
  }

  return { take, end: handOn };
}
