import type { Capture, PacketCounts } from '../linked/protocol.ts';
import { parseSentence, type Sentence } from './sentences.ts';

/** The standard allows 82, and precise receivers go past that. */
const LONGEST_SENTENCE_CHARS = 400;

/** Finds sentences by their `$` and checksum, since line ends come doubled, or not at all, and binary may lie between. */
export function createSentenceStream(
  counts: PacketCounts,
  onSentence?: (sentence: Sentence, text: string) => void,
): Capture {
  let text = '';
  let isInNoise = false;

  function passOver() {
    if (!isInNoise) counts.passedOver++;
    isInNoise = true;
    text = '';
  }

  function endSentence() {
    const [sentence, whole] = [parseSentence(text), text];
    isInNoise = false;
    if (sentence.type === 'broken' || sentence.type === 'incomplete') return passOver();
    text = '';
    counts.sound++;
    onSentence?.(sentence, whole);
  }

  function takeByte(byte: number) {
    const character = String.fromCharCode(byte);
    const isPrintable = byte >= 0x20 && byte < 0x7f;
    if (text && (character === '$' || !isPrintable || text.length >= LONGEST_SENTENCE_CHARS)) passOver();
    if (text || character === '$') text += character;
    else if (character.trim()) passOver();
    if (text[text.length - 3] === '*') endSentence();
  }

  return { take: (bytes) => bytes.forEach(takeByte), end: () => void (text && passOver()) };
}
