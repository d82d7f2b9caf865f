import { channelThatMeans } from '@rtd/core/channels/meanings';
import { tachoOn } from '@rtd/core/dash/bindings';
import { useMemo } from 'react';
import { ChannelSelect } from '../../../channels/ChannelSelect';
import { Dial } from '../../../instruments/Dial';
import { DialScale } from '../../../instruments/DialScale';
import { inWholeNumbers, useMeter } from '../../../instruments/meter';
import { legibleWidthOf, Reading } from '../../../instruments/Reading';
import { type DialProps } from '../../../instruments/ring';
import { Caption, useTileMetrics } from '../../../instruments/Tile';
import { GearDigit } from './gear';
import type { FaceProps, GaugeKind, OptionsProps } from './kind';

/** A box about the dial's middle line, in radii. */
const boxOn = ({ centre, radius }: Omit<DialProps, 'meter'>, width: number, top: number, bottom: number) => ({
  left: centre.x - (radius * width) / 2,
  top: centre.y + radius * top,
  width: radius * width,
  height: radius * (bottom - top),
});

function Middle({ name, ...dial }: Omit<DialProps, 'meter'> & { name: string }) {
  const meter = useMeter(name);
  const rounded = useMemo(() => ({ ...meter, display: inWholeNumbers(meter.display) }), [meter]);
  if (channelThatMeans([meter.channel], 'gear')) return <GearDigit meter={meter} box={boxOn(dial, 0.9, -0.48, 0.34)} />;
  return (
    <>
      <Reading
        meter={channelThatMeans([meter.channel], 'speed') ? rounded : meter}
        box={boxOn(dial, 1.06, -0.32, 0.14)}
      />
      <Caption align="center" style={{ position: 'absolute', ...boxOn(dial, 1, 0.2, 0.5) }}>
        {meter.display.units}
      </Caption>
    </>
  );
}

/** In a smaller dial, the revs could not be read. */
const DIAL_FROM_RADIUS = 56;

/** The revs as a number, beside the gear if that would be in the middle. */
function Flat({ gauge: { secondChannel }, meter, size }: FaceProps) {
  const { zoom, side } = useTileMetrics();
  const second = useMeter(secondChannel ?? meter.channel.name);
  const hasGear = Boolean(channelThatMeans([second.channel], 'gear'));
  const width = hasGear ? Math.max(size.width / 2, legibleWidthOf(meter) * zoom) : size.width - 2 * side;
  const left = size.width - side - width;
  const row = { top: size.height * 0.12, height: size.height * 0.76 };
  return (
    <>
      {hasGear && <GearDigit meter={second} box={{ ...row, left: 0, width: left - side / 2 }} />}
      <Reading meter={meter} box={{ ...row, left, width }} align="right" />
    </>
  );
}

function Face({ gauge, meter, size }: FaceProps) {
  const { secondChannel } = gauge;
  const { zoom } = useTileMetrics();
  const radius = Math.min(size.width / 2.1, size.height / 1.88);
  if (radius < DIAL_FROM_RADIUS * zoom) return <Flat {...{ gauge, meter, size }} />;
  const dial = { radius, centre: { x: size.width / 2, y: size.height / 2 + radius * 0.11 } };
  const box = secondChannel ? boxOn(dial, 0.9, 0.56, 0.8) : boxOn(dial, 1.15, -0.17, 0.17);
  const unitsPlace = { left: box.left + box.width + 4 * zoom, top: box.top + box.height - 13 * zoom };
  return (
    <>
      <Dial meter={meter} {...dial} />
      <DialScale meter={meter} {...dial} />
      {secondChannel && <Middle name={secondChannel} {...dial} />}
      <Reading meter={meter} box={box} widest={meter.display.format(meter.max * 0.99)} />
      {secondChannel && radius > 60 * zoom && (
        <Caption style={{ position: 'absolute', ...unitsPlace }}>{meter.display.units.toLowerCase() || 'rpm'}</Caption>
      )}
    </>
  );
}

const Options = ({ gauge, onChange }: OptionsProps) => (
  <ChannelSelect
    label="In the middle"
    none="The revs"
    value={gauge.secondChannel}
    onChange={(channel) => onChange({ secondChannel: channel?.name ?? null })}
  />
);

export const tacho: GaugeKind = {
  title: 'Rev counter',
  Face,
  isBare: true,
  label: '',
  fields: ['channel', 'range', 'redline', 'limits'],
  Options,
  start: tachoOn,
};
