import { escape } from 'es-toolkit';
import type { Line } from '../../tracks/track.ts';
import { linesInWords } from '../chosenLines.ts';
import { writeFixes, type ExportFix } from './fixes.ts';
import { utf8, type TextBytes } from './textBytes.ts';
import type { ExportFormat } from './writer.ts';

const OPENING = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Race Telemetry Dashboard" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v2">
`;
const DEGREE_DECIMALS = 8;

const waypoint = (name: string, line?: Line) =>
  line
    ? `<wpt lat="${line.lat.toFixed(DEGREE_DECIMALS)}" lon="${line.lon.toFixed(DEGREE_DECIMALS)}"><name>${name}</name></wpt>\n`
    : '';

function writePoint({ lat, lon, utcMs, altitudeM, satellites, speedKmh }: ExportFix, out: TextBytes) {
  function between(before: string, value: number, decimals: number, after: string) {
    if (!Number.isFinite(value)) return;
    out.text(before);
    out.number(value, decimals);
    out.text(after);
  }
  between('<trkpt lat="', lat, DEGREE_DECIMALS, '"');
  between(' lon="', lon, DEGREE_DECIMALS, '">');
  between('<ele>', altitudeM, 2, '</ele>');
  out.text(`<time>${new Date(utcMs).toISOString()}</time>`);
  between('<sat>', satellites, 0, '</sat>');
  between(
    '<extensions><gpxtpx:TrackPointExtension><gpxtpx:speed>',
    speedKmh / 3.6,
    3,
    '</gpxtpx:speed></gpxtpx:TrackPointExtension></extensions>',
  );
  out.text('</trkpt>\n');
}

export const gpxWriter: ExportFormat = {
  ending: '.gpx',
  mimeType: 'application/gpx+xml',
  write(source) {
    const { startFinish, finish } = source.timedTrack?.track ?? {};
    const waypoints = waypoint(finish ? 'Start' : 'Start/Finish', startFinish) + waypoint('Finish', finish);
    const lines = linesInWords(source.timedTrack).join('; ');
    const name = escape(source.title.replace(/[\0-\x1f]/g, ' '));
    return {
      opening: () =>
        utf8(`${OPENING}${waypoints}<trk><name>${name}</name>${lines && `<desc>${lines}</desc>`}<trkseg>\n`),
      rows: writeFixes(source, writePoint),
      closing: utf8('</trkseg></trk></gpx>\n'),
    };
  },
};
