import { sum } from 'es-toolkit';
import type { Capture, PacketCounts } from '../linked/protocol.ts';
import { adviceFor } from './troubles.ts';

/** A frame with its header and spaces is a seventh of this. */
const LONGEST_LINE_CHARS = 256;
/** OBD-II allows eight controllers. */
const MOST_UNFINISHED = 16;

/** One controller's whole answer. */
export interface Reply {
  /** Its address in hex, or null with headers off. */
  ecu: string | null;
  payload: number[];
}

export interface ReplyListener {
  onReply?(reply: Reply): void;
  /** The dongle's own words, in capitals and without spaces. */
  onWords?(words: string): void;
  onTrouble?(advice: string): void;
  /** The dongle is ready for the next command. */
  onPrompt?(): void;
}

const OWN_WORDS = /^(OK|AT.*|.*(ELM|STN)\d.*|OBD.*|SEARCHING\.*|BUSINIT[:.]*(OK)?|\d+\.\d+V?|A?[\dA-C])$/;
const CAN_FRAME = /^(7[\dA-F]{2}|18DAF1[\dA-F]{2})((?:[\dA-F]{2}){2,8})$/;
/** With headers off: the length of a long answer, and then its numbered parts. */
const [LENGTH_LINE, NUMBERED_LINE] = [/^[\dA-F]{3}$/, /^([\dA-F]):((?:[\dA-F]{2})+)$/];
/** ISO 9141 and J1850, then ISO 14230. */
const OLDER_FRAME = /^(4[18]6B|[89AB][\dA-F]F1)([\dA-F]{2})(?:[\dA-F]{2}){2,}$/;
const BARE_REPLY = /^[4-7][\dA-F](?:[\dA-F]{2})*$/;
/** A request of mode 1, or another app's, sent back. */
const ECHO = /^(0[\dA]|2[12])[\dA-F]{0,13}$/;

const bytesOf = (hex: string) => (hex.match(/../g) ?? []).map((pair) => parseInt(pair, 16));
export const hexOf = (bytes: readonly number[]) =>
  bytes.map((byte) => byte.toString(16).toUpperCase().padStart(2, '0')).join('');

/** SAE J1850's CRC-8. */
function crcOf(bytes: number[]) {
  let crc = 0xff;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit++) crc = ((crc << 1) ^ (crc & 0x80 ? 0x1d : 0)) & 0xff;
  }
  return crc ^ 0xff;
}

/** Puts long answers together, for each controller apart. One with a part missing is dropped whole. */
function createAssembler(counts: PacketCounts, finish: (reply: Reply) => void) {
  const unfinished = new Map<Reply['ecu'], { length: number; payload: number[]; nextPart: number }>();
  const drop = (ecu: Reply['ecu']) => unfinished.delete(ecu) && counts.passedOver++;
  const dropAll = () => [...unfinished.keys()].forEach(drop);
  return {
    dropAll,
    begin(ecu: Reply['ecu'], length: number) {
      drop(ecu);
      if (unfinished.size >= MOST_UNFINISHED) dropAll();
      unfinished.set(ecu, { length, payload: [], nextPart: 0 });
    },
    add(ecu: Reply['ecu'], part: number, bytes: number[]) {
      const answer = unfinished.get(ecu);
      if (!answer) return void counts.passedOver++;
      if (part !== answer.nextPart++ % 16) return void drop(ecu);
      if (answer.payload.push(...bytes) >= answer.length) {
        unfinished.delete(ecu);
        finish({ ecu, payload: answer.payload.slice(0, answer.length) });
      } else if (bytes.length !== (answer.nextPart === 1 ? 6 : 7)) drop(ecu);
    },
  };
}

/** Reads what a dongle sends, with echo, spaces, line feeds and headers each on or off. */
export function createReplyReader(counts: PacketCounts, listener: ReplyListener = {}): Capture {
  const assembler = createAssembler(counts, finish);
  let line = '';

  function finish(reply: Reply) {
    counts.sound++;
    listener.onReply?.(reply);
  }

  function takeCanFrame(ecu: string, [first, ...rest]: number[]) {
    const [type, low] = [first >> 4, first & 0xf];
    if (type === 0 && low > 0 && low <= rest.length) return finish({ ecu, payload: rest.slice(0, low) });
    if (type === 2) return assembler.add(ecu, low, rest);
    if (type !== 1) return void counts.passedOver++;
    assembler.begin(ecu, (low << 8) | rest[0]);
    assembler.add(ecu, 0, rest.slice(1));
  }

  function takeOlderFrame(ecu: string, bytes: number[]) {
    const check = bytes.pop();
    if (check === sum(bytes) % 256 || check === crcOf(bytes)) finish({ ecu, payload: bytes.slice(3) });
    else counts.passedOver++;
  }

  function takeWords(words: string) {
    const advice = adviceFor(words);
    if (advice) listener.onTrouble?.(advice);
    else listener.onWords?.(words);
    counts[advice || OWN_WORDS.test(words) ? 'sound' : 'passedOver']++;
  }

  function takeLine(text: string) {
    const [can, numbered, older] = [CAN_FRAME, NUMBERED_LINE, OLDER_FRAME].map((shape) => shape.exec(text));
    if (text.length > LONGEST_LINE_CHARS) counts.passedOver++;
    else if (can) takeCanFrame(can[1], bytesOf(can[2]));
    else if (older) takeOlderFrame(older[2], bytesOf(text));
    else if (numbered) assembler.add(null, parseInt(numbered[1], 16), bytesOf(numbered[2]));
    else if (LENGTH_LINE.test(text)) assembler.begin(null, parseInt(text, 16));
    else if (BARE_REPLY.test(text)) finish({ ecu: null, payload: bytesOf(text) });
    else if (!ECHO.test(text)) takeWords(text);
  }

  function endLine() {
    // A reset sends a stray byte first. One inside a line has taken the place of a digit, and spoils it.
    const text = line.replace(/^[^!-~]+/, '').toUpperCase();
    line = '';
    if (text) takeLine(text);
  }

  function end() {
    endLine();
    assembler.dropAll();
  }

  function takeByte(byte: number) {
    const character = String.fromCharCode(byte);
    if (character === '>') {
      end();
      listener.onPrompt?.();
    } else if (character === '\r' || character === '\n') endLine();
    else if (character !== ' ' && byte !== 0 && line.length <= LONGEST_LINE_CHARS) line += character;
  }

  return { take: (bytes) => bytes.forEach(takeByte), end };
}
