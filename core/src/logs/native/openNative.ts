import type { InputFile } from '../../base/files.ts';
import { giveWay, type Pacing } from '../../base/giveWay.ts';
import type { ReadRows } from '../format.ts';
import { aimXrk } from './aim/xrk.ts';
import { goPro } from './gopro/goPro.ts';
import { motecLd, refuseLoneMarkers } from './motec/ld.ts';
import { surveyFile } from './survey.ts';
import { Weaver } from './weaver.ts';

export const NATIVE_FORMATS = [aimXrk, motecLd, goPro];

const HEAD_BYTES = 2048;

export async function nativeFormatOf(file: InputFile) {
  const head = await file.readAt(0, HEAD_BYTES);
  refuseLoneMarkers(head);
  return NATIVE_FORMATS.find(({ knows }) => knows(head));
}

/** Undefined for any other kind of file. `onBytes` is told how much of the file each block stands for. */
export async function openNative(file: InputFile, pacing?: Pacing, onBytes?: (count: number) => void) {
  const format = await nativeFormatOf(file);
  if (!format) return undefined;
  const survey = await surveyFile(format, file, pacing);
  const { columns, wholeBeforeMs, fromMs, toMs } = survey;

  const read: ReadRows = async function* (_pieces, notes) {
    Object.assign(notes, survey.notes, { remarks: [...survey.notes.remarks] });
    const weaver = new Weaver(columns);
    let [count, doneMs] = [0, fromMs];
    for await (const batch of survey.batches ?? format.read(file, { crossingsMs: [], remarks: [] }, pacing)) {
      weaver.add(batch);
      for (const rows of weaver.weaveBefore(wholeBeforeMs[count++])) {
        if (pacing) await giveWay(pacing);
        if (!rows) continue;
        onBytes?.((file.sizeBytes * (rows.tMs[0] - doneMs)) / (toMs - fromMs));
        doneMs = rows.tMs[0];
        yield rows;
      }
    }
    yield* weaver.takeRest();
  };
  return { format, read };
}
