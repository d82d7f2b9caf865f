import { extentOf } from '@rtd/core/analysis/series';
import { padded } from '@rtd/core/channels/scale';
import { channelName, channelsFor, commonOptions, lookUpChannels } from '@rtd/core/workbook/panelOptions';
import { compact } from 'es-toolkit';
import { memo, useMemo } from 'react';
import { XyChart } from '../../../charts/XyChart';
import { PanelFrame } from '../../../panels/PanelFrame';
import { useUnits } from '../../../state/preferences';
import { Loaded } from '../../../ui/Loaded';
import { MissingChannels } from '../../chart/ChannelChoice';
import type { Overlaid } from '../../chart/longSession';
import { useOverlays } from '../../chart/queries';
import { useScene } from '../../chart/scene';
import { Caption } from '../Caption';
import { ChannelSelect, ColourSelect } from '../channels';
import { Dots, hasDots, useHeat, type Pairs } from '../Dots';
import { NothingHere, shownOf, useInView, withUnits } from '../inView';
import { defineWorkbookPanel } from '../kind';

export const scatterPanel = defineWorkbookPanel({
  title: 'Scatter',
  detail: 'One channel against another, coloured by a third',
  span: { columns: 8, rows: 12 },
  least: { width: 240, height: 180 },
  options: commonOptions.extend({
    across: channelName.default('Speed'),
    up: channelName.default('RPM'),
    /** Blank for by lap. */
    colour: channelName.default(''),
  }),
  View: function Scatter({ options: { across, up, colour }, title, controls }) {
    const { channels } = useScene();
    const names = compact([across, up, colour]);
    const wanted = channelsFor(names, channels);
    const query = useOverlays(wanted[0] && wanted[1] ? compact(wanted) : []);
    return (
      <PanelFrame title={title} controls={controls}>
        <MissingChannels names={lookUpChannels(names, channels).missing} />
        <Loaded query={query} what="the scatter">
          {(loaded) => loaded.overlays.length > 1 && <Plot {...loaded} />}
        </Loaded>
      </PanelFrame>
    );
  },
  Fields: ({ options, onOptions }) => (
    <>
      <ChannelSelect label="Up" name={options.up} onChange={(up) => onOptions({ ...options, up })} />
      <ChannelSelect label="Across" name={options.across} onChange={(across) => onOptions({ ...options, across })} />
      <ColourSelect name={options.colour} onChange={(colour) => onOptions({ ...options, colour })} />
    </>
  ),
});

const Plot = memo(function Plot({ comparison, overlays }: Overlaid) {
  const units = useUnits();
  const { inView, where } = useInView(comparison);
  const heat = useHeat(overlays.at(2));
  // The scales are those of the whole laps, so that a zoom shows where its part lies among them.
  const { shown, scales } = useMemo(() => {
    const both = shownOf(overlays.slice(0, 2), units);
    return { shown: both, scales: both.map((laps) => padded(extentOf(...compact(laps).map(({ y }) => y)))) };
  }, [overlays, units]);
  const [across, up] = shown;
  const pairs: Pairs = across.map(
    (series, slot) => series && up[slot] && [inView(series, slot), inView(up[slot], slot)],
  );
  if (!hasDots(pairs)) return <NothingHere />;
  const [acrossName, upName] = overlays.map(({ channel }) => withUnits(channel, units));
  return (
    <>
      <Caption heat={heat}>{`${upName} against ${acrossName}${where}`}</Caption>
      <XyChart label="Scatter" across={scales[0]} up={scales[1]}>
        {(frame) => <Dots {...{ pairs, heat, frame }} />}
      </XyChart>
    </>
  );
});
