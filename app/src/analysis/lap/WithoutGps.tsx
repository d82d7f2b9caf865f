import type { Comparison } from '@rtd/core/analysis/comparison';
import { Text } from '../../ui/Text';

/** Says how laps that have no positions were lined up. */
export function WithoutGps({ stretches, aligned, lines }: Comparison) {
  if (lines.length > 0 || stretches.length < 2) return null;
  return (
    <Text kind="small">
      {aligned.length > 0
        ? 'No GPS: lined up by the distance that speed adds up to.'
        : 'No delta: a lap without GPS lines up only with others like it, of the same track and length.'}
    </Text>
  );
}
