import { shownSeriesOf } from '@rtd/core/analysis/chart/strips';
import { topOf } from '@rtd/core/analysis/chart/thinning';
import type { Overlay } from '@rtd/core/analysis/comparison';
import { extentOf } from '@rtd/core/analysis/series';
import { histogramOf } from '@rtd/core/analysis/spread';
import { displayOf } from '@rtd/core/channels/display';
import { channelLabel } from '@rtd/core/channels/labels';
import { formatNumber } from '@rtd/core/channels/numbers';
import { channelName, commonOptions, lookUpChannels } from '@rtd/core/workbook/panelOptions';
import { Rect } from 'react-native-svg';
import { z } from 'zod';
import { XyChart } from '../../../charts/XyChart';
import { PanelFrame } from '../../../panels/PanelFrame';
import { useUnits } from '../../../state/preferences';
import { Loaded } from '../../../ui/Loaded';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { MissingChannels } from '../../chart/ChannelChoice';
import { useOverlays } from '../../chart/queries';
import { useScene } from '../../chart/scene';
import { useSlotTones } from '../../chart/slots';
import { ChannelSelect } from '../channels';
import { defineWorkbookPanel } from '../kind';

const EMPTY = { x: new Float64Array(), y: new Float64Array() };

export const histogramPanel = defineWorkbookPanel({
  title: 'Histogram',
  detail: 'The share of the time spent at each value',
  span: { columns: 8, rows: 12 },
  least: { width: 240, height: 220 },
  options: commonOptions.extend({ channels: z.array(channelName).default(['RPM']) }),
  View: function Histogram({ options, title, controls }) {
    const { found, missing } = lookUpChannels(options.channels, useScene().channels);
    const choice = useUnits();
    const of = found.map((channel) => `${channelLabel(channel)} ${displayOf(channel, choice).units}`.trim());
    return (
      <PanelFrame title={title} controls={controls}>
        <MissingChannels names={missing} />
        {found.length > 0 && <Text kind="small">Share of the time, by {of[0]}</Text>}
        <Loaded query={useOverlays(found)} what="the histogram">
          {({ overlays: [overlay] }) => overlay && <Bars overlay={overlay} />}
        </Loaded>
      </PanelFrame>
    );
  },
  Fields: ({ options, onOptions }) => (
    <ChannelSelect
      label="Histogram of"
      name={options.channels[0]}
      onChange={(name) => onOptions({ ...options, channels: [name] })}
    />
  ),
});

function Bars({ overlay }: { overlay: Overlay }) {
  const theme = useTheme();
  const tones = useSlotTones();
  const units = useUnits();
  const all = shownSeriesOf(overlay, units).map((series) => series ?? EMPTY);
  const histogram = histogramOf(all, 10 ** -displayOf(overlay.channel, units).precision);
  if (!histogram) return <Text tone="muted">This channel has no values here.</Text>;
  const { from, binSize, shares } = histogram;
  const bins = shares[0].length;
  return (
    <XyChart
      label={`Histogram of ${overlay.channel.name}`}
      across={{ from, to: from + bins * binSize }}
      up={{ from: 0, to: 105 * extentOf(...shares).to }}
      formatUp={(percent, decimals) => `${formatNumber(percent, decimals)}%`}
    >
      {(frame) => {
        const pitch = frame.width / bins;
        const width = (0.84 * pitch) / shares.length;
        return shares.map((ofLap, slot) =>
          ofLap.map((share, bin) => {
            const y = topOf(100 * share, frame);
            const x = (bin + 0.08) * pitch + slot * width;
            return <Rect key={bin} {...{ x, y, width }} height={frame.height - y} fill={theme[tones[slot]]} />;
          }),
        );
      }}
    </XyChart>
  );
}
