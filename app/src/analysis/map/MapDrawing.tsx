import { elapsedAt } from '@rtd/core/analysis/alignment';
import { colouredPieces, placeOn, placesDuring } from '@rtd/core/analysis/chart/drivenLine';
import type { PassPoint } from '@rtd/core/analysis/debrief/points';
import { sizeOf } from '@rtd/core/channels/scale';
import { isPlace } from '@rtd/core/tracks/geo';
import { Fragment, use, useMemo } from 'react';
import { PinContext } from '../../tracks/outline/pin';
import { CarMarker, TrackOutline } from '../../tracks/outline/TrackOutline';
import { useTheme } from '../../ui/theme';
import { PointIcon } from '../chart/points';
import { onAxis, useCursor, useRestingWindow, useScene } from '../chart/scene';
import { useSlotTones } from '../chart/slots';
import { AerialTiles, type Aerial } from './aerial';
import type { Colouring } from './colouring';
import { ScaleBar } from './ScaleBar';
import { OUTLINE_POINTS, trackAlong } from './trackAlong';

const FOCUS = { points: 60, aroundMs: 500 };

interface MapDrawingProps {
  /** Without, the chosen lap has its own colour. */
  colouring?: Colouring;
  points: PassPoint[];
  aerial?: Aerial;
}

/** The driven lines, with each lap's car at the cursor. */
export function MapDrawing({ colouring, points, aerial }: MapDrawingProps) {
  const theme = useTheme();
  const tones = useSlotTones();
  const { comparison, costliest } = useScene();

  const track = useMemo(() => {
    const [{ timeMs }] = comparison.stretches;
    const places = placesDuring(comparison.lines[0], { from: 0, to: timeMs }, OUTLINE_POINTS);
    return trackAlong(places, comparison.aligned[0]?.lap);
  }, [comparison]);

  const focus = useFocus();
  const isClose = focus !== undefined;
  const isThin = aerial !== undefined || !colouring;
  const lines = useMemo(() => {
    const [own, ...others] = comparison.lines;
    const chosen = colouredPieces(own, colouring?.colourAt ?? (() => theme[tones[0]])).map((piece) =>
      isThin ? { ...piece, width: 3 } : piece,
    );
    const thin = others
      .flatMap((line, index) => colouredPieces(line, () => theme[tones[index + 1]]))
      .map((piece) => ({ ...piece, width: 1.5 }));
    // From afar the lines coincide, and would only hide the colours.
    return isClose ? [...chosen, ...thin] : [...thin, ...chosen];
  }, [comparison, colouring, theme, tones, isClose, isThin]);

  const labels = useMemo(
    () =>
      comparison.corners.map(({ ordinal, mark, bend }) => ({
        place: bend,
        text: mark,
        strong: costliest.includes(ordinal),
      })),
    [comparison, costliest],
  );
  return (
    <TrackOutline
      {...{ track, lines, labels, focus }}
      hidesRoad={aerial !== undefined}
      ground={(view) => aerial && <AerialTiles {...view} aerial={aerial} />}
      overlay={(view) => <ScaleBar perM={view.projection.perM} />}
    >
      <Points points={points} />
      <Cars />
    </TrackOutline>
  );
}

/** The ground that the strips show, once they have come to rest. */
function useFocus() {
  const { axis, comparison } = useScene();
  const window = useRestingWindow();
  return useMemo(() => {
    const { from, to } = onAxis(window, axis);
    const during = { from: axis.elapsedOf(from) - FOCUS.aroundMs, to: axis.elapsedOf(to) + FOCUS.aroundMs };
    const places = placesDuring(comparison.lines[0], during, FOCUS.points);
    return sizeOf(window) < 1 && places.length > 0 ? places : undefined;
  }, [window, axis, comparison]);
}

function Cars() {
  const theme = useTheme();
  const tones = useSlotTones();
  const { comparison, axis } = useScene();
  const place = useCursor();
  const cars = comparison.lines.map((line, slot) => {
    const elapsedMs = axis.kind === 'time' ? place : elapsedAt(comparison.aligned[slot], place);
    return <CarMarker key={slot} place={placeOn(line, elapsedMs)} colour={theme[tones[slot]]} />;
  });
  return cars.reverse();
}

function Points({ points }: { points: PassPoint[] }) {
  const [theme, tones, pin] = [useTheme(), useSlotTones(), use(PinContext)];
  const { comparison } = useScene();
  const pins = points.map(({ kind, slot, atM }, index) => {
    const place = placeOn(comparison.lines[slot], elapsedAt(comparison.aligned[slot], atM));
    const icon = <PointIcon kind={kind} colour={theme[tones[slot]]} />;
    return isPlace(place.lat, place.lon) && <Fragment key={index}>{pin(place, icon)}</Fragment>;
  });
  return pins.reverse();
}
