import { envelopeOf } from '@rtd/core/analysis/chart/envelope';
import { leftOf, lineOf } from '@rtd/core/analysis/chart/thinning';
import { axesOf } from '@rtd/core/analysis/mounting';
import { extentOf } from '@rtd/core/analysis/series';
import { ticksOf } from '@rtd/core/channels/scale';
import { channelName, commonOptions, lookUpChannels } from '@rtd/core/workbook/panelOptions';
import { compact } from 'es-toolkit';
import { useMemo } from 'react';
import { Circle } from 'react-native-svg';
import { z } from 'zod';
import { Stroked } from '../../../charts/marks';
import { XyChart } from '../../../charts/XyChart';
import { PanelFrame } from '../../../panels/PanelFrame';
import { Loaded } from '../../../ui/Loaded';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { Toggle } from '../../../ui/Toggle';
import { MissingChannels } from '../../chart/ChannelChoice';
import { useGrip, useOverlays } from '../../chart/queries';
import { useScene } from '../../chart/scene';
import { useSlotTones } from '../../chart/slots';
import type { Heat } from '../../map/colouring';
import { Caption } from '../Caption';
import { ColourSelect } from '../channels';
import { Dots, hasDots, useHeat, type Pairs } from '../Dots';
import { NothingHere, useInView } from '../inView';
import { defineWorkbookPanel } from '../kind';

export const gripPanel = defineWorkbookPanel({
  title: 'g-g',
  detail: 'Cornering against braking and accelerating, with the grip used',
  span: { columns: 8, rows: 12 },
  least: { width: 240, height: 220 },
  options: commonOptions.extend({ colour: channelName.default(''), hasEnvelope: z.boolean().default(true) }),
  View: function Grip({ options: { colour, hasEnvelope }, title, controls }) {
    const { found, missing } = lookUpChannels(compact([colour]), useScene().channels);
    const [query, heat] = [useGrip(), useHeat(useOverlays(found).data?.overlays.at(0))];
    return (
      <PanelFrame title={title} controls={controls}>
        <MissingChannels names={missing} />
        <Loaded query={query} what="the g-g diagram">
          {(laps) => <GripCircle {...{ laps, heat, hasEnvelope }} />}
        </Loaded>
      </PanelFrame>
    );
  },
  Fields: ({ options, onOptions }) => (
    <>
      <ColourSelect name={options.colour} onChange={(colour) => onOptions({ ...options, colour })} />
      <Toggle
        label="Grip envelope"
        help="A line round all but the outermost hundredth of the chosen lap, and of its reference."
        value={options.hasEnvelope}
        onChange={(hasEnvelope) => onOptions({ ...options, hasEnvelope })}
      />
    </>
  ),
});

const UNKNOWN_AXES =
  'GPS does not show which way the accelerometer points. Say which channel is lateral and which longitudinal, in Channels.';
const LAPS_ENVELOPED = 2;

interface GripCircleProps {
  laps: NonNullable<ReturnType<typeof useGrip>['data']>;
  heat?: Heat;
  hasEnvelope: boolean;
}

function GripCircle({ laps, heat, hasEnvelope }: GripCircleProps) {
  const [theme, tones, { channels, comparison }] = [useTheme(), useSlotTones(), useScene()];
  const { inView, where } = useInView(comparison);
  // They stay those of the whole laps, so that a zoom shows how much of its grip one corner used.
  const envelopes = useMemo(
    () => laps.slice(0, hasEnvelope ? LAPS_ENVELOPED : 0).map((lap) => lap && envelopeOf(...lap.grip)),
    [laps, hasEnvelope],
  );
  const sources = compact(laps).map(({ source }) => source);
  if (sources.length === 0) {
    const hasSensor = axesOf(channels).length > 0;
    return <Text tone="muted">{hasSensor ? UNKNOWN_AXES : 'This needs an accelerometer, or laps with GPS.'}</Text>;
  }
  const pairs: Pairs = laps.map((lap, slot) => (lap ? [inView(lap.grip[0], slot), inView(lap.grip[1], slot)] : null));
  if (!hasDots(pairs)) return <NothingHere />;

  const { from, to } = extentOf(...compact(laps).flatMap(({ grip }) => grip.map(({ y }) => y)));
  const reach = 1.05 * Math.max(-from, to, 1);
  const scale = { from: -reach, to: reach };
  const source = sources.includes('gps') ? (sources.includes('sensor') ? 'Partly from GPS. ' : 'From GPS. ') : '';
  return (
    <>
      <Caption heat={heat}>{`${source}Braking is down${where}`}</Caption>
      <XyChart label="g-g diagram" across={scale} up={scale} isSquare>
        {(frame) => (
          <>
            {ticksOf({ from: 0, to: reach }, 4).values.map((g) => (
              <Circle
                key={g}
                cx={frame.width / 2}
                cy={frame.height / 2}
                r={leftOf(g, frame) - frame.width / 2}
                stroke={theme.line}
                fill="none"
              />
            ))}
            <Dots {...{ pairs, heat, frame }} />
            {envelopes
              .map(
                (line, slot) =>
                  line && <Stroked key={slot} path={lineOf(line, frame)} colour={theme[tones[slot]]} weight={1.5} />,
              )
              .reverse()}
          </>
        )}
      </XyChart>
    </>
  );
}
