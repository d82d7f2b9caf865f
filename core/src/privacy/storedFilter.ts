import { pick } from 'es-toolkit';
import { blockWithin } from '../channels/blocks.ts';
import { perChannelList } from '../channels/channel.ts';
import { channelsApart, offersIn } from '../channels/choice/layout.ts';
import { withFlips } from '../channels/corrections.ts';
import { STALE_AFTER_MS } from '../channels/readings.ts';
import { forEachSample, type SampleBlock, type Span } from '../channels/sample.ts';
import type { SessionStore } from '../sessions/session.ts';
import type { LatLon } from '../tracks/geo.ts';
import type { Grounds } from './grounds.ts';
import { tellsPosition } from './positionChannels.ts';
import { createSampleFilter } from './sampleFilter.ts';

export interface OutgoingBlock extends SampleBlock {
  /** The moments of the rows whose position was taken out. */
  heldBackMs: number[];
}

/** With `position`, only the channels that tell of it, and those by which it is judged. */
export type Wanted = 'everything' | 'position';

/** A stored session's samples as sent, less any position that must stay on the phone. */
export async function* filterStored(
  { sessions, grounds }: { sessions: SessionStore; grounds: Grounds },
  sessionId: string,
  span: Required<Span>,
  wanted: Wanted,
): AsyncIterable<OutgoingBlock> {
  const all = channelsApart(await sessions.channels(sessionId));
  const correct = perChannelList((channels) =>
    channels.map((sent) => {
      const corrected = all.find(({ name }) => name === sent.name) ?? sent;
      return { ...sent, ...pick(corrected, ['meaning', 'isFlipped', 'otherNames']) };
    }),
  );
  const judgedBy = offersIn(all).flatMap(({ channels }) => [channels.speed, channels.gpsQuality]);
  const needed = all.filter((channel) => tellsPosition(channel) || judgedBy.includes(channel));
  const names = wanted === 'position' ? needed.map(({ name }) => name) : undefined;

  const places: LatLon[] = [];
  const notePlaces = createSampleFilter((place) => {
    places.push(place);
    return 'unknown';
  });
  const rule = createSampleFilter(grounds.whereIs);

  // The first rows may be judged by a fix from just before them.
  for await (const sent of sessions.asSent.blocks(
    sessionId,
    { ...span, fromMs: span.fromMs - STALE_AFTER_MS },
    names,
  )) {
    const corrected = withFlips({ ...sent, channels: correct(sent.channels) });
    forEachSample(corrected, notePlaces);
    await grounds.load(places.splice(0));

    const [columns, heldBackMs] = [sent.columns.map((values) => values.slice()), [] as number[]];
    let row = 0;
    forEachSample(corrected, (sample) => {
      const { heldBack } = rule(sample);
      for (const column of heldBack) columns[column][row] = NaN;
      if (heldBack.length > 0) heldBackMs.push(sample.tMs);
      row++;
    });
    const block = blockWithin({ ...sent, columns }, span);
    if (block.tMs.length > 0) yield { ...block, heldBackMs: heldBackMs.filter((tMs) => tMs >= span.fromMs) };
  }
}
