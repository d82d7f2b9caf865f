import { Panel } from './Panel';
import { Text } from './Text';

/** Stands where a panel has nothing to show, and says why. */
export function Remark({ children }: { children: string }) {
  return (
    <Panel>
      <Text tone="muted">{children}</Text>
    </Panel>
  );
}
