import { clamp, omit } from 'es-toolkit';
import { titleOf } from '../../analysis/sessionList.ts';
import { packParts, type Part } from '../../backup/parts.ts';
import { entryParts, sessionParts, wholeSession, type Outgoing } from '../../backup/sessionParts.ts';
import { UserError, type Job } from '../../base/errors.ts';
import type { OutputFile } from '../../base/files.ts';
import { paced, type Pacing } from '../../base/giveWay.ts';
import { GARAGE } from '../../database/entries.ts';
import { carWithId } from '../../garage/cars.ts';
import { exportName } from '../../logs/exportSession.ts';
import { createPositionRule } from '../../privacy/positionRule.ts';
import { DETAILS_KIND, detailsFrom } from '../../sessions/details.ts';
import type { Session } from '../../sessions/session.ts';
import type { Storage } from '../../storage/storage.ts';
import { isSheetField, withCarried } from './carried.ts';
import { cutToLaps } from './cutToLaps.ts';
import { SESSION_FILE, SESSION_FILE_ENDING, SESSION_FILE_TYPE } from './format.ts';
import { withoutPositionsAway, withoutPrivateParts, type Extras } from './outsiders.ts';

export interface FileChoice {
  /** The team gets the whole record. */
  audience: 'team' | Extras;
  /** Without, the whole session. */
  lapNumbers?: readonly number[];
}

/** Samples are read only as the content is, so a session of any length fits in memory. */
export function sessionFileOf(storage: Storage, session: Session, choice: FileChoice, job: Job = {}): OutputFile {
  const pacing = { ...job, clock: storage.clock };
  return {
    name: exportName({ title: titleOf(session), session }, SESSION_FILE_ENDING, choice.lapNumbers),
    mimeType: SESSION_FILE_TYPE,
    content: packParts(paced(partsOf(storage, session.id, choice, pacing), pacing), SESSION_FILE),
  };
}

async function* partsOf(storage: Storage, id: string, choice: FileChoice, pacing: Pacing): AsyncIterable<Part> {
  const { sessions } = storage;
  const { audience, lapNumbers } = choice;
  const whole = await wholeSession(storage, id);
  if (!whole) throw new UserError('That session has been deleted.');
  const { own, carried } = await withCarried(storage, whole);
  let outgoing = asAnywhere({ ...whole, entries: own }, storage);
  if (audience !== 'team') outgoing = withoutPrivateParts(outgoing, audience);
  if (lapNumbers) outgoing = await cutToLaps(sessions, outgoing, lapNumbers);
  const along = carried.filter((entry) => audience === 'team' || audience.setupSheets || !isSheetField(entry));

  const rule = audience === 'team' || audience.positionsAway ? undefined : createPositionRule(storage);
  try {
    if (rule) outgoing = await withoutPositionsAway(outgoing, { ...pacing, rule, sessions });
    const lengthMs = outgoing.session.endMs - outgoing.session.startMs || 1;
    yield* entryParts(GARAGE, rule ? await rule.forEntries(along) : along);
    yield* sessionParts(outgoing, (elapsedMs) => pacing.onProgress?.(clamp(elapsedMs / lengthMs, 0, 1)));
    yield { kind: 'end' };
  } finally {
    rule?.stop();
  }
}

/** Whose a guest is, is true only here. Name, notes and the like are left to the entries, so that the row cannot leak one. */
function asAnywhere({ session, entries, ...rest }: Outgoing, { garage }: Storage): Outgoing {
  const row = omit(session, ['guestCar']);
  const isGuest = !carWithId(garage.state.get().all, session.carId);
  return {
    ...rest,
    session: { ...row, ...detailsFrom({}, row), status: 'complete' },
    entries: entries.filter(({ kind, id }) => !(isGuest && kind === DETAILS_KIND && id === 'whose')),
  };
}
