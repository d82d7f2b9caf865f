import { dropRightWhile, maxBy, memoize, sumBy } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import { parse } from 'opentype.js';
import { StyleSheet } from 'react-native';

/** In ems: a monospace letter, and our guess at one that the system lends where our font has none. */
const OTHER_LETTER = 0.6;
const SYSTEM_FONT = { ascent: 0.95, descent: 0.25 };
const DEFAULT_SIZE = 14;

const fontOf = memoize((family = '') => {
  const [, weight] = /^TitilliumWeb_(.+)/.exec(family) ?? [];
  if (!weight) return { ...SYSTEM_FONT, advance: () => OTHER_LETTER, kerning: () => 0, outline: outlineInOurFont };
  const file = readFileSync(require.resolve(`@expo-google-fonts/titillium-web/${weight}/${family}.ttf`));
  const font = parse(new Uint8Array(file).buffer);
  const ems = (units) => units / font.unitsPerEm;
  const glyph = memoize((letter) => font.charToGlyph(letter));
  return {
    ascent: ems(font.ascender),
    descent: ems(-font.descender),
    advance: (letter) => (glyph(letter).index ? ems(glyph(letter).advanceWidth) : OTHER_LETTER),
    kerning: memoize(([one, next]) => ems(font.getKerningValue(glyph(one), glyph(next)))),
    outline: memoize((letter) => glyph(letter).getPath(0, 0, 1000).toPathData({ decimalPlaces: 0, flipY: false })),
  };
});

const outlineInOurFont = (letter) => fontOf('TitilliumWeb_400Regular').outline(letter);

/** What a Text hands down to those inside it. */
const INHERITED = ['fontFamily', 'fontSize', 'lineHeight', 'letterSpacing', 'textTransform', 'color'];

/** The letters of a Text and of those inside it, each with its face and width. */
export function lettersOf({ props, children }, fontScale, outer = {}) {
  const style = StyleSheet.flatten(props.style) ?? {};
  const given = {
    allowFontScaling: props.allowFontScaling ?? outer.allowFontScaling,
    maxFontSizeMultiplier: props.maxFontSizeMultiplier ?? outer.maxFontSizeMultiplier,
  };
  for (const name of INHERITED) given[name] = style[name] ?? outer[name];

  const times = given.allowFontScaling === false ? 1 : Math.min(fontScale, given.maxFontSizeMultiplier || Infinity);
  const font = fontOf(given.fontFamily);
  const size = (given.fontSize ?? DEFAULT_SIZE) * times;
  const lineHeight = given.lineHeight * times || size * (font.ascent + font.descent);
  const face = { font, size, lineHeight, colour: given.color };
  const spacing = (given.letterSpacing ?? 0) * times;

  return children.flatMap((child) => {
    if (typeof child !== 'string') return lettersOf(child, fontScale, given);
    return [...(given.textTransform === 'uppercase' ? child.toUpperCase() : child)].map((letter, at, all) => {
      const kerning = all[at + 1] ? font.kerning(letter + all[at + 1]) : 0;
      return { letter, face, width: letter === '\n' ? 0 : (font.advance(letter) + kerning) * size + spacing };
    });
  });
}

export const spell = (letters) => letters.map(({ letter }) => letter).join('');
const isSpace = ({ letter }) => /[^\S\u00a0]/.test(letter);
const trimmed = (letters) => dropRightWhile(letters, isSpace);
const widthOf = (letters) => sumBy(letters, ({ width }) => width);

/** A line may end after a space or a dash, and after a slash or hyphen unless a digit follows. */
function wordsOf(letters) {
  const words = [];
  letters.forEach((each, at) => {
    const before = letters[at - 1]?.letter;
    const mayBreak = /^([^\S\u00a0]|[–—]|[-/](?!\d))/.test(before + each.letter) && !isSpace(each);
    if (at === 0 || before === '\n' || mayBreak) words.push([]);
    words.at(-1).push(each);
  });
  return words;
}

export const longestWord = (letters) => Math.max(0, ...wordsOf(letters).map((word) => widthOf(trimmed(word))));

function lineOf(letters, emptyFace) {
  const { font, size, lineHeight } = maxBy(letters, ({ face }) => face.lineHeight)?.face ?? emptyFace;
  const baseline = lineHeight / 2 + (size * (font.ascent - font.descent)) / 2;
  return { letters: trimmed(letters), width: widthOf(trimmed(letters)), height: lineHeight, size, baseline };
}

function fittingCount(letters, width) {
  let used = 0;
  const count = letters.findIndex((each) => (used += each.width) > width);
  return count < 0 ? letters.length : count;
}

/** Fills lines of that width. `splitWords` had no line wide enough, and `isCut` says that it ends in an ellipsis. */
export function wrap(letters, width, mostLines = Infinity) {
  const rows = [[]];
  const splitWords = [];
  for (let word of wordsOf(letters)) {
    const row = rows.at(-1);
    if (row.length > 0 && (row.at(-1).letter === '\n' || widthOf(row) + widthOf(trimmed(word)) > width)) rows.push([]);
    if (widthOf(trimmed(word)) > width && rows.length < mostLines) splitWords.push(spell(trimmed(word)));
    while (trimmed(word).length > 1 && widthOf(trimmed(word)) > width) {
      const count = Math.max(1, fittingCount(word, width));
      rows.at(-1).push(...word.slice(0, count));
      rows.push([]);
      word = word.slice(count);
    }
    rows.at(-1).push(...word);
  }

  const isCut = rows.length > mostLines;
  if (isCut) {
    const rest = rows.splice(mostLines - 1).flat();
    const { face } = rest[0];
    const ellipsis = { letter: '…', face, width: face.font.advance('…') * face.size };
    rows.push([...rest.slice(0, fittingCount(rest, width - ellipsis.width)), ellipsis]);
  }
  const lines = letters.length > 0 ? rows.map((row) => lineOf(row, letters[0].face)) : [];
  return { lines, splitWords, isCut, height: sumBy(lines, ({ height }) => height) };
}
