import { NO_VALUE } from '@rtd/core/channels/numbers';
import { Panel } from './Panel';
import { Text } from './Text';
import type { Tone } from './tokens';

/** One figure, for a Row that wraps. */
export function Headline({ label, value, note, tone }: { label: string; value?: string; note: string; tone?: Tone }) {
  return (
    <Panel role="group" aria-label={label} gap={0} style={{ flexGrow: 1, flexBasis: 140 }}>
      <Text kind="label">{label}</Text>
      <Text kind="value" tone={value ? tone : 'muted'}>
        {value ?? NO_VALUE}
      </Text>
      <Text kind="small">{note}</Text>
    </Panel>
  );
}
