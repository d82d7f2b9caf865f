import type { ReactNode } from 'react';
import Svg from 'react-native-svg';
import { reachOf } from './ring';

/** Its origin is the dial's centre. */
export function RingDrawing({ radius, children }: { radius: number; children: ReactNode }) {
  const reach = reachOf(radius);
  const side = 2 * reach;
  return (
    <Svg width={side} height={side} viewBox={`${-reach} ${-reach} ${side} ${side}`} style={{ position: 'absolute' }}>
      {children}
    </Svg>
  );
}
