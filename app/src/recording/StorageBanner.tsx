import type { StorageProblem } from '@rtd/core/storage/problems';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useDriveLock } from '../navigation/driveLock';
import { useRouter } from '../navigation/routes';
import { useCockpit, useServices } from '../state/contexts';
import { useLive } from '../state/live';
import { defineShared } from '../state/shared';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { space } from '../ui/tokens';
import { awaitingRepair, describeRescue } from './storageWording';
import { useSpace } from './useSpace';

const MARGINS = { paddingHorizontal: space.m, paddingBottom: space.s };

const NOT_RECORDING: Partial<Record<StorageProblem, { title: string; detail: string }>> = {
  full: { title: 'Not recording: storage is full', detail: 'Delete a session, or make room. It resumes by itself.' },
  damaged: { title: 'Not recording: stored data is damaged', detail: 'Make room for a rescue. It resumes by itself.' },
};
const OTHERWISE = { title: 'Not recording: storage is not working', detail: 'The app keeps trying.' };

type Warning = 'absent' | 'damaged' | 'running' | 'stalled' | 'low';
const seenWarnings = defineShared<readonly Warning[]>('seenStorageWarnings', []);

const Banner = (props: ComponentProps<typeof Notice>) => (
  <View style={MARGINS}>
    <Notice {...props} />
  </View>
);

/** The most pressing thing that there is to say about storage. */
export function StorageBanner() {
  const [{ keeper }, { restart }, { openScreen }, dispatch] = [useCockpit(), useServices(), useRouter(), useDispatch()];
  const storage = useLive((state) => state.storage);
  const rescue = useLive((state) => state.rescue);
  const isBlocked = useLive((state) => state.recorder.isBlocked);
  const seen = useLive(seenWarnings.get);
  const { isDriving } = useDriveLock();
  const room = useSpace();
  const markSeen = (warning: Warning) => dispatch(seenWarnings.set([...seen, warning]));
  const ok = (warning: Warning) => <Button glove label="OK" onPress={() => markSeen(warning)} />;

  if (storage.phase === 'absent') {
    return (
      !seen.includes('absent') && (
        <Banner
          tone="bad"
          title="Nothing is being saved"
          detail={`${storage.reason} Laps are still timed. Set up your dash and alarms again: they last until the app closes.`}
        >
          {!isDriving && <Button glove label="Restart" onPress={restart} />}
          {ok('absent')}
        </Banner>
      )
    );
  }
  if (isBlocked) return <Banner tone="bad" {...(NOT_RECORDING[storage.lastProblem ?? 'failing'] ?? OTHERWISE)} />;
  if (storage.repairNeedsBytes !== null && !seen.includes('damaged')) {
    return (
      <Banner tone="warn" {...awaitingRepair(storage.repairNeedsBytes)}>
        {ok('damaged')}
      </Banner>
    );
  }
  if (
    rescue &&
    rescue.phase !== 'paused' &&
    !(rescue.phase === 'done' ? rescue.wasSeen : seen.includes(rescue.phase))
  ) {
    const dismiss = () => (rescue.phase === 'done' ? keeper.markRescueSeen() : markSeen(rescue.phase));
    function showDetails() {
      openScreen('YourData');
      return dismiss();
    }
    return (
      <Banner tone="warn" {...describeRescue(rescue)}>
        {!isDriving && <Button glove label="Details" onPress={showDetails} />}
        <Button glove label="OK" onPress={dismiss} />
      </Banner>
    );
  }
  return (
    room?.isLow &&
    !seen.includes('low') && (
      <Banner tone="warn" title="Storage is low" detail={`There is room for ${room.timeLeft} of recording.`}>
        {ok('low')}
      </Banner>
    )
  );
}
