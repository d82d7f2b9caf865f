import { chunk, range } from 'es-toolkit';
import type { CarState } from '../car/mechanics.ts';
import { PIDS } from '../car/wiring.ts';

/** What the controllers have last measured. */
export interface Measured {
  state: CarState;
  speedMps: number;
}

const LIST_PIDS = [0x00, 0x20, 0x40];

/** The gearbox answers first, with a speed of its own. The engine lists fuel pressure, and never gives it. */
const CONTROLLERS = [
  { ids: { short: '7E9', long: '18DAF11D' }, listed: [0x0d, 0x20, 0x40, 0x42], speedScale: 0.9 },
  {
    ids: { short: '7E8', long: '18DAF110' },
    listed: [...Object.keys(PIDS).map(Number), 0x0a, 0x20, 0x40],
    speedScale: 1.02,
  },
];

function bigEndian(value: number, length: number) {
  const bytes = Buffer.alloc(length);
  bytes.writeUIntBE(Math.min(Math.max(0, Math.round(value)), 256 ** length - 1), 0, length);
  return [...bytes];
}

function answerTo(pid: number, { listed, speedScale }: (typeof CONTROLLERS)[number], { state, speedMps }: Measured) {
  if (LIST_PIDS.includes(pid)) {
    const bits = range(pid + 1, pid + 33).map((each) => Number(listed.includes(each)));
    return [pid, ...bigEndian(parseInt(bits.join(''), 2), 4)];
  }
  if (!listed.includes(pid) || !PIDS[pid]) return [];
  const [length, read] = PIDS[pid];
  return [pid, ...bigEndian(read(state, speedMps * speedScale), length)];
}

/** Each controller's reply to a request of mode 1. */
export function repliesTo([mode, ...pids]: number[], measured: Measured) {
  return CONTROLLERS.flatMap((controller) => {
    const answers = mode === 1 ? pids.flatMap((pid) => answerTo(pid, controller, measured)) : [];
    return answers.length > 0 ? { ids: controller.ids, payload: [0x41, ...answers] } : [];
  });
}

/** As ISO 15765-2 cuts a reply up. */
export function canFramesOf(payload: number[]) {
  if (payload.length <= 7) return [[payload.length, ...payload]];
  const rest = chunk(payload.slice(6), 7).map((part, index) => [
    0x21 + index,
    ...part,
    ...Array(7 - part.length).fill(0x55),
  ]);
  return [[0x10, payload.length, ...payload.slice(0, 6)], ...rest];
}
