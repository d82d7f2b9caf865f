import { PROTOCOLS } from '../devices.ts';
import { zeroPackets } from '../linked/protocol.ts';

export const valuesIn = ({ channels, values }) =>
  Object.fromEntries(channels.flatMap(({ name }, at) => (Number.isNaN(values[at]) ? [] : [[name, values[at]]])));

/** Text is a byte for each character. */
export function decode(kind, ...pieces) {
  const [all, news, counts] = [[], [], zeroPackets()];
  const capture = PROTOCOLS[kind].decode({ counts, report: (each) => news.push(each) }, (each) => all.push(each));
  for (const piece of pieces) capture.take(Buffer.from(piece, 'latin1'));
  capture.end();
  const frames = all.flatMap(({ frame }) => frame ?? []);
  const details = all.map(({ detail }) => detail);
  return { frames, rows: frames.map(valuesIn), details, ...counts, ...Object.assign({}, ...news) };
}
