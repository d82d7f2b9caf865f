import { z } from 'zod';
import { UserError } from '../../base/errors.ts';
import type { Faults } from '../../base/faults.ts';
import type { CarSlot, Secrets } from '../../base/ports.ts';
import { watched } from '../../base/watched.ts';
import { apiOf, type ApiPorts } from '../../ourServer/api.ts';
import { askForLink } from '../links.ts';
import {
  joinedSchema,
  linkRoleSchema,
  tokenSchema,
  type Join,
  type Link,
  type LinkRequest,
  type LinkRole,
} from '../wire/team.ts';

/** It names its server, so that a change of address can never send the tokens to another. */
const membershipSchema = joinedSchema.extend({
  serverUrl: z.string(),
  links: z.partialRecord(linkRoleSchema, tokenSchema),
});

export type Membership = z.infer<typeof membershipSchema>;

/** One car's place in a team, kept with this phone's secrets. It has none until it is `loaded`. */
export function openMembership(needs: ApiPorts & { secrets: Secrets; faults: Faults }, slot: CarSlot) {
  const current = watched<Membership | null>(null);
  const loaded = needs.secrets
    .get(`pitWallTeam${slot}`)
    .then((json) => current.set(membershipSchema.nullable().parse(JSON.parse(json ?? 'null'))))
    .catch(needs.faults.in('reading the team'));

  async function keep(membership: Membership | null) {
    current.set(membership);
    await needs.secrets.set(`pitWallTeam${slot}`, membership && JSON.stringify(membership));
  }

  function member() {
    const membership = current.get();
    if (!membership) throw new UserError('This phone is no longer in a team.');
    return membership;
  }
  const credentials = () => ({ serverUrl: member().serverUrl, token: member().carToken });
  const api = () => apiOf(needs, credentials());

  return {
    current,
    loaded,
    credentials,
    forget: () => keep(null),

    async join(serverUrl: string, request: Join) {
      const { data: joined } = joinedSchema.safeParse(await apiOf(needs, { serverUrl })('POST', 'cars', request));
      if (!joined) throw new UserError(`No pit wall server is running at ${serverUrl}.`);
      await keep({ ...joined, serverUrl, links: {} });
    },

    /** The same link each time, until it ends or is revoked. */
    async linkFor(role: LinkRole) {
      const link = await askForLink(needs, credentials(), role, { known: member().links[role] });
      await keep({ ...member(), links: { ...member().links, [role]: link.token } });
      return link;
    },
    /** One more, which is not kept. */
    newLink: (role: LinkRole, request: LinkRequest) => askForLink(needs, credentials(), role, request),
    /** Those that work, newest first. */
    links: () => api()<Link[]>('GET', 'links'),

    revokeLink: ({ role, id }: Link) => api()('DELETE', `links/${role}/${id}`),
    revokeLinks: (role: LinkRole) => api()('DELETE', `links/${role}`),
    revokeOwnToken: () => api()('DELETE', `cars/${member().carId}/token`),
    deleteTeam: () => api()('DELETE', 'team'),
  };
}
