import { View } from 'react-native';
import { Chip } from './Chip';
import { Row, Stack } from './stacks';
import { Text } from './Text';

/** Numbered instructions. */
export function Steps({ steps }: { steps: readonly string[] }) {
  return (
    <Stack role="list">
      {steps.map((step, index) => (
        <Row key={step} role="listitem" gap="m" align="flex-start">
          <View aria-hidden>
            <Chip label={String(index + 1)} tone="accent" />
          </View>
          <Text fill>{step}</Text>
        </Row>
      ))}
    </Stack>
  );
}
