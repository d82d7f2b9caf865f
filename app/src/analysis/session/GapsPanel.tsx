import { formatClock, formatNumber } from '@rtd/core/channels/numbers';
import { GAP_CAUSES, guessedSpells, isGuessed, isLeftOut, sessionGaps } from '@rtd/core/sessions/gaps';
import type { Session } from '@rtd/core/sessions/session';
import { partition, sortBy } from 'es-toolkit';
import { useState } from 'react';
import { documentsOf, useStored } from '../../state/stored';
import { Button } from '../../ui/Button';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';

const PAGE = 20;

/** Absent where the recording is whole. */
export function GapsPanel({ session }: { session: Session }) {
  const stored = useStored(documentsOf(sessionGaps, session.id)).data ?? [];
  const [leftOut, gaps] = partition(sortBy(stored, ['fromMs']), isLeftOut);
  const guessed = useStored(documentsOf(guessedSpells, session.id)).data ?? [];
  const [shown, setShown] = useState(PAGE);
  if (stored.length === 0) return null;
  return (
    <Panel title="Gaps in the recording">
      {leftOut.length > 0 && (
        <Text tone="muted">Only these laps were shared. A file of the whole session adds the rest.</Text>
      )}
      {gaps.slice(0, shown).map(({ fromMs, toMs, cause }) => (
        <Row key={fromMs} gap="m">
          <Text kind="strong" tone="warn" fill>
            {GAP_CAUSES[cause]}
          </Text>
          <Text tone="muted">
            {isGuessed({ startMs: fromMs, endMs: toMs }, guessed) && 'About '}
            {formatNumber((toMs - fromMs) / 1000, 0)} s lost, after {formatClock(fromMs - session.startMs)}
          </Text>
        </Row>
      ))}
      {gaps.length > shown && <Button kind="plain" label="Show more" onPress={() => setShown(shown + PAGE)} />}
    </Panel>
  );
}
