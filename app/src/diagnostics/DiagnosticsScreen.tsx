import { textFile } from '@rtd/core/base/files';
import { SOURCE_CATALOGUE } from '@rtd/core/sources/kinds';
import { useQuery } from '@tanstack/react-query';
import { capitalize, lowerCase, uniq } from 'es-toolkit';
import Constants from 'expo-constants';
import Share from 'lucide-react-native/icons/share';
import { DateTime } from 'luxon';
import { Platform } from 'react-native';
import { LINKS } from '../pairing/links';
import { useCockpit, useServices } from '../state/contexts';
import { useLive } from '../state/live';
import { hasLogger } from '../state/sources';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Loaded } from '../ui/Loaded';
import { Panel } from '../ui/Panel';
import { Screen } from '../ui/Screen';
import { Row } from '../ui/stacks';
import { Text } from '../ui/Text';
import { diagnosticsOf, type Diagnostics } from './report';

const VERSIONS = {
  app: Constants.expoConfig?.version,
  expo: Constants.expoConfig?.sdkVersion,
  system: Platform.OS === 'web' ? navigator.userAgent : `${Platform.OS} ${Platform.Version}`,
};

export function DiagnosticsScreen() {
  const cockpit = useCockpit();
  const { files } = useServices();
  const read = () => diagnosticsOf(cockpit, VERSIONS);
  const query = useQuery({ queryKey: ['diagnostics'], queryFn: read, refetchInterval: 1000 });
  const save = async () =>
    files.save(textFile('diagnostics.json', 'application/json', JSON.stringify(await read(), null, 2)));
  return (
    <Screen
      title="Diagnostics"
      subtitle="For a fault report. It holds no key, serial number, password or position."
      narrow
      footer={<Button kind="filled" icon={Share} label="Export diagnostics" onPress={save} />}
    >
      <Loaded query={query} what="diagnostics">
        {(report) => <Report {...report} />}
      </Loaded>
    </Screen>
  );
}

function Report({ versions, logger, link, sources, counts, channels, bleCharacteristics, recentErrors }: Diagnostics) {
  const services = uniq(bleCharacteristics.map(({ service }) => service));
  const showsLogger = useLive(hasLogger);
  return (
    <>
      {showsLogger && (
        <>
          <Facts
            title="Logger"
            facts={{
              model: logger?.model ?? 'None has answered yet',
              firmware: logger?.firmware,
              channels: logger ? channels.length : undefined,
              features: logger?.capabilities.flags.join(' '),
            }}
          />
          <Facts
            title="Link"
            facts={{ state: capitalize(link.phase), kind: link.kind && LINKS[link.kind].name, ...counts }}
          />
        </>
      )}
      {sources
        .filter(({ kind }) => kind !== 'logger')
        .map(({ kind, phase, link: over, rateHz, passedOver }) => (
          <Facts
            key={kind}
            title={SOURCE_CATALOGUE[kind].name}
            facts={{
              state: capitalize(phase),
              link: over && LINKS[over].name,
              rate: rateHz && `${rateHz} Hz`,
              passedOver,
            }}
          />
        ))}
      {services.length > 0 && (
        <Panel title="Bluetooth LE services">
          <Text selectable>{services.join('\n')}</Text>
        </Panel>
      )}
      <Panel title="Recent errors" gap={0}>
        {recentErrors.length === 0 && <Text>None since the app started.</Text>}
        {[...recentErrors].reverse().map(({ at, where, message }, index) => (
          <ListRow key={index} title={message} detail={`${DateTime.fromISO(at).toFormat('HH:mm:ss')} · ${where}`} />
        ))}
      </Panel>
      <Facts title="Versions" facts={versions} />
    </>
  );
}

function Facts({ title, facts }: { title: string; facts: Record<string, string | number | null | undefined> }) {
  const known = Object.entries(facts).filter(([, value]) => (value ?? '') !== '');
  return (
    <Panel title={title} gap="xs">
      {known.map(([name, value]) => (
        <Row key={name} gap="xl" align="flex-start">
          <Text tone="muted">{capitalize(lowerCase(name))}</Text>
          <Text kind="strong" align="right" fill selectable>
            {value}
          </Text>
        </Row>
      ))}
    </Panel>
  );
}
