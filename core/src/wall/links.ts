import { apiOf, type ApiPorts } from '../ourServer/api.ts';
import type { Credentials } from './wire/socket.ts';
import { wallLink, type LinkRequest, type LinkRole, type MadeLink } from './wire/team.ts';

export type ShownLink = MadeLink & { url: string };

export async function askForLink(
  ports: ApiPorts,
  maker: Credentials,
  role: LinkRole,
  request: LinkRequest,
): Promise<ShownLink> {
  const link = await apiOf(ports, maker)<MadeLink>('POST', `links/${role}`, request);
  return { ...link, url: wallLink(maker.serverUrl, link.token) };
}
