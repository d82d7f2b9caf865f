import { z } from 'zod';
import { UserError } from '../base/errors.ts';
import type { Faults } from '../base/faults.ts';
import { newId } from '../base/ids.ts';
import type { Secrets } from '../base/ports.ts';
import { apiOf, type ApiPorts } from '../ourServer/api.ts';
import { admissionSchema } from '../wall/wire/library.ts';
import type { Credentials } from '../wall/wire/socket.ts';

/** As many as a keychain's item has room for. */
const MOST_TEAMS = 5;

/** It names its server, so that a change of address can never send the token to another. */
const membershipSchema = admissionSchema.extend({
  serverUrl: z.string(),
  /** Names the team on this device. */
  key: z.string(),
});

export type LibraryMembership = z.infer<typeof membershipSchema>;

/** The libraries that this device is in, kept with the secrets. */
export async function openMemberships(needs: ApiPorts & { secrets: Secrets; faults: Faults }) {
  const { secrets, faults } = needs;
  const stored = await secrets
    .get('teamLibraries')
    .then((json) => membershipSchema.array().parse(JSON.parse(json ?? '[]')))
    .catch(faults.in('reading the team’s library'));
  let all = stored ?? [];

  async function keep(next: LibraryMembership[]) {
    all = next;
    await secrets.set('teamLibraries', next.length > 0 ? JSON.stringify(next) : null);
  }
  const without = (key: string) => all.filter((each) => each.key !== key);

  return {
    all: () => all,
    forget: (key: string) => keep(without(key)),
    keep: (membership: LibraryMembership) => keep([...without(membership.key), membership]),

    /** Trades an invitation, or the token of the car that opens the library, for this device's own. */
    async ask(pass: Credentials, name: string): Promise<LibraryMembership> {
      const { serverUrl } = pass;
      if (all.length >= MOST_TEAMS) throw new UserError(`A device can be in ${MOST_TEAMS} teams. Sign out of one.`);
      const { data } = admissionSchema.safeParse(await apiOf(needs, pass)('POST', 'library/devices', { name }));
      if (!data) throw new UserError(`No pit wall server is running at ${serverUrl}.`);
      const known = all.find((each) => each.serverUrl === serverUrl && each.teamId === data.teamId);
      return { ...data, serverUrl, key: known?.key ?? newId() };
    },
  };
}
