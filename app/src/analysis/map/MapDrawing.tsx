import { elapsedAt } from '@rtd/core/analysis/alignment';
import { colouredPieces, placeOn, placesDuring } from '@rtd/core/analysis/chart/drivenLine';
import { sizeOf } from '@rtd/core/channels/scale';
import { isPlace } from '@rtd/core/tracks/geo';
import { debounce } from 'es-toolkit';
import { Fragment, use, useEffect, useMemo, useState } from 'react';
import { PinContext } from '../../tracks/outline/pin';
import { CarMarker, TrackOutline } from '../../tracks/outline/TrackOutline';
import { useTheme } from '../../ui/theme';
import { PointIcon } from '../chart/points';
import { onAxis, useCursor, useScene } from '../chart/scene';
import { useSlotTones } from '../chart/slots';
import type { Colouring } from './colouring';
import { OUTLINE_POINTS, trackAlong } from './trackAlong';

const FOCUS = { points: 60, aroundMs: 500, settlesInMs: 120 };

/** The driven lines, with each lap's car at the cursor. */
export function MapDrawing({ colouring }: { colouring?: Colouring }) {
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
  const lines = useMemo(() => {
    const [own, ...others] = comparison.lines;
    const chosen = colouring ? colouredPieces(own, colouring.colourAt) : [];
    const thin = others
      .flatMap((line, index) => colouredPieces(line, () => theme[tones[index + 1]]))
      .map((piece) => ({ ...piece, width: 1.5 }));
    // From afar the lines coincide, and would only hide the colours.
    return isClose ? [...chosen, ...thin] : [...thin, ...chosen];
  }, [comparison, colouring, theme, tones, isClose]);

  const labels = comparison.corners.map(({ ordinal, mark, bend }) => ({
    place: bend,
    text: mark,
    strong: costliest.includes(ordinal),
  }));
  return (
    <TrackOutline track={track} lines={lines} labels={labels} focus={focus}>
      <Cars />
      <Points />
    </TrackOutline>
  );
}

/** The ground that the strips show, once they have come to rest. */
function useFocus() {
  const { viewport, axis, comparison } = useScene();
  const [window, setWindow] = useState(viewport.window.get);
  useEffect(() => viewport.window.subscribe(debounce(setWindow, FOCUS.settlesInMs)), [viewport]);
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

function Points() {
  const [theme, tones, pin] = [useTheme(), useSlotTones(), use(PinContext)];
  const { comparison, opened } = useScene();
  const points = (opened?.points ?? []).map(({ kind, slot, atM }) => {
    const place = placeOn(comparison.lines[slot], elapsedAt(comparison.aligned[slot], atM));
    const icon = <PointIcon kind={kind} colour={theme[tones[slot]]} />;
    return isPlace(place.lat, place.lon) && <Fragment key={`${kind} ${slot}`}>{pin(place, icon)}</Fragment>;
  });
  return points.reverse();
}
