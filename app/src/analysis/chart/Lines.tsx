import { elapsedAt } from '@rtd/core/analysis/alignment';
import { isDelta, type Strip } from '@rtd/core/analysis/chart/strips';
import { areaOf, bandOf, leftOf, outlineOf, topOf, type Frame } from '@rtd/core/analysis/chart/thinning';
import { valueAt } from '@rtd/core/analysis/series';
import { sizeOf, type Range } from '@rtd/core/channels/scale';
import { clamp, compact, identity, range } from 'es-toolkit';
import { memo, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { filled, outlined, OWN_LAYER, Shapes } from '../../charts/marks';
import { mix } from '../../ui/colour';
import { useTheme } from '../../ui/theme';
import { useLineTone } from './lineTones';
import { PointShape } from './points';
import { useScene, useViewport } from './scene';

const TILE_WIDTH = 192;
/** Each tile is drawn this much too wide and clipped, so that no seam shows. */
const OVERLAP = 6;
const GOLDEN_SHARE = 0.618;
const POINT_INSET = 7;
/** The laps that keep a line of their own beside a band. */
const BESIDE_BAND = 2;

export interface Plot {
  strip: Strip;
  /** Of the area that the lines are drawn in. */
  width: number;
  height: number;
  up: Range;
  hasBand: boolean;
}

/**
 * The lines are drawn in tiles, which a pan only slides, so that it draws no more than what comes into view. A zoom
 * stretches them until they have been drawn again.
 */
export function PannedLines({ width, order, ...plot }: Plot & { order: number }) {
  const { viewport, axis } = useScene();
  const window = useViewport(viewport, identity<Range>);
  // A pan changes the size in its last digits.
  const wantedSize = Number(sizeOf(window).toPrecision(9));
  const size = useDeferredValue(wantedSize);
  const tileSize = (TILE_WIDTH * size) / width;

  // Each strip looks ahead by another amount, so that they do not all draw a tile in the same frame.
  const ahead = (order * GOLDEN_SHARE) % 1;
  const tileAt = (fraction: number, beyond: number) => Math.floor(clamp(fraction / tileSize + beyond, 0, 1 / tileSize));
  const wanted = { first: tileAt(window.from, -ahead), last: tileAt(window.to, ahead) };
  const [held, hold] = useState(wanted);
  const { first, last } = size === wantedSize ? wanted : held;
  if (first !== held.first || last !== held.last) hold({ first, last });

  const translateX = Math.round(leftOf(first * tileSize, { across: window, width }));
  return (
    <View aria-hidden style={[styles.plot, { width, height: plot.height }]}>
      <View testID="lines" style={[styles.layer, { transform: [{ translateX }, { scaleX: size / wantedSize }] }]}>
        <Tiles {...plot} {...{ first, last }} perPixel={(size * axis.length) / width} />
      </View>
    </View>
  );
}

const Tiles = memo(function Tiles({ first, last, ...plot }: Omit<TileProps, 'tile'> & { first: number; last: number }) {
  return range(first, last + 1).map((tile) => (
    <View key={tile} style={[styles.layer, { transform: [{ translateX: (tile - first) * TILE_WIDTH }] }]}>
      <Tile {...plot} tile={tile} />
    </View>
  ));
});

type TileProps = Omit<Plot, 'width'> & { tile: number; perPixel: number };

const Tile = memo(function Tile({ strip, height, up, hasBand, tile, perPixel }: TileProps) {
  const theme = useTheme();
  const toneOf = useLineTone(strip);
  const { axis, comparison, opened } = useScene();
  const width = TILE_WIDTH + 2 * OVERLAP;
  const from = (tile * TILE_WIDTH - OVERLAP) * perPixel;
  const frame: Frame = { across: { from, to: from + width * perPixel }, up, width, height };
  const isShared = strip.plotted.length > 1;
  const isBanded = hasBand && strip.plotted[0].lines.length > BESIDE_BAND;
  const placeOf = (slot: number, atM: number) =>
    axis.kind === 'distance' ? atM : elapsedAt(comparison.aligned[slot], atM);
  const [chosen] = strip.plotted[0].lines;
  const endM = opened ? placeOf(0, opened.corner.endM) : Infinity;
  const atEnd = chosen ? valueAt(chosen, Math.min(endM, chosen.x[chosen.x.length - 1])) : NaN;

  const bands = strip.plotted.map(({ lines }, index) => {
    const colour = isShared ? theme[toneOf(index, 0, NaN)] : theme.muted;
    return isBanded && filled(bandOf(compact(lines), frame, 2), colour, 0.3);
  });
  const areas =
    isDelta(strip) && chosen
      ? [filled(areaOf(chosen, frame, 1), theme.bad, 0.18), filled(areaOf(chosen, frame, -1), theme.good, 0.18)]
      : [];
  const lines = strip.plotted.flatMap((plotted, index) =>
    plotted.lines.slice(0, isBanded ? BESIDE_BAND : undefined).map((line, slot) => {
      if (!line) return null;
      const [weight, colour] = [slot === 0 ? 2 : 1, theme[toneOf(index, slot, atEnd)]] as const;
      const shade = isShared && slot > 0 ? mix(theme.surface, colour, 0.55) : colour;
      return outlined(outlineOf(line, frame, weight), shade, weight);
    }),
  );
  const points = (opened?.points ?? []).map(({ kind, slot, atM }) => {
    const index = strip.plotted.findIndex(({ marks }) => marks.includes(kind));
    const [line, place] = [strip.plotted[index]?.lines[slot], placeOf(slot, atM)];
    const value = line && !(isBanded && slot >= BESIDE_BAND) ? valueAt(line, place) : NaN;
    if (Number.isNaN(value)) return null;
    const [x, y] = [leftOf(place, frame), clamp(topOf(value, frame), POINT_INSET, height - POINT_INSET)];
    return <PointShape key={`${kind} ${slot}`} {...{ kind, x, y }} colour={theme[toneOf(index, slot, value)]} />;
  });
  return (
    <Svg width={TILE_WIDTH} height={height}>
      <G transform={`translate(${-OVERLAP} 0)`}>
        <Shapes shapes={compact([...bands, ...areas, ...lines.reverse()])} />
        {points.reverse()}
      </G>
    </Svg>
  );
});

const styles = StyleSheet.create({
  plot: { overflow: 'hidden' },
  layer: {
    position: 'absolute',
    width: TILE_WIDTH,
    transformOrigin: 'left',
    ...OWN_LAYER,
  },
});
