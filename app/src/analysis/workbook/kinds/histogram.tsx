import { topOf } from '@rtd/core/analysis/chart/thinning';
import type { Comparison, Overlay } from '@rtd/core/analysis/comparison';
import { extentOf, seriesOf } from '@rtd/core/analysis/series';
import { histogramOf } from '@rtd/core/analysis/spread';
import { displayOf } from '@rtd/core/channels/display';
import { formatNumber } from '@rtd/core/channels/numbers';
import { channelName, commonOptions, lookUpChannels } from '@rtd/core/workbook/panelOptions';
import { chunk, groupBy } from 'es-toolkit';
import { memo } from 'react';
import { Rect } from 'react-native-svg';
import { z } from 'zod';
import { XyChart } from '../../../charts/XyChart';
import { PanelFrame } from '../../../panels/PanelFrame';
import { useUnits } from '../../../state/preferences';
import { Loaded } from '../../../ui/Loaded';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { MissingChannels } from '../../chart/ChannelChoice';
import type { Overlaid } from '../../chart/longSession';
import { useOverlays } from '../../chart/queries';
import { useScene } from '../../chart/scene';
import { LINE_TONES, useSlotTones } from '../../chart/slots';
import { ListedChannelsButton } from '../ChannelsButton';
import { NothingHere, resolutionOf, shownOf, useInView, withUnits } from '../inView';
import { defineWorkbookPanel } from '../kind';

const EMPTY = seriesOf([], []);

export const histogramPanel = defineWorkbookPanel({
  title: 'Histogram',
  detail: 'The share of the time at each value, for laps or channels side by side',
  span: { columns: 8, rows: 12 },
  least: { width: 240, height: 180 },
  options: commonOptions.extend({ channels: z.array(channelName).default(['RPM']) }),
  View: function Histogram({ options, onOptions, title, controls }) {
    const { found, missing } = lookUpChannels(options.channels, useScene().channels);
    const choose = (channels: string[]) => onOptions({ ...options, channels });
    return (
      <PanelFrame
        title={title}
        aside={<ListedChannelsButton title={title} names={options.channels} onChange={choose} />}
        controls={controls}
      >
        <MissingChannels names={missing} />
        {options.channels.length === 0 && <Text tone="muted">No channels to count.</Text>}
        <Loaded query={useOverlays(found)} what="the histogram">
          {(loaded) => <Charts {...loaded} />}
        </Loaded>
      </PanelFrame>
    );
  },
});

/** Channels in the same units share a chart. */
const Charts = memo(function Charts({ comparison, overlays }: Overlaid) {
  const units = useUnits();
  const alike = groupBy(overlays, ({ channel }) => `in ${displayOf(channel, units).exactUnits || channel.name}`);
  return Object.values(alike)
    .flatMap((group) => chunk(group, LINE_TONES.length))
    .map((group) => <Bars key={group[0].channel.name} comparison={comparison} overlays={group} />);
});

/** One channel's laps side by side, or the chosen lap's channels. */
function Bars({ comparison, overlays }: { comparison: Comparison; overlays: Overlay[] }) {
  const [theme, lapTones, units] = [useTheme(), useSlotTones(), useUnits()];
  const { inView, where } = useInView(comparison);
  const isByLap = overlays.length === 1;
  const shown = shownOf(overlays, units);
  const all = isByLap
    ? shown[0].map((series, slot) => inView(series ?? EMPTY, slot))
    : shown.map(([chosen]) => inView(chosen ?? EMPTY, 0));
  const histogram = histogramOf(all, resolutionOf(overlays[0].channel, units));
  if (!histogram) return <NothingHere />;
  const { from, binSize, shares } = histogram;
  const [bins, tones] = [shares[0].length, isByLap ? lapTones : LINE_TONES];
  return (
    <>
      <Text kind="small">
        {isByLap ? 'Share of the time, by ' : 'Share of the chosen lap, by '}
        {overlays.map(({ channel }, index) => (
          <Text key={channel.name} kind="small" tone={isByLap ? 'muted' : tones[index]}>
            {`${index ? ', ' : ''}${withUnits(channel, units)}`}
          </Text>
        ))}
        {where}
      </Text>
      <XyChart
        label={`Histogram of ${overlays.map(({ channel }) => channel.name).join(', ')}`}
        across={{ from, to: from + bins * binSize }}
        up={{ from: 0, to: 105 * extentOf(...shares).to }}
        formatUp={(percent, decimals) => `${formatNumber(percent, decimals)}%`}
      >
        {(frame) => {
          const pitch = frame.width / bins;
          const width = (0.84 * pitch) / shares.length;
          return shares.map((ofOne, index) =>
            ofOne.map((share, bin) => {
              const y = topOf(100 * share, frame);
              const x = (bin + 0.08) * pitch + index * width;
              return <Rect key={bin} {...{ x, y, width }} height={frame.height - y} fill={theme[tones[index]]} />;
            }),
          );
        }}
      </XyChart>
    </>
  );
}
