import { useSize } from '../ui/useSize';
import { DigitalFace } from './DigitalFace';
import { useAlarmOn, useMeter } from './meter';
import { Tile, TileRoom, type TileProps } from './Tile';

/** A digital gauge for use outside the dash, inside `Instruments`. `style` gives it its size. */
export function ChannelTile({ name, children, ...tile }: TileProps & { name: string }) {
  const meter = useMeter(name);
  const [size, onLayout] = useSize();
  const { label } = meter;
  return (
    <TileRoom height={size?.height}>
      <Tile
        role="group"
        aria-label={label}
        label={label}
        alarm={useAlarmOn([name])}
        width={size?.width}
        onLayout={onLayout}
        {...tile}
      >
        {size && <DigitalFace meter={meter} size={size} />}
        {children}
      </Tile>
    </TileRoom>
  );
}
