import { timeTone } from '@rtd/core/dash/times';
import { maxBy } from 'es-toolkit';
import { use, useCallback, useMemo } from 'react';
import { Digits, emsOf, type DigitsProps } from './Digits';
import { useHeld } from './drawing';
import { SourcesContext } from './Instruments';
import type { Meter } from './meter';

/** A channel's value as text, with the colour that a lap time or delta has earned. */
export function useReading({ read, display, channel }: Meter) {
  const { readings } = use(SourcesContext)!;
  return useHeld(
    useCallback(
      () => ({ text: display.format(read()), tone: timeTone(channel.name, readings) }),
      [read, display, channel, readings],
    ),
  );
}

/** A channel's live value, sized for the widest in its range. */
export function Reading({ meter, ...digits }: { meter: Meter } & Omit<DigitsProps, 'text'>) {
  const widest = useMemo(() => maxBy([meter.min, meter.max].map(meter.display.format), (text) => emsOf(text)), [meter]);
  return <Digits widest={widest} {...useReading(meter)} {...digits} />;
}
