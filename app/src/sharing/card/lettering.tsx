import { sumBy } from 'es-toolkit';
import { G, Polygon, Text } from 'react-native-svg';
import { fonts, SLANT_DEG, THEMES } from '../../ui/tokens';

/** In pixels: the tallest shape that the usual feeds show whole. */
export const CARD = { width: 1080, height: 1350, margin: 72 };
export const INNER_WIDTH = CARD.width - 2 * CARD.margin;
/** A picture looks the same whichever theme it was made in. */
export const INK = THEMES.dark;

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** SVG cannot measure text, so these err on the wide side. */
const LETTER_EMS: [letters: RegExp, em: number][] = [
  [/[ .,:'’·|!Iijl]/, 0.28],
  [/[frt()-]/, 0.39],
  [/[MWmw@]/, 0.9],
  [/[A-Z]/, 0.64],
  [/[\0-\u024f]/, 0.57],
  [/[\0-\u1fff]/, 0.72],
];

const emsOf = (text: string, spacing: number) =>
  sumBy([...text], (letter) => spacing + (LETTER_EMS.find(([letters]) => letters.test(letter))?.[1] ?? 1.1));

/** Text that is too long is set smaller, and only then cut. */
function fitted(text: string, size: number, room: number, spacing = 0) {
  const fontSize = Math.max(0.6 * size, Math.min(size, Math.floor(room / emsOf(text, spacing))));
  if (fontSize * emsOf(text, spacing) <= room) return { text, fontSize };
  const letters = [...text];
  while (letters.length > 0 && fontSize * emsOf(`${letters.join('')}…`, spacing) > room) letters.pop();
  return { text: `${letters.join('').trimEnd()}…`, fontSize };
}

interface WordsProps {
  x: number;
  /** Of the baseline. */
  y: number;
  size: number;
  room?: number;
  font?: keyof typeof fonts;
  colour?: string;
  anchor?: 'start' | 'middle' | 'end';
  /** In ems. */
  spacing?: number;
  children: string;
}

export function Words({
  x,
  y,
  size,
  room = INNER_WIDTH,
  font = 'bold',
  colour = INK.text,
  anchor,
  spacing = 0,
  children,
}: WordsProps) {
  const { text, fontSize } = fitted(children, size, room, spacing);
  return (
    <Text
      {...{ x, y, fontSize }}
      fontFamily={fonts[font]}
      fill={colour}
      textAnchor={anchor}
      letterSpacing={spacing * fontSize}
    >
      {text}
    </Text>
  );
}

const LABEL = { size: 26, spacing: 0.09 };

export function Label({ children, ...props }: Omit<WordsProps, 'size'>) {
  return (
    <Words {...LABEL} font="semiBold" colour={INK.muted} {...props}>
      {children.toUpperCase()}
    </Words>
  );
}

/** Its foot is the box's, and its head leans out to the right. */
export function slanted({ x, y, width, height }: Box) {
  const lean = height * Math.tan((SLANT_DEG * Math.PI) / 180);
  return `${x + lean},${y} ${x + lean + width},${y} ${x + width},${y + height} ${x},${y + height}`;
}

const TAG = { height: 52, padding: 22, gap: 10 };

export const labelWidth = (text: string) => LABEL.size * emsOf(text.toUpperCase(), LABEL.spacing);

/** Side by side. */
export function Tags({ x, y, tags }: { x: number; y: number; tags: { text: string; colour: string }[] }) {
  const widths = tags.map(({ text }) => labelWidth(text) + 2 * TAG.padding);
  return tags.map(({ text, colour }, index) => {
    const [left, width] = [x + sumBy(widths.slice(0, index), (each) => each + TAG.gap), widths[index]];
    return (
      <G key={text}>
        <Polygon points={slanted({ x: left, y, width, height: TAG.height })} fill={colour} />
        <Label x={left + width / 2 + 7} y={y + 35} anchor="middle" font="bold" colour={INK.bg}>
          {text}
        </Label>
      </G>
    );
  });
}
