import { UserError } from '@rtd/core/base/errors';
import { parseAddress } from '@rtd/core/links/address';
import { credentialsIn, serverWordsOf, TRACK_WORDS, type RelayState } from '@rtd/core/wall/relay/relay';
import { parseArgs } from 'node:util';
import { relayFromNode } from '../nodeRelay.ts';
import { report } from '../terminal.ts';

export const usage = `relay HOST:PORT CREW_LINK [--json]
  Passes a track's RMonitor timing feed on to the team's pit wall, until it is stopped. Put the link in quotes.`;

export async function run(args: string[]) {
  const { values, positionals } = parseArgs({ args, allowPositionals: true, options: { json: { type: 'boolean' } } });
  if (positionals.length !== 2) throw new UserError('Give the feed’s HOST:PORT, and then a crew link.');
  const [address, crewLink] = positionals;
  // The link first, so that one given in the address's place is not printed.
  const credentials = credentialsIn(crewLink);
  parseAddress(address);

  const { state } = relayFromNode(address, credentials);
  let said = '';
  await new Promise((_resolve, reject) => {
    function say(now: RelayState) {
      if (now.server === 'refused') return reject(new UserError(serverWordsOf(now)));
      const words = `${TRACK_WORDS[now.track]} ${serverWordsOf(now)}`;
      if (words !== said) void report(values.json, now, [`${new Date().toTimeString().slice(0, 8)} ${words}`]);
      said = words;
    }
    state.subscribe(say);
    say(state.get());
  });
}
