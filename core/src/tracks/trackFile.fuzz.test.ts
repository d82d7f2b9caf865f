import * as fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { UserError } from '../base/errors.ts';
import { fileOf } from '../logs/testing/logs.ts';
import { ovalDrive, timeRows } from '../timing/testing/drives.ts';
import { fitToBox, placesOn, sectorShapesOf, svgPathOf } from './drawing.ts';
import { timedTrackSchema } from './timedTrack.ts';
import { readTrackFile } from './trackFile.ts';

const VALID = readFileSync(new URL('../../../test/fixtures/tracks-v1.json', import.meta.url), 'utf8');
const [COURSE] = JSON.parse(VALID).tracks;
const ROWS = ovalDrive([40, 40], { hz: 1 });

const garbled = fc
  .tuple(fc.nat(VALID.length), fc.nat(3), fc.oneof(fc.string({ maxLength: 3 }), fc.nat(99)))
  .map(([at, cut, put]) => VALID.slice(0, at) + put + VALID.slice(at + cut));
const points = fc.array(fc.constantFrom(...COURSE.outline), { maxLength: 4 });
const oddField = fc
  .tuple(
    fc.constantFrom(...Object.keys(COURSE)),
    fc.oneof(fc.jsonValue(), points),
    fc.constantFrom(COURSE.finish, undefined),
  )
  .map(([field, value, finish]) => JSON.stringify({ ...COURSE, finish, [field]: value }));

test('a track file is refused plainly, or gives tracks that can be drawn and timed on', () =>
  fc.assert(
    fc.asyncProperty(fc.oneof(fc.uint8Array(), fc.json(), garbled, oddField), async (content) => {
      const tracks = await readTrackFile(fileOf(content)).catch(
        (error) => void expect(error).toBeInstanceOf(UserError),
      );
      for (const chosen of tracks ?? []) {
        const projection = fitToBox(placesOn(chosen), { width: 300, height: 200 }, 10);
        expect(svgPathOf(sectorShapesOf(chosen).flat(), projection)).not.toContain('NaN');
        expect(timedTrackSchema.safeParse((await timeRows(ROWS, { chosen })).timedTrack).error).toBeUndefined();
      }
    }),
  ));
