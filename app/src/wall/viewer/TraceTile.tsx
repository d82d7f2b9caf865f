import type { Channel } from '@rtd/core/channels/channel';
import { channelLabel } from '@rtd/core/channels/labels';
import { useMemo } from 'react';
import { Figure } from '../../instruments/Figure';
import { Caption, Tile } from '../../instruments/Tile';
import { useLive, useLiveEvery } from '../../state/live';
import { Row, Stack } from '../../ui/stacks';
import { useSize } from '../../ui/useSize';
import type { CarPanelProps } from './context';
import { Sparkline } from './Sparkline';
import { useReadout } from './useReadout';
import { clockOfCar, stateOf } from './wallState';

const REDRAW_MS = 1000;

interface TraceTileProps extends CarPanelProps {
  channel: Channel;
  /** Null for the whole race. */
  minutes: number | null;
  /** Gives the trace most of the width, and names its lowest and highest value. */
  isDetailed?: boolean;
}

/** A channel's value, and how it got there. */
export function TraceTile({ car, channel, minutes, isDetailed, style }: TraceTileProps) {
  const { display, text } = useReadout(car, channel);
  const alarm = useLive(stateOf(car)).status?.alarms.find((raised) => raised.channel.name === channel.name);
  const nowMs = useLiveEvery(REDRAW_MS, clockOfCar(car));
  const [size, onLayout] = useSize();
  const steps = Math.max(30, Math.round((size?.width ?? 0) / (isDetailed ? 4 : 8)));
  const trace = useMemo(
    () => car.history.trace(channel, nowMs, (minutes ?? Infinity) * 60_000, steps),
    [car, channel, nowMs, minutes, steps],
  );
  const label = channelLabel(channel);
  const aside = isDetailed ? `${display.format(trace.min)} to ${display.format(trace.max)}` : display.units;
  return (
    <Tile
      role="group"
      aria-label={label}
      label={label}
      alarm={alarm}
      aside={<Caption>{aside}</Caption>}
      width={size?.width}
      onLayout={onLayout}
      style={style}
    >
      <Row align="stretch" gap="xs" fill>
        <Stack justify="flex-end" style={{ flex: isDetailed ? 0.45 : 1.2, maxWidth: 150 }}>
          <Figure size={32} text={text} after={isDetailed ? display.units : ''} />
        </Stack>
        <Sparkline trace={trace} leastRange={10 * 10 ** -channel.precision} />
      </Row>
    </Tile>
  );
}
