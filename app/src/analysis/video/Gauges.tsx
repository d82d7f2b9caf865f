import { extentOf, valueAt } from '@rtd/core/analysis/series';
import type { Signal } from '@rtd/core/analysis/stretch';
import { displayOf } from '@rtd/core/channels/display';
import { channelLabel } from '@rtd/core/channels/labels';
import { channelThatMeans, type Meaning } from '@rtd/core/channels/meanings';
import { useMemo } from 'react';
import { useUnits } from '../../state/preferences';
import { SegmentBar } from '../../ui/SegmentBar';
import { Row, Stack } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { useExactAtCursor, type Overlaid } from '../chart/longSession';
import { useOverlays } from '../chart/queries';
import { useAtCursor, useScene } from '../chart/scene';

const MEANINGS: Meaning[] = ['speed', 'rpm', 'throttle', 'brake', 'gear', 'lateralG'];
const MOST_GAUGES = 4;

/** The chosen lap's main channels at the cursor. */
export function Gauges() {
  const { channels } = useScene();
  const { data } = useOverlays(
    MEANINGS.flatMap((meaning) => channelThatMeans(channels, meaning) ?? []).slice(0, MOST_GAUGES),
  );
  return <Row wrap>{data && <LoadedGauges {...data} />}</Row>;
}

function LoadedGauges(loaded: Overlaid) {
  const exact = useExactAtCursor(loaded);
  return loaded.overlays.map(
    ({ channel, signals: [own] }, index) =>
      own && <Gauge key={channel.name} signal={own} exact={exact[index].signals[0]!} />,
  );
}

function Gauge({ signal, exact }: { signal: Signal; exact: Signal }) {
  const { format, units } = displayOf(signal.channel, useUnits());
  const { from, to } = useMemo(() => extentOf([0], signal.y), [signal]);
  const value = useAtCursor(useScene().playhead, (elapsedMs) => valueAt(exact, elapsedMs));
  const label = channelLabel(signal.channel);
  return (
    <Stack role="group" aria-label={`${label} gauge`} gap={0} style={{ flexGrow: 1, flexBasis: 76 }}>
      <Text kind="small" numberOfLines={1} allowFontScaling={false}>
        <Text kind="label">{label}</Text> {units.toLowerCase() === label.toLowerCase() ? '' : units}
      </Text>
      <Text kind="title" numberOfLines={1} allowFontScaling={false}>
        {format(value)}
      </Text>
      <SegmentBar fraction={(value - from) / (to - from)} height={8} />
    </Stack>
  );
}
