import type { LogFormat } from './format.ts';
import { aim } from './readers/aim.ts';
import { gpx } from './readers/gpx.ts';
import { haltech } from './readers/haltech.ts';
import { motec } from './readers/motec.ts';
import { nmea } from './readers/nmea.ts';
import { plainCsv } from './readers/plainCsv.ts';
import { raceBox } from './readers/raceBox.ts';
import { raceCapture } from './readers/raceCapture.ts';
import { raceChrono } from './readers/raceChrono.ts';
import { trackAddict } from './readers/trackAddict.ts';
import { vbo } from './readers/vbo.ts';

/** The first to know a file reads it, so the least particular comes last. */
export const LOG_FORMATS: readonly LogFormat[] = [
  gpx,
  vbo,
  nmea,
  raceCapture,
  haltech,
  aim,
  motec,
  raceChrono,
  trackAddict,
  raceBox,
  plainCsv,
];
