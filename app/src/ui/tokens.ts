const dark = {
  bg: '#06080C',
  surface: '#10151C',
  raised: '#1B222D',
  line: '#2A3441',
  outline: '#66758A',
  text: '#F4F7FA',
  muted: '#9BA9BB',
  accent: '#35D0F7',
  good: '#2FE584',
  warn: '#FFC531',
  bad: '#FF5C61',
  best: '#CB86FF',
  alarm: '#D40F28',
  onAlarm: '#FFFFFF',
  // These six mean nothing, and only tell a chart's lines apart.
  orange: '#FF8F45',
  lime: '#B4E34B',
  pink: '#FF85C2',
  indigo: '#8A9BFF',
  teal: '#2CC9AE',
  sand: '#D2B48C',
};

export type Colours = typeof dark;
export type Tone = keyof Colours;

const daylight: Colours = {
  bg: '#FFFFFF',
  surface: '#F0F3F6',
  raised: '#E1E6EC',
  line: '#C3CBD5',
  outline: '#6B7788',
  text: '#05080C',
  muted: '#3F4A58',
  accent: '#005A9C',
  good: '#00682E',
  warn: '#7F4C00',
  bad: '#B50E1E',
  best: '#7020C0',
  alarm: '#C00A20',
  onAlarm: '#FFFFFF',
  orange: '#AD4300',
  lime: '#4A6B00',
  pink: '#B01C72',
  indigo: '#3A45CC',
  teal: '#006B62',
  sand: '#735C44',
};

const night: Colours = {
  bg: '#000000',
  surface: '#0B0A08',
  raised: '#171411',
  line: '#29241E',
  outline: '#6B6359',
  text: '#BDB1A1',
  muted: '#8C8274',
  accent: '#4596A8',
  good: '#369F63',
  warn: '#BD8A22',
  bad: '#DB524B',
  best: '#A273D0',
  alarm: '#700A14',
  onAlarm: '#E0CFC0',
  orange: '#C9733A',
  lime: '#86A63C',
  pink: '#C56C9A',
  indigo: '#7883CF',
  teal: '#2F9C89',
  sand: '#A08A6C',
};

export const THEMES = { dark, daylight, night };
export type ThemeName = keyof typeof THEMES;

const COLOUR_BLIND: Record<ThemeName, Pick<Colours, 'good' | 'bad'>> = {
  dark: { good: '#4DA8FF', bad: '#FF7A3D' },
  daylight: { good: '#0050C8', bad: '#A33C00' },
  night: { good: '#4488CC', bad: '#CC6633' },
};

export function coloursOf(name: ThemeName, colourBlind: boolean): Colours {
  return colourBlind ? { ...THEMES[name], ...COLOUR_BLIND[name], best: THEMES[name].text } : THEMES[name];
}

/** A driver's digits need a contrast of 7 on `bg` and `surface`. These replace the colours that fall short. */
const FOR_DRIVING: Record<ThemeName, Partial<Colours>> = {
  dark: { bad: '#FF7A7E', alarm: '#AE0A20' },
  daylight: { good: '#005C28', bad: '#A00C1A', best: '#661CB0', warn: '#714300', alarm: '#AE0A20' },
  night: { good: '#3DB06E', bad: '#EA7A72', best: '#B38ADB', warn: '#D29D2E' },
};

const FOR_DRIVING_COLOUR_BLIND: typeof COLOUR_BLIND = {
  dark: COLOUR_BLIND.dark,
  daylight: { good: '#0046B4', bad: '#8A3300' },
  night: { good: '#5E9FDE', bad: '#DE8450' },
};

export function drivingColoursOf(name: ThemeName, colourBlind: boolean): Colours {
  const colours = { ...THEMES[name], ...FOR_DRIVING[name] };
  return colourBlind ? { ...colours, ...FOR_DRIVING_COLOUR_BLIND[name], best: colours.text } : colours;
}

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 };
export const RADIUS = 8;
export const SLANT_DEG = 13;
/** `least` is for a bar that runs the width of a screen that is short of height. */
export const touch = { least: 44, finger: 48, glove: 64 };

export const fonts = {
  regular: 'TitilliumWeb_400Regular',
  semiBold: 'TitilliumWeb_600SemiBold',
  bold: 'TitilliumWeb_700Bold',
  boldItalic: 'TitilliumWeb_700Bold_Italic',
};
