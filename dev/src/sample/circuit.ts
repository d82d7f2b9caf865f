import { planeAt, roundedPlace, type Point } from '@rtd/core/tracks/geo';
import { OWN_ID_PREFIX, type Track } from '@rtd/core/tracks/track';
import { range } from 'es-toolkit';
import { round } from '../car/course.ts';

/** A dry lake, far from any real circuit. */
const PLANE = planeAt({ lat: 40.91, lon: -119.06 });

/** Clockwise from the line, in metres: where two straights would meet, and how far before that the bend begins. */
const BENDS = [
  { x: 480, y: 0, leadM: 125, name: 'Hairpin' },
  { x: 190, y: -190, leadM: 70, name: 'Dip' },
  { x: 330, y: -410, leadM: 130, name: 'Carousel' },
  { x: -20, y: -430, leadM: 60, name: 'Quarry' },
  { x: -60, y: -190, leadM: 65, name: 'Loop' },
  { x: -300, y: -330, leadM: 90, name: 'Sweeper' },
  { x: -470, y: -200, leadM: 60, name: 'Kink' },
  { x: -420, y: 0, leadM: 35, name: 'Last corner' },
];

function towards(from: Point, to: Point, metres: number): Point {
  const share = metres / Math.hypot(to.x - from.x, to.y - from.y);
  return { x: from.x + share * (to.x - from.x), y: from.y + share * (to.y - from.y) };
}

const curves = BENDS.map((bend, index) => {
  const [from, to] = [-1, 1].map((side) => towards(bend, round(BENDS, index + side), bend.leadM));
  return range(11).map((step) => {
    const share = step / 10;
    const along = (axis: keyof Point) =>
      (1 - share) ** 2 * from[axis] + 2 * share * (1 - share) * bend[axis] + share ** 2 * to[axis];
    return roundedPlace(PLANE.toLatLon({ x: along('x'), y: along('y') }));
  });
});

export const APEXES = BENDS.map(({ name }, index) => ({ name, ...curves[index][5] }));

const line = roundedPlace(PLANE.toLatLon({ x: 0, y: 0 }));

export const SAMPLE_PARK: Track = {
  id: `${OWN_ID_PREFIX}sample-park`,
  name: 'Sample Park',
  lengthM: null,
  startFinish: { ...line, headingDeg: 90 },
  sectors: [],
  outline: [line, ...curves.flat(), line],
};
