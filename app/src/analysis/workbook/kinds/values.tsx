import type { Plotted } from '@rtd/core/analysis/chart/strips';
import { chosenChannels, stripChannels } from '@rtd/core/analysis/choices';
import type { Comparison } from '@rtd/core/analysis/comparison';
import { valueAt } from '@rtd/core/analysis/series';
import { nameOf, type SessionLap } from '@rtd/core/analysis/stretch';
import { NO_VALUE } from '@rtd/core/channels/numbers';
import { channelName, commonOptions, lookUpChannels } from '@rtd/core/workbook/panelOptions';
import { upperFirst } from 'es-toolkit';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { z } from 'zod';
import { PanelFrame } from '../../../panels/PanelFrame';
import { Loaded } from '../../../ui/Loaded';
import { Row, Stack } from '../../../ui/stacks';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { space, type Tone } from '../../../ui/tokens';
import { BETWEEN_NAMES, useBetween } from '../../chart/between';
import { MissingChannels } from '../../chart/ChannelChoice';
import { useExactAtCursor, useOutlines, type Overlaid } from '../../chart/longSession';
import { useCursorPlace } from '../../chart/rulers';
import { useCursor, useScene } from '../../chart/scene';
import { useSlotTones } from '../../chart/slots';
import { PlayButton } from '../../chart/tools';
import { usePlotted } from '../../chart/Traces';
import { ListedChannelsButton } from '../ChannelsButton';
import { defineWorkbookPanel } from '../kind';

const WIDTH = { name: 128, cell: 68 };

export const valuesPanel = defineWorkbookPanel({
  title: 'Values',
  detail: 'Each lap’s values at the cursor, and figures between two cursors',
  span: { columns: 7, rows: 12 },
  least: { width: 240, height: 160 },
  options: commonOptions.extend({ channels: z.array(channelName).optional() }),
  View: function Values({ subject, options, onOptions, title, controls }) {
    const { channels } = useScene();
    const names = options.channels ?? chosenChannels(channels, [], stripChannels).map(({ name }) => name);
    const { found, missing } = lookUpChannels(names, channels);
    const query = useOutlines(found);
    const tools = (
      <>
        {subject.needsTools && <PlayButton />}
        <ListedChannelsButton
          {...{ title, names }}
          onChange={(listed) => onOptions({ ...options, channels: listed })}
        />
      </>
    );
    return (
      <PanelFrame title={title} aside={tools} controls={controls}>
        <MissingChannels names={missing} />
        {found.length > 0 ? (
          <Loaded query={query} what="the values">
            {(loaded) => <ExactTable {...loaded} />}
          </Loaded>
        ) : (
          <Text tone="muted">No channels to list.</Text>
        )}
      </PanelFrame>
    );
  },
});

function ExactTable(loaded: Overlaid) {
  const plotted = usePlotted(loaded.comparison, useExactAtCursor(loaded))!;
  return <Table comparison={loaded.comparison} rows={plotted.filter(({ channel }) => channel)} />;
}

function Table({ comparison: { stretches }, rows }: { comparison: Comparison; rows: Plotted[] }) {
  const [place, tones, between] = [useCursor(), useSlotTones(), useBetween(rows)];
  const laps = stretches.map((stretch) => (stretch.isWhole ? 'Value' : upperFirst(nameOf(stretch as SessionLap))));
  const [chosen, ...others] = laps.map((heading, slot) => ({
    heading,
    tone: tones[slot],
    cells: rows.map(({ lines, format }) => (lines[slot] ? format(valueAt(lines[slot], place)) : NO_VALUE)),
  }));
  const figures = BETWEEN_NAMES.flatMap((heading, at) =>
    between ? { heading, tone: 'text' as Tone, cells: between.map((words) => words[at]) } : [],
  );
  const columns = [chosen, ...figures, ...others];
  const { fontScale } = useWindowDimensions();
  const [name, cell] = [{ flexGrow: 1, width: WIDTH.name * fontScale }, { width: WIDTH.cell * fontScale }];
  const rule = { borderColor: useTheme().line };
  return (
    <ScrollView nestedScrollEnabled tabIndex={0} style={styles.fill}>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.grows}>
        <Stack gap={0} style={styles.grows}>
          <Row gap={0}>
            <Text kind="small" style={name}>
              At {useCursorPlace()}
            </Text>
            {columns.map(({ heading, tone }, index) => (
              <Text key={index} kind="label" tone={tone} align="right" style={cell}>
                {heading}
              </Text>
            ))}
          </Row>
          {rows.map(({ label, units }, row) => (
            <Row key={row} role="group" aria-label={`Values of ${label}`} gap={0} style={[styles.row, rule]}>
              <Text numberOfLines={1} style={name}>
                {label} <Text kind="small">{units.toLowerCase() === label.toLowerCase() ? '' : units}</Text>
              </Text>
              {columns.map(({ cells, tone }, index) => (
                <Text key={index} kind="strong" tone={tone} align="right" style={cell}>
                  {cells[row]}
                </Text>
              ))}
            </Row>
          ))}
        </Stack>
      </ScrollView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grows: { flexGrow: 1 },
  row: { paddingVertical: space.xs / 2, borderTopWidth: 1 },
});
