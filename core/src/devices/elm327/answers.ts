import { range } from 'es-toolkit';
import { PID_TABLE, type StandardPid } from '../../channels/standardPids.ts';

const CURRENT_DATA_REPLY = 0x41;
/** Every 32nd PID lists which of the next 32 the controller has. */
export const PIDS_PER_LIST = 0x20;

/** How many bytes SAE J1979 gives each PID from 0x00, sixteen to a word. A dash is one whose length varies. */
const LENGTHS =
  '4422111111112111 2111222222221112 4222444444441111 1221444444442222 4422211111111224 41122----2111221 4112';
const LENGTH_BY_PID = [...LENGTHS.replaceAll(' ', '')].map((digit) => Number(digit) || undefined);

export const lengthOf = (pid: number) => LENGTH_BY_PID[pid];

const PADDING = [0x00, 0x55, 0xaa, 0xff];
const isPadding = (bytes: number[]) => bytes.every((byte) => byte === bytes[0] && PADDING.includes(byte));

export interface Answer {
  pid: number;
  bytes: number[];
}

/** The PIDs in a reply. None if it is a refusal or of another mode, or if its lengths do not add up. */
export function answersIn([mode, ...rest]: number[]): Answer[] {
  if (mode !== CURRENT_DATA_REPLY) return [];
  const answers: Answer[] = [];
  do {
    const length = lengthOf(rest[0]);
    if (length === undefined || rest.length <= length) return [];
    const [pid, ...bytes] = rest.splice(0, 1 + length);
    answers.push({ pid, bytes });
  } while (!isPadding(rest));
  return answers;
}

export function pidsListedIn({ pid, bytes }: Answer): number[] {
  if (pid % PIDS_PER_LIST !== 0) return [];
  return range(PIDS_PER_LIST).flatMap((bit) => (bytes[bit >> 3] & (0x80 >> (bit & 7)) ? pid + 1 + bit : []));
}

export const standardPidOf = (wanted: number) => PID_TABLE.find(({ pid }) => pid === wanted);

export function valueOf({ bytes }: Answer, { valueBytes, times, over, plus }: StandardPid) {
  const raw = bytes.slice(0, valueBytes).reduce((high, low) => high * 256 + low);
  return (raw * times) / over + plus;
}
