import { countOf } from '@rtd/core/channels/numbers';
import { listed } from '@rtd/core/setup/fields';
import { countChanges } from '@rtd/core/setup/review';
import type { EditsFate } from '@rtd/core/setup/steps/loading';
import { useState } from 'react';
import { useLive } from '../../state/live';
import { Button } from '../../ui/Button';
import { Progress } from '../../ui/Progress';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useOpenSetup } from '../opened/useOpenSetup';
import { useReview } from './reviewing';

type Load = (fate: EditsFate) => Promise<void>;

/** Loads a file or a backup and shows the review. With unwritten edits it asks first, so draw its `sheet`. */
export function useLoading() {
  const { openReview } = useReview();
  const { review } = useOpenSetup();
  const reading = useLive((state) => state.setup.reading);
  const [stage, setStage] = useState<{ asksAbout: Load } | 'reading'>();
  const close = () => setStage(undefined);

  async function run(load: Load, fate: EditsFate) {
    setStage('reading');
    await load(fate).finally(close);
    openReview();
  }

  const sheet =
    stage === 'reading' ? (
      <Sheet title="Comparing" onClose={close}>
        <Progress label="Reading the logger" fraction={reading ?? 0} />
      </Sheet>
    ) : (
      stage && (
        <Sheet
          title={`Keep your ${countOf(countChanges(review), 'unwritten change')}?`}
          onClose={close}
          footer={
            <>
              <Button kind="danger" label="Discard" onPress={() => run(stage.asksAbout, 'discard')} />
              <Button kind="filled" label="Keep" onPress={() => run(stage.asksAbout, 'keep')} />
            </>
          }
        >
          <Text>
            You have edited {listed(review.map(({ title }) => title))}. If you keep the edits, they go on top of what is
            loaded.
          </Text>
        </Sheet>
      )
    );
  return { sheet, start: (load: Load) => (review.length ? setStage({ asksAbout: load }) : run(load, 'keep')) };
}
