import { readdirSync, readFileSync } from 'node:fs';
import { PAGES } from '../../setup/pages';
import { FEATURES } from '../../shell/features';
import { allIn } from './boxes';
import { SHEETS, SOURCE } from './markSheets';
import { WINDOWS } from './phones';

/** For each window, the components that have shown text in it, and the names of the routes and sheets. */
const seen = new Map(WINDOWS.map((window) => [window, new Set()]));

export function noteVisit(phone, window) {
  const here = seen.get(window);
  const fibers = new Set();
  for (const { host, letters } of allIn(phone)) {
    if (letters)
      for (let fiber = host.unstable_fiber; fiber && !fibers.has(fiber); fiber = fiber.return) fibers.add(fiber);
  }
  for (const { type, memoizedProps: props, return: parent, stateNode } of fibers) {
    here.add(type);
    if (props?.route?.name) here.add(`the route ${props.route.name}`).add(`the Setup page ${props.route.params?.page}`);
    if (!parent) noteSheets(stateNode.current, here);
  }
}

function noteSheets(first, here) {
  for (let fiber = first; fiber; fiber = fiber.sibling) {
    if (fiber.memoizedProps?.writtenAt) here.add(`the sheet at ${fiber.memoizedProps.writtenAt}`);
    noteSheets(fiber.child, here);
  }
}

function writtenInSource() {
  const sheet = new RegExp(`<(${SHEETS.join('|')})\\b`);
  const files = readdirSync(SOURCE, { recursive: true }).filter((file) =>
    /^(?!testing).*(?<!\.test|\.web)\.tsx$/.test(file),
  );
  return files.flatMap((file) =>
    readFileSync(`${SOURCE}/${file}`, 'utf8')
      .split('\n')
      .flatMap((line, index) => {
        const [, route] = /\.Screen name="(\w+)"/.exec(line) ?? [];
        return route ? `the route ${route}` : sheet.test(line) ? `the sheet at ${file}:${index + 1}` : [];
      }),
  );
}

/** The routes, Setup pages, sheets, banners and overlays that have not been laid out in every window. */
export function unvisited() {
  const all = [
    ...writtenInSource(),
    ...FEATURES.flatMap(({ screens = [] }) => screens.map(({ name }) => `the route ${name}`)),
    ...FEATURES.flatMap(({ Banner, Badge }) => [Banner, Badge].filter(Boolean)),
    ...PAGES.map(({ id }) => `the Setup page ${id}`),
  ];
  return all.filter((each) => !WINDOWS.every((window) => seen.get(window).has(each))).map((each) => each.name ?? each);
}
