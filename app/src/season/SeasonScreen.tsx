import { countOf } from '@rtd/core/channels/numbers';
import { trackSeasons } from '@rtd/core/season/tracks';
import { WHOSE_NAMES } from '@rtd/core/sessions/details';
import type { Session } from '@rtd/core/sessions/session';
import { hideTimesPreference } from '@rtd/core/timing/preferences';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useMemo, useState } from 'react';
import { useParams, useRouter } from '../navigation/routes';
import { usePreference } from '../state/preferences';
import { allSessions, useStored } from '../state/stored';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Loaded } from '../ui/Loaded';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Segmented } from '../ui/Segmented';
import { Row, Stack } from '../ui/stacks';
import { Text } from '../ui/Text';
import { useWindowClass } from '../ui/useWindowClass';
import { CarSeason } from './CarSeason';
import { TrackDetail, TrackList } from './TrackSeason';
import { useFilter } from './useFilter';

const VIEWS = ['Tracks', 'Car'].map((value) => ({ value, label: value }));

/** The list has read them already, and they are read again after any write. */
const useSessions = () => useStored({ ...allSessions, staleTime: Infinity });

function useTracks(sessions: readonly Session[] | undefined) {
  const [hidesTimes] = usePreference(hideTimesPreference);
  return useMemo(
    () => trackSeasons(sessions?.filter(({ status }) => !hidesTimes || status !== 'recording') ?? []),
    [sessions, hidesTimes],
  );
}

export function SeasonScreen() {
  const { openScreen } = useRouter();
  const isWide = useWindowClass().size === 'wide';
  const query = useSessions();
  const tracks = useTracks(query.data);
  const [view, setView] = useState('Tracks');
  const [chosenName, setChosenName] = useState<string>();
  const chosen = tracks.find(({ name }) => name === chosenName) ?? tracks.at(0);
  return (
    <Screen
      title="Season"
      narrow={!isWide}
      actions={!isWide && <Segmented label="Show" hideLabel options={VIEWS} value={view} onChange={setView} />}
    >
      <Loaded query={query} what="the season">
        {(sessions) => (
          <>
            <Unclaimed count={sessions.filter(({ whose }) => whose === 'unclaimed').length} />
            {isWide ? (
              <Row align="flex-start">
                <Stack style={{ flex: 3 }}>
                  <ColumnHeading>Tracks</ColumnHeading>
                  <TrackList tracks={tracks} chosen={chosen} onChoose={({ name }) => setChosenName(name)} />
                </Stack>
                {chosen && (
                  <Stack style={{ flex: 4 }}>
                    <ColumnHeading>{chosen.name}</ColumnHeading>
                    <TrackDetail key={chosen.name} track={chosen} />
                  </Stack>
                )}
                <Stack style={{ flex: 3 }}>
                  <ColumnHeading>Car</ColumnHeading>
                  <CarSeason sessions={sessions} />
                </Stack>
              </Row>
            ) : view === 'Car' ? (
              <CarSeason sessions={sessions} />
            ) : (
              <TrackList tracks={tracks} onChoose={({ name }) => openScreen('TrackSeason', { track: name })} />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function ColumnHeading({ children }: { children: string }) {
  return (
    <Text kind="heading" role="heading" aria-level={2} numberOfLines={1}>
      {children}
    </Text>
  );
}

function Unclaimed({ count }: { count: number }) {
  const { listSessions } = useFilter();
  if (count === 0) return null;
  return (
    <Notice
      title={`${countOf(count, 'import')} left out`}
      detail="An import counts once you have said that it is yours."
    >
      <Button label="Show" onPress={() => listSessions({ Whose: WHOSE_NAMES.unclaimed })} />
    </Notice>
  );
}

export function TrackSeasonScreen() {
  const [{ track: name }, query] = [useParams<'TrackSeason'>(), useSessions()];
  const track = useTracks(query.data).find((each) => each.name === name);
  return (
    <Screen title={name} narrow>
      <Loaded query={query} what="the season">
        {() =>
          track ? (
            <TrackDetail key={name} track={track} />
          ) : (
            <EmptyState icon={MapPinOff} title="No laps of yours here" />
          )
        }
      </Loaded>
    </Screen>
  );
}
