import { openReview } from '@rtd/core/wall/viewer/review';
import type { WatchedCar } from '@rtd/core/wall/viewer/watchedCar';
import { lapInAddress } from '@rtd/core/workbook/address';
import { useQuery } from '@tanstack/react-query';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Download from 'lucide-react-native/icons/download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { LapWorkspace } from '../../analysis/lap/LapWorkspace';
import { ExportSheet } from '../../logs/ExportSheet';
import { useLive } from '../../state/live';
import { IconButton } from '../../ui/Button';
import { Confirm } from '../../ui/Confirm';
import { EmptyState } from '../../ui/EmptyState';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { ChoiceSheet } from '../../ui/Select';
import { Row } from '../../ui/stacks';
import { useWall, type CarPanelProps } from './context';
import { sessionTitle } from './sessionTitle';
import { useCorrectedReader } from './useCorrectedReader';
import { useTeamSessions } from './useTeamSessions';

interface ReviewProps extends CarPanelProps {
  cars: readonly WatchedCar[];
  lap?: number;
  /** Its best lap is the reference. */
  against?: WatchedCar;
}

/** The Analysis screens, over the server's copy of a session. They hold still while the race goes on. */
export function Review({ cars, car, lap, against }: ReviewProps) {
  const { archive } = useWall();
  const [chosenId, setChosenId] = useState<string>();
  const [sheet, setSheet] = useState<'sessions' | 'download' | 'delete'>();
  const isCrew = useLive(({ pitWall }) => pitWall.team?.role === 'crew');
  const close = () => setSheet(undefined);

  const query = useQuery({
    queryKey: ['wallReview', car.id, chosenId, against?.id],
    gcTime: 0,
    queryFn: () => openReview(archive, { car, sessionId: chosenId, against: chosenId ? undefined : against }),
  });
  const { data } = query;
  const { otherSessions, ownerOf } = useTeamSessions(cars, data?.all, data?.session.id);
  const reader = useCorrectedReader(car, ownerOf);
  if (!data) {
    return (
      <Screen title="Analysis">
        <Loaded query={query} what="the session">
          {() => <EmptyState icon={ChartLine} title="No sessions yet" detail="One begins when the car moves." />}
        </Loaded>
      </Screen>
    );
  }

  const actions = (
    <Row gap={0}>
      <IconButton label="Load new laps" icon={RefreshCw} onPress={() => query.refetch({ throwOnError: true })} />
      <IconButton label="Sessions" icon={CalendarClock} onPress={() => setSheet('sessions')} />
      <IconButton label="Download" icon={Download} onPress={() => setSheet('download')} />
      {isCrew && <IconButton label="Delete the session" icon={Trash} onPress={() => setSheet('delete')} />}
    </Row>
  );
  return (
    <>
      <LapWorkspace
        key={data.session.id}
        title="Analysis"
        subtitle={`Car ${car.number} · ${sessionTitle(data.session)}`}
        actions={actions}
        reader={reader}
        session={data.session}
        laps={data.laps}
        otherSessions={otherSessions}
        initially={{
          lap: chosenId ? undefined : lap?.toString(),
          against: data.reference && lapInAddress(data.reference, data.session.id),
        }}
      />
      {sheet === 'sessions' && (
        <ChoiceSheet
          label="Sessions"
          options={data.all
            .filter(({ carId }) => carId === car.id)
            .map((session) => ({ value: session.id, label: sessionTitle(session) }))}
          value={data.session.id}
          onChange={setChosenId}
          onClose={close}
        />
      )}
      {sheet === 'delete' && (
        <Confirm
          title="Delete this session?"
          detail={`${sessionTitle(data.session)} is deleted from the server for good, which makes room for more. The copy on the car’s phone stays.`}
          action="Delete from the server"
          danger
          onConfirm={() => archive.deleteSession(data.session.id).then(() => query.refetch())}
          onClose={close}
        />
      )}
      {sheet === 'download' && (
        <ExportSheet
          reader={reader}
          session={data.session}
          laps={data.laps}
          timedTrack={data.track[0]}
          title={`Car ${car.number}`}
          onClose={close}
        />
      )}
    </>
  );
}
