import { MOST_FILE_MB } from '@rtd/core/logs/limits';

export const READABLE_FORMATS = `RaceCapture, AiM (.xrk, .xrz, CSV), MoTeC (.ld with its .ldx, CSV), VBO, RaceChrono, TrackAddict, RaceBox, Haltech, GPX, NMEA, or any CSV with a time column, up to ${MOST_FILE_MB} MB each, GoPro videos of any size, and its own session files, loose or in a folder or zip.`;
