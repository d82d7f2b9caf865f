import { FATES, type Changes, type Fate } from '@rtd/core/backup/changes';
import { Row, Stack } from '../ui/stacks';
import { Text } from '../ui/Text';
import type { Tone } from '../ui/tokens';

const MOST_LINES = 8;

const LOOKS: Record<Fate, { word: string; tone: Tone }> = {
  added: { word: 'Added', tone: 'good' },
  filled: { word: 'More data', tone: 'good' },
  updated: { word: 'Updated', tone: 'accent' },
  removed: { word: 'Removed', tone: 'warn' },
  kept: { word: 'Later here', tone: 'muted' },
};

const listed = (names: string[]) =>
  names.length > MOST_LINES ? [...names.slice(0, MOST_LINES - 1), `and ${names.length - MOST_LINES + 1} more`] : names;

export function ChangeList({ changes }: { changes: Changes[] }) {
  return (
    <Stack gap="m">
      {changes.map(({ subject, names }) => (
        <Stack key={subject} role="group" aria-label={subject} gap="xs">
          <Text kind="strong">{subject}</Text>
          {FATES.map(
            (fate) =>
              names[fate] && (
                <Row key={fate} align="flex-start">
                  <Text tone={LOOKS[fate].tone} style={{ minWidth: 84 }}>
                    {LOOKS[fate].word}
                  </Text>
                  <Text fill>{listed(names[fate]).join('\n')}</Text>
                </Row>
              ),
          )}
        </Stack>
      ))}
    </Stack>
  );
}
