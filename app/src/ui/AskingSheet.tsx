import { use, useEffect, useState, type ComponentProps } from 'react';
import { askBeforeUnload } from './askBeforeUnload';
import { Confirm } from './Confirm';
import { HoldScreenContext } from './layers';
import { Sheet } from './Sheet';

type AskingSheetProps = ComponentProps<typeof Sheet> & { isChanged: boolean };

/** A sheet that asks before it drops changes, whether it is closed or the screen under it is left. */
export function AskingSheet({ isChanged, onClose, children, ...sheet }: AskingSheetProps) {
  const holdScreen = use(HoldScreenContext);
  const [asking, setAsking] = useState<{ leave?(): void }>();
  useEffect(() => (isChanged ? holdScreen?.((leave) => setAsking({ leave })) : undefined), [isChanged, holdScreen]);
  useEffect(() => (isChanged ? askBeforeUnload() : undefined), [isChanged]);
  function discard() {
    onClose();
    asking?.leave?.();
  }
  return (
    <Sheet {...sheet} onClose={isChanged ? () => setAsking({}) : onClose}>
      {children}
      {asking && (
        <Confirm
          title="Discard your changes?"
          detail="They have not been saved."
          action="Discard"
          danger
          onConfirm={discard}
          onClose={() => setAsking(undefined)}
        />
      )}
    </Sheet>
  );
}
