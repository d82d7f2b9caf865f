import { z } from 'zod';
import { joinSchema, parseJoinLink, parseWallLink, teamNameSchema, type Join } from './wire/team.ts';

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

const car = joinSchema.pick({ carNumber: true }).extend({
  joinLink: z.string().refine(parseJoinLink, 'Scan the code from whoever runs the server, or paste its whole link.'),
});

export const joinForm = z
  .discriminatedUnion('isNewTeam', [
    car.extend({ isNewTeam: z.literal(true), teamName: teamNameSchema }),
    car
      .extend({
        isNewTeam: z.literal(false),
        crewLink: z.string().default('').refine(parseWallLink, 'Paste the whole crew link.'),
      })
      .refine(isOneServer, { path: ['crewLink'], error: 'That team is on another server than the join link’s.' }),
  ])
  .transform(({ joinLink, carNumber, ...form }): { serverUrl: string; join: Join } => {
    const { serverUrl, joinCode } = parseJoinLink(joinLink)!;
    const team = form.isNewTeam ? { name: form.teamName } : { crewToken: parseWallLink(form.crewLink)!.token };
    return { serverUrl, join: { joinCode, carNumber, team } };
  });

function isOneServer({ joinLink, crewLink }: { joinLink: string; crewLink: string }) {
  const [keepers, crews] = [parseJoinLink(joinLink), parseWallLink(crewLink)];
  return !keepers || !crews || keepers.serverUrl === crews.serverUrl;
}
