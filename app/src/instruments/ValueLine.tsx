import type { Size } from '../ui/useSize';
import type { Meter } from './meter';
import { Reading } from './Reading';
import { Caption, useTileMetrics } from './Tile';

/** The unit at the left and the value at the right, between a tile's label and `bottom`. */
export function ValueLine({ meter, size, bottom }: { meter: Meter; size: Size; bottom: number }) {
  const { zoom, side, edge, line } = useTileMetrics();
  const { units } = meter.display;
  const inner = size.width - 2 * side;
  const unitsWidth = Math.min(units ? (units.length * 8 + 8) * zoom : 0, inner * 0.42);
  const room = (bottom - edge - line) * 0.86;
  // Capped by the width, so that short and long values in a row of tiles come out alike.
  const height = Math.min(room, inner * 0.25);
  const baseline = bottom - (room - height) * 0.45;
  return (
    <>
      <Reading
        meter={meter}
        box={{ left: side + unitsWidth, top: baseline - height, width: inner - unitsWidth, height }}
        align="right"
        isGrounded
      />
      <Caption size={14} style={{ position: 'absolute', left: side, top: baseline - 14 * zoom, maxWidth: unitsWidth }}>
        {units}
      </Caption>
    </>
  );
}
