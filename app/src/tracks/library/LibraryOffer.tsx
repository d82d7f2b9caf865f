import type { Cockpit } from '@rtd/core/cockpit/cockpit';
import { serverUrlOf } from '@rtd/core/ourServer/address';
import { useDispatch } from 'react-redux';
import type { AppTools } from '../../navigation/feature';
import { wizardDonePreference } from '../../navigation/firstRun';
import { useLive } from '../../state/live';
import { defineShared } from '../../state/shared';
import { Button } from '../../ui/Button';
import { useHasOpenSheet } from '../../ui/layers';
import { Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { libraryCheckedPreference, useLibraryUpdate } from './useLibraryUpdate';

const OFFERED_FOR_MS = 20_000;
const FRESH_FOR_MS = 24 * 3_600_000;

const isOffered = defineShared('isLibraryUpdateOffered', false);

/** The wizard makes its own offer. This one goes by itself, and at once when the car moves. */
export function offerLibraryUpdate(cockpit: Cockpit, { dispatch }: AppTools) {
  const { clock, feed, preferences, recorder } = cockpit;
  const isDue = clock.utcMs() - preferences.get(libraryCheckedPreference) > FRESH_FOR_MS;
  if (!isDue || !serverUrlOf(cockpit) || !preferences.get(wizardDonePreference) || recorder.state.get().session) return;
  const withdraw = () => dispatch(isOffered.set(false));
  dispatch(isOffered.set(true));
  clock.after(OFFERED_FOR_MS, withdraw);
  feed.state.subscribe(({ isMoving }) => isMoving && withdraw());
}

export function LibraryOffer() {
  const { surface } = useTheme();
  const { update } = useLibraryUpdate();
  const dispatch = useDispatch();
  const hasOpenSheet = useHasOpenSheet();
  if (!useLive(isOffered.get) || hasOpenSheet) return null;

  const withdraw = () => dispatch(isOffered.set(false));
  function accept() {
    withdraw();
    update();
  }
  return (
    <Row role="status" style={{ paddingHorizontal: space.m, backgroundColor: surface }}>
      <Text kind="strong" fill>
        Update the track library?
      </Text>
      <Button kind="plain" label="Later" onPress={withdraw} />
      <Button kind="plain" label="Yes" onPress={accept} />
    </Row>
  );
}
