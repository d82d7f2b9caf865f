import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/stacks';
import { Text } from '../ui/Text';
import { space, touch } from '../ui/tokens';

interface PanelFrameProps {
  title: string;
  /** Between the title and the controls. */
  aside?: ReactNode;
  controls: ReactNode;
  children: ReactNode;
}

/** A panel's surface, with its title and controls in a bar. */
export function PanelFrame({ title, aside, controls, children }: PanelFrameProps) {
  return (
    <Panel role="region" aria-label={title} gap={0} style={[styles.frame, { paddingTop: 0 }]}>
      <Row gap={0} style={styles.bar}>
        <Text kind="label" role="heading" aria-level={2} numberOfLines={1} fill>
          {title}
        </Text>
        {aside}
        {controls}
      </Row>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, flexShrink: 1 },
  bar: { minHeight: touch.least, marginRight: -space.m },
});
