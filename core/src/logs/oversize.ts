import { MB, refuseOversize, type InputFile } from '../base/files.ts';
import { MOST_FILE_MB } from './limits.ts';
import { isMp4 } from './native/gopro/mp4.ts';

/** Of a video, only the telemetry counts. */
export async function refuseOversizeLog(file: InputFile) {
  if (file.sizeBytes > MOST_FILE_MB * MB && !isMp4(await file.readAt(0, 8))) refuseOversize(file, MOST_FILE_MB);
}
