import type { ReactNode } from 'react';
import { Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import type { Heat } from '../map/colouring';
import { Ramp } from '../map/Ramp';

/** What a chart shows, and what its colours mean. */
export function Caption({ heat, children }: { heat?: Heat; children: ReactNode }) {
  return (
    <Row wrap justify="space-between" style={{ rowGap: 0 }}>
      <Text kind="small" style={{ flexShrink: 1 }}>
        {children}
      </Text>
      {heat && <Ramp {...heat} low={`${heat.label} ${heat.low}`} />}
    </Row>
  );
}
