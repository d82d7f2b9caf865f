import type { ReactNode } from 'react';
import { Row, Stack, type BoxProps } from './stacks';
import { Text } from './Text';
import { useTheme } from './theme';
import { RADIUS, space } from './tokens';

interface PanelProps extends BoxProps {
  title?: string;
  /** At the right of the title. */
  aside?: ReactNode;
  /** For use inside a sheet or another panel. */
  raised?: boolean;
}

export function Panel({ title, aside, raised, style, children, ...props }: PanelProps) {
  const backgroundColor = useTheme()[raised ? 'raised' : 'surface'];
  return (
    <Stack {...props} style={[{ backgroundColor, borderRadius: RADIUS, padding: space.m }, style]}>
      {title ? (
        <Row>
          <Text kind="label" role="heading" aria-level={2} fill>
            {title}
          </Text>
          {aside}
        </Row>
      ) : null}
      {children}
    </Stack>
  );
}
