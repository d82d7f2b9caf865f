import { trialOf } from '@rtd/core/alarms/alarm';
import { sideBreached, type Rule } from '@rtd/core/alarms/rule';
import type { Channel } from '@rtd/core/channels/channel';
import type { Gauge } from '@rtd/core/dash/screens';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Instruments } from '../../instruments/Instruments';
import { ZoomContext } from '../../instruments/Tile';
import { useCockpit } from '../../state/contexts';
import { useLive } from '../../state/live';
import { themedStyles } from '../../ui/theme';
import { RADIUS, space } from '../../ui/tokens';
import { useSize } from '../../ui/useSize';
import { GaugeView } from '../gauges/GaugeView';

const HEIGHT = 150;

/** The gauge as it would read now, with the warning or alarm that its unsaved limits would raise. */
export function GaugePreview({ gauge, rule, channel }: { gauge: Gauge; rule: Rule; channel: Channel }) {
  const { readings, dash } = useCockpit();
  const [size, onLayout] = useSize();
  const value = useLive((state) => state.latest[channel.name] ?? NaN);
  const raised = (['alarm', 'warn'] as const).flatMap((level) => {
    const side = sideBreached(rule, level, value);
    return side ? trialOf({ rule, channel, level, side, atMs: 0 }) : [];
  });
  const rules = useMemo(() => [rule], [rule]);
  const isSmall = gauge.rows === 1 && (gauge.type === 'digital' || gauge.type === 'bar');
  const height = gauge.rows === 0 ? space.xl : isSmall ? HEIGHT * 0.72 : HEIGHT;
  return (
    <View role="group" aria-label="Preview" onLayout={onLayout} style={useStyles().stage}>
      <ZoomContext value={1}>
        <Instruments readings={readings} peaks={dash.peaks} rules={rules} raised={raised}>
          {size && <GaugeView gauge={gauge} width={Math.min(size.width - space.l, 210 * gauge.span)} height={height} />}
        </Instruments>
      </ZoomContext>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  stage: {
    height: HEIGHT + space.l,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    backgroundColor: theme.bg,
  },
}));
