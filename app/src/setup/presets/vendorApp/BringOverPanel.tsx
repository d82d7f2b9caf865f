import { Button } from '../../../ui/Button';
import { ListRow } from '../../../ui/ListRow';
import { Panel } from '../../../ui/Panel';
import { useBringOver } from './useBringOver';

/** Needs no logger. */
export function BringOverPanel() {
  const { pickFile, sheet } = useBringOver();
  return (
    <Panel title="Coming from the maker’s app?" gap={0}>
      <ListRow
        title="Bring your screens and alerts"
        detail="They are in the .rcp file that it saves."
        trailing={<Button label="Choose file" aria-label="Choose an .rcp file" onPress={pickFile} />}
      />
      {sheet}
    </Panel>
  );
}
