import { OUTLINE_CREDIT } from '@rtd/core/tracks/track';
import { compact, uniq } from 'es-toolkit';
import { lazy, Suspense, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Fenced } from '../../ui/Fenced';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { RADIUS, space } from '../../ui/tokens';
import { TrackOutline, type TrackOutlineProps } from '../outline/TrackOutline';
import { canShowTiles } from './canShowTiles';
import { useWorkingTiles } from './tiles';

const TileMap = lazy(() => import('./TileMap'));

/** The track on map tiles where there are any, and otherwise as the plain outline. */
export function TrackMap(props: TrackOutlineProps) {
  const theme = useTheme();
  const tiles = useWorkingTiles();
  const [failed, setFailed] = useState<typeof tiles>();
  const onFailure = useCallback(() => setFailed(tiles), [tiles]);
  const plain = <TrackOutline {...props} />;
  if (!canShowTiles || !tiles || tiles === failed) return plain;
  return (
    <Fenced fallback={() => plain}>
      <Suspense fallback={plain}>
        <View style={styles.frame}>
          <TileMap key={props.track.id} {...props} address={tiles.address} onFailure={onFailure} />
          <Text kind="small" style={[styles.credit, { backgroundColor: theme.bg }]}>
            {uniq(compact([tiles.credit, props.track.sources && OUTLINE_CREDIT])).join(' · ')}
          </Text>
        </View>
      </Suspense>
    </Fenced>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, borderRadius: RADIUS, overflow: 'hidden' },
  credit: { position: 'absolute', right: 0, bottom: 0, paddingHorizontal: space.s },
});
