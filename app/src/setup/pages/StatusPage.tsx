import { countOf } from '@rtd/core/channels/numbers';
import type { LoggerStatus } from '@rtd/core/logger/status';
import { obd2Section } from '@rtd/core/setup/sections/can';
import { nameOf } from '@rtd/core/setup/sections/channel';
import { plainStatus } from '@rtd/core/setup/status/plainStatus';
import { preRaceChecks, silentMappings, type Check } from '@rtd/core/setup/status/preRace';
import { sensorsAtZeroVolts } from '@rtd/core/setup/status/unplugged';
import { compact } from 'es-toolkit';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import { Fragment } from 'react';
import { View } from 'react-native';
import { useRouter } from '../../navigation/routes';
import { useConnectionSheet } from '../../sources/ConnectionSheet';
import { useCockpit } from '../../state/contexts';
import { useLive } from '../../state/live';
import { Button } from '../../ui/Button';
import { Slant } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { Panel } from '../../ui/Panel';
import { Divider, Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { PageScroll } from '../notices/PageScroll';
import { useOpenSetup, useIsReadOnly } from '../opened/useOpenSetup';
import { LoggingButton } from './LoggingControl';

const LOOKS = {
  ready: { icon: CircleCheck, tone: 'good' },
  attention: { icon: TriangleAlert, tone: 'warn' },
  aside: { icon: CircleMinus, tone: 'muted' },
} as const;

function useUnpluggedNames() {
  const { readings } = useCockpit();
  const { held } = useOpenSetup();
  const signOf = (name: string) => (readings.channel(name)?.isFlipped ? -1 : 1);
  const names = useLive(({ latest, setup }) =>
    sensorsAtZeroVolts(held, (name) => (latest[name] ?? NaN) * signOf(name), setup.silent).join('\n'),
  );
  return compact(names.split('\n'));
}

export function StatusPage() {
  const { openConnectionSheet } = useConnectionSheet();
  const status = useLive(({ loggerStatus }) => loggerStatus);
  const logger = useLive(({ connection }) => connection.logger);
  const zeroNames = useLive(({ setup }) => setup.silent);
  const { held, draft } = useOpenSetup();
  const checks = preRaceChecks({
    status,
    modelCode: logger?.modelCode ?? '',
    feed: useLive(({ feed }) => feed),
    track: useLive(({ timing }) => timing.track),
    podium: useLive(({ podium }) => podium),
    wall: useLive(({ wall }) => wall),
    held,
    zeroNames,
    unpluggedNames: useUnpluggedNames(),
  });
  return (
    <PageScroll>
      {logger ? (
        <>
          <PreRaceCheck checks={checks} />
          <SilentChannels silent={silentMappings(draft, zeroNames)} />
          {status && <Details status={status} />}
        </>
      ) : (
        <EmptyState icon={Unplug} title="No status" detail="The pre-race check needs the logger.">
          <Button label="Find a logger" onPress={openConnectionSheet} />
        </EmptyState>
      )}
    </PageScroll>
  );
}

function PreRaceCheck({ checks }: { checks: Check[] }) {
  const { openTab } = useRouter();
  const theme = useTheme();
  const open = checks.filter(({ verdict }) => verdict === 'attention').length;
  const isListening = checks.some(({ subject, verdict }) => subject === 'Channels' && verdict === 'aside');
  function actionFor({ subject, verdict }: Check) {
    if (subject === 'Card') return <LoggingButton />;
    if (subject === 'Track' && verdict === 'attention')
      return <Button label="Choose" onPress={() => openTab('Track')} />;
  }
  return (
    <Panel title="Pre-race check" gap={0}>
      <Row wrap justify="space-between" style={{ marginBottom: space.s }}>
        <Text kind="value" tone={open ? 'warn' : isListening ? 'muted' : 'good'} role="status">
          {open ? `${countOf(open, 'thing')} to check` : isListening ? 'Checking…' : 'Ready to race'}
        </Text>
        <Row gap={0}>
          {checks.map(({ subject, verdict }) => (
            <View key={subject} style={{ width: 20, height: 24 }}>
              <Slant colour={theme[verdict === 'aside' ? 'line' : LOOKS[verdict].tone]} />
            </View>
          ))}
        </Row>
      </Row>
      {checks.map((check) => (
        <Fragment key={check.subject}>
          <Divider />
          <ListRow {...LOOKS[check.verdict]} title={check.subject} detail={check.finding} trailing={actionFor(check)} />
        </Fragment>
      ))}
    </Panel>
  );
}

function SilentChannels({ silent }: { silent: ReturnType<typeof silentMappings> }) {
  const { setup } = useCockpit();
  const isReadOnly = useIsReadOnly();
  if (silent.length === 0) return null;
  return (
    <Panel title="Silent channels" gap={0}>
      <Text kind="small">These have read only 0. That may be true of a parked car.</Text>
      {silent.map(({ section, path, entry }) => (
        <ListRow
          key={path.join()}
          title={nameOf(entry)}
          detail={
            section === obd2Section
              ? 'If the car does not answer this PID, each try stalls the others for half a second.'
              : 'Check its CAN ID and bus, and the bit rate.'
          }
          trailing={
            <Button
              label="Turn off"
              aria-label={`Turn off ${nameOf(entry)}`}
              disabled={isReadOnly}
              onPress={() => setup.set(section, [[...path, 'sr'], 0])}
            />
          }
        />
      ))}
    </Panel>
  );
}

function Details({ status }: { status: LoggerStatus }) {
  return (
    <Row wrap align="stretch">
      {plainStatus(status).map(({ title, rows }) => (
        <Panel key={title} title={title} gap="xs" style={{ flexGrow: 1, flexShrink: 1, flexBasis: 290 }}>
          {rows.map(({ label, value }) => (
            <Row key={label} align="flex-start">
              <Text tone="muted">{label}</Text>
              <Text kind="strong" align="right" selectable fill>
                {value}
              </Text>
            </Row>
          ))}
        </Panel>
      ))}
    </Row>
  );
}
