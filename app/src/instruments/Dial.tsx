import { arcPath } from '@rtd/core/dash/shapes';
import { View } from 'react-native';
import { Path } from 'react-native-svg';
import { mix } from '../ui/colour';
import { useTheme } from '../ui/theme';
import { DialSweep } from './DialSweep';
import { limitBands } from './limits';
import { degreesAt, reachOf, ringOf, type DialProps } from './ring';
import { RingDrawing } from './RingDrawing';

/** A ring of segments with limit bands and a needle tip. */
export function Dial({ meter, centre, radius }: DialProps) {
  const theme = useTheme();
  const reach = reachOf(radius);
  const { perHalf, path } = ringOf(radius);
  const firstRed = Math.round(meter.fractionOf(meter.redline ?? meter.max) * 2 * perHalf);
  return (
    <View
      style={{
        position: 'absolute',
        left: centre.x - reach,
        top: centre.y - reach,
        width: 2 * reach,
        height: 2 * reach,
      }}
    >
      <RingDrawing radius={radius}>
        <Path d={path(0, firstRed)} fill={theme.line} />
        <Path d={path(firstRed, 2 * perHalf)} fill={mix(theme.surface, theme.bad, 0.55)} />
        {limitBands(meter).map(({ key, from, to, tone }) => (
          <Path
            key={key}
            d={arcPath(radius * 1.06, radius * 1.11, degreesAt(from), degreesAt(to))}
            fill={theme[tone]}
          />
        ))}
      </RingDrawing>
      <DialSweep meter={meter} radius={radius} />
    </View>
  );
}
