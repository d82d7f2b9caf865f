import { isDeviceKind } from '@rtd/core/devices/devices';
import type { SourceKind } from '@rtd/core/sources/kinds';
import type { ReactNode } from 'react';
import { LoggerDetails } from '../logger/LoggerDetails';
import { useLive } from '../state/live';
import { Stack } from '../ui/stacks';
import { Text } from '../ui/Text';
import { DeviceDetails } from './DeviceDetails';
import { PhoneAction } from './PhoneAction';
import { SourceCard } from './SourceCard';
import { SOURCE_WORDS } from './words';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Stack role="group" aria-label={title}>
      <Text kind="label" tone="text" role="heading" aria-level={3}>
        {title}
      </Text>
      {children}
    </Stack>
  );
}

export function SourceSection({ kind }: { kind: SourceKind }) {
  return (
    <Section title={SOURCE_WORDS[kind].title}>
      {kind === 'logger' ? <LoggerDetails /> : <Details kind={kind} />}
    </Section>
  );
}

function Details({ kind }: { kind: SourceKind }) {
  const status = useLive(({ sources }) => sources.find((each) => each.kind === kind));
  const { batteryPct, isCharging } = useLive((state) => state.phoneHealth);
  if (!status) return null;
  if (isDeviceKind(kind)) return <DeviceDetails kind={kind} status={status} />;
  return (
    <SourceCard
      status={{ ...status, battery: batteryPct === null ? null : { percent: Math.round(batteryPct), isCharging } }}
    >
      <PhoneAction />
    </SourceCard>
  );
}
