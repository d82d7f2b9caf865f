import { listedBests } from '@rtd/core/analysis/sessionList';
import { countOf, formatClock, NO_VALUE } from '@rtd/core/channels/numbers';
import { relabelSession } from '@rtd/core/engine/editing/relabel';
import type { Claim } from '@rtd/core/logs/claim';
import type { Imported } from '@rtd/core/logs/importLogs';
import { fitInWords, followingIn, placedInWords } from '@rtd/core/logs/sameDrive/fitReport';
import type { Session } from '@rtd/core/sessions/session';
import { formatTimeOf } from '@rtd/core/timing/laps/lap';
import { groupBy, sumBy, uniq } from 'es-toolkit';
import { useState } from 'react';
import { WhoseFields } from '../garage/WhoseFields';
import { useCockpit } from '../state/contexts';
import { useToasts } from '../state/toasts';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { Progress } from '../ui/Progress';
import { Sheet } from '../ui/Sheet';
import { Divider, Row, Stack } from '../ui/stacks';
import { Text } from '../ui/Text';
import type { Tone } from '../ui/tokens';
import { useJob } from '../ui/useJob';
import { useImport } from './importFlow';
import { READABLE_FORMATS } from './wording';

const TIMED_AT = {
  detected: 'Timed at the track’s start/finish.',
  chosen: 'Timed at your start/finish.',
  file: 'Timed at the line that the file gives.',
  learned: 'Timed at a line found from the path driven.',
  recognised: 'Timed at the same line as your earlier sessions on this track.',
};

function howTimed({ timedTrack, laps }: Imported) {
  if (laps.length === 0) return 'No complete lap was found, so the session opens on a time axis.';
  return timedTrack ? TIMED_AT[timedTrack.source] : 'With no GPS, the laps are the file’s own.';
}

interface ImportSummaryProps {
  imported: Imported[];
  claims: Claim[];
  failures: string[];
}

/** It asks whose the laps are. Either button gives the answer on show, and closing it untouched gives none. */
export function ImportSummary({ imported, claims: offered, failures }: ImportSummaryProps) {
  const cockpit = useCockpit();
  const { toastFailure } = useToasts();
  const { closeImport, openImported } = useImport();
  const { progress, run } = useJob();
  const [claims, setClaims] = useState(offered);
  const only = imported.length === 1 ? imported[0] : undefined;

  async function answer() {
    for (const { sessions, labels } of claims)
      for (const { id } of sessions) await run((job) => relabelSession(cockpit, id, labels, job)).catch(toastFailure);
  }
  const done = () => answer().then(closeImport);
  const open = (session: Session) => answer().then(() => openImported(session));

  return (
    <Sheet
      title={
        only ? 'Session imported' : imported.length > 0 ? `${imported.length} sessions imported` : 'Nothing imported'
      }
      pinned={progress && progress.fraction > 0 && <Progress label="Timing it again" {...progress} />}
      onClose={claims === offered ? closeImport : done}
      footer={
        <>
          <Button label="Done" fill={!only} onPress={done} />
          {only && <Button label="Open session" kind="filled" fill onPress={() => open(only.session)} />}
        </>
      }
    >
      {failures.map((failure, index) => (
        <Notice key={index} tone="bad" title="Not imported" detail={failure} />
      ))}
      {failures.length > 0 && <Text kind="small">The app reads {READABLE_FORMATS}</Text>}
      {claims.map(({ sessions, labels }, index) => (
        <Stack key={sessions[0].id}>
          {claims.length > 1 && <Text kind="heading">{sessions.map(({ fileName }) => fileName).join(', ')}</Text>}
          <WhoseFields
            value={labels}
            onChange={(next) => setClaims(claims.map((each, at) => (at === index ? { sessions, labels: next } : each)))}
          />
        </Stack>
      ))}
      {imported.map((each) => (
        <SessionCard key={each.session.id} imported={each} onOpen={only ? undefined : open} />
      ))}
    </Sheet>
  );
}

function SessionCard({ imported, onOpen }: { imported: Imported; onOpen?(session: Session): unknown }) {
  const { session, files, laps, channels } = imported;
  const bests = listedBests(session);
  return (
    <Panel raised gap="m">
      <Row align="flex-start">
        <Stack gap={0} fill>
          <Text kind="heading">{session.trackName ?? 'No track'}</Text>
          <Text kind="small">{session.fileName}</Text>
        </Stack>
        <Chip label={files[0].format.name} tone="accent" />
      </Row>
      <Row wrap justify="space-between" gap="m">
        <Figure label="Timed" value={countOf(laps.length, 'lap')} />
        {bests.length === 0 && <Figure label="Best" value={NO_VALUE} tone="muted" />}
        {bests.map(({ key, label, timeMs, isInTenths }) => (
          <Figure key={key} label={label} value={formatTimeOf({ isInTenths }, timeMs)} tone="best" />
        ))}
        <Figure label="Length" value={formatClock(session.endMs)} />
      </Row>
      <Text tone="muted">
        {countOf(channels.length, 'channel')},{' '}
        {countOf(
          sumBy(files, ({ rows }) => rows),
          'row',
        )}
        . {howTimed(imported)}
      </Text>
      <Placing {...imported} />
      <Divider />
      <LeftOut {...imported} />
      {onOpen && (
        <Button label="Open session" aria-label={`Open session ${session.fileName}`} onPress={() => onOpen(session)} />
      )}
    </Panel>
  );
}

function Placing({ files, fits }: Imported) {
  const following = followingIn({ files, fits });
  return (
    <>
      {fits.map((fit, index) => (
        <Notice key={index} tone="good" title="Merged as one drive" detail={fitInWords(fit)} />
      ))}
      {following.length > 0 && <Text kind="small">{placedInWords(following)}</Text>}
    </>
  );
}

function Figure({ label, value, tone }: { label: string; value: string; tone?: Tone }) {
  return (
    <Stack gap={0}>
      <Text kind="label">{label}</Text>
      <Text kind="title" tone={tone}>
        {value}
      </Text>
    </Stack>
  );
}

function LeftOut({ files, copies }: Imported) {
  const skipped = sumBy(files, ({ skippedRows }) => skippedRows);
  const unlisted = skipped - sumBy(files, ({ firstSkipped }) => firstSkipped.length);
  const listed = files.flatMap(({ name, firstSkipped }) =>
    Object.entries(groupBy(firstSkipped, ({ reason }) => reason)).map(([reason, rows]) => {
      const lines = `${rows.length > 1 ? 'Lines' : 'Line'} ${rows.map(({ line }) => line).join(', ')}`;
      return `${lines}${files.length > 1 ? ` of ${name}` : ''}: ${reason}`;
    }),
  );
  const textColumns = uniq(files.flatMap((file) => file.textColumns));
  return (
    <Stack gap="xs">
      <Text kind="strong" tone={skipped > 0 ? 'warn' : 'good'}>
        {countOf(skipped, 'row')} skipped
      </Text>
      {listed.map((words, index) => (
        <Text key={index} kind="small">
          {words}
        </Text>
      ))}
      {unlisted > 0 && <Text kind="small">And {unlisted} more.</Text>}
      {files.flatMap(({ name, remarks }, index) =>
        remarks.map((remark) => (
          <Text key={index + remark} kind="small" tone="warn">
            {files.length > 1 ? `${name}: ${remark}` : remark}
          </Text>
        )),
      )}
      {copies.length > 0 && <Text kind="small">Copies of another file are left out: {copies.join(', ')}.</Text>}
      {textColumns.length > 0 && <Text kind="small">Columns of text are left out: {textColumns.join(', ')}.</Text>}
    </Stack>
  );
}
