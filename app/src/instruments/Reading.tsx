import { flagOfValue } from '@rtd/core/race/officialChannels';
import { timeTone } from '@rtd/core/timing/timeChannels';
import { identity, maxBy } from 'es-toolkit';
import { use, useCallback, useMemo } from 'react';
import { FLAG_TONES } from '../ui/flagTones';
import { Digits, emsOf, type DigitsProps } from './Digits';
import { useHeld } from './drawing';
import { SourcesContext } from './Instruments';
import { LiveText } from './LiveText';
import type { Meter } from './meter';

/** A channel's value as text, with the colour that a lap time, delta or flag has earned. */
export function useReading({ read, display, channel }: Meter, respell: (text: string) => string = identity) {
  const { readings } = use(SourcesContext)!;
  return useHeld(
    useCallback(
      () => ({
        text: respell(display.format(read())),
        tone: channel.shownAs === 'flag' ? FLAG_TONES[flagOfValue(read())] : timeTone(channel.name, readings),
      }),
      [read, display, channel, readings, respell],
    ),
  );
}

const SMALLEST_LEGIBLE = 20;

const widestOf = ({ min, max, display }: Meter) => maxBy([min, max].map(display.format), (text) => emsOf(text))!;

/** The least width in which a driver can read it. */
export const legibleWidthOf = (meter: Meter) => SMALLEST_LEGIBLE * emsOf(widestOf(meter));

const shapeOf = (text: string) => text.replace(/\d/g, '0');

/**
 * A channel's live value, sized for the widest in its range. All digits are equally wide, so a new number of the same
 * shape renders only its text. Italics are spaced piece by piece, and render whole.
 */
export function Reading({ meter, ...digits }: { meter: Meter } & Omit<DigitsProps, 'text'>) {
  const widest = useMemo(() => widestOf(meter), [meter]);
  return (
    <Digits widest={widest} {...useReading(meter, digits.isItalic ? identity : shapeOf)} {...digits}>
      <LiveText read={useCallback(() => meter.display.format(meter.read()), [meter])} />
    </Digits>
  );
}
