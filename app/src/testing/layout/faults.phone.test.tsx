/** @jest-environment ./src/testing/layout/environment.js */
import { render } from '@testing-library/react-native';
import X from 'lucide-react-native/icons/x';
import { Pressable, ScrollView, Text, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { fonts } from '../../ui/tokens';
import { useSize } from '../../ui/useSize';
import { allIn, inBrowser } from './boxes';
import { unvisited } from './coverage';
import { faultsOf } from './faults';
import { settle, turnTo } from './inspect';

const WINDOW = { width: 300, height: 400, scale: 2, fontScale: 1, insets: { top: 20, bottom: 30, left: 0, right: 0 } };

/** Titillium's digits are 0.56 em wide, so each of these is 14. */
const Digits = ({ children = '0000', style, ...props }) => (
  <Text {...props} style={[{ fontFamily: fonts.bold, fontSize: 25, lineHeight: 30 }, style]}>
    {children}
  </Text>
);
const Box = ({ children, ...style }) => <View style={style}>{children}</View>;

async function layOut(content, window = WINDOW) {
  await turnTo(window);
  await render(<SafeAreaView style={{ flex: 1 }}>{content}</SafeAreaView>);
  const { views, phone } = await settle();
  return {
    texts: allIn(phone).filter(({ text }) => text),
    faults: faultsOf(phone, inBrowser(views, window), window).map(({ words }) => words),
  };
}

test('text takes the font’s widths, wraps, and grows with the system’s size unless told not to', async () => {
  const content = (
    <Box alignItems="flex-start">
      <Digits allowFontScaling={false} />
      <Digits />
      <Digits maxFontSizeMultiplier={1.5} />
      <Digits>00000 00000 00000</Digits>
    </Box>
  );
  const { texts } = await layOut(content, { ...WINDOW, fontScale: 2 });
  expect(texts.map(({ layout }) => [Math.floor(layout.width), layout.height])).toEqual([
    [56, 30],
    [112, 60],
    [84, 45],
    [300, 120],
  ]);
  expect(texts[0].place.top).toBe(20);
});

test('text of two sizes stands on one baseline', async () => {
  const { texts } = await layOut(
    <Box flexDirection="row" alignItems="baseline">
      <Digits />
      <Digits style={{ fontSize: 60, lineHeight: 90 }} />
    </Box>,
  );
  const [small, large] = texts.map(({ place, text }) => place.top + text.lines[0].y);
  expect(Math.abs(small - large)).toBeLessThan(1);
});

test('a view is told its size, and what it then draws is laid out', async () => {
  function Measured() {
    const [size, onLayout] = useSize();
    return (
      <View style={{ flex: 1 }} onLayout={onLayout}>
        {size && <Digits style={{ width: size.width / 2, height: size.height / 2 }} />}
      </View>
    );
  }
  expect((await layOut(<Measured />)).texts[0].layout).toMatchObject({ width: 150, height: 175 });
});

/** Each gives a fault's words, what to draw, a value that brings the fault and one that does not. */
const CASES = [
  [/no room for the word/, (width) => <Digits style={{ width }} />, 50, 57],
  [/needs a height of 60/, (height) => <Digits style={{ width: 60, height }}>0000 0000</Digits>, 30, 60],
  [/cut to “0+…”/, (width) => <Digits numberOfLines={1} style={{ width }} />, 50, 57],
  [/off the screen/, (marginTop) => <Digits style={{ marginTop, height: 30 }} />, 340, 320],
  [
    /is cut off/,
    (width) => (
      <Box width={width} flexDirection="row" overflow="hidden">
        <Digits style={{ width: 60 }} />
      </Box>
    ),
    40,
    60,
  ],
  [
    /sticks out/,
    (width) => (
      <Box width={width} flexDirection="row" backgroundColor="red">
        <Digits style={{ width: 60 }} />
      </Box>
    ),
    40,
    60,
  ],
  [
    /beyond what scrolls/,
    (left) => (
      <ScrollView>
        <Digits style={{ marginTop: 900, left }} />
      </ScrollView>
    ),
    280,
    0,
  ],
  [
    /squeezed to 300 × 20/,
    (marginTop) => (
      <ScrollView style={{ marginTop }}>
        <Box height={500} />
      </ScrollView>
    ),
    330,
    300,
  ],
  [
    /squeezed to 300 × 0/,
    (marginTop) => <View role="region" onLayout={() => {}} style={{ flex: 1, marginTop }} />,
    350,
    0,
  ],
  [
    /runs into A view/,
    (marginTop) => (
      <>
        <Digits />
        <Box {...{ marginTop }} height={40} backgroundColor="red" />
      </>
    ),
    -20,
    0,
  ],
  [
    /runs into “0000”/,
    (marginTop) => (
      <>
        <Digits />
        <Digits style={{ marginTop }} />
      </>
    ),
    -20,
    0,
  ],
  [
    /runs into An icon/,
    (marginLeft) => (
      <Box flexDirection="row">
        <Digits />
        <X style={{ marginLeft }} />
      </Box>
    ),
    -12,
    0,
  ],
  [
    /An icon.* runs into An icon/,
    (marginLeft) => (
      <Box flexDirection="row">
        <X />
        <X style={{ marginLeft }} />
      </Box>
    ),
    -12,
    0,
  ],
  [
    /An icon.* sticks out/,
    (width) => (
      <Box width={width} flexDirection="row" backgroundColor="red">
        <Box width={40} />
        <X />
      </Box>
    ),
    50,
    64,
  ],
  [/target of only 43 × 44/, (width) => <Pressable onPress={() => {}} style={{ width, height: 44 }} />, 43, 44],
  [
    /target of only 30 × 30/,
    (hitSlop) => <Pressable onPress={() => {}} hitSlop={hitSlop} style={{ width: 30, height: 30, margin: 9 }} />,
    0,
    7,
  ],
  [
    /is 300 × 30 on a phone, but 60 × 30 by the web/,
    (flexGrow) => (
      <Box flexDirection="row" alignItems="center">
        <Box flexDirection="row">
          <Box flexGrow={flexGrow} width={60} height={30} />
        </Box>
      </Box>
    ),
    1,
    0,
  ],
  [
    /is 300 × 30 on a phone, but 300 × 60 by the web/,
    (flexShrink) => (
      <Box flexDirection="row" flexWrap="wrap">
        <Box {...{ flexShrink }} flexGrow={1} flexBasis={200} height={30} />
        <Box width={200} height={30} />
      </Box>
    ),
    1,
    0,
  ],
];

test.each(CASES)('it finds %s', async (words, draw, faulty, sound) => {
  expect((await layOut(draw(faulty))).faults).toContainEqual(expect.stringMatching(words));
  expect((await layOut(draw(sound))).faults).toEqual([]);
});

test('what has not been visited is named', () => {
  expect(unvisited()).toEqual(
    expect.arrayContaining([
      'the route Dashboard',
      'the route RaceReport',
      'the Setup page gps',
      'MessageBanner',
      expect.stringMatching(/^the sheet at race\/crew\/FuelSheet\.tsx:\d+$/),
    ]),
  );
});
