import { z } from 'zod';
import { channelName, commonOptions } from './panelOptions.ts';

export const mapOptions = commonOptions.extend({
  /** With one lap there is only the channel. */
  colouredBy: z.enum(['channel', 'delta', 'lap']).default('channel'),
  /** Blank for the usual one. */
  channel: channelName.default(''),
  showsPoints: z.boolean().default(false),
});

export type MapColours = Pick<z.infer<typeof mapOptions>, 'colouredBy' | 'channel'>;
