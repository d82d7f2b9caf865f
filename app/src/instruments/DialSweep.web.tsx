import { memoize } from 'es-toolkit';
import { useCallback, useMemo } from 'react';
import { useTheme } from '../ui/theme';
import type { SweepProps } from './DialSweep';
import { Painted, type Paint } from './Painted';
import { degreesAt, HALF_SWEEP_DEG, reachOf, ringOf, tipOf } from './ring';

function painterOf(radius: number, litColour: string, needleColour: string): Paint {
  const { perHalf, path } = ringOf(radius);
  const { width, height, fromCentre } = tipOf(radius);
  const litPath = memoize((count: number): Path2D => {
    if (count === 0) return new Path2D();
    const lit = new Path2D(path(count - 1, count));
    lit.addPath(litPath(count - 1));
    return lit;
  });
  return (pen, fraction) => {
    pen.translate(reachOf(radius), reachOf(radius));
    pen.fillStyle = litColour;
    pen.fill(litPath(Math.round(fraction * 2 * perHalf)));
    pen.rotate((degreesAt(fraction) * Math.PI) / 180);
    pen.fillStyle = needleColour;
    pen.fillRect(-width / 2, -fromCentre - height / 2, width, height);
  };
}

export function DialSweep({ meter: { read, fractionOf }, radius }: SweepProps) {
  const { accent, text } = useTheme();
  const side = 2 * reachOf(radius);
  // A needle that has moved less than a point is not painted again.
  const points = Math.round((tipOf(radius).fromCentre * HALF_SWEEP_DEG * Math.PI) / 90);
  const fraction = useCallback(() => Math.round(fractionOf(read()) * points) / points, [fractionOf, read, points]);
  const paint = useMemo(() => painterOf(radius, accent, text), [radius, accent, text]);
  return <Painted width={side} height={side} read={fraction} paint={paint} part="needles" />;
}
