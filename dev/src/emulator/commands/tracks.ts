import { TRACK_POINTS, trackCapacity } from '../models.ts';
import { blankTrack, type LoggerTrack } from '../settings/factory.ts';
import type { Field } from '../settings/fields.ts';
import { float } from '../wire/print.ts';
import { childrenOf, floatOf, scan, scanInt, type Token } from '../wire/tokens.ts';
import { RC, type Commands } from './command.ts';
import { isPageMode, LAST_PAGE } from './script.ts';

const lineKeys = ({ type }: LoggerTrack) => (type === 0 ? ['sf'] : ['st', 'fin']);

function pointOf(token: Token | undefined) {
  const [lat = 0, lon = 0] = childrenOf(token).map(floatOf);
  return { lat, lon };
}

export const trackField: Required<Pick<Field<LoggerTrack>, 'kind' | 'read' | 'show'>> = {
  kind: 'object',
  read(token, old) {
    const type = scanInt(token, 'type');
    const track = { id: scanInt(token, 'id') ?? old.id, type: type ?? old.type, points: [...old.points] };
    if (type === undefined) return track;

    const lines = lineKeys(track).map((key) => scan(token, key, 'array'));
    lines.forEach((line, index) => line && (track.points[index] = pointOf(line)));
    const sectors = scan(token, 'sec', 'array');
    for (let index = lines.length; sectors && index < TRACK_POINTS; index++) {
      track.points[index] = pointOf(childrenOf(sectors)[index - lines.length]);
    }
    return track;
  },
  show(track) {
    const points = track.points.map(({ lat, lon }) => [float(lat, 6), float(lon, 6)]);
    const lines = lineKeys(track).map((key, index) => [key, points[index]]);
    return { id: track.id, type: track.type, ...Object.fromEntries(lines), sec: points.slice(lines.length) };
  },
};

export const trackCommands: Commands = {
  getTrackDb(_, { device: { flash, model } }) {
    return {
      trackDb: { size: flash.tracks.length, max: trackCapacity(model), tracks: flash.tracks.map(trackField.show) },
    };
  },

  addTrackDb(body, logger) {
    const { flash, model } = logger.device;
    const [index, mode] = [scanInt(body, 'index'), scanInt(body, 'mode')];
    if (index === undefined || mode === undefined) return RC.malformed;
    if (index < 0 || index >= trackCapacity(model) || !isPageMode(mode)) return RC.failed;

    const sent = scan(body, 'track', 'object');
    const tracks = (logger.unsaved.tracks ??= [...flash.tracks]);
    tracks[index] = sent ? trackField.read(sent, blankTrack()) : blankTrack();
    if (mode === LAST_PAGE) {
      flash.tracks = Array.from(tracks.slice(0, index + 1), (track) => track ?? blankTrack());
      logger.unsaved.tracks = undefined;
      logger.laps.forgetTrack();
    }
    return RC.accepted;
  },

  setActiveTrack(body, { laps }) {
    const [sent, radius] = [scan(body, 'track', 'object'), scan(body, 'radius')];
    if (!sent) return RC.badParameter;
    laps.activate(trackField.read(sent, blankTrack()), radius && Math.max(1, floatOf(radius)));
    return RC.accepted;
  },
};
