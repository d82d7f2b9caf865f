import { z } from 'zod';
import { joinSchema, parseWallLink, teamNameSchema, type Join } from './wire/team.ts';

/** As people type it. Without a scheme, a name gets https, and a bare address on the paddock's network gets http. */
export const serverAddressSchema = z
  .string()
  .trim()
  .transform((typed) => {
    const scheme = /^(localhost|[\d.]+|[\w-]+\.local)(:|\/|$)/i.test(typed) ? 'http://' : 'https://';
    const whole = typed.includes('://') ? typed : scheme + typed;
    return whole.replace(/^https?/i, (given) => given.toLowerCase()).replace(/\/+$/, '');
  })
  .pipe(z.string().regex(/^https?:\/\/[\w.:[\]-]+(\/[\w./-]*)?$/, 'Enter an address such as pit.example.com.'));

const car = joinSchema.omit({ team: true });

export const joinForm = z
  .discriminatedUnion('isNewTeam', [
    car.extend({ isNewTeam: z.literal(true), address: serverAddressSchema, teamName: teamNameSchema }),
    car.extend({
      isNewTeam: z.literal(false),
      crewLink: z.string().default('').refine(parseWallLink, 'Paste the whole crew link.'),
    }),
  ])
  .transform(({ joinCode, carNumber, ...form }): { serverUrl: string; join: Join } => {
    if (form.isNewTeam)
      return { serverUrl: form.address, join: { joinCode, carNumber, team: { name: form.teamName } } };
    const { serverUrl, token } = parseWallLink(form.crewLink)!;
    return { serverUrl, join: { joinCode, carNumber, team: { crewToken: token } } };
  });
