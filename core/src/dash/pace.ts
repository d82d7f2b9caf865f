/** What moves on a dash, from the most pressing to the least. `lights` are the shift lights and the gear. */
export const PARTS = ['lights', 'needles', 'digits', 'bars', 'heat'] as const;
export type Part = (typeof PARTS)[number];

interface Step {
  /** The time between drawings of each part. 0 is every frame. */
  periodsMs: Record<Part, number>;
  /** Frames that take longer than this call for the next step. */
  lateAboveMs: number;
  /** Gauges are given a new size a few at a time, since all at once would freeze the lights. */
  resizesInTurn: boolean;
}

const step = (needles: number, digits: number, bars: number, lateAboveMs: number, resizesInTurn = false): Step => ({
  periodsMs: { lights: 0, needles, digits, bars, heat: 200 },
  lateAboveMs,
  resizesInTurn,
});

/** Needles give way only below 30 frames a second, which is all that a phone saving power may offer. */
const STEPS = [
  step(0, 100, 0, 17.5),
  step(0, 100, 100, 21),
  step(0, 160, 160, 35, true),
  step(80, 160, 160, 60, true),
  step(160, 160, 160, Infinity, true),
];

/** Bars fall between the digits' beats, so that no frame has to draw both. */
const OFF_BEAT: Partial<Record<Part, number>> = { bars: 0.5 };

const JUDGED_OVER = { ms: 400, frames: 4 };
/** How long frames must be on time before more is drawn. It doubles each time that this proves too much. */
const PATIENCE_MS = { least: 2000, most: 32_000 };

export interface Pace {
  /** How many steps of work have been shed. */
  shed: number;
  frameMs: number;
  /** The frames not yet judged. */
  lately: { fromMs: number; frames: number; longestMs: number };
  onTimeSinceMs: number;
  /** When a step was taken back that has yet to prove itself. */
  triedMs: number | null;
  patienceMs: number;
}

export const fullPace = (nowMs: number): Pace => ({
  shed: 0,
  frameMs: nowMs,
  lately: { fromMs: nowMs, frames: 0, longestMs: 0 },
  onTimeSinceMs: nowMs,
  triedMs: null,
  patienceMs: PATIENCE_MS.least,
});

function judged(pace: Pace, meanMs: number): Pace {
  const { shed, frameMs: nowMs, onTimeSinceMs, triedMs, patienceMs } = pace;
  if (meanMs > STEPS[shed].lateAboveMs) {
    const longer = Math.min(2 * patienceMs, PATIENCE_MS.most);
    const next = { shed: shed + 1, onTimeSinceMs: nowMs, triedMs: null };
    return { ...pace, ...next, patienceMs: triedMs !== null ? longer : patienceMs };
  }
  if (triedMs !== null && nowMs - triedMs >= PATIENCE_MS.least) {
    return { ...pace, triedMs: null, patienceMs: PATIENCE_MS.least };
  }
  if (shed === 0 || meanMs > STEPS[shed - 1].lateAboveMs) return { ...pace, onTimeSinceMs: nowMs };
  if (nowMs - onTimeSinceMs < patienceMs) return pace;
  return { ...pace, shed: shed - 1, onTimeSinceMs: nowMs, triedMs: nowMs };
}

/** Takes the time of each screen frame. One slow frame, as when a page turns or the app was away, counts for nothing. */
export function stepPace(pace: Pace, nowMs: number): Pace {
  const { fromMs } = pace.lately;
  const frames = pace.lately.frames + 1;
  const longestMs = Math.max(pace.lately.longestMs, nowMs - pace.frameMs);
  const othersMs = nowMs - fromMs - longestMs;
  if (othersMs < JUDGED_OVER.ms || frames < JUDGED_OVER.frames) {
    return { ...pace, frameMs: nowMs, lately: { fromMs, frames, longestMs } };
  }
  return judged({ ...pace, frameMs: nowMs, lately: fullPace(nowMs).lately }, othersMs / (frames - 1));
}

/** Beats are counted from the same zero everywhere, so all digits change in one frame and share one layout. */
export function isDue({ shed, frameMs }: Pace, part: Part, drawnMs: number) {
  const periodMs = STEPS[shed].periodsMs[part];
  const offBeat = OFF_BEAT[part] ?? 0;
  return periodMs === 0 || Math.floor(frameMs / periodMs + offBeat) !== Math.floor(drawnMs / periodMs + offBeat);
}

export const resizesInTurn = ({ shed }: Pace) => STEPS[shed].resizesInTurn;
