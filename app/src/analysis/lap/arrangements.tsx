import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Panel } from '../../ui/Panel';
import { Row, Stack } from '../../ui/stacks';
import { space } from '../../ui/tokens';
import { useWindowClass } from '../../ui/useWindowClass';
import { useScene } from '../chart/scene';
import { MapPanel } from '../map/MapPanel';
import { Spreads } from './Spreads';
import { Traces, TraceTools } from './Traces';

const SHORTEST_FOR_BOTH = 760;

export type Pane = 'Debrief' | 'Traces' | 'Charts' | 'Video';

type ArrangementProps = { pane: Pane } & Record<'tabs' | 'table' | 'debrief' | 'video', ReactNode>;

/** Every panel at once. */
export function WideArrangement({ pane, tabs, table, debrief, video }: ArrangementProps) {
  const { comparison, opened } = useScene();
  const hasMap = comparison.lines.length > 0;
  return (
    <Row fill align="stretch">
      {(table || hasMap || pane === 'Video') && (
        <Stack style={pane === 'Video' ? styles.half : styles.side}>
          {pane === 'Video' ? (
            <View style={styles.larger}>{video}</View>
          ) : (
            table && <Panel style={styles.table}>{table}</Panel>
          )}
          <MapPanel style={opened && pane !== 'Video' ? styles.largest : styles.fill} />
        </Stack>
      )}
      <Stack fill>
        <Row wrap justify="space-between" style={styles.tools}>
          {tabs}
          {pane !== 'Charts' && <TraceTools />}
        </Row>
        {pane === 'Charts' ? <Spreads /> : <Traces />}
        {pane === 'Traces' && debrief}
      </Stack>
    </Row>
  );
}

/** One pane at a time, with the map above it or, on a phone on its side, beside it. */
export function NarrowArrangement({ pane, tabs, debrief, video }: ArrangementProps) {
  const { isShort } = useWindowClass();
  const tools = (pane === 'Traces' || pane === 'Video') && <TraceTools />;
  return (
    <>
      <Row wrap justify="space-between" style={[styles.tools, isShort && styles.underHeader]}>
        {tabs}
        {isShort && tools}
      </Row>
      {pane === 'Charts' && <Spreads />}
      {pane === 'Debrief' && (
        <ScrollView nestedScrollEnabled contentContainerStyle={[styles.page, styles.debrief]}>
          {debrief}
          {!isShort && <MapPanel style={styles.tall} />}
        </ScrollView>
      )}
      {pane === 'Traces' && <TracesWithMap />}
      {pane === 'Video' && (
        <ScrollView nestedScrollEnabled contentContainerStyle={styles.page}>
          <Stack style={isShort && styles.sideways}>
            <View style={isShort ? styles.fill : styles.video}>{video}</View>
            <MapPanel style={isShort ? styles.besideVideo : styles.smallMap} />
          </Stack>
          <View style={styles.tall}>
            <Traces />
          </View>
        </ScrollView>
      )}
      {!isShort && tools && <View style={styles.tools}>{tools}</View>}
    </>
  );
}

/** On a small phone the traces come first, and the map is scrolled to. */
function TracesWithMap() {
  const { opened } = useScene();
  const { isShort } = useWindowClass();
  const isSmall = useWindowDimensions().height < SHORTEST_FOR_BOTH && !isShort;
  return isSmall ? (
    <ScrollView nestedScrollEnabled contentContainerStyle={styles.page}>
      <View style={styles.tall}>
        <Traces />
      </View>
      <MapPanel style={opened ? styles.tall : styles.smallMap} />
    </ScrollView>
  ) : (
    <Stack fill style={isShort && styles.sideways}>
      <MapPanel style={opened ? styles.besideCorner : styles.fill} />
      <View style={styles.largest}>
        <Traces />
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  besideCorner: { flex: 1.4 },
  larger: { flex: 1.7 },
  largest: { flex: 2.2 },
  side: { width: '35%', minWidth: 356, maxWidth: 480 },
  half: { width: '44%' },
  table: { flex: 1.2, padding: 0, overflow: 'hidden' },
  tools: { marginVertical: -space.xs, rowGap: 0 },
  underHeader: { marginTop: 0 },
  page: { flexGrow: 1, gap: space.s },
  debrief: { paddingTop: space.m },
  sideways: { flexDirection: 'row' },
  tall: { flexGrow: 1, height: 360 },
  video: { minHeight: 340 },
  smallMap: { height: 170 },
  besideVideo: { width: '33%', minHeight: 240 },
});
