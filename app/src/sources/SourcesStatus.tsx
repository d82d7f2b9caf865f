import type { SourceStatus } from '@rtd/core/sources/carSources';
import { upperFirst } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import { shallowEqual } from 'react-redux';
import { LinkStatus } from '../logger/LinkStatus';
import { adviceOn, needsTheUser } from '../pairing/advice';
import { StatusDetail, StatusLine } from '../pairing/StatusLine';
import { useLive } from '../state/live';
import { sourcesIn, useSourceKinds } from '../state/sources';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/stacks';
import { partsOf, SOURCE_WORDS, stateOf } from './words';

const LIVELIEST_FIRST = ['connected', 'connecting', 'searching', 'disconnected'];

function warningOf({ kind, phase, problem, advice }: SourceStatus, lead: SourceStatus) {
  const { noun } = SOURCE_WORDS[kind];
  if (needsTheUser(problem)) return adviceOn(problem, noun).title;
  if (advice) return partsOf(advice).title;
  if (phase === 'disconnected' && kind !== 'phone') return `Connect the ${noun}`;
  return lead.phase === 'connected' && phase !== 'connected' ? `Looking for the ${noun}` : undefined;
}

/** The liveliest source speaks for the car, and beneath that is whatever most needs saying. */
function summaryOf(sources: SourceStatus[]) {
  const [lead] = LIVELIEST_FIRST.flatMap((wanted) => sources.filter(({ phase }) => phase === wanted));
  if (!lead) return undefined;
  // A phone that only stands by is no news while anything else is at work.
  const atWork = sources.filter((each) => each === lead || each.kind !== 'phone' || each.phase === 'connected');
  const warning = atWork.map((each) => warningOf(each, lead)).find(Boolean);
  const names = upperFirst(atWork.map(({ kind }) => SOURCE_WORDS[kind].noun).join(' + '));
  return { ...stateOf(lead), detail: warning ?? names, isWarning: Boolean(warning) };
}

export function SourcesStatus(room: { isOneLine: boolean; isCramped: boolean }) {
  const kinds = useSourceKinds();
  const summary = useLive((state) => summaryOf(sourcesIn(state)), shallowEqual);
  if (kinds.join() === 'logger') return <LinkStatus {...room} />;
  if (!summary) {
    return (
      <Row gap="xs">
        <Icon glyph={Plus} tone="muted" size={16} />
        <StatusDetail>Add live data</StatusDetail>
      </Row>
    );
  }
  return (
    <StatusLine label={summary.label} tone={summary.tone} isOneLine={room.isOneLine}>
      <StatusDetail tone={summary.isWarning ? 'warn' : 'muted'}>{summary.detail}</StatusDetail>
    </StatusLine>
  );
}
