import { onChannel } from '@rtd/core/dash/bindings';
import { LEAN } from '@rtd/core/dash/shapes';
import { TIMING_CHANNELS } from '@rtd/core/timing/channels';
import { clamp } from 'es-toolkit';
import { useCallback } from 'react';
import { View } from 'react-native';
import { Reading } from '../../../instruments/Reading';
import { SegmentFill } from '../../../instruments/SegmentFill';
import { Caption, useTileMetrics } from '../../../instruments/Tile';
import { useLive } from '../../../state/live';
import { useTheme } from '../../../ui/theme';
import { SLANT_DEG } from '../../../ui/tokens';
import type { FaceProps, GaugeKind } from './kind';

const SEGMENTS_A_SIDE = 10;

function Face({ meter, size }: FaceProps) {
  const { isRoomy, side, edge, line } = useTileMetrics();
  if (isRoomy) return <WithBar meter={meter} size={size} />;
  const top = 2 * edge + line;
  return (
    <Reading
      meter={meter}
      box={{ left: side, top, width: size.width - 2 * side, height: size.height - top - 2 * edge }}
      isItalic
    />
  );
}

function WithBar({ meter, size }: Omit<FaceProps, 'gauge'>) {
  const { zoom, side, edge, line } = useTileMetrics();
  const { read, min, max } = meter;
  const width = size.width - 2 * side;
  const height = Math.round(Math.min(size.height * 0.18, width * 0.12));
  const overhang = Math.ceil(height * 0.16);
  const room = size.height - edge - line - 2 * overhang - 1.45 * height;
  const digitsHeight = Math.min(room, width * 0.27);
  const digitsTop = edge + line + overhang + (room - digitsHeight) / 2;
  const top = Math.round(digitsTop + digitsHeight + 0.45 * height);
  const gap = 4 * zoom;
  const half = (width + height * LEAN) / 2 - gap;
  const fill = { count: SEGMENTS_A_SIDE, gap, part: 'needles', unlit: 'raised' } as const;
  const centreLine = {
    left: (size.width - 3 * zoom) / 2,
    top: top - overhang,
    width: 3 * zoom,
    height: height + 2 * overhang,
    transform: [{ rotate: `${SLANT_DEG}deg` }],
    backgroundColor: useTheme().text,
  };
  return (
    <>
      <Reading meter={meter} box={{ left: side, top: digitsTop, width, height: digitsHeight }} isItalic />
      <SegmentFill
        {...fill}
        box={{ left: side, top, width: half, height }}
        read={useCallback(() => clamp(read() / max, 0, 1), [read, max])}
        tone="bad"
        growsLeft
      />
      <SegmentFill
        {...fill}
        box={{ left: side + width - half, top, width: half, height }}
        read={useCallback(() => clamp(-read() / Math.abs(min), 0, 1), [read, min])}
        tone="good"
      />
      <View style={{ position: 'absolute', ...centreLine }} />
    </>
  );
}

/** Says why there is no delta yet, or else whose lap it is measured against. */
function Aside() {
  const note = useLive(({ timing: { reference } }) =>
    reference ? (reference.isPinned ? 'Pinned lap' : reference.driver) : 'After one clean lap',
  );
  return <Caption style={{ flexShrink: 1 }}>{note}</Caption>;
}

export const delta: GaugeKind = {
  title: 'Delta bar',
  Face,
  Aside,
  isBare: true,
  label: 'Delta to best',
  fields: ['range'],
  rangeHelp: 'In seconds. Gaining grows to the right, losing to the left.',
  start: (_channels, choice) => onChannel(TIMING_CHANNELS.delta, choice),
};
