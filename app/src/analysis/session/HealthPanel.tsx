import { asCorrected, sessionAlarms, type Alarm } from '@rtd/core/alarms/alarm';
import { describeAlarm } from '@rtd/core/alarms/wording';
import { healthChannels } from '@rtd/core/analysis/choices';
import { healthRowsOf, readHealth, type HealthRow } from '@rtd/core/analysis/health';
import { wholeOf } from '@rtd/core/analysis/stretch';
import { messageOf } from '@rtd/core/base/errors';
import { isMath, type Channel } from '@rtd/core/channels/channel';
import { displayOf } from '@rtd/core/channels/display';
import { channelLabel } from '@rtd/core/channels/labels';
import { countOf, NO_VALUE } from '@rtd/core/channels/numbers';
import { mathChannelsPreference } from '@rtd/core/math/mathChannel';
import type { Session } from '@rtd/core/sessions/session';
import type { Lap } from '@rtd/core/timing/laps/lap';
import { useIsFetching } from '@tanstack/react-query';
import { groupBy, maxBy } from 'es-toolkit';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CorrectionSheet } from '../../channels/CorrectionSheet';
import { useCockpit } from '../../state/contexts';
import { usePreference, useUnits } from '../../state/preferences';
import { documentsOf, useStored } from '../../state/stored';
import { Button, IconButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Panel } from '../../ui/Panel';
import { Progress } from '../../ui/Progress';
import { Divider, Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { Toggle } from '../../ui/Toggle';
import { space, touch } from '../../ui/tokens';
import { Touch } from '../../ui/Touch';
import { ChannelsSheet, useChannelChoice } from '../chart/ChannelChoice';
import { useSessionChannels } from '../chart/queries';

const PAGE = 20;
const DIGIT_WIDTH = 8.4;
const FIGURES = ['min', 'mean', 'max'] as const;

/** Each channel's minimum, mean and maximum in each lap, with the alarms raised. Only the page in view is read. */
export function HealthPanel({ session, laps }: { session: Session; laps: readonly Lap[] }) {
  const choice = useChannelChoice(healthChannels, useSessionChannels(useCockpit().math.reader, session.id).data ?? []);
  const stored = useStored(documentsOf(sessionAlarms, session.id)).data ?? [];
  const alarms = stored.map((alarm) => asCorrected(alarm, choice.channels));
  const [isChoosing, setChoosing] = useState(false);
  const [{ first, onlyAlarms }, setView] = useState({ first: 0, onlyAlarms: false });
  const rows = healthRowsOf(wholeOf(session), laps, alarms).filter((row) => !onlyAlarms || row.alarms.length > 0);
  const page = rows.slice(first, first + PAGE);
  const turn = (pages: number) => setView({ first: first + pages * PAGE, onlyAlarms });
  return (
    <Panel
      title="Car health"
      gap={0}
      style={styles.panel}
      aside={<Button kind="plain" label="Channels" icon={ListPlus} onPress={() => setChoosing(true)} />}
    >
      {alarms.length > 0 && (
        <Toggle
          label="Only laps with alarms"
          help={`${countOf(alarms.length, 'alarm')} raised`}
          value={onlyAlarms}
          onChange={(only) => setView({ first: 0, onlyAlarms: only })}
        />
      )}
      <Reading sessionId={session.id} rowCount={page.length} />
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.table}>
        <Headings sessionId={session.id} channels={choice.chosen} />
        {page.map((row) => (
          <Figures key={row.fromMs} sessionId={session.id} row={row} channels={choice.chosen} />
        ))}
      </ScrollView>
      {rows.length > PAGE && (
        <Row justify="center">
          <IconButton label="Earlier laps" icon={ChevronLeft} disabled={first === 0} repeats onPress={() => turn(-1)} />
          <Text tone="muted">{`Page ${first / PAGE + 1} of ${Math.ceil(rows.length / PAGE)}`}</Text>
          <IconButton
            label="Later laps"
            icon={ChevronRight}
            disabled={first + PAGE >= rows.length}
            repeats
            onPress={() => turn(1)}
          />
        </Row>
      )}
      {isChoosing && <ChannelsSheet choice={choice} sessionId={session.id} onClose={() => setChoosing(false)} />}
    </Panel>
  );
}

/** Leaving the page cancels it. */
function Reading({ sessionId, rowCount }: { sessionId: string; rowCount: number }) {
  const unread = useIsFetching({ queryKey: ['health', sessionId] });
  return unread > 0 && <Progress label="Reading the laps" fraction={Math.max(0, 1 - unread / rowCount)} />;
}

function columnOf(channel: Channel) {
  const precision = channel.shownPrecision ?? channel.precision;
  const width = space.xl + FIGURES.length * DIGIT_WIDTH * Math.max(6, precision + 5);
  return { flexGrow: 1, width, maxWidth: 1.5 * width, paddingLeft: space.xl };
}

