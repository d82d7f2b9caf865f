import { shownSeriesOf } from '@rtd/core/analysis/chart/strips';
import type { Overlay } from '@rtd/core/analysis/comparison';
import { extentOf } from '@rtd/core/analysis/series';
import { displayOf } from '@rtd/core/channels/display';
import { channelLabel } from '@rtd/core/channels/labels';
import { padded } from '@rtd/core/channels/scale';
import { channelName, channelsFor, commonOptions, lookUpChannels } from '@rtd/core/workbook/panelOptions';
import { compact } from 'es-toolkit';
import { memo } from 'react';
import { XyChart } from '../../../charts/XyChart';
import { PanelFrame } from '../../../panels/PanelFrame';
import { useUnits } from '../../../state/preferences';
import { Loaded } from '../../../ui/Loaded';
import { Text } from '../../../ui/Text';
import { MissingChannels } from '../../chart/ChannelChoice';
import { useOverlays } from '../../chart/queries';
import { useScene } from '../../chart/scene';
import { ChannelSelect } from '../channels';
import { Dots, type Pairs } from '../Dots';
import { defineWorkbookPanel } from '../kind';

export const scatterPanel = defineWorkbookPanel({
  title: 'Scatter',
  detail: 'One channel against another',
  span: { columns: 8, rows: 12 },
  least: { width: 240, height: 220 },
  options: commonOptions.extend({ across: channelName.default('Speed'), up: channelName.default('RPM') }),
  View: function Scatter({ options: { across, up }, title, controls }) {
    const { channels } = useScene();
    const { missing } = lookUpChannels([across, up], channels);
    const query = useOverlays(missing.length ? [] : compact(channelsFor([across, up], channels)));
    return (
      <PanelFrame title={title} controls={controls}>
        <MissingChannels names={missing} />
        <Loaded query={query} what="the scatter">
          {({ overlays }) => overlays.length === 2 && <Plot overlays={overlays} />}
        </Loaded>
      </PanelFrame>
    );
  },
  Fields: ({ options, onOptions }) => (
    <>
      <ChannelSelect label="Up" name={options.up} onChange={(up) => onOptions({ ...options, up })} />
      <ChannelSelect label="Across" name={options.across} onChange={(across) => onOptions({ ...options, across })} />
    </>
  ),
});

const extentIn = (pairs: Pairs, side: 0 | 1) => extentOf(...compact(pairs).map((pair) => pair[side].y));

const Plot = memo(function Plot({ overlays }: { overlays: Overlay[] }) {
  const units = useUnits();
  const [across, up] = overlays.map((overlay) => shownSeriesOf(overlay, units));
  const pairs: Pairs = across.map((series, slot) => (series && up[slot] ? [series, up[slot]] : null));
  const names = overlays.map(({ channel }) => `${channelLabel(channel)} ${displayOf(channel, units).units}`.trim());
  return (
    <>
      <Text kind="small">{names.reverse().join(' against ')}</Text>
      <XyChart label="Scatter" across={padded(extentIn(pairs, 0))} up={padded(extentIn(pairs, 1))}>
        {(frame) => <Dots pairs={pairs} frame={frame} />}
      </XyChart>
    </>
  );
});
