import type { Rank } from '@rtd/core/timing/laps/standings';
import type { LineKey, TrackDraft } from '@rtd/core/tracks/draft';
import {
  besideOutline,
  marksOf,
  sectorShapesOf,
  svgPathOf,
  type Projection,
  type TrackMark,
} from '@rtd/core/tracks/drawing';
import type { LatLon } from '@rtd/core/tracks/geo';
import { routeOf } from '@rtd/core/tracks/route';
import { at, clamp, compact, groupBy, range } from 'es-toolkit';
import truncate from 'es-toolkit/compat/truncate';
import { memo } from 'react';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { RANK_TONES } from '../../ui/rankTones';
import { useTheme } from '../../ui/theme';
import { fonts } from '../../ui/tokens';
import type { Size } from '../../ui/useSize';

interface Label {
  place: LatLon;
  text: string;
  /** On a solid disc. */
  strong?: boolean;
}

export interface DrawingProps {
  track: TrackDraft;
  /** Ringed. */
  selected?: LineKey;
  /** Colours the first sectors, as `standingsOf(laps).sectorRanks(…)` gives them. */
  sectorRanks?: readonly Rank[];
  /** Drawn over the road. A line of many colours is many short lines. */
  lines?: readonly { places: readonly LatLon[]; colour: string; width?: number }[];
  /** Put beside the road. By default, the names of the sectors. */
  labels?: readonly Label[];
  /** Where the real one can be seen beneath. */
  hidesRoad?: boolean;
  size: Size;
  projection: Projection;
}

const SECTOR_NAMES_FROM = 180;
const PIT_NAMES_FROM = 420;
const LABEL = { radius: 11, letterWidth: 6.5 };

function ownLabels({ pitEntry, pitExit }: TrackDraft, sectors: LatLon[][], smallest: number) {
  const middleFirst = (shape: LatLon[]) => at(routeOf(shape).spread(11), [5, 4, 6, 3, 7]);
  const names = sectors.map((shape, index) => ({ places: middleFirst(shape), text: `S${index + 1}` }));
  const pits = compact([pitEntry && { places: [pitEntry], text: 'IN' }, pitExit && { places: [pitExit], text: 'OUT' }]);
  const all = [
    ...(sectors.length > 1 && smallest >= SECTOR_NAMES_FROM ? names : []),
    ...(smallest >= PIT_NAMES_FROM ? pits : []),
  ];
  return all.map((label) => ({ ...label, strong: false }));
}

export const Drawing = memo(function Drawing({
  track,
  selected,
  sectorRanks = [],
  lines = [],
  labels,
  hidesRoad,
  size,
  projection,
}: DrawingProps) {
  const theme = useTheme();
  const smallest = Math.min(size.width, size.height);
  const road = clamp(smallest / 45, 3.5, 9);
  const sectors = sectorShapesOf(track);
  const shown = labels?.map((label) => ({ ...label, places: [label.place] })) ?? ownLabels(track, sectors, smallest);
  return (
    <Svg {...size}>
      <G fill="none" strokeLinejoin="round" strokeLinecap="round">
        {!hidesRoad && <Path d={svgPathOf(track.outline, projection)} stroke={theme.bg} strokeWidth={road * 2.4} />}
        {(hidesRoad ? [] : sectors).map((shape, index) => {
          const stroke = sectorRanks[index] ? theme[RANK_TONES[sectorRanks[index]]] : theme.outline;
          return <Path key={index} d={svgPathOf(shape, projection)} stroke={stroke} strokeWidth={road} />;
        })}
        {Object.entries(groupBy(lines, ({ colour, width }) => `${colour} ${width}`)).map(([key, alike]) => {
          const path = alike.map(({ places }) => svgPathOf(places, projection)).join('');
          return <Path key={key} d={path} stroke={alike[0].colour} strokeWidth={alike[0].width ?? road} />;
        })}
      </G>
      {marksOf(track).map((mark) => {
        const { x, y } = projection.toScreen(mark.line);
        return (
          <G
            key={mark.lineKey}
            transform={`translate(${x} ${y}) rotate(${mark.line.headingDeg ?? 0}) scale(${road / 6})`}
          >
            <Mark {...mark} />
            {mark.lineKey === selected && <Circle r={15} fill="none" stroke={theme.accent} strokeWidth={2} />}
          </G>
        );
      })}
      {shown.map(({ places, text: whole, strong }, index) => {
        const text = truncate(whole, { length: smallest >= PIT_NAMES_FROM ? 20 : 10, omission: '…' });
        const half = Math.max(LABEL.radius, (text.length * LABEL.letterWidth) / 2 + 4);
        const beside = projection.toScreen(besideOutline(track.outline, places, (1.7 * road + 10) / projection.perM));
        // A long name grows away from the road, but not off the map.
        const lean = clamp((beside.x - projection.toScreen(places[0]).x) / LABEL.radius, -1, 1);
        const grownX = beside.x + lean * (half - LABEL.radius);
        const isInView = beside.x >= 0 && beside.x < size.width;
        const [x, y] = [isInView ? clamp(grownX, half, size.width - half) : grownX, beside.y];
        return (
          <G key={index}>
            {(strong || hidesRoad) && (
              <Rect
                x={x - half}
                y={y - LABEL.radius}
                width={2 * half}
                height={2 * LABEL.radius}
                rx={LABEL.radius}
                fill={strong ? theme.text : theme.surface}
              />
            )}
            <Text
              x={x}
              y={y + 4}
              textAnchor="middle"
              fontSize={12}
              fontFamily={fonts.bold}
              fill={strong ? theme.bg : theme.muted}
            >
              {text}
            </Text>
          </G>
        );
      })}
    </Svg>
  );
});

/** Drawn for a road 6 wide that runs upwards. */
function Mark({ lineKey, line }: TrackMark) {
  const theme = useTheme();
  if (lineKey === 'pitEntry' || lineKey === 'pitExit')
    return <Circle r={3.5} fill={theme.warn} stroke={theme.bg} strokeWidth={1.5} />;
  if (typeof lineKey === 'number')
    return <Rect x={-8} y={-2} width={16} height={4} fill={theme.text} stroke={theme.bg} strokeWidth={1.5} />;
  const squares = range(5).map((column) => `M${4 * column - 10} ${column % 2 ? 0 : -4}h4v4h-4z`);
  return (
    <>
      <Rect x={-12} y={-6} width={24} height={12} fill={theme.bg} />
      <Rect x={-10} y={-4} width={20} height={8} fill="none" stroke={theme.text} strokeWidth={0.8} />
      <Path d={squares.join('')} fill={theme.text} />
      {lineKey === 'startFinish' && line.headingDeg !== undefined && (
        <Path d="M-6.5 -9L0 -20L6.5 -9z" fill={theme.text} stroke={theme.bg} strokeWidth={1.5} />
      )}
    </>
  );
}
