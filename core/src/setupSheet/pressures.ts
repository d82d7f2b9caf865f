import { CORNERS, type Corner } from '../channels/wheels.ts';
import { pressureField, TYRE_KPA } from './fields.ts';
import { numberIn, type Said, type SetupSheet } from './sheet.ts';

const ATMOSPHERE_KPA = 101.325;

/**
 * A tyre's absolute pressure rises in proportion to its absolute temperature. Between the same two temperatures it will
 * therefore rise in the same ratio, and not by the same amount.
 */
export const coldForKpa = (targetKpa: number, coldKpa: number, hotKpa: number) =>
  ((targetKpa + ATMOSPHERE_KPA) * (coldKpa + ATMOSPHERE_KPA)) / (hotKpa + ATMOSPHERE_KPA) - ATMOSPHERE_KPA;

/** For each wheel with a target, and a rise that was measured. A tyre that lost pressure has a leak or a wrong reading. */
export function suggestColdKpa(measured: SetupSheet, aimed = measured) {
  const suggested: Partial<Record<Corner, number>> = {};
  for (const wheel of CORNERS) {
    const [coldKpa, hotKpa] = [
      numberIn(measured, pressureField('cold', wheel)),
      numberIn(measured, pressureField('hot', wheel)),
    ];
    const targetKpa = numberIn(aimed, pressureField('target', wheel));
    const kPa = targetKpa && coldKpa && hotKpa && hotKpa >= coldKpa && coldForKpa(targetKpa, coldKpa, hotKpa);
    if (kPa && kPa >= TYRE_KPA.least) suggested[wheel] = kPa;
  }
  return suggested;
}

/** A little over half a psi, which is as well as a gauge is read. */
const ON_TARGET_KPA = 3.5;
const SCALE_KPA = 35;

/** `fraction` places the hot pressure on a scale that has the target in its middle. */
export function againstTarget(sheet: SetupSheet, wheel: Corner) {
  const [hotKpa, targetKpa] = [
    numberIn(sheet, pressureField('hot', wheel)),
    numberIn(sheet, pressureField('target', wheel)),
  ];
  if (hotKpa === undefined || targetKpa === undefined) return undefined;
  const byKpa = Math.abs(hotKpa - targetKpa);
  const side = byKpa <= ON_TARGET_KPA ? 'on' : hotKpa > targetKpa ? 'over' : 'under';
  return { side, byKpa, fraction: (1 + (hotKpa - targetKpa) / SCALE_KPA) / 2 } as const;
}

export const asColdPressures = (suggested: Partial<Record<Corner, number>>): Said[] =>
  Object.entries(suggested).map(([wheel, value]) => ({ field: pressureField('cold', wheel as Corner), value }));
