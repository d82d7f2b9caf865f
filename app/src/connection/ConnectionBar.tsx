import { capitalize } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useDriveLock } from '../shell/driveLock';
import { useLive } from '../shell/store';
import { Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { space } from '../ui/tokens';
import { Touch } from '../ui/Touch';

/** `children` are the other features' badges, the lock and the way to Settings. */
export function ConnectionBar({ children }: { children: ReactNode }) {
  const phase = useLive((state) => state.connection.phase);
  const { unlock } = useDriveLock();
  return (
    <Row role="banner" gap="m" style={{ paddingHorizontal: space.m, minHeight: 40 }}>
      <Touch onPress={unlock} style={{ flex: 1 }}>
        <Text kind="strong">{capitalize(phase)}</Text>
      </Touch>
      {children}
    </Row>
  );
}