function Headings({ sessionId, channels }: { sessionId: string; channels: Channel[] }) {
  const [corrected, setCorrected] = useState<string>();
  return (
    <Row gap={0} style={styles.row}>
      <View style={styles.lap} />
      {channels.map((channel) => (
        <Heading key={channel.name} channel={channel} onCorrect={() => setCorrected(channel.name)} />
      ))}
      {corrected && <CorrectionSheet name={corrected} sessionId={sessionId} onClose={() => setCorrected(undefined)} />}
    </Row>
  );
}

function Heading({ channel, onCorrect }: { channel: Channel; onCorrect(): void }) {
  const [label, { units }] = [channelLabel(channel), displayOf(channel, useUnits())];
  const style = [columnOf(channel), styles.heading];
  const content = (
    <>
      <Row gap="xs">
        <Text kind="small" numberOfLines={1} fill>
          <Text kind="label" tone="text">
            {label}
          </Text>{' '}
          {units}
        </Text>
        {!isMath(channel) && <Icon glyph={Pencil} tone="muted" size={14} />}
      </Row>
      <Divider />
      <Row gap={0}>
        {FIGURES.map((figure) => (
          <Text key={figure} kind="small" align="right" fill>
            {figure}
          </Text>
        ))}
      </Row>
    </>
  );
  if (isMath(channel)) return <View style={style}>{content}</View>;
  return (
    <Touch aria-label={`${label} ${units}: correct it`} style={style} onPress={onCorrect}>
      {content}
    </Touch>
  );
}

const toneOf = (alarms: Alarm[]) => (alarms.some(({ level }) => level === 'alarm') ? 'bad' : 'warn');

function Figures({ sessionId, row, channels }: { sessionId: string; row: HealthRow; channels: Channel[] }) {
  const { reader } = useCockpit().math;
  const units = useUnits();
  const [math] = usePreference(mathChannelsPreference);
  const names = channels.map(({ name }) => name);
  const { data, error, refetch } = useStored({
    queryKey: ['health', sessionId, row.fromMs, row.toMs, names, math],
    read: (_storage, { signal }) => readHealth(reader, sessionId, row, names, signal),
  });
  function cell(channel: Channel, figure: (typeof FIGURES)[number]) {
    const side = { min: 'low', mean: null, max: 'high' }[figure];
    const raised = row.alarms.filter((alarm) => alarm.channel.name === channel.name && alarm.side === side);
    const text = displayOf(channel, units).format(data?.get(channel.name)?.[figure] ?? NaN);
    const tone = raised.length ? toneOf(raised) : side && text !== NO_VALUE ? 'text' : 'muted';
    return (
      <Text key={figure} kind={raised.length ? 'strong' : 'body'} tone={tone} align="right" numberOfLines={1} fill>
        {text}
      </Text>
    );
  }
  return (
    <View role="group" aria-label={`Health: ${row.label}`}>
      <Divider />
      <Row gap={0} style={styles.row}>
        <Text kind="strong" tone="muted" style={styles.lap}>
          {row.label}
        </Text>
        {channels.map((channel) => (
          <Row key={channel.name} gap={0} style={columnOf(channel)}>
            {FIGURES.map((figure) => cell(channel, figure))}
          </Row>
        ))}
      </Row>
      {error && (
        <Row style={styles.raised}>
          <Text kind="small" tone="warn">{`Could not be read. ${messageOf(error)}`}</Text>
          <Button kind="plain" label="Try again" onPress={() => refetch()} />
        </Row>
      )}
      {Object.entries(groupBy(row.alarms, (alarm) => describeAlarm(alarm, units).title)).map(([title, alike]) => (
        <Raised key={title} title={title} alarms={alike} />
      ))}
    </View>
  );
}

function Raised({ title, alarms }: { title: string; alarms: Alarm[] }) {
  const { channel, side, worst } = maxBy(alarms, (alarm) => (alarm.side === 'high' ? alarm.worst : -alarm.worst))!;
  const { format, units } = displayOf(channel, useUnits());
  return (
    <Row style={styles.raised}>
      <Icon glyph={TriangleAlert} tone={toneOf(alarms)} size={16} />
      <Text kind="small" tone={toneOf(alarms)}>
        {`${title}${alarms.length > 1 ? `, ${alarms.length} times` : ''}: ${side === 'stuck' ? 'repeated' : 'reached'} ${format(worst)} ${units}`}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: space.xs },
  table: { flexGrow: 1, flexDirection: 'column' },
  row: { paddingVertical: 6 },
  heading: { minHeight: touch.finger, justifyContent: 'flex-end' },
  lap: { width: 76 },
  raised: { paddingBottom: 6 },
});
