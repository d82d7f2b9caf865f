import { countOf } from '@rtd/core/channels/numbers';
import { spellBytes } from '@rtd/core/setup/can/mapping';
import { listed } from '@rtd/core/setup/fields';
import { range, uniq } from 'es-toolkit';
import { Fragment } from 'react';
import { View } from 'react-native';
import Svg, { Polygon, Text as SvgText } from 'react-native-svg';
import { useTheme } from '../../ui/theme';
import { fonts, SLANT_DEG } from '../../ui/tokens';

const CELL = { width: 28, height: 21, gap: 3 };
const [LEFT, TOP] = [46, 20];
const [WIDTH, HEIGHT] = [LEFT + 8 * CELL.width + 32, TOP + 8 * (CELL.height + CELL.gap)];
const LEAN = CELL.height * Math.tan((SLANT_DEG * Math.PI) / 180);
const EIGHT = range(8);

const leftOf = (bit: number) => LEFT + (7 - bit) * CELL.width;
const topOf = (byte: number) => TOP + byte * (CELL.height + CELL.gap);

function cellAt(byte: number, bit: number) {
  const [left, top] = [leftOf(bit), topOf(byte)];
  const [right, bottom] = [left + CELL.width - CELL.gap, top + CELL.height];
  return `${left + LEAN},${top} ${right + LEAN},${top} ${right},${bottom} ${left},${bottom}`;
}

/** A frame's 64 bits with the field's lit. `places` starts with its most significant bit, which is lit in another colour. */
export function BitDiagram({ places, data }: { places: { byte: number; bit: number }[]; data: readonly number[] }) {
  const theme = useTheme();
  const bytes = uniq(places.map(({ byte }) => byte)).sort();
  const type = { fontSize: 13, fontFamily: fonts.semiBold };
  const middle = (CELL.width - CELL.gap + LEAN) / 2;
  return (
    <View
      role="img"
      aria-label={`${countOf(places.length, 'bit')} marked, in ${bytes.length === 1 ? 'byte' : 'bytes'} ${listed(bytes.map(String))}`}
      style={{ width: '100%', maxWidth: 1.15 * WIDTH, aspectRatio: WIDTH / HEIGHT }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {EIGHT.map((bit) => (
          <SvgText key={bit} x={leftOf(bit) + middle + 2} y={13} textAnchor="middle" fill={theme.muted} {...type}>
            {bit}
          </SvgText>
        ))}
        {EIGHT.map((byte) => {
          const label = { ...type, y: topOf(byte) + 15, fill: bytes.includes(byte) ? theme.text : theme.muted };
          return (
            <Fragment key={byte}>
              <SvgText {...label}>{`Byte ${byte}`}</SvgText>
              {EIGHT.map((bit) => {
                const rank = places.findIndex((place) => place.byte === byte && place.bit === bit);
                return (
                  <Fragment key={bit}>
                    <Polygon
                      points={cellAt(byte, bit)}
                      fill={rank < 0 ? theme.raised : rank ? theme.accent : theme.text}
                    />
                    {byte < data.length && (
                      <SvgText
                        {...label}
                        x={leftOf(bit) + middle}
                        textAnchor="middle"
                        fill={rank < 0 ? theme.muted : theme.bg}
                      >
                        {(data[byte] >> bit) & 1}
                      </SvgText>
                    )}
                  </Fragment>
                );
              })}
              <SvgText {...label} x={WIDTH - 1} textAnchor="end">
                {spellBytes(data.slice(byte, byte + 1))}
              </SvgText>
            </Fragment>
          );
        })}
      </Svg>
    </View>
  );
}
