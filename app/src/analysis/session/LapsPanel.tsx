import type { SessionLap } from '@rtd/core/analysis/stretch';
import { lapWord, type Lap } from '@rtd/core/timing/laps/lap';
import { useState } from 'react';
import { View } from 'react-native';
import { useSessionRoutes } from '../../sessions/useSession';
import { LapSheet } from '../../timing/laps/LapSheet';
import { heightOfTable, LapTable, SPLIT_VIEWS, type SplitView } from '../../timing/laps/LapTable';
import { Button } from '../../ui/Button';
import { Panel } from '../../ui/Panel';
import { Segmented } from '../../ui/Segmented';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';

export function LapsPanel({ laps, fill }: { laps: SessionLap[]; fill: boolean }) {
  const { openLap } = useSessionRoutes();
  const [splits, setSplits] = useState<SplitView>('each');
  const [isEditing, setEditing] = useState(false);
  const [edited, setEdited] = useState<Lap>();
  const [{ sessionId }] = laps;
  const tools = (
    <>
      <Button kind="plain" label={isEditing ? 'Done' : 'Edit'} onPress={() => setEditing(!isEditing)} />
      {laps.some(({ sectorMs }) => sectorMs.length > 1) && (
        <Segmented label="Sector splits" hideLabel options={SPLIT_VIEWS} value={splits} onChange={setSplits} />
      )}
    </>
  );
  const height = heightOfTable(laps);
  return (
    <Panel title={`${lapWord(laps[0])}s`} aside={tools} gap={0} fill={fill} style={{ paddingVertical: space.xs }}>
      {isEditing && <Text tone="accent">Tap one to exclude it, pin it, or set its driver or cones.</Text>}
      <View style={{ height, marginHorizontal: -space.m }}>
        <LapTable
          laps={laps}
          splits={splits}
          onPress={isEditing ? setEdited : ({ number }) => openLap(sessionId, number)}
        />
      </View>
      {edited && <LapSheet sessionId={sessionId} lap={edited} onClose={() => setEdited(undefined)} />}
    </Panel>
  );
}
