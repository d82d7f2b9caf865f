import type { Frame } from '../sources/source.ts';
import { zeroCounts } from './counts.ts';
import { createFrameReader, frameBodyOf, isWriteReply } from './frameReader.ts';
import { createLineReader } from './lines.ts';

/** Reads the frames out of a recording of what a logger sent, where nobody can be asked for the channel list. */
export function createCaptureReader(onFrame: (frame: Frame) => void) {
  const counts = { ...zeroCounts(), messages: 0 };
  const frames = createFrameReader(onFrame, counts);
  const lines = createLineReader((message) => {
    counts.messages++;
    const frame = frameBodyOf(message);
    if (frame) frames.takeFrame(frame);
    else if (message.name === 'meta') frames.takeList(message.body);
    else if (isWriteReply(message)) frames.suspectChange();
  }, counts);
  return {
    take: lines.take,
    end() {
      lines.endLine();
      frames.end();
      return counts;
    },
  };
}
