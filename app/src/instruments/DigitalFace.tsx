import { isBlank } from '@rtd/core/alarms/rule';
import type { Size } from '../ui/useSize';
import { LimitLine } from './LimitLine';
import type { Meter } from './meter';
import { useTileMetrics } from './Tile';
import { ValueLine } from './ValueLine';

export function DigitalFace({ meter, size }: { meter: Meter; size: Size }) {
  const { zoom, isRoomy, side, edge } = useTileMetrics();
  const line = { left: side, top: size.height - edge - 4 * zoom, width: size.width - 2 * side, height: 4 * zoom };
  const hasLine = isRoomy && !isBlank(meter.rule);
  const bottom = hasLine ? line.top - edge : size.height - (isRoomy ? side : 2 * edge);
  return (
    <>
      <ValueLine meter={meter} size={size} bottom={bottom} />
      {hasLine && <LimitLine meter={meter} box={line} />}
    </>
  );
}
