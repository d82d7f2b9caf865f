import { POINT_KINDS } from '@rtd/core/analysis/debrief/points';
import { lookUpChannels } from '@rtd/core/workbook/panelOptions';
import { namesIn, plansFor, traceOptions, withPicked, type TraceOptions } from '@rtd/core/workbook/traceOptions';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { EmptyState } from '../../../ui/EmptyState';
import { Panel } from '../../../ui/Panel';
import { Row, Stack } from '../../../ui/stacks';
import { Text } from '../../../ui/Text';
import { Toggle } from '../../../ui/Toggle';
import { space, touch } from '../../../ui/tokens';
import { useSize } from '../../../ui/useSize';
import { useWindowClass } from '../../../ui/useWindowClass';
import { MissingChannels } from '../../chart/ChannelChoice';
import { PointsKey } from '../../chart/points';
import { useScene } from '../../chart/scene';
import { ChartTools } from '../../chart/tools';
import { Traces } from '../../chart/Traces';
import { ChannelsButton } from '../ChannelsButton';
import { defineWorkbookPanel, type WorkbookViewProps } from '../kind';
import { StripFields } from '../StripFields';

/** In a narrower panel the tools shed their words, and then the bar its title. */
const WIDTH_FOR = { words: 640, title: 480 };

export const tracesPanel = defineWorkbookPanel({
  title: 'Traces',
  detail: 'Channels along the lap, under one cursor',
  span: { columns: 16, rows: 16 },
  least: { width: 320, height: 210 },
  options: traceOptions,
  View: TracesView,
  Fields: ({ options, onOptions }) => (
    <>
      <Toggle
        label="Delta"
        help="The time gained or lost against the reference lap."
        value={options.showsDelta}
        onChange={(showsDelta) => onOptions({ ...options, showsDelta })}
      />
      <Toggle
        label="Band"
        help="Shades the spread of three laps or more, and draws only the chosen lap and its reference."
        value={options.hasBand}
        onChange={(hasBand) => onOptions({ ...options, hasBand })}
      />
      <StripFields strips={options.strips} onChange={(strips) => onOptions({ ...options, strips })} />
    </>
  ),
});

function TracesView({ subject, options, onOptions, title, controls }: WorkbookViewProps<TraceOptions>) {
  const { channels, comparison, opened } = useScene();
  const { strips, showsDelta, hasBand } = options;
  const [size, onLayout] = useSize();
  const width = (size?.width ?? 0) / useWindowDimensions().fontScale;
  const { isShort } = useWindowClass();
  const hasRoom = !isShort && width >= WIDTH_FOR.words;
  const plans = useMemo(() => plansFor(strips, channels), [strips, channels]);
  const { found, missing } = lookUpChannels(namesIn(strips), channels);
  const marked = POINT_KINDS.filter((kind) => opened?.points.some((point) => point.kind === kind));
  const channelsButton = (
    <ChannelsButton
      hasRoom={hasRoom}
      chosen={found}
      choose={(picked) => onOptions({ ...options, strips: withPicked(strips, picked, channels) })}
    />
  );
  return (
    <Panel
      role="region"
      aria-label={title}
      gap={0}
      style={[styles.panel, isShort && styles.sideways]}
      onLayout={onLayout}
    >
      {!isShort && (
        <Row gap={0} justify="space-around" style={styles.bar}>
          {width >= WIDTH_FOR.title && (
            <Text kind="label" role="heading" aria-level={2} numberOfLines={1} fill style={styles.inset}>
              {title}
            </Text>
          )}
          <ChartTools hasRoom={hasRoom} />
          {channelsButton}
          {controls}
        </Row>
      )}
      <Stack fill gap={0}>
        <MissingChannels names={missing} style={styles.inset} />
        {found.length > 0 || (showsDelta && comparison.aligned.length > 1) ? (
          <Traces {...{ plans, showsDelta, hasBand }} />
        ) : (
          <EmptyState icon={ChartLine} title="No channels to draw" detail="Choose some with the Channels button." />
        )}
        {subject.isAlone && marked.length > 0 && <PointsKey kinds={marked} style={[styles.inset, styles.key]} />}
      </Stack>
      {isShort && (
        <Stack gap={0}>
          {channelsButton}
          {controls}
        </Stack>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, flexShrink: 1, padding: 0, overflow: 'hidden' },
  /** On a phone on its side, the tools are beside the tabs. */
  sideways: { flexDirection: 'row' },
  bar: { minHeight: touch.least },
  inset: { paddingHorizontal: space.m },
  key: { paddingBottom: space.xs },
});
