import type { Size } from '../ui/useSize';
import type { Meter } from './meter';
import { legibleWidthOf, Reading } from './Reading';
import { Caption, useTileMetrics } from './Tile';

/** The unit at the left and the value at the right, between a tile's label and `bottom`. The unit gives way first. */
export function ValueLine({ meter, size, bottom }: { meter: Meter; size: Size; bottom: number }) {
  const { zoom, side, edge, line } = useTileMetrics();
  const { units } = meter.display;
  const inner = size.width - 2 * side;
  const wanted = Math.min(units ? (units.length * 8 + 8) * zoom : 0, inner * 0.42);
  const unitsWidth = inner - wanted >= legibleWidthOf(meter) * zoom ? wanted : 0;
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
      {unitsWidth > 0 && (
        <Caption
          size={14}
          style={{ position: 'absolute', left: side, top: baseline - 14 * zoom, maxWidth: unitsWidth }}
        >
          {units}
        </Caption>
      )}
    </>
  );
}
