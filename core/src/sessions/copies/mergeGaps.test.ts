import { expect, test } from 'vitest';
import { mergeGaps } from './mergeGaps.ts';

const gap = (fromMs, toMs, cause) => ({ fromMs, toMs, cause });
const copy = (startMs, endMs, ...gaps) => ({ startMs, endMs, gaps });

test.for([
  [
    'a dropped link inside a mended chunk',
    copy(0, 90, gap(20, 60, 'damaged')),
    copy(0, 90, gap(30, 35, 'link')),
    [gap(30, 35, 'link')],
  ],
  ['damage that a shorter copy half mends', copy(0, 90, gap(20, 60, 'damaged')), copy(0, 40), [gap(40, 60, 'damaged')]],
  [
    'a gap that begins where the other copy ends',
    copy(0, 90, gap(40, 70, 'appRestart')),
    copy(0, 40),
    [gap(40, 70, 'appRestart')],
  ],
  ['the time between two parts', copy(0, 30), copy(50, 90), [gap(30, 50, 'betweenFiles')]],
])('%s is a gap, whichever copy is ours', ([, one, other, left]) => {
  expect([mergeGaps(one, other), mergeGaps(other, one)]).toEqual([left, left]);
});
