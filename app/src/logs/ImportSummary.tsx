import { listedBests } from '@rtd/core/analysis/sessionList';
import { countOf, formatClock, formatLapTime, NO_VALUE } from '@rtd/core/channels/numbers';
import type { Imported } from '@rtd/core/logs/importLogs';
import { groupBy, sumBy, uniq } from 'es-toolkit';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { Sheet } from '../ui/Sheet';
import { Divider, Row, Stack } from '../ui/stacks';
import { Text } from '../ui/Text';
import type { Tone } from '../ui/tokens';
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

export function ImportSummary({ imported, failures }: { imported: Imported[]; failures: string[] }) {
  const { closeImport, openImported } = useImport();
  const only = imported.length === 1 ? imported[0] : undefined;
  return (
    <Sheet
      title={
        only ? 'Session imported' : imported.length > 0 ? `${imported.length} sessions imported` : 'Nothing imported'
      }
      onClose={closeImport}
      footer={
        <>
          <Button label="Done" fill={!only} onPress={closeImport} />
          {only && <Button label="Open session" kind="filled" fill onPress={() => openImported(only.session)} />}
        </>
      }
    >
      {failures.map((failure, index) => (
        <Notice key={index} tone="bad" title="Not imported" detail={failure} />
      ))}
      {failures.length > 0 && <Text kind="small">The app reads {READABLE_FORMATS}</Text>}
      {imported.map((each) => (
        <SessionCard key={each.session.id} imported={each} hasOwnButton={!only} />
      ))}
    </Sheet>
  );
}

function SessionCard({ imported, hasOwnButton }: { imported: Imported; hasOwnButton: boolean }) {
  const { openImported } = useImport();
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
        {bests.map(({ key, label, timeMs }) => (
          <Figure key={key} label={label} value={formatLapTime(timeMs)} tone="best" />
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
      <Divider />
      <LeftOut {...imported} />
      {hasOwnButton && (
        <Button
          label="Open session"
          aria-label={`Open session ${session.fileName}`}
          onPress={() => openImported(session)}
        />
      )}
    </Panel>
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
      {copies.length > 0 && <Text kind="small">Copies of another file are left out: {copies.join(', ')}.</Text>}
      {textColumns.length > 0 && <Text kind="small">Columns of text are left out: {textColumns.join(', ')}.</Text>}
    </Stack>
  );
}
