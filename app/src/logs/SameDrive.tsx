import { describeSession, titleOf } from '@rtd/core/analysis/sessionList';
import { countOf } from '@rtd/core/channels/numbers';
import type { Match } from '@rtd/core/logs/sameDrive/addToSession';
import { fitInWords } from '@rtd/core/logs/sameDrive/fitReport';
import { groupBy } from 'es-toolkit';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { Sheet } from '../ui/Sheet';
import { Stack } from '../ui/stacks';
import { Text } from '../ui/Text';
import { useImport, type Added, type Matched } from './importFlow';

export function SameDriveQuestion(matched: Matched) {
  const { addMatches, keepSeparate, showOutcome } = useImport();
  return (
    <Sheet
      title="The same drive"
      subtitle="Adding keeps the session’s name, notes, drivers and edits, and times its laps again. It cannot be undone."
      onClose={() => showOutcome(matched.outcome)}
      footer={
        <>
          <Button label="Keep separate" onPress={() => keepSeparate(matched)} />
          <Button label="Add to session" kind="filled" fill onPress={() => addMatches(matched)} />
        </>
      }
    >
      {matched.failures.map((failure, index) => (
        <Notice key={index} tone="bad" title="Not imported" detail={failure} />
      ))}
      <Fits matches={matched.matches} />
    </Sheet>
  );
}

export function AddedFiles({ added, failures, outcome }: { added: Added[] } & Pick<Matched, 'failures' | 'outcome'>) {
  const { showOutcome } = useImport();
  const onDone = () => showOutcome(outcome);
  const gained = added.filter(({ gainsSamples }) => gainsSamples);
  const footer = <Button label="Done" kind="filled" fill onPress={onDone} />;
  return (
    <Sheet
      title={gained.length > 0 ? `${countOf(gained.length, 'file')} added` : 'Nothing added'}
      footer={footer}
      onClose={onDone}
    >
      {failures.map((failure, index) => (
        <Notice key={index} tone="bad" title="Not added" detail={failure} />
      ))}
      {added.map(
        ({ file, gainsSamples }, index) =>
          !gainsSamples && <Text key={index}>The session had all of {file.name} already.</Text>,
      )}
      <Fits matches={gained} />
    </Sheet>
  );
}

function Fits({ matches }: { matches: Match[] }) {
  return Object.values(groupBy(matches, ({ session }) => session.id)).map((own) => (
    <Panel key={own[0].session.id} raised gap="m">
      <Stack gap={0}>
        <Text kind="heading">{titleOf(own[0].session)}</Text>
        <Text kind="small">{describeSession(own[0].session)}</Text>
      </Stack>
      {own.map(({ report }, index) => (
        <Text key={index}>{fitInWords(report)}</Text>
      ))}
    </Panel>
  ));
}
