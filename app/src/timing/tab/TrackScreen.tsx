import { useIsFocused } from '@react-navigation/native';
import { trackTitle, type Track } from '@rtd/core/tracks/track';
import { compact } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useRouter } from '../../navigation/routes';
import { RecordButton } from '../../recording/RecordButton';
import { useLive } from '../../state/live';
import { useUnits } from '../../state/preferences';
import { useToasts } from '../../state/toasts';
import { useTrackChange } from '../../tracks/editor/useTrackChange';
import { trackDetail, TrackPicker } from '../../tracks/library/TrackPicker';
import { Button } from '../../ui/Button';
import { Progress } from '../../ui/Progress';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/stacks';
import { useWindowClass } from '../../ui/useWindowClass';
import { LapNow } from './LapNow';
import { LapsPanel } from './LapsPanel';
import { MapPanel } from './MapPanel';
import { NoTrack } from './NoTrack';

const SOURCES = { detected: 'Detected', chosen: 'Chosen', learned: 'Learned', recognised: 'Driven before', file: '' };

export function TrackScreen() {
  const { toast } = useToasts();
  const { openScreen } = useRouter();
  const track = useLive(({ timing }) => timing.track);
  const source = useLive(({ timing }) => timing.trackSource);
  const units = useUnits();
  const { size, isShort } = useWindowClass();
  const { progress, choose, saveAndChoose } = useTrackChange();
  const [isPicking, setPicking] = useState(false);
  // Out of view it draws nothing, which leaves the dash its frames.
  if (!useIsFocused()) return null;

  async function change(next: Track | null) {
    setPicking(false);
    await choose(next);
    const undo = { label: 'Undo', onPress: () => choose(source === 'chosen' ? track : null) };
    toast(next ? `Track set to ${trackTitle(next)}.` : 'The track is detected automatically.', { action: undo });
  }

  function makeTrack() {
    setPicking(false);
    openScreen('TrackEditor', { trackId: 'new' });
  }

  const isSideBySide = size !== 'compact' || isShort;
  return (
    <Screen
      title={track?.name ?? 'Track'}
      subtitle={
        track && source
          ? compact([trackDetail({ ...track, country: undefined }, units), SOURCES[source]]).join(' · ')
          : undefined
      }
      actions={<RecordButton />}
    >
      {progress && <Progress label="Timing the session again" {...progress} />}
      <Stack style={[styles.grows, isSideBySide && styles.sideBySide]}>
        <Stack style={isSideBySide ? styles.mapBeside : styles.grows}>
          {track ? (
            <MapPanel track={track} onChangeTrack={() => setPicking(true)} />
          ) : (
            <NoTrack onChooseTrack={() => setPicking(true)} onSave={saveAndChoose} />
          )}
        </Stack>
        {track && (
          <Stack style={isSideBySide ? styles.lapsBeside : styles.grows}>
            {!isShort && <LapNow />}
            <LapsPanel />
          </Stack>
        )}
      </Stack>
      {isPicking && (
        <TrackPicker
          currentId={track?.id}
          onPick={change}
          onClose={() => setPicking(false)}
          footer={
            <>
              {source === 'chosen' && <Button label="Detect automatically" onPress={() => change(null)} />}
              <Button label="New track" icon={Plus} onPress={makeTrack} />
            </>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grows: { flexGrow: 1 },
  sideBySide: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'stretch' },
  mapBeside: { flexGrow: 3, flexBasis: 200 },
  lapsBeside: { flexGrow: 1, flexBasis: 372 },
});
