import type { Pacing } from '../../base/giveWay.ts';
import type { Channel } from '../../channels/channel.ts';
import type { SampleBlock } from '../../channels/sample.ts';
import type { Lap } from '../../timing/laps/lap.ts';
import type { TimedTrack } from '../../tracks/timedTrack.ts';

/** A session, or the chosen laps of one. */
export interface ExportSource {
  title: string;
  channels: readonly Channel[];
  /** Each has exactly `channels`. */
  blocks: AsyncIterable<SampleBlock>;
  /** The date at 0 on the session clock. */
  zeroUtcMs: number | null;
  laps: readonly Lap[];
  isWhole: boolean;
  timedTrack?: TimedTrack | null;
  /** For whatever is not made from `blocks`, which give way by themselves. */
  pacing: Pacing;
}

/** A file may be ended after any piece of its rows, and another begun. */
export interface FileText {
  /** Called for each file, once its first piece of rows has been made. */
  opening(): Uint8Array;
  /** No piece is empty. */
  rows: AsyncIterable<Uint8Array>;
  closing?: Uint8Array;
}

/** One file in writers/, listed in exportSession.ts. */
export interface ExportFormat {
  /** Follows the session's title and date in the file's name. */
  ending: string;
  mimeType: string;
  write(source: ExportSource): FileText;
}
