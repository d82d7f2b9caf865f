import { range, round } from 'es-toolkit';

/** How far the top of a slanted edge lies to the right of its foot, for each unit of height. */
export const LEAN = Math.tan((13 * Math.PI) / 180);

const point = (x: number, y: number) => `${round(x, 2)},${round(y, 2)}`;

/** A row of slanted segments that exactly fills a box. */
export function segmentRow(width: number, height: number, count: number, gap = 2) {
  const lean = height * LEAN;
  const pitch = (width - lean + gap) / count;
  const segment = (index: number) => {
    const [left, right] = [index * pitch, (index + 1) * pitch - gap];
    return `M${point(left + lean, 0)}L${point(right + lean, 0)}L${point(right, height)}L${point(left, height)}Z`;
  };
  return { lean, pitch, path: (from: number, to: number) => range(from, to).map(segment).join('') };
}

/** Angles are degrees clockwise from twelve o'clock, around (0, 0). */
export function onCircle(radius: number, deg: number) {
  const rad = (deg * Math.PI) / 180;
  return { x: radius * Math.sin(rad), y: -radius * Math.cos(rad) };
}

/** A piece of a ring around (0, 0). */
export function arcPath(inner: number, outer: number, fromDeg: number, toDeg: number): string {
  function at(radius: number, deg: number) {
    const { x, y } = onCircle(radius, deg);
    return point(x, y);
  }
  const isLong = toDeg - fromDeg > 180 ? 1 : 0;
  return (
    `M${at(outer, fromDeg)}A${point(outer, outer)} 0 ${isLong} 1 ${at(outer, toDeg)}` +
    `L${at(inner, toDeg)}A${point(inner, inner)} 0 ${isLong} 0 ${at(inner, fromDeg)}Z`
  );
}
