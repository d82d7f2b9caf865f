import { formatNumber } from '@rtd/core/channels/numbers';
import { ticksOf } from '@rtd/core/channels/scale';
import { onCircle } from '@rtd/core/dash/shapes';
import { round } from 'es-toolkit';
import { degreesAt, HALF_SWEEP_DEG, type DialProps } from './ring';
import { Caption, useTileMetrics } from './Tile';

/** Smaller than this, numbers would crowd the value. */
const SCALE_FROM_RADIUS = 50;

/** Round numbers inside a dial. With `leavesMiddle`, none is put level with the value. */
export function DialScale({ meter, centre, radius, leavesMiddle }: DialProps & { leavesMiddle?: boolean }) {
  const { zoom, line } = useTileMetrics();
  const { display, min, max, redline, fractionOf } = meter;
  if (radius < SCALE_FROM_RADIUS * zoom) return null;
  const [from, to] = [min, max].map((end) => round(display.toShown(end), 9));
  const { values: marks, decimals } = ticksOf({ from, to }, leavesMiddle ? 6 : 10);
  const divisor = marks.every((mark) => mark % 1000 === 0) ? 1000 : 1;
  return marks.map((mark) => {
    const value = display.fromShown(mark);
    const text = formatNumber(mark / divisor, decimals);
    const deg = degreesAt(fractionOf(value));
    const inset = zoom * (9 + Math.abs(onCircle(2.5 * (text.length - 1), deg).x));
    const isUnderEnd = leavesMiddle && Math.abs(deg) > HALF_SWEEP_DEG - 1;
    const { x, y } = isUnderEnd ? onCircle(radius * 0.95, Math.sign(deg) * 139) : onCircle(radius * 0.8 - inset, deg);
    if (leavesMiddle && Math.abs(y - radius * 0.1) < radius * 0.2 + line / 2) return null;
    return (
      <Caption
        key={mark}
        aria-hidden
        align="center"
        tone={value >= (redline ?? Infinity) ? 'bad' : 'muted'}
        style={{ position: 'absolute', left: centre.x + x - 2 * line, top: centre.y + y - line / 2, width: 4 * line }}
      >
        {text}
      </Caption>
    );
  });
}
