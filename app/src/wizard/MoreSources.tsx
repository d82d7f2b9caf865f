import type { SourceKind } from '@rtd/core/sources/kinds';
import { SourceSection } from '../sources/SourceSection';
import { SourceSwitches } from '../sources/SourceSwitches';
import { useSourceKinds } from '../state/sources';
import { Panel } from '../ui/Panel';

/** What is in the car besides the source that was picked first. */
export function MoreSources({ first }: { first: SourceKind }) {
  const toPick = useSourceKinds().filter((kind) => kind !== first && kind !== 'phone');
  return (
    <>
      <Panel title="Anything else in the car?">
        <SourceSwitches except={[first]} />
      </Panel>
      {toPick.map((kind) => (
        <Panel key={kind}>
          <SourceSection kind={kind} />
        </Panel>
      ))}
    </>
  );
}
