import { worthMs, type CornerPass } from '../analysis/debrief/pass.ts';

/** How the quicker passes through a corner differ from the usual ones. */
export interface Contrast {
  usual: CornerPass;
  /** The quicker less the usual. */
  more: CornerPass;
  gainMs: number;
  /** The shares of the gain that came before the apex, around it, and in this corner as against the next. */
  wayIn: number;
  middle: number;
  here: number;
}

export interface Action {
  measure: keyof CornerPass;
  units: 'm' | 'm/s';
  /** Whether the driver is asked for more of the measure, or less. */
  sign: 1 | -1;
  /** It gives up time here to gain more in the next corner. */
  isForNext?: true;
  /** It is done only where the measure is zero. */
  isAllOrNothing?: true;
  /** Whether it can have been the cause, going by where the time came and by how much it could be worth. */
  explains(contrast: Contrast): boolean;
  /** # is the amount. */
  advice: string;
  cue: string;
}

const PEDAL_SHARE = 0.5;
/** Speed that the car already had is not this corner's doing. */
const isNew = (moreMps: number, earlierMps: number) => !(earlierMps > 0.6 * moreMps);

/** Causes come before their effects, since the first that fits is the one told. */
export const ACTIONS = {
  brakeLater: {
    measure: 'brakeM',
    units: 'm',
    sign: 1,
    explains: ({ usual, more, gainMs, wayIn }) =>
      wayIn >= 0.5 && worthMs(more.brakeM, usual.apexMps, usual.arrivalMps) >= PEDAL_SHARE * gainMs,
    advice: 'brake about # later',
    cue: 'Brake later',
  },
  throttleSooner: {
    measure: 'fullThrottleM',
    units: 'm',
    sign: -1,
    explains: ({ usual, more, gainMs, wayIn }) =>
      wayIn <= 0.4 && worthMs(-more.fullThrottleM, usual.apexMps, usual.leavingMps) >= PEDAL_SHARE * gainMs,
    advice: 'get to full throttle about # sooner',
    cue: 'Throttle sooner',
  },
  stayFlat: {
    measure: 'liftM',
    units: 'm',
    sign: -1,
    isAllOrNothing: true,
    explains: ({ usual, more, wayIn }) => wayIn <= 0.4 && usual.liftM + more.liftM === 0,
    advice: 'hold full throttle on the way out, without the lift of about #',
    cue: 'No lift',
  },
  brakeEarlier: {
    measure: 'brakeM',
    units: 'm',
    sign: -1,
    explains: ({ more, wayIn }) => wayIn <= 0 && more.exitMps > 0 && isNew(more.exitMps, more.arrivalMps),
    advice: 'brake about # earlier, for a better exit',
    cue: 'Brake earlier',
  },
  apexFaster: {
    measure: 'apexMps',
    units: 'm/s',
    sign: 1,
    explains: ({ more, middle }) => middle >= 0.2 && isNew(more.apexMps, more.arrivalMps),
    advice: 'carry about # more through the apex',
    cue: 'Carry more speed',
  },
  wayInFaster: {
    measure: 'wayInMps',
    units: 'm/s',
    sign: 1,
    explains: ({ more, wayIn }) => wayIn >= 0.6 && isNew(more.wayInMps, more.arrivalMps),
    advice: 'keep about # more on the way in',
    cue: 'Roll in faster',
  },
  exitFaster: {
    measure: 'exitMps',
    units: 'm/s',
    sign: 1,
    explains: ({ more, wayIn }) => wayIn <= 0.4 && isNew(more.exitMps, more.apexMps),
    advice: 'pick up the power sooner, to leave about # faster',
    cue: 'Power sooner',
  },
  apexSlower: {
    measure: 'apexMps',
    units: 'm/s',
    sign: -1,
    isForNext: true,
    explains: ({ here }) => here <= 0.25,
    advice: 'give up about # at the apex, to set up the next corner',
    cue: 'Slow in',
  },
  tighterLine: {
    measure: 'drivenM',
    units: 'm',
    sign: -1,
    explains: ({ usual, more, gainMs }) => (-1000 * more.drivenM) / usual.apexMps >= PEDAL_SHARE * gainMs,
    advice: 'take a tighter line, about # shorter',
    cue: 'Tighter line',
  },
} satisfies Record<string, Action>;

export type ActionName = keyof typeof ACTIONS;
