import { LinkError } from '../../links/problems.ts';
import type { Capabilities } from '../../logger/identity.ts';
import { asWritten } from '../can/factors.ts';
import { changesBetween } from '../review.ts';
import type { LoggerConfig, Section } from '../section.ts';
import { SECTIONS } from '../sections/index.ts';
import type { UnfinishedWrite } from './archive.ts';

interface Findings {
  /** The logger before the write. */
  before: LoggerConfig;
  now: LoggerConfig;
  wanted: LoggerConfig;
  capabilities: Capabilities;
  /** Since the write began. All that it then holds has come from its flash. */
  hasRestarted: boolean;
}

/** What a write that did not finish has really left on the logger, going by a fresh read. */
export function asFound(write: UnfinishedWrite, findings: Findings): UnfinishedWrite {
  const { before, now, wanted, capabilities, hasRestarted } = findings;
  const isAsIn = (config: LoggerConfig, section: Section) =>
    changesBetween(section, asWritten(now, config)[section.key], config[section.key], capabilities).every(
      (change) => change.isWriteOnly,
    );

  function fateOf(section: Section) {
    const wasInHand = section.title === write.section && write.isPartial;
    if (isAsIn(before, section)) {
      // Its pages do not show until the last has come, and the script is stopped meanwhile.
      if (wasInHand && section.savesItself && !hasRestarted) return 'partial';
      return isAsIn(wanted, section) && section.title !== write.section ? 'unreadable' : 'absent';
    }
    if (isAsIn(wanted, section)) return 'applied';
    // A restart also undoes what others had not saved, so the section need not be as it was.
    if (hasRestarted && write.saved !== 'yes' && !section.savesItself) return 'absent';
    if (write.applied.includes(section.title)) return 'applied';
    return wasInHand ? 'partial' : 'absent';
  }

  const fates = SECTIONS.filter(({ key }) => write.touched.includes(key) && now[key] && wanted[key]).map((section) => ({
    ...section,
    fate: fateOf(section),
  }));
  const those = (...wantedFates: string[]) => fates.filter(({ fate }) => wantedFates.includes(fate));
  // The first release stored only the reason.
  const isLinkToBlame = write.isCutOff || write.reason === new LinkError('lost').message;
  return {
    ...write,
    section: [...those('partial'), ...those('absent')].at(0)?.title,
    reason: isLinkToBlame ? `The link dropped${hasRestarted ? ', and the logger has restarted' : ''}.` : write.reason,
    isCutOff: false,
    applied: those('applied').map(({ title }) => title),
    isPartial: those('partial').length > 0,
    saved: hasRestarted && those('applied', 'partial').length > 0 ? 'yes' : write.saved,
  };
}
