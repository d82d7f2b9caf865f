import { standingsOf } from '@rtd/core/timing/laps/standings';
import { hideTimesPreference } from '@rtd/core/timing/preferences';
import { isLearnedTrack, lapWordOn, type Track } from '@rtd/core/tracks/track';
import MapIcon from 'lucide-react-native/icons/map';
import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRouter } from '../../navigation/routes';
import { useCockpit } from '../../state/contexts';
import { useLive, useLiveEvery } from '../../state/live';
import { usePreference } from '../../state/preferences';
import { TrackMap } from '../../tracks/map/TrackMap';
import { LiveCar } from '../../tracks/outline/LiveCar';
import { useDrivenLine } from '../../tracks/outline/useDrivenLine';
import { Button } from '../../ui/Button';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';

export function MapPanel({ track, onChangeTrack }: { track: Track; onChangeTrack(): void }) {
  const { openScreen } = useRouter();
  const { laps, currentLap, driver } = useLive(({ timing }) => timing);
  const [hideTimes] = usePreference(hideTimesPreference);
  const sectorRanks = useMemo(
    () => (currentLap && !hideTimes ? standingsOf(laps).sectorRanks({ ...currentLap, driver }) : undefined),
    [laps, currentLap, driver, hideTimes],
  );
  const { trail } = useCockpit().timing;
  const isUnmapped = track.outline.length === 0;
  const readAtMs = useLiveEvery(1000, ({ sessionMs }) => (isUnmapped ? sessionMs : null));
  const driven = useMemo(() => (readAtMs === null ? undefined : trail()), [readAtMs, trail]);
  const lines = useDrivenLine(isUnmapped ? driven : undefined);
  const edit = () => openScreen('TrackEditor', {});
  return (
    <Panel gap={0} style={{ flexGrow: 1, padding: 0 }}>
      <Row wrap justify="space-between" style={styles.actions}>
        <Button kind="plain" label="Change track" icon={MapIcon} onPress={onChangeTrack} />
        <Button
          kind="plain"
          label={isLearnedTrack(track) ? 'Keep as a track' : 'Edit lines'}
          icon={Pencil}
          onPress={edit}
        />
      </Row>
      <View style={styles.map}>
        <TrackMap track={track} lines={lines} sectorRanks={sectorRanks}>
          <LiveCar />
        </TrackMap>
        {isUnmapped && (
          <Text kind="small">The outline and sectors come from your first {lapWordOn(track).toLowerCase()}.</Text>
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  actions: { marginHorizontal: space.xs },
  map: { flexGrow: 1, minHeight: 190, marginHorizontal: space.m, marginBottom: space.s },
});
