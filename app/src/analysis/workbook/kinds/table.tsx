import { meanTableOf, type MeanTable } from '@rtd/core/analysis/chart/meanTable';
import { extentOf } from '@rtd/core/analysis/series';
import { displayOf } from '@rtd/core/channels/display';
import { formatNumber } from '@rtd/core/channels/numbers';
import { sizeOf } from '@rtd/core/channels/scale';
import { channelName, channelsFor, commonOptions, lookUpChannels } from '@rtd/core/workbook/panelOptions';
import { clamp, compact, range } from 'es-toolkit';
import { memo } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { PanelFrame } from '../../../panels/PanelFrame';
import { useUnits } from '../../../state/preferences';
import { heatColour, ON_HEAT } from '../../../ui/colour';
import { Loaded } from '../../../ui/Loaded';
import { Row, Stack } from '../../../ui/stacks';
import { Text } from '../../../ui/Text';
import { useSize, type Size } from '../../../ui/useSize';
import { MissingChannels } from '../../chart/ChannelChoice';
import type { Overlaid } from '../../chart/longSession';
import { useOverlays } from '../../chart/queries';
import { useScene } from '../../chart/scene';
import { ChannelSelect } from '../channels';
import { NothingHere, resolutionOf, shownOf, useInView, withUnits } from '../inView';
import { defineWorkbookPanel } from '../kind';

const CELL = { width: 52, height: 22 };
const BINS = { fewest: 6, most: 20 };
/** A mean of less is given without colour. */
const SURE_AFTER_MS = 500;

export const tablePanel = defineWorkbookPanel({
  title: 'Table',
  detail: 'One channel’s mean over two others, such as AFR by RPM and load',
  span: { columns: 10, rows: 12 },
  least: { width: 240, height: 180 },
  options: commonOptions.extend({
    channel: channelName.default('AFR'),
    across: channelName.default('TPS'),
    down: channelName.default('RPM'),
  }),
  View: function Table({ options: { channel, across, down }, title, controls }) {
    const [names, { channels }] = [[channel, across, down], useScene()];
    const { missing } = lookUpChannels(names, channels);
    const query = useOverlays(missing.length ? [] : compact(channelsFor(names, channels)));
    const [size, onLayout] = useSize();
    return (
      <PanelFrame title={title} controls={controls}>
        <MissingChannels names={missing} />
        <Stack fill gap="xs" onLayout={onLayout}>
          <Loaded query={query} what="the table">
            {(loaded) => size && loaded.overlays.length > 0 && <Means {...loaded} {...size} />}
          </Loaded>
        </Stack>
      </PanelFrame>
    );
  },
  Fields: ({ options, onOptions }) => (
    <>
      <ChannelSelect
        label="Mean of"
        name={options.channel}
        onChange={(channel) => onOptions({ ...options, channel })}
      />
      <ChannelSelect label="Down" name={options.down} onChange={(down) => onOptions({ ...options, down })} />
      <ChannelSelect label="Across" name={options.across} onChange={(across) => onOptions({ ...options, across })} />
    </>
  ),
});

const Means = memo(function Means({ comparison, overlays, width, height }: Overlaid & Size) {
  const units = useUnits();
  const { fontScale } = useWindowDimensions();
  const { inView, where } = useInView(comparison);
  const [values, across, down] = shownOf(overlays, units);
  const laps = values.flatMap((value, slot) =>
    value && across[slot] && down[slot] ? { value: inView(value, slot), across: across[slot], down: down[slot] } : [],
  );
  const sizeFor = (index: number, room: number) => ({
    resolution: resolutionOf(overlays[index].channel, units),
    mostBins: clamp(room / fontScale - 2, BINS.fewest, BINS.most),
  });
  const table = meanTableOf(laps, { across: sizeFor(1, width / CELL.width), down: sizeFor(2, height / CELL.height) });
  if (!table) return <NothingHere />;
  const [name, acrossName, downName] = overlays.map(({ channel }) => withUnits(channel, units));
  return (
    <>
      <Text kind="small">{`Mean ${name} by ${downName} (down) and ${acrossName}${where}`}</Text>
      <Grid table={table} precision={displayOf(overlays[0].channel, units).precision} />
    </>
  );
});

const edgesOf = ({ from, binSize, count }: MeanTable['across']) =>
  range(count).map((bin) => `${formatNumber(from + bin * binSize, Math.max(0, -Math.floor(Math.log10(binSize))))}+`);

function Grid({ table: { across, down, cells }, precision }: { table: MeanTable; precision: number }) {
  const scale = extentOf(cells.flat().flatMap(({ mean, ms }) => (ms >= SURE_AFTER_MS ? mean : [])));
  const decimals = Math.min(precision, Math.max(-scale.from, scale.to) >= 100 ? 0 : 3);
  const cell = [styles.cell, { width: CELL.width * useWindowDimensions().fontScale }];
  const edge = (text: string) => (
    <View key={text} style={cell}>
      <Text kind="small" align="center">
        {text}
      </Text>
    </View>
  );
  const rows = edgesOf(down).map((label, row) => (
    <Row key={label} role="group" aria-label={`From ${label}`} gap={0} align="stretch" style={styles.grows}>
      {edge(label)}
      {cells[row].map(({ mean, ms }, column) => {
        const isSure = ms >= SURE_AFTER_MS;
        const ground = isSure && { backgroundColor: heatColour((mean - scale.from) / sizeOf(scale)) };
        return (
          <View key={column} style={[cell, ground]}>
            <Text kind="small" align="center" style={isSure && { color: ON_HEAT }}>
              {ms > 0 ? formatNumber(mean, decimals) : ''}
            </Text>
          </View>
        );
      })}
    </Row>
  ));
  return (
    <ScrollView nestedScrollEnabled tabIndex={0} style={styles.fill} contentContainerStyle={styles.grows}>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.grows}>
        <Stack gap={0} style={styles.grows}>
          <Row gap={0}>{['', ...edgesOf(across)].map(edge)}</Row>
          {rows}
        </Stack>
      </ScrollView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grows: { flexGrow: 1 },
  cell: { flexGrow: 1, justifyContent: 'center', margin: 0.5 },
});
