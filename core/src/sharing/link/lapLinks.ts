import { fromByteArray, toByteArray } from 'base64-js';
import { titleOf } from '../../analysis/sessionList.ts';
import { throwIfCancelled, UserError, type Job } from '../../base/errors.ts';
import { fileInMemory, joinBytes, MB } from '../../base/files.ts';
import { stageOf } from '../../base/giveWay.ts';
import { countOf } from '../../channels/numbers.ts';
import { apiOf, type ApiPorts } from '../../ourServer/api.ts';
import type { Session } from '../../sessions/session.ts';
import type { Storage } from '../../storage/storage.ts';
import type { Credentials } from '../../wall/wire/socket.ts';
import type { Extras } from '../file/outsiders.ts';
import { sessionFileOf } from '../file/writeFile.ts';
import { lapLinkUrl, MOST_LINK_MB, TOO_LARGE, type LapLink, type MadeLapLink } from './wire.ts';

const MOST_LAPS_NAMED = 4;
/** The rest is the upload. */
const WRITING_SHARE = 0.5;

interface LinkChoice {
  lapNumbers: readonly number[];
  extras: Extras;
}

function linkTitle(session: Session, lapNumbers: readonly number[]) {
  const listed = [...lapNumbers].sort((one, other) => one - other).join(', ');
  const laps =
    lapNumbers.length > MOST_LAPS_NAMED
      ? countOf(lapNumbers.length, 'lap')
      : `${lapNumbers.length > 1 ? 'laps' : 'lap'} ${listed}`;
  return `${titleOf(session)
    .replace(/[\0-\x1f\x7f]/g, ' ')
    .slice(0, 120)}: ${laps}`;
}

/** The team's links to laps. Each holds a copy, so later edits and deletions here do not reach it. */
export function lapLinksOf(needs: Storage & ApiPorts, member: Credentials) {
  const call = apiOf(needs, member);
  const revoke = ({ id }: LapLink) => call('DELETE', `shares/${id}`);
  return {
    /** Newest first. */
    list: () => call<LapLink[]>('GET', 'shares'),
    revoke,

    async make(session: Session, { lapNumbers, extras }: LinkChoice, job: Job = {}) {
      const { content } = sessionFileOf(
        needs,
        session,
        { audience: extras, lapNumbers },
        stageOf(job, 0, WRITING_SHARE),
      );
      const pieces: Uint8Array[] = [];
      let sizeBytes = 0;
      for await (const piece of content) {
        if ((sizeBytes += piece.length) > MOST_LINK_MB * MB) throw new UserError(TOO_LARGE);
        pieces.push(piece);
      }
      const request = { title: linkTitle(session, lapNumbers), file: fromByteArray(joinBytes(pieces)) };
      const { token, ...link } = await call<MadeLapLink>('POST', 'shares', request);
      if (job.signal?.aborted) await revoke(link);
      throwIfCancelled(job.signal);
      return { ...link, url: lapLinkUrl(member.serverUrl, token) };
    },
  };
}

export type LapLinks = ReturnType<typeof lapLinksOf>;

/** The session file that a link holds. */
export async function fetchLinkedFile(ports: ApiPorts, link: Credentials) {
  const { file } = await apiOf(ports, link)<{ file: string }>('GET', 'shared');
  return fileInMemory('What this link holds', toByteArray(file));
}
