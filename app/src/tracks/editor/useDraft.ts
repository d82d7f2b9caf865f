import { datedName, faultInDraft, type TrackDraft, type TrackKind } from '@rtd/core/tracks/draft';
import { omit } from 'es-toolkit';
import { useState } from 'react';
import type { Subject } from './loadSubject';

/** The user's edits lie over the subject, so lines proposed after a run fill only what is still unplaced. */
export function useDraft({ draft: original, utcMs }: Subject, wantedKind: TrackKind = 'circuit') {
  const [edited, edit] = useState<TrackDraft>();
  const [chosenKind, setKind] = useState<TrackKind>();
  const kind = chosenKind ?? (original.finish ? 'course' : wantedKind);
  const whole = { ...original, ...edited };
  const draft: TrackDraft =
    kind === 'course' ? omit(whole, ['pitEntry', 'pitExit']) : omit(whole, ['finish', 'clockStart']);
  return {
    draft,
    kind,
    setKind,
    setDraft: (next: TrackDraft) => edit({ ...whole, ...next }),
    isEdited: edited !== undefined,
    defaultName: datedName(kind, utcMs),
    fault: faultInDraft(draft, kind),
  };
}
