import { absenceOf, labelOf } from '@rtd/core/channels/labels';
import { fitGauge, type FittedGauge } from '@rtd/core/dash/fitting';
import { watchedBy } from '@rtd/core/dash/gauge';
import type { Gauge } from '@rtd/core/dash/screens';
import { pressuresOf } from '@rtd/core/dash/thermal';
import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useChannels } from '../../channels/ChannelSelect';
import { useAlarmOn, useMeter } from '../../instruments/meter';
import { Remark, Tile, TileRoom, type TileProps } from '../../instruments/Tile';
import { Fenced } from '../../ui/Fenced';
import type { Size } from '../../ui/useSize';
import { GAUGE_KINDS } from './catalogue';

type GaugeViewProps = Size & { gauge: Gauge; hidesAside?: boolean };

/** What a gauge is called in lists and to a screen reader. */
export function gaugeName({ label, type, channel }: Gauge) {
  const kind = GAUGE_KINDS.get(type);
  return label || (kind?.label === undefined ? labelOf(channel) : kind.label || kind.title);
}

export function GaugeView(props: GaugeViewProps) {
  const channels = useChannels();
  const { gauge, channel } = useMemo(() => fitGauge(props.gauge, channels), [props.gauge, channels]);
  const hasLimits = GAUGE_KINDS.get(gauge.type)?.fields.includes('limits');
  const alarm = useAlarmOn(hasLimits ? [...watchedBy(gauge), ...pressuresOf(gauge.corners)] : []);
  return (
    <TileRoom height={props.height}>
      <Fenced key={`${gauge.type} ${gauge.channel}`} fallback={() => <Excuse {...props} reason="Could not be drawn" />}>
        <LiveGauge {...props} {...{ gauge, channel, alarm }} />
      </Fenced>
    </TileRoom>
  );
}

const LiveGauge = memo(function LiveGauge(props: GaugeViewProps & FittedGauge & Pick<TileProps, 'alarm'>) {
  const { gauge, channel, hidesAside, alarm, ...size } = props;
  const channels = useChannels();
  const kind = GAUGE_KINDS.get(gauge.type);
  const meter = useMeter(channel?.name ?? gauge.channel, gauge);
  if (!kind) return <Excuse {...props} reason="Needs a newer version" />;
  if (meter.isHidden) return <Excuse {...props} reason="Times hidden" />;
  if (meter.isGone) return <Excuse {...props} reason={`${gauge.channel} ${absenceOf(gauge.channel, channels)}`} />;

  const { Face, Aside, isBare } = kind;
  const face = { gauge, meter, size };
  const label = gauge.rows === 0 ? '' : gauge.label || (kind.label ?? meter.label);
  return (
    <Tile
      label={label}
      aside={Aside && !hidesAside && <Aside {...face} />}
      alarm={alarm}
      width={size.width}
      isBare={isBare}
      style={[size, styles.untouched]}
    >
      <Face key={meter.display.units} {...face} />
    </Tile>
  );
});

function Excuse({ gauge, reason, width, height }: GaugeViewProps & { reason: string }) {
  const isStrip = gauge.rows === 0;
  return (
    <Tile label={isStrip ? '' : gaugeName(gauge)} style={[{ width, height }, isStrip && { paddingVertical: 0 }]}>
      <Remark>{reason}</Remark>
    </Tile>
  );
}

/** Presses go to the view around the gauge, so nothing has to work out which of its moving parts was hit. */
const styles = StyleSheet.create({ untouched: { pointerEvents: 'none' } });
