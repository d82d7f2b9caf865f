import { useCallback, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Size } from '../ui/useSize';
import { useDrawn } from './drawing';

export type Paint = (pen: CanvasRenderingContext2D, value: number) => void;

/**
 * The moving part of a gauge in a browser. Moving a view there has the whole page sorted into layers again on every
 * frame; a canvas touches nothing around it. `read` and `paint` must be stable, and NaN paints nothing.
 */
export function Painted({ width, height, read, paint }: Size & { read(): number; paint: Paint }) {
  const canvas = useRef<HTMLCanvasElement>(null);
  const { scale } = useWindowDimensions();
  const [across, down] = [Math.round(width * scale), Math.round(height * scale)];
  const draw = useCallback(
    (value: number) => {
      const pen = canvas.current!.getContext('2d')!;
      pen.save();
      pen.clearRect(0, 0, across, down);
      pen.scale(across / width, down / height);
      if (!Number.isNaN(value)) paint(pen, value);
      pen.restore();
    },
    [across, down, width, height, paint],
  );
  useDrawn(read, draw);
  return <canvas ref={canvas} width={across} height={down} style={{ position: 'absolute', width, height }} />;
}
