import type { SourceStatus } from '@rtd/core/sources/carSources';
import type { ReactNode } from 'react';
import { Chip } from '../ui/Chip';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { Stack } from '../ui/stacks';
import { Text } from '../ui/Text';
import { factsOf, partsOf, SOURCE_WORDS, stateOf } from './words';

export function SourceCard({ status, children }: { status: SourceStatus; children?: ReactNode }) {
  const { title, detail, icon } = SOURCE_WORDS[status.kind];
  const advice = status.advice && partsOf(status.advice);
  return (
    <Panel raised gap="xs">
      <ListRow
        icon={icon}
        title={status.device?.name ?? title}
        detail={factsOf(status) || detail}
        trailing={<Chip {...stateOf(status)} />}
      />
      {advice && (
        <Stack role="status" gap={0}>
          <Text kind="strong" tone="warn">
            {advice.title}
          </Text>
          {advice.detail ? <Text>{advice.detail}</Text> : null}
        </Stack>
      )}
      {children}
    </Panel>
  );
}
