import { sumBy } from 'es-toolkit';
import { parseMoment, utcOf } from '../../../base/dates.ts';
import { UserError } from '../../../base/errors.ts';
import type { InputFile } from '../../../base/files.ts';
import { giveWay } from '../../../base/giveWay.ts';
import { meaningOf, type Meaning } from '../../../channels/meanings.ts';
import { LONGEST_PAUSE_MS } from '../../limits.ts';
import { entrantIn } from '../../reading/entrant.ts';
import { textAt, viewOf } from '../bytes.ts';
import { CUT_SHORT, type NativeFormat, type NativeNotes, type Run } from '../reader.ts';
import { readChannels, type LdChannel } from './channels.ts';
import { createBeaconReader, isBeaconChannel, readMarkers } from './laps.ts';
import { HEADER, LD_MARK } from './layout.ts';

const TELL_LAPS: (Meaning | undefined)[] = ['latitude', 'currentLap', 'lapCount'];
const SAMPLES_IN_A_BATCH = 750_000;
/** So that one channel's part of a batch is a short step. */
const MOST_IN_A_RUN = 30_000;

export function refuseLoneMarkers(head: Uint8Array) {
  if (/^\W*(<\?xml[^>]*>\s*)?<LDXFile/.test(textAt(head, 0, 200)))
    throw new UserError('It holds only lap markers. Pick it together with the .ld file of the same name.');
}

/** The samples in these whole seconds. Of several in a millisecond, the last is kept. */
async function readRun(file: InputFile, channel: LdChannel, fromS: number, toS: number): Promise<Run[]> {
  const { stream, rateHz, dataAt, size, count, gaps } = channel;
  const [from, to] = [fromS, toS].map((seconds) => Math.min(count, Math.ceil(seconds * rateHz)));
  if (from === to) return [];
  const values = channel.decode!(await file.readAt(dataAt + from * size, (to - from) * size));
  for (const gap of gaps) if (gap.to > from) values.fill(NaN, Math.max(0, gap.from - from), gap.to - from);
  const tMs = new Float64Array(values.length);
  const stepMs = 1000 / rateHz;
  for (let index = 0; index < tMs.length; index++) tMs[index] = Math.floor((from + index) * stepMs + 0.5);
  return [{ stream, tMs, values }];
}

function noteHeader(header: Uint8Array, notes: NativeNotes) {
  const started = parseMoment(`${textAt(header, ...HEADER.date)} ${textAt(header, ...HEADER.time)}`);
  notes.zeroUtcMs = started && utcOf(started);
  const names = { Driver: textAt(header, ...HEADER.driver), Vehicle: textAt(header, ...HEADER.vehicle) };
  notes.entrant = entrantIn((key) => names[key as keyof typeof names]);
}

const namesOf = (channels: LdChannel[]) => channels.map(({ stream }) => stream.name).join(', ');

export const motecLd: NativeFormat = {
  id: 'ld',
  name: 'MoTeC LD',
  knows: (head) => head.length >= 12 && viewOf(head).getUint32(0, true) === LD_MARK,
  async *read(file, notes, pacing) {
    const header = await file.readAt(0, HEADER.bytes);
    if (header.length < HEADER.bytes) throw new UserError('It ends before its first sample.');
    noteHeader(header, notes);
    const { channels: listed, isCut } = await readChannels(file, header);
    const logged = listed.filter(({ count }) => count > 0);
    const [channels, unread] = [logged.filter(({ decode }) => decode), logged.filter(({ decode }) => !decode)];
    const tooFast = channels.filter(({ rateHz }) => rateHz > 1000);
    // Each channel's samples lie together, so a cut takes whole channels.
    if (isCut) notes.remarks.push(`${CUT_SHORT} Some channels are short or missing.`);
    if (unread.length > 0) notes.remarks.push(`Left out, as their encoding is unknown: ${namesOf(unread)}.`);
    if (tooFast.length > 0) notes.remarks.push(`Kept at 1,000 Hz, which is the most: ${namesOf(tooFast)}.`);

    const durationS = Math.max(0, ...channels.map(({ count, rateHz }) => count / rateHz));
    if (1000 * durationS > LONGEST_PAUSE_MS)
      throw new UserError('Its list of channels is damaged: one runs for over a week.');
    const ratesHz = channels.map(({ rateHz }) => rateHz);
    const batchS = Math.ceil(
      Math.min(SAMPLES_IN_A_BATCH / sumBy(ratesHz, Number), MOST_IN_A_RUN / Math.max(1, ...ratesHz)),
    );
    const beacons = createBeaconReader();
    const beaconChannel = channels.find(({ stream }) => isBeaconChannel(stream));
    for (let fromS = 0; fromS < durationS; fromS += batchS) {
      const batch: Run[] = [];
      for (const channel of channels) {
        if (pacing) await giveWay(pacing);
        const runs = await readRun(file, channel, fromS, fromS + batchS);
        if (channel === beaconChannel) runs.forEach(beacons.add);
        batch.push(...runs);
      }
      yield batch;
    }

    const markersMs = file.companion && (await readMarkers(file.companion));
    if (file.companion && !markersMs) notes.remarks.push(`${file.companion.name} could not be read, and was left out.`);
    notes.crossingsMs = markersMs?.length ? markersMs : beacons.crossingsMs;
    const tellsLaps = channels.some(({ stream }) => TELL_LAPS.includes(meaningOf(stream)));
    if (!file.companion && !tellsLaps && notes.crossingsMs.length === 0)
      notes.remarks.push('It marks no laps. If it came with an .ldx file of the same name, import the two together.');
  },
};
