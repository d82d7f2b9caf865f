import type { OutingCard } from '@rtd/core/analysis/outingCard/card';
import { usePractices } from '../coach/queries';
import { Coached, NO_LAPS_TO_COACH, Tips } from '../coach/Tips';
import { Loaded } from '../ui/Loaded';
import { Remark } from '../ui/Remark';
import { Stack } from '../ui/stacks';
import { Text } from '../ui/Text';

/** For whoever drove last. */
export function TryNext({ card: { session, outing } }: { card: OutingCard }) {
  return (
    <Stack role="group" aria-label="Try next">
      <Text kind="label" role="heading" aria-level={2}>
        Try next
      </Text>
      <Loaded query={usePractices(session.id)} what="the tips">
        {(practices) => {
          const practice = practices.findLast((each) => each.outing === outing.number);
          if (!practice) return <Remark>{NO_LAPS_TO_COACH}</Remark>;
          return <Coached practice={practice}>{(coaching) => <Tips coaching={coaching} />}</Coached>;
        }}
      </Loaded>
    </Stack>
  );
}
