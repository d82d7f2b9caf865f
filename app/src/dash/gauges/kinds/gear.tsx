import type { Box } from '@rtd/core/base/boxes';
import { formatNumber } from '@rtd/core/channels/numbers';
import { onMeaning } from '@rtd/core/dash/bindings';
import { useCallback } from 'react';
import { Digits } from '../../../instruments/Digits';
import { useHeld } from '../../../instruments/drawing';
import type { Meter } from '../../../instruments/meter';
import { useTileMetrics } from '../../../instruments/Tile';
import type { FaceProps, GaugeKind } from './kind';

export function GearDigit({ meter: { read }, box }: { meter: Meter; box: Box }) {
  const gear = useHeld(
    useCallback(() => Math.round(read()), [read]),
    'lights',
  );
  return <Digits text={gear === 0 ? 'N' : gear < 0 ? 'R' : formatNumber(gear, 0)} widest="N" box={box} />;
}

function Face({ meter, size }: FaceProps) {
  const { side, edge, line } = useTileMetrics();
  const top = edge + line + size.height * 0.04;
  const box = { left: side, top, width: size.width - 2 * side, height: size.height - top - 1.5 * edge };
  return <GearDigit meter={meter} box={box} />;
}

export const gear: GaugeKind = {
  title: 'Gear',
  Face,
  fields: ['channel'],
  start: (channels, choice) => onMeaning('gear', channels, choice),
};
