import { range } from 'es-toolkit';
import { View } from 'react-native';
import { Button } from './Button';
import { Slant } from './Chip';
import { Row, Stack } from './stacks';
import { Text } from './Text';
import { useTheme } from './theme';

const SEGMENTS = 20;

export function Progress({ label, fraction, onCancel }: { label: string; fraction: number; onCancel?(): void }) {
  const theme = useTheme();
  const percent = Math.round(fraction * 100);
  return (
    <Row gap="l">
      <Stack role="progressbar" aria-label={label} aria-valuenow={percent} gap="xs" fill>
        <Row>
          <Text kind="strong" numberOfLines={1} fill>
            {label}
          </Text>
          <Text tone="muted">{percent}%</Text>
        </Row>
        <Row gap={0}>
          {range(SEGMENTS).map((segment) => (
            <View key={segment} style={{ flex: 1, height: 14 }}>
              <Slant colour={segment + 0.5 < fraction * SEGMENTS ? theme.accent : theme.line} />
            </View>
          ))}
        </Row>
      </Stack>
      {onCancel && <Button label="Cancel" onPress={onCancel} />}
    </Row>
  );
}
