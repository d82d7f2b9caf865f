import { Sheet } from '../../ui/Sheet';
import { Row, Stack } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { CHART_KEYS } from '../chart/keys';
import { WORKBOOK_KEYS } from './keys';

const LISTS = {
  Keys: [
    ...CHART_KEYS,
    ...WORKBOOK_KEYS,
    { shown: 'Tab, Enter', does: 'Reach and press any button' },
    { shown: 'Arrows on a handle', does: 'While arranging, move or resize its panel' },
  ],
  'Mouse, on the traces': [
    { shown: 'Drag, or wheel', does: 'Zoom. With Shift, pan' },
    { shown: 'Double click', does: 'Show all' },
    { shown: 'Click', does: 'Move the second cursor, once it is down' },
  ],
};

export function KeysSheet({ onClose }: { onClose(): void }) {
  return (
    <Sheet title="Keys and mouse" onClose={onClose}>
      {Object.entries(LISTS).map(([title, lines]) => (
        <Stack key={title} gap="xs">
          <Text kind="label" role="heading" aria-level={3}>
            {title}
          </Text>
          {lines.map(({ shown, does }) => (
            <Row key={shown} align="flex-start">
              <Text kind="strong" style={{ flex: 2 }}>
                {shown}
              </Text>
              <Text tone="muted" style={{ flex: 3 }}>
                {does}
              </Text>
            </Row>
          ))}
        </Stack>
      ))}
    </Sheet>
  );
}
