import { z } from 'zod';
import { lineOfText, tokenSchema } from './team.ts';

export const INVITATION_HOURS = 24;
export const LONGEST_DEVICE_NAME = 40;

export const deviceRequestSchema = z.object({ name: lineOfText(LONGEST_DEVICE_NAME, 'Give this device a name.') });

export const admissionSchema = z.object({
  teamId: z.uuid(),
  teamName: z.string().max(60),
  deviceId: z.uuid(),
  token: tokenSchema,
});

/** A device's place in a team's library. */
export type Admission = z.infer<typeof admissionSchema>;

export interface LibraryDevice {
  id: string;
  name: string;
  joinedUtcMs: number;
}

export interface LibraryRoster {
  devices: LibraryDevice[];
  usedBytes: number;
  quotaBytes: number;
}

/** As in a pit wall's link, the token is in the fragment. */
export const invitationLink = (serverUrl: string, token: string) => `${serverUrl}/team#${token}`;

export function parseInvitation(link: string) {
  const [, serverUrl, token] = /^(https?:\/\/[\w.:[\]/-]+?)\/team\/?(?:\?[^#]*)?#([\w-]{32})$/.exec(link.trim()) ?? [];
  return token ? { serverUrl, token } : undefined;
}
