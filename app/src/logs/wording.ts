import { MOST_FILE_MB } from '@rtd/core/logs/limits';

export const READABLE_FORMATS = `RaceCapture, VBO, RaceChrono, TrackAddict, AiM CSV, MoTeC CSV, RaceBox, GPX, NMEA, or any CSV with a time column, up to ${MOST_FILE_MB} MB each, and its own session files.`;
