import { groupSessions } from '@rtd/core/analysis/sessionList';
import { choicesFor, filterSessions } from '@rtd/core/season/filters';
import type { Session } from '@rtd/core/sessions/session';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Search from 'lucide-react-native/icons/search';
import Trophy from 'lucide-react-native/icons/trophy';
import { useDeferredValue, useMemo, useState } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { useRouter } from '../../navigation/routes';
import { RecordButton } from '../../recording/RecordButton';
import { useFilter, useKnown } from '../../season/useFilter';
import type { RemoteSession } from '../../team/sessions/useTeamSessions';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Row, Stack } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { space } from '../../ui/tokens';
import { useWindowClass } from '../../ui/useWindowClass';
import { FilterPanel, FilterSheet, FiltersInUse } from './Filters';
import { SessionRow } from './SessionRow';

interface SessionListProps {
  sessions: Session[];
  /** Those of them that are only in a team's library, by id. */
  remote: ReadonlyMap<string, RemoteSession>;
}

export function SessionList({ sessions, remote }: SessionListProps) {
  const { openScreen } = useRouter();
  const isWide = useWindowClass().size === 'wide';
  const known = useKnown(sessions);
  const { filter, setFilter } = useFilter();
  const [search, setSearch] = useState('');
  const [isFiltering, setFiltering] = useState(false);
  const wanted = useDeferredValue(search);
  const left = useMemo(() => filterSessions(sessions, filter, known), [sessions, filter, known]);
  const choices = useMemo(() => choicesFor(sessions, filter, known), [sessions, filter, known]);
  const groups = useMemo(() => groupSessions(left, wanted), [left, wanted]);

  function showAll() {
    setSearch('');
    setFilter({});
  }
  return (
    <Row fill gap="m" align="stretch">
      {isWide && choices.length > 0 && <FilterPanel choices={choices} count={left.length} />}
      <Stack fill>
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
          extraData={known}
          stickySectionHeadersEnabled={false}
          keyboardShouldPersistTaps="handled"
          initialNumToRender={20}
          ListHeaderComponent={
            <Row wrap>
              <Button label="Season" icon={Trophy} onPress={() => openScreen('Season')} />
              {!isWide && choices.length > 0 && (
                <Button label="Filter" icon={ListFilter} onPress={() => setFiltering(true)} />
              )}
              <FiltersInUse />
            </Row>
          }
          renderSectionHeader={({ section }) => (
            <Row role="heading" aria-level={2} align="baseline" style={styles.heading}>
              <Text kind="heading" numberOfLines={1} fill>
                {section.track}
              </Text>
              <Text kind="label">{section.day}</Text>
            </Row>
          )}
          renderItem={({ item, section }) => (
            <SessionRow session={item} group={section.data} known={known} remote={remote.get(item.id)} />
          )}
          ListEmptyComponent={
            <EmptyState
              icon={Search}
              title="Nothing matches"
              detail="Search looks at names, notes, tracks, files and dates."
            >
              <Button label="Show all sessions" onPress={showAll} />
            </EmptyState>
          }
        />
      </Stack>
      {isFiltering && <FilterSheet choices={choices} count={left.length} onClose={() => setFiltering(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.m, paddingBottom: space.s } });
