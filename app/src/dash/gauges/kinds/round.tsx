import { Dial } from '../../../instruments/Dial';
import { DialScale } from '../../../instruments/DialScale';
import { DigitalFace } from '../../../instruments/DigitalFace';
import { legibleWidthOf, Reading } from '../../../instruments/Reading';
import { DIAL_REACH } from '../../../instruments/ring';
import { Caption, useTileMetrics } from '../../../instruments/Tile';
import type { FaceProps, GaugeKind } from './kind';
import { Peak } from './Peak';

/** From the top of the dial to the numbers under its ends, as a multiple of its radius. */
const DIAL_HEIGHT = DIAL_REACH + 0.8;
/** A smaller dial could not hold digits that a driver can read, so they stand beside it. */
const HOLDS_VALUE_FROM_RADIUS = 46;

function Face({ meter, size }: FaceProps) {
  const { zoom, isRoomy, side, edge, line } = useTileMetrics();
  const room = { left: side, top: edge + line, width: size.width - 2 * side, height: size.height - 2 * edge - line };
  const fitted = Math.max(4, Math.min(room.width / 2 / DIAL_REACH, room.height / DIAL_HEIGHT));
  const holdsValue = fitted >= HOLDS_VALUE_FROM_RADIUS * zoom;
  const radius = holdsValue ? fitted : Math.min(fitted, room.width * 0.2);
  const reach = radius * DIAL_REACH;
  const centre = {
    x: holdsValue ? size.width / 2 : side + radius,
    y: room.top + (room.height - radius * DIAL_HEIGHT) / 2 + reach,
  };
  const left = centre.x + reach + edge;
  const box = holdsValue
    ? { left: centre.x - radius * 0.64, top: centre.y - radius * 0.1, width: radius * 1.28, height: radius * 0.4 }
    : { left, top: room.top + room.height * 0.15, width: size.width - side - left, height: room.height * 0.8 };
  const unitsTop = centre.y + (holdsValue ? radius * 0.56 : radius * 0.1) - line / 2;
  if (!isRoomy || box.width < legibleWidthOf(meter) * zoom) return <DigitalFace meter={meter} size={size} />;
  return (
    <>
      <Dial {...{ meter, centre, radius }} />
      {holdsValue && <DialScale {...{ meter, centre, radius }} leavesMiddle />}
      <Reading meter={meter} box={box} align={holdsValue ? 'center' : 'right'} />
      {meter.display.units.length * 6.5 * zoom < radius * 1.5 && (
        <Caption
          size={holdsValue ? 14 : 12}
          align="center"
          style={{ position: 'absolute', left: centre.x - radius, top: unitsTop, width: 2 * radius }}
        >
          {meter.display.units}
        </Caption>
      )}
    </>
  );
}

export const round: GaugeKind = {
  title: 'Round',
  Face,
  Aside: Peak,
  fields: ['channel', 'range', 'rounding', 'limits'],
};
