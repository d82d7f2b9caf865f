import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useLive } from '../state/live';
import { defineShared } from '../state/shared';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { space } from '../ui/tokens';
import { useSpace } from './useSpace';

const MARGINS = { paddingHorizontal: space.m, paddingBottom: space.s };
const lowSpaceSeen = defineShared('wasLowSpaceSeen', false);

export function StorageBanner() {
  const isBlocked = useLive((state) => state.recorder.isBlocked);
  const wasSeen = useLive(lowSpaceSeen.get);
  const dispatch = useDispatch();
  const room = useSpace();
  if (!isBlocked && (wasSeen || !room?.isLow)) return null;
  return (
    <View style={MARGINS}>
      {isBlocked ? (
        <Notice tone="bad" title="Not recording: storage is full" detail="It resumes by itself once there is room." />
      ) : (
        <Notice tone="warn" title="Storage is low" detail={`There is room for ${room?.timeLeft} of recording.`}>
          <Button glove label="OK" onPress={() => dispatch(lowSpaceSeen.set(true))} />
        </Notice>
      )}
    </View>
  );
}
