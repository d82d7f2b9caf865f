import { clamp, compact, orderBy, sumBy, uniq, upperFirst } from 'es-toolkit';
import { formatMeasure, type UnitChoice } from '../../channels/display.ts';
import { formatNumber } from '../../channels/numbers.ts';
import type { AlignedLap } from '../alignment.ts';
import { valueAt } from '../series.ts';
import type { Corner } from './corners.ts';
import { isSeenThrough, timeThrough, worthMs, type CornerPass } from './pass.ts';
import type { Resolution } from './resolution.ts';

const MOST_REASONS = 2;
/** A difference is no reason unless this much of the time went in its part of the corner. */
const LEAST_SHARE = 0.25;
/** The middle of a corner lasts this long on either side of its slowest point. */
const MIDDLE_S = 1;

/** Each kind's units, and its words for a worse and a better pass. */
const WORDS = {
  arrival: ['m/s', 'arrived # slower', 'arrived # faster'],
  braking: ['m', 'braked # earlier', 'braked # later'],
  entry: ['m/s', '# slower on the way in', '# faster on the way in'],
  apex: ['m/s', '# slower at the apex', '# faster at the apex'],
  throttle: ['m', 'full throttle # later', 'full throttle # earlier'],
  exit: ['m/s', '# slower at the exit', '# faster at the exit'],
  straight: ['m/s', '# slower on the straight after', '# faster on the straight after'],
  line: ['m', 'took a line # longer', 'took a line # shorter'],
} as const;

interface Reason {
  kind: keyof typeof WORDS;
  /** In metres, or metres a second. Above zero is worse than the reference. */
  amount: number;
}

export type Finding =
  /** The time differs by less than the GPS can resolve. */
  | { kind: 'level' }
  /** Off the path, or without GPS. */
  | { kind: 'unseen' }
  /** It came and went, as a stray of the receiver does. */
  | { kind: 'passing' }
  /** The time is sure, but nothing that was measured accounts for it. */
  | { kind: 'unexplained' }
  /** At least one, the costliest first. */
  | { kind: 'measured'; reasons: Reason[] };

interface Evidence {
  corner: Corner;
  own: CornerPass;
  other: CornerPass;
  resolution: Resolution;
  lap: AlignedLap;
  rival: AlignedLap;
  lostMs: number;
}

export function findingFor(evidence: Evidence): Finding {
  const { corner, lap, rival, lostMs, resolution } = evidence;
  if (resolution.sureMs(corner) === 0)
    return { kind: Math.abs(lostMs) < 2 * resolution.leastMs(corner) ? 'level' : 'passing' };
  if (!isSeenThrough(lap, corner) || !isSeenThrough(rival, corner)) return { kind: 'unseen' };
  const reasons = reasonsFor(evidence);
  return reasons.length > 0 ? { kind: 'measured', reasons } : { kind: 'unexplained' };
}

/** The measured differences that point the way the time went, by how much went in their part of the corner. */
function reasonsFor({ corner, lap, rival, own, other, lostMs, resolution }: Evidence): Reason[] {
  const lostBetween = (fromM: number, toM: number) => timeThrough(lap, fromM, toM) - timeThrough(rival, fromM, toM);
  const { startM, wayInM, exitM, endM } = corner;
  const [inM, outM] = [-1, 1].map((side) => clamp(other.apexM + side * MIDDLE_S * other.apexMps, startM, endM));
  const sign = Math.sign(lostMs);
  const resolved = (kind: Reason['kind'], amount: number, smallest: number) =>
    sign * amount >= smallest ? { kind, amount } : undefined;
  const slowerAt = (kind: Reason['kind'], atM: number, byMps = valueAt(rival.speed, atM) - valueAt(lap.speed, atM)) =>
    resolved(kind, byMps, resolution.speedMps(atM));

  function pedal(kind: Reason['kind'], earlierM: number, laterM: number, straightMps: number) {
    const counts = worthMs(laterM - earlierM, other.apexMps, straightMps) / lostMs >= LEAST_SHARE;
    return counts
      ? resolved(kind, laterM - earlierM, Math.max(...[earlierM, laterM].map(resolution.placeM)))
      : undefined;
  }

  const apex = slowerAt('apex', own.apexM, other.apexMps - own.apexMps);
  /** A slow apex shows on both sides of it too, and is then the one reason. */
  const besideApex = (reason?: Reason) =>
    apex && reason && sign * (reason.amount - apex.amount) < resolution.speedMps(own.apexM) ? apex : reason;
  const wayIn =
    pedal('braking', own.brakeM, other.brakeM, other.arrivalMps) ??
    slowerAt('arrival', startM, other.arrivalMps - own.arrivalMps) ??
    besideApex(slowerAt('entry', wayInM, other.wayInMps - own.wayInMps));
  const wayOut =
    pedal('throttle', other.fullThrottleM, own.fullThrottleM, other.leavingMps) ??
    besideApex(slowerAt('exit', exitM, other.exitMps - own.exitMps) ?? slowerAt('straight', (exitM + endM) / 2));

  const line = resolved('line', own.drivenM - other.drivenM, resolution.lineM);

  const parts = [
    { reason: wayIn, lostMs: lostBetween(startM, inM) },
    { reason: apex, lostMs: lostBetween(inM, outM) },
    { reason: wayOut, lostMs: lostBetween(outM, endM) },
    { reason: line, lostMs: (1000 * (line?.amount ?? 0)) / other.exitMps },
  ];
  const costOf = (reason: Reason) => sign * sumBy(parts, (part) => (part.reason === reason ? part.lostMs : 0));
  const found = uniq(compact(parts.map(({ reason }) => reason)));
  const costly = found.filter((reason) => costOf(reason) >= LEAST_SHARE * Math.abs(lostMs));
  return orderBy(costly, [costOf], ['desc']).slice(0, MOST_REASONS);
}

/** "Braked 18 m earlier, 6 km/h slower at the apex" */
export function describeFinding(finding: Finding, choice: UnitChoice): string {
  if (finding.kind === 'level') return 'Too close for the GPS to call';
  if (finding.kind === 'unseen') return 'Left the usual line, stopped or lost GPS here';
  if (finding.kind === 'passing') return 'Evened out nearby, or the GPS strayed';
  if (finding.kind === 'unexplained') return 'No cause is clear';
  const phrases = finding.reasons.map(({ kind, amount }) => {
    const [units, worse, better] = WORDS[kind];
    return (amount > 0 ? worse : better).replace('#', formatMeasure(Math.abs(amount), units, 0, choice));
  });
  return upperFirst(phrases.join(', '));
}

/** "1.02 s of the 1.78 s gap to lap 2" */
export function describeGap(gapMs: number, listed: readonly { lostMs: number }[], against: string): string {
  const seconds = (ms: number) => `${formatNumber(Math.abs(ms) / 1000, 2)} s`;
  const listedMs = sumBy(listed, ({ lostMs }) => lostMs);
  if (Math.abs(gapMs) < 5) return `Level with ${against}`;
  if (listedMs > 0 && listedMs <= gapMs) return `${seconds(listedMs)} of the ${seconds(gapMs)} gap to ${against}`;
  return `${seconds(gapMs)} ${gapMs < 0 ? 'ahead of' : 'behind'} ${against} in all`;
}
