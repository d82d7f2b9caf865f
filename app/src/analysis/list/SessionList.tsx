import { groupSessions, listedBests, timeOfDay } from '@rtd/core/analysis/sessionList';
import { countOf, formatLapTime } from '@rtd/core/channels/numbers';
import type { Session } from '@rtd/core/sessions/session';
import { compact } from 'es-toolkit';
import Search from 'lucide-react-native/icons/search';
import { useDeferredValue, useMemo, useState } from 'react';
import { SectionList } from 'react-native';
import { RecordButton } from '../../recording/RecordButton';
import { useHidesTimes, useSessionRoutes } from '../../sessions/useSession';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Row, Stack } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { themedStyles } from '../../ui/theme';
import { RADIUS, space } from '../../ui/tokens';
import { Touch } from '../../ui/Touch';
import { SessionMenu } from '../session/SessionMenu';

export function SessionList({ sessions }: { sessions: Session[] }) {
  const styles = useStyles();
  const [search, setSearch] = useState('');
  const wanted = useDeferredValue(search);
  const groups = useMemo(() => groupSessions(sessions, wanted), [sessions, wanted]);
  return (
    <>
      <Row>
        <TextField
          label="Search sessions"
          hideLabel
          fill
          placeholder="Search"
          icon={Search}
          value={search}
          onChange={setSearch}
        />
        <RecordButton />
      </Row>
      <SectionList
        sections={groups}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={20}
        renderSectionHeader={({ section }) => (
          <Row role="heading" aria-level={2} align="baseline" style={styles.heading}>
            <Text kind="heading" numberOfLines={1} fill>
              {section.track}
            </Text>
            <Text kind="label">{section.day}</Text>
          </Row>
        )}
        renderItem={({ item, section }) => <SessionRow session={item} group={section.data} />}
        ListEmptyComponent={
          <EmptyState
            icon={Search}
            title="Nothing matches"
            detail="Search looks at names, notes, tracks, files and dates."
          >
            <Button label="Clear the search" onPress={() => setSearch('')} />
          </EmptyState>
        }
      />
    </>
  );
}

function SessionRow({ session, group }: { session: Session; group: readonly Session[] }) {
  const { openSession } = useSessionRoutes();
  const styles = useStyles();
  const hidesTimes = useHidesTimes(session);
  const { id, name, fileName, notes, status, lapCount, startMs, endMs } = session;
  const length = status === 'recording' ? 'Recording' : `${Math.max(1, Math.round((endMs - startMs) / 60_000))} min`;
  return (
    <Row gap={0} style={styles.card}>
      <Touch onPress={() => openSession(id)} style={styles.open}>
        <Stack gap={0} fill>
          <Text kind="strong" numberOfLines={1}>
            {name || fileName || 'Recorded session'}
          </Text>
          <Text kind="small" tone={status === 'recording' ? 'bad' : 'muted'} numberOfLines={1}>
            {compact([timeOfDay(session), length, lapCount > 0 && countOf(lapCount, 'lap'), notes]).join(' · ')}
          </Text>
        </Stack>
        <Stack gap="xs" style={styles.bests}>
          {!hidesTimes &&
            listedBests(session, group).map(({ key, label, timeMs, isFastest }) => (
              <Stack key={key} gap={0}>
                <Text kind="heading" align="right" tone={isFastest ? 'best' : 'text'} style={styles.best}>
                  {formatLapTime(timeMs)}
                </Text>
                <Text kind="label" align="right" numberOfLines={1}>
                  {label}
                </Text>
              </Stack>
            ))}
        </Stack>
      </Touch>
      <SessionMenu session={session} />
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  heading: { paddingTop: space.m, paddingBottom: space.s },
  card: { marginBottom: space.s, borderRadius: RADIUS, backgroundColor: theme.surface },
  open: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.m, padding: space.m, paddingRight: space.xs },
  bests: { maxWidth: '45%' },
  best: { fontSize: 21 },
}));
