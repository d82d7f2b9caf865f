import { useMemo } from 'react';
import type { LitStripProps } from './LitStrip';
import { Painted, type Paint } from './Painted';

export function LitStrip({ width, height, shapes, shortBy, part, slidesIn }: LitStripProps) {
  const paint = useMemo((): Paint => {
    const paths = shapes.map(({ path }) => new Path2D(path));
    return (pen, short) => {
      if (slidesIn) pen.translate(-short, 0);
      shapes.forEach(({ colour }, index) => {
        pen.fillStyle = colour;
        pen.fill(paths[index]);
      });
      if (!slidesIn) pen.clearRect(width - short, 0, short, height);
    };
  }, [width, height, shapes, slidesIn]);
  return <Painted width={width} height={height} read={shortBy} paint={paint} part={part} />;
}
