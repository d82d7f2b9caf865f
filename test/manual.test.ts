import { existsSync, globSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { parsers } from 'prettier/plugins/markdown';
import { expect, test } from 'vitest';

const PAGES = globSync(['*.md', 'docs/**/*.md', 'core/data/README.md']);
const SOURCES = globSync(['{core,app,server,cli,dev}/src/**/*.{ts,tsx}', 'bench/**/*.ts', '*.js', '.env.example']);

const withDescendants = (node) => [node, ...(node.children ?? []).flatMap(withDescendants)];
const textOf = (node) => node.value ?? node.children.map(textOf).join('');

async function nodesIn(page, ...types) {
  const root = await parsers.markdown.parse(readFileSync(page, 'utf8'));
  return withDescendants(root).filter(({ type }) => types.includes(type));
}

/** As GitHub names it. */
const anchorOf = (heading) =>
  textOf(heading)
    .toLowerCase()
    .replace(/[^\p{L}\p{N} _-]/gu, '')
    .replaceAll(' ', '-');

async function leadsSomewhere(page, url) {
  const [relative, anchor] = url.split('#');
  const file = relative ? path.join(path.dirname(page), relative) : page;
  if (!existsSync(file)) return false;
  return !anchor || (await nodesIn(file, 'heading')).map(anchorOf).includes(anchor);
}

test.each(PAGES)('every link, anchor and picture in %s leads somewhere', async (page) => {
  const broken = [];
  for (const { url } of await nodesIn(page, 'link', 'image', 'definition')) {
    if (!URL.canParse(url) && !(await leadsSomewhere(page, url))) broken.push(url);
  }
  expect(broken).toEqual([]);
});

test('every picture is small, and is shown with words for those who cannot see it', async () => {
  const described = new Set();
  for (const page of PAGES) {
    for (const { url, alt } of await nodesIn(page, 'image')) {
      expect(alt, `${url} in ${page}`).toBeTruthy();
      described.add(path.join(path.dirname(page), url));
    }
  }
  expect(described).toEqual(new Set(globSync('docs/pictures/*')));
  expect([...described].filter((picture) => statSync(picture).size > 120_000)).toEqual([]);
});

test('every page that the source names is there', () => {
  const named = SOURCES.flatMap((file) => readFileSync(file, 'utf8').match(/(?<![\w/])docs\/[\w/-]+\.md/g) ?? []);
  expect(named).not.toEqual([]);
  expect(named.filter((page) => !existsSync(page))).toEqual([]);
});
