import { act, screen } from '@testing-library/react-native';
import { groupBy, isEqual, kebabCase } from 'es-toolkit';
import { mkdirSync, writeFileSync } from 'node:fs';
import { Dimensions, Platform } from 'react-native';
import { allIn, inBrowser, onPhone } from './boxes';
import { noteVisit } from './coverage';
import { faultsOf } from './faults';
import { WINDOWS } from './phones';
import { drawWindow, pictureOf } from './picture';
import { viewsOf } from './views';

const PICTURES = process.env.LAYOUT_PICTURES;
const MOST_PASSES = 10;
const reported = new WeakMap();

/** Lays out what is rendered and tells each view its size, over and over until none changes. */
export async function settle() {
  const window = Dimensions.get('window');
  for (let pass = 0; pass < MOST_PASSES; pass++) {
    const views = viewsOf(screen.container, window);
    const phone = onPhone(views, window);
    const changed = allIn(phone).filter(
      ({ host, props, layout }) => props.onLayout && !isEqual(reported.get(host), layout),
    );
    if (changed.length === 0) return { views, phone };
    await act(() => {
      for (const { host, props, layout } of changed) {
        reported.set(host, layout);
        props.onLayout({ nativeEvent: { layout }, persist() {} });
      }
    });
  }
  throw new Error(`The layout never comes to rest ${window.name}.`);
}

export const turnTo = (window) => act(() => Dimensions.set({ window }));

/** The faults of what is on the screen, in every window. It ends upright. */
export async function inspect(scene) {
  const looks = [];
  for (const window of WINDOWS) {
    await turnTo(window);
    const { views, phone } = await settle();
    const faults = faultsOf(phone, inBrowser(views, window), window);
    looks.push({ window, faults, drawing: PICTURES && drawWindow(window, phone, faults) });
    noteVisit(phone, window);
  }
  await turnTo(WINDOWS[0]);

  if (PICTURES) {
    const folder = `${PICTURES}/${Platform.OS}`;
    mkdirSync(folder, { recursive: true });
    writeFileSync(`${folder}/${kebabCase(scene)}.svg`, pictureOf(looks));
  }
  const found = looks.flatMap(({ window, faults }) => faults.map(({ words }) => ({ words, window })));
  return Object.entries(groupBy(found, ({ words }) => words)).map(
    ([words, [{ window }]]) => `${scene}, ${window.name}: ${words}`,
  );
}
