import { describeSession, titleOf } from '@rtd/core/analysis/sessionList';
import type { InputFile } from '@rtd/core/base/files';
import { countOf } from '@rtd/core/channels/numbers';
import type { SessionGain } from '@rtd/core/engine/copies/sessionCopy';
import { entrantOf } from '@rtd/core/sessions/cars';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useGarage } from '../garage/useGarage';
import { useLabels, WhoseSheet } from '../garage/WhoseSheet';
import { sessionWithId, useStored } from '../state/stored';
import { useToasts } from '../state/toasts';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { Sheet } from '../ui/Sheet';
import { Row, Stack } from '../ui/stacks';
import { Text } from '../ui/Text';
import { useImport } from './importFlow';

interface OpenedFilesProps {
  opened: SessionGain[];
  failures: string[];
  logs: InputFile[];
  isBundle: boolean;
}

export function OpenedFiles({ opened, failures, logs, isBundle }: OpenedFilesProps) {
  const { toastFailure } = useToasts();
  const { closeImport, offerFiles, openImported } = useImport();
  const only = opened.length === 1 && logs.length === 0 ? opened[0].session : undefined;

  function done() {
    closeImport();
    offerFiles(logs, isBundle).catch(toastFailure);
  }
  const footer = (
    <>
      <Button label={logs.length > 0 ? `Import ${countOf(logs.length, 'log')}` : 'Done'} fill={!only} onPress={done} />
      {only && <Button label="Open session" kind="filled" fill onPress={() => openImported(only)} />}
    </>
  );
  const title =
    opened.length === 0 ? 'Nothing imported' : opened.length === 1 ? 'Session file opened' : 'Session files opened';
  return (
    <Sheet title={title} footer={footer} onClose={done}>
      {failures.map((failure, index) => (
        <Notice key={index} tone="bad" title="Not imported" detail={failure} />
      ))}
      {opened.map((gain, index) => (
        <OpenedFile
          key={index}
          gain={gain}
          onOpen={only || logs.length > 0 ? undefined : () => openImported(gain.session)}
        />
      ))}
    </Sheet>
  );
}

function outcomeOf({ isNew, gainsSamples, gainsEdits }: SessionGain) {
  if (isNew) return 'Added to your sessions.';
  const gained = compact([gainsSamples && 'samples', gainsEdits && 'edits']);
  return gained.length > 0
    ? `Merged with your copy, which gained ${gained.join(' and ')}.`
    : 'You had all of this already.';
}

function OpenedFile({ gain, onOpen }: { gain: SessionGain; onOpen?(): void }) {
  const { car, all } = useGarage();
  const session = useStored(sessionWithId(gain.session.id)).data ?? gain.session;
  const labels = useLabels(session);
  const [isClaiming, setClaiming] = useState(false);
  const entrant = entrantOf(session, all);
  return (
    <Panel raised gap="m">
      <Stack gap={0}>
        <Text kind="heading">{titleOf(session)}</Text>
        <Text kind="small">{describeSession(session)}</Text>
        {entrant ? <Text>{entrant}</Text> : null}
      </Stack>
      <Text kind="strong" tone="good">
        {outcomeOf(gain)}
      </Text>
      <Row wrap>
        {session.whose !== 'own' && session.source !== 'simulated' && (
          <Button label="These laps are mine" onPress={() => setClaiming(true)} />
        )}
        {onOpen && <Button label="Open session" aria-label={`Open session ${titleOf(session)}`} onPress={onOpen} />}
      </Row>
      {isClaiming && labels && (
        <WhoseSheet
          session={session}
          labels={{ ...labels, whose: 'own', carId: car.id }}
          onClose={() => setClaiming(false)}
        />
      )}
    </Panel>
  );
}
