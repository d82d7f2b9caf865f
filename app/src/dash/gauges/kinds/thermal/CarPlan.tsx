import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../../../../ui/theme';

export const CAR_ASPECT = 72 / 160;

const BODY =
  'M36 2C20 2 9 7 8 22L7 48C9 66 9 84 7 104V132C8 140 11 144 16 146H56C61 144 64 140 65 132V104C63 84 63 66 65 48L64 22C63 7 52 2 36 2Z';
const GLASS = 'M14 56Q36 45 58 56L53 73Q36 68 19 73ZM19 110Q36 113 53 110L55 124Q36 130 17 124Z';
const CREASES = 'M24 13L21 42M48 13L51 42M19 73V110M53 73V110';
const WHEELS = 'M1 24h7v26h-7ZM64 24h7v26h-7ZM1 108h7v26h-7ZM64 108h7v26h-7Z';
const WING = 'M5 147h62v9h-62Z';

/** A car from above, nose up. */
export function CarPlan({ width }: { width: number }) {
  const theme = useTheme();
  return (
    <Svg width={width} height={width / CAR_ASPECT} viewBox="0 0 72 160">
      <Path d={WHEELS} fill={theme.outline} />
      <G stroke={theme.outline} strokeLinejoin="round">
        <Path d={BODY + WING} fill={theme.raised} />
        <Path d={GLASS} fill={theme.bg} />
        <Path d={CREASES} fill="none" />
      </G>
    </Svg>
  );
}
