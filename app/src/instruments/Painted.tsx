import type { Part } from '@rtd/core/dash/pace';
import { useCallback, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Size } from '../ui/useSize';
import { useDrawn } from './drawing';

export type Paint = (pen: CanvasRenderingContext2D, value: number) => void;

/**
 * The moving part of a gauge in a browser. Moving a view there has the whole page sorted into layers again on every
 * frame; a canvas touches nothing around it. `read` and `paint` must be stable, and NaN paints nothing.
 */
export function Painted({ width, height, read, paint, part }: Size & { read(): number; paint: Paint; part: Part }) {
  const kept = useRef<CanvasRenderingContext2D>(null);
  const keepPen = useCallback((canvas: HTMLCanvasElement | null) => {
    kept.current = canvas && canvas.getContext('2d');
  }, []);
  const { scale } = useWindowDimensions();
  const [across, down] = [Math.round(width * scale), Math.round(height * scale)];
  const draw = useCallback(
    (value: number) => {
      const pen = kept.current!;
      pen.setTransform(across / width, 0, 0, down / height, 0, 0);
      pen.clearRect(0, 0, width + 1, height + 1);
      if (!Number.isNaN(value)) paint(pen, value);
    },
    [across, down, width, height, paint],
  );
  useDrawn(read, draw, part);
  return <canvas ref={keepPen} width={across} height={down} style={{ position: 'absolute', width, height }} />;
}
