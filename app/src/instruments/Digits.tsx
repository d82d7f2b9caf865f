import type { Box } from '@rtd/core/base/boxes';
import { NO_VALUE } from '@rtd/core/channels/numbers';
import { sumBy } from 'es-toolkit';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, Text } from 'react-native';
import { useTheme } from '../ui/theme';
import { fonts, type Tone } from '../ui/tokens';

/** Titillium Web, in ems. `middle` is from the top of the line to the middle of a digit. */
const FONT = { line: 1.52, digitHeight: 0.67, middle: 0.798 };

const widthOfLetter = (letter: string) => (/[\d+−]/.test(letter) ? 0.56 : /[.:\s]/.test(letter) ? 0.27 : 0.7);

export function emsOf(text: string, isItalic = false) {
  return sumBy([...text], (letter) => widthOfLetter(letter) + (isItalic && /[.:]/.test(letter) ? 0.2 : 0));
}

export interface DigitsProps {
  text: string;
  /** In the parent, which the digits fill as far as their shape allows. */
  box: Box;
  /** The widest text to expect. */
  widest?: string;
  align?: 'left' | 'center' | 'right';
  /** Stands on the bottom of the box, where it would otherwise be centred. */
  isGrounded?: boolean;
  isItalic?: boolean;
  tone?: Tone;
  /** For digits on a colour that is not the theme's. */
  colour?: string;
  /** Shown in place of upright text, which then only sets the size. */
  children?: ReactNode;
}

const GROWS_BACK_AFTER_MS = 10_000;

/** Rises at once and falls only after a while, so a value that hovers at 9.99 does not jump to and fro. */
function useWidestLately(ems: number) {
  const [widest, setWidest] = useState(ems);
  if (ems > widest) setWidest(ems);
  useEffect(() => {
    if (ems >= widest) return;
    const timer = setTimeout(() => setWidest(ems), GROWS_BACK_AFTER_MS);
    return () => clearTimeout(timer);
  }, [ems, widest]);
  return widest;
}

/** A big number, sized for the widest text expected. A wider one shrinks it, and is never cut off. */
export function Digits(props: DigitsProps) {
  const { text, box, widest = '', align = 'center', isGrounded, isItalic, tone = 'text', colour } = props;
  const theme = useTheme();
  const isBlank = text === NO_VALUE;
  const ems = useWidestLately(Math.max(emsOf(text, isItalic), emsOf(widest, isItalic)));
  const fitted = Math.min(box.height / FONT.digitHeight, box.width / ems);
  const middle = box.top + (isGrounded ? box.height - (fitted * FONT.digitHeight) / 2 : box.height / 2);
  const fontSize = Math.max(1, Math.floor(isBlank ? fitted * 0.7 : fitted));
  // Wider than the box, so that rounding can never cut the text short.
  const slack = fontSize;
  const place = {
    left: box.left - { left: 0, center: slack / 2, right: slack }[align],
    top: middle - fontSize * FONT.middle,
    width: box.width + slack,
    height: fontSize * FONT.line,
    lineHeight: fontSize * FONT.line,
    fontSize,
    fontFamily: isItalic && !isBlank ? fonts.boldItalic : fonts.bold,
    textAlign: align,
    color: colour ?? theme[isBlank ? 'muted' : tone],
  };
  return (
    <Text allowFontScaling={false} style={[styles.digits, place]}>
      {isItalic ? spaced(text, fontSize) : (props.children ?? text)}
    </Text>
  );
}

/** The italic's points and colons touch their neighbours unless they are given room. */
function spaced(text: string, fontSize: number) {
  return text.split(/(\d)([.:])/).map((piece, index) => (
    <Text key={index} style={{ letterSpacing: [0, 0.08, 0.04][index % 3] * fontSize }}>
      {piece}
    </Text>
  ));
}

/** Tells a browser that a new number moves nothing else, so it lays out only this box. */
const SELF_CONTAINED = Platform.select<object>({ web: { contain: 'size layout' } });

const styles = StyleSheet.create({ digits: { position: 'absolute', pointerEvents: 'none', ...SELF_CONTAINED } });
