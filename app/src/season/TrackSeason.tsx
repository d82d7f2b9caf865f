import { dayOf } from '@rtd/core/analysis/sessionList';
import { countOf, formatDelta, formatLapTime, formatNumber } from '@rtd/core/channels/numbers';
import { describeProgress, overTime, visitOf, type Progress, type TrackSeason } from '@rtd/core/season/tracks';
import { decimalsOf, formatTimeOf } from '@rtd/core/timing/laps/lap';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useSessionRoutes } from '../sessions/useSession';
import { useLive } from '../state/live';
import { Button } from '../ui/Button';
import { Headline } from '../ui/Headline';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { Select } from '../ui/Select';
import { Row } from '../ui/stacks';
import { Text } from '../ui/Text';
import { FirstFew } from './FirstFew';
import { ProgressCharts } from './ProgressCharts';
import { useFilter } from './useFilter';

const timeOf = (best: Progress['personalBest']) => formatTimeOf(best, best.timeMs);

const MOST_CHARTED = 40;
const MOST_LISTED = 5;

const useAllCars = () => useLive(({ carChoice }) => carChoice.all);

interface TrackListProps {
  tracks: TrackSeason[];
  chosen?: TrackSeason;
  onChoose(track: TrackSeason): void;
}

/** Each with the personal best of whoever drove there last. */
export function TrackList({ tracks, chosen, onChoose }: TrackListProps) {
  const cars = useAllCars();
  return (
    <Panel role="group" aria-label="Personal bests" title="Personal bests" gap={0}>
      {tracks.length === 0 && <Text tone="muted">Your first clean lap will show here.</Text>}
      <FirstFew items={tracks} noun="track">
        {(track) => {
          const [latest, ...others] = track.progress;
          const facts = [
            dayOf(latest.personalBest.session),
            describeProgress(latest, track, cars),
            others.length > 0 && `${others.length} more`,
          ];
          return (
            <ListRow
              key={track.name}
              title={track.name}
              tone={track === chosen ? 'accent' : undefined}
              detail={compact(facts).join(' · ')}
              trailing={
                <Text kind="heading" tone="best">
                  {timeOf(latest.personalBest)}
                </Text>
              }
              onPress={() => onChoose(track)}
            />
          );
        }}
      </FirstFew>
    </Panel>
  );
}

export function TrackDetail({ track }: { track: TrackSeason }) {
  const cars = useAllCars();
  const { listSessions } = useFilter();
  const [index, setIndex] = useState(0);
  const progress = track.progress[index] ?? track.progress[0];
  const { personalBest, bests } = progress;
  const visits = overTime(progress, MOST_CHARTED);
  const [first, last] = [visits[0], visits[visits.length - 1]];
  const options = track.progress.map((each, value) => ({
    value,
    label: describeProgress(each, track, cars),
    detail: `${timeOf(each.personalBest)} · ${countOf(each.bests.length, 'session')}`,
  }));
  return (
    <>
      {options.length > 1 && (
        <Select label="Whose laps" hideLabel options={options} value={index} onChange={setIndex} />
      )}
      <Row wrap align="stretch">
        <Headline label="Personal best" tone="best" value={timeOf(personalBest)} note={dayOf(personalBest.session)} />
        {visits.length > 1 ? (
          <Headline
            label="Progress"
            tone={last.timeMs < first.timeMs ? 'good' : 'text'}
            value={`${formatDelta(last.timeMs - first.timeMs, decimalsOf([first, last], 2))} s`}
            note={`since ${dayOf(first.session)}`}
          />
        ) : (
          <Headline label="Progress" note="Needs two dated sessions" />
        )}
      </Row>
      {visits.length > 1 && <ProgressCharts visits={visits} personalBestMs={personalBest.timeMs} />}
      <Panel
        title="Latest sessions"
        gap={0}
        aside={<Button kind="plain" label="All here" onPress={() => listSessions({ Track: track.name })} />}
      >
        {[...new Set([...bests.slice(0, MOST_LISTED), personalBest])].map((best) => (
          <VisitRow key={best.session.id} best={best} progress={progress} />
        ))}
      </Panel>
    </>
  );
}

function VisitRow({ best, progress }: { best: Progress['personalBest']; progress: Progress }) {
  const { openSession } = useSessionRoutes();
  const { session, pace } = visitOf(best);
  return (
    <ListRow
      title={dayOf(session)}
      detail={
        pace
          ? `Average ${formatLapTime(pace.meanMs, decimalsOf([best], 2))} ±${formatNumber(pace.deviationMs / 1000, decimalsOf([best], 2))} over ${countOf(pace.count, 'lap')}`
          : 'Too few laps for an average'
      }
      trailing={
        <Text kind="heading" tone={best === progress.personalBest ? 'best' : 'text'}>
          {timeOf(best)}
        </Text>
      }
      onPress={() => openSession(session.id)}
    />
  );
}
