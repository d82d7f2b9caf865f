import { z } from 'zod';
import { MB } from '../../base/files.ts';
import { lineOfText } from '../../wall/wire/team.ts';

export const MOST_LINK_MB = 10;
export const TOO_LARGE = `A link holds ${MOST_LINK_MB} MB at most. Choose fewer laps, or send a session file.`;
export const MOST_BASE64_LENGTH = 4 * Math.ceil((MOST_LINK_MB * MB) / 3);
const LONGEST_LINK_TITLE = 200;

/** `file` is a session file. */
export const lapLinkRequestSchema = z.object({
  title: lineOfText(LONGEST_LINK_TITLE, 'Give the link a title.'),
  file: z.string().max(MOST_BASE64_LENGTH, TOO_LARGE),
});

export interface LapLink {
  id: string;
  title: string;
  sizeBytes: number;
  madeUtcMs: number;
  endsUtcMs: number;
}

/** The server keeps only the token's hash, so this is the one time that it is seen. */
export type MadeLapLink = LapLink & { token: string };

/** The token is in the fragment, which a browser never sends, so no proxy can log it. */
export const lapLinkUrl = (serverUrl: string, token: string) => `${serverUrl}/laps#${token}`;

export function parseLapLink(link: string) {
  const [, serverUrl, token] = /^(https?:\/\/[^#?]+)\/laps\b[^#]*#([\w-]{32})$/.exec(link.trim()) ?? [];
  return token ? { serverUrl, token } : undefined;
}
