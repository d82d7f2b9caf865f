import { identity, uniq, uniqBy } from 'es-toolkit';
import { converter, differenceIn, shownLabelOf, unitOf } from '../channels/units.ts';
import { constantOf, type Term } from './formula.ts';
import { isTest } from './operations.ts';

/** The units that a formula reads a name in. */
type UnitsOf = (name: string) => string;

/** The operands that an operation's value is made of, without those that only steer it. */
function amountsIn({ name, operands }: Extract<Term, { kind: 'operation' }>): Term[] {
  if (isTest(name)) return [];
  if (name === 'if') return operands.slice(1);
  return name === 'smooth' || name === 'integral' ? operands.slice(0, 1) : operands;
}

/**
 * How far the term moves when each channel moves by its own shift: 1 for a mean of temperatures, and 0 for their
 * difference. NaN where that depends on the values, and undefined where the term is made of none that has a shift.
 */
function shiftOf(term: Term, ofChannel: (name: string) => number | undefined): number | undefined {
  if (term.kind !== 'operation') return term.kind === 'channel' ? ofChannel(term.name) : undefined;
  const shifts = amountsIn(term).map((amount) => shiftOf(amount, ofChannel));
  if (shifts.every((shift) => shift === undefined)) return undefined;
  if (shifts.every((shift = 0) => shift === 0)) return 0;
  const [a = 0, b = 0] = shifts;
  switch (term.name) {
    case '+':
      return a + b;
    case '-':
      return shifts.length === 1 ? -a : a - b;
    case '*':
      return a === 0 ? b * constantOf(term.operands[0]) : a * constantOf(term.operands[1]);
    case '/':
      return a / constantOf(term.operands[1]);
    case 'derivative':
      return 0;
    default:
      return KEEP_UNITS.includes(term.name) && uniq(shifts).length === 1 ? a : NaN;
  }
}

const KEEP_UNITS = ['+', '-', 'if', 'min', 'max', 'hypot', 'abs', 'round', 'floor', 'ceil', 'smooth'];
const PER_SECOND: Record<string, number | undefined> = { derivative: 1, integral: -1 };
const TEMPERATURE_SHIFTS: Record<string, number | undefined> = { temperature: 1, temperatureDifference: 0 };

const isAbout = (value: number | undefined, exact: number) => Math.abs((value ?? NaN) - exact) < 1e-9;

interface Measure {
  units: string;
  /** 1 after a derivative, and −1 after an integral. */
  perSecond: number;
}

/** What the term comes out in. Undefined where the formula scales it, and so does its own conversion. */
function measureOf(term: Term, unitsOf: UnitsOf): Measure | undefined {
  if (term.kind === 'number') return undefined;
  if (term.kind === 'channel') return { units: shownLabelOf(unitsOf(term.name)), perSecond: 0 };
  const { name } = term;
  const varying = amountsIn(term).filter((amount) => Number.isNaN(constantOf(amount)));
  const measures = varying.map((amount) => measureOf(amount, unitsOf));
  const [measure, ...unlike] = uniqBy(measures, (each) => JSON.stringify(each));
  if (!measure || unlike.length > 0) return undefined;

  if (PER_SECOND[name]) return { ...measure, perSecond: measure.perSecond + PER_SECOND[name] };
  if (name === '*' || name === '/') return varying.length === 1 && isMean(term) ? measure : undefined;
  const addsNumber = (name === '+' || name === '-') && varying.length < term.operands.length;
  const mayChangeScale = addsNumber && Boolean(temperatureShiftOf(term, unitsOf));
  return KEEP_UNITS.includes(name) && !mayChangeScale ? measure : undefined;
}

function isMean(term: Term) {
  const shift = shiftOf(term, () => 1);
  return isAbout(shift, 1);
}

const temperatureShiftOf = (term: Term, unitsOf: UnitsOf) =>
  shiftOf(term, (name) => TEMPERATURE_SHIFTS[unitOf(unitsOf(name))?.quantity ?? '']);

export interface ResultUnits {
  units: string;
  /** From what the formula gives. */
  toUnits(value: number): number;
}

/** A math channel's true units, from those that were typed for it and those that its formula reads. */
export function resultUnitsOf(term: Term, typed: string, unitsOf: UnitsOf): ResultUnits {
  const labelled = isAbout(temperatureShiftOf(term, unitsOf), 0) ? differenceIn : identity<string>;
  const { units = '', perSecond = 0 } = measureOf(term, unitsOf) ?? {};
  const [derived, integrated] = [perSecond, -perSecond].map((times) => '/s'.repeat(Math.max(0, times)));
  const own = units && labelled(units + derived);
  if (!typed) return { units: integrated ? '' : own, toUnits: identity };
  return { units: labelled(typed), toUnits: converter(own, labelled(typed + integrated)) ?? identity };
}
