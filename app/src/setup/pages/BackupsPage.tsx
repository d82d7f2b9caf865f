import { listed } from '@rtd/core/setup/fields';
import { sourceOf } from '@rtd/core/setup/files/rcp';
import { SECTIONS } from '@rtd/core/setup/sections/index';
import { SNAPSHOTS_KEPT, snapshotCollection, type Snapshot } from '@rtd/core/setup/steps/archive';
import { isEqual, partition, sortBy } from 'es-toolkit';
import { DateTime } from 'luxon';
import { useCockpit } from '../../state/contexts';
import { documentsOf, useStored } from '../../state/stored';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { PageScroll } from '../notices/PageScroll';
import { useOpenSetup, useIsReadOnly } from '../opened/useOpenSetup';
import { useLoading } from '../review/useLoading';

export function BackupsPage() {
  const { setup } = useCockpit();
  const { logger } = useOpenSetup();
  const loading = useLoading();
  const restore = ({ id }: Snapshot) => loading.start((fate) => setup.loadSnapshot(id, fate));
  return (
    <PageScroll>
      <Loaded query={useStored(documentsOf(snapshotCollection))} what="backups">
        {(snapshots) => {
          const [own, others] = partition(
            sortBy(snapshots, ['utcMs']).reverse(),
            ({ unitId }) => unitId === logger.unitId,
          );
          return (
            <>
              <Panel title="This logger" gap={0}>
                <Text kind="small">
                  Its last {SNAPSHOTS_KEPT} setups, kept before and after each write. Restoring shows what would change
                  first.
                </Text>
                {own.map((snapshot, index) => (
                  <Backup key={snapshot.id} snapshot={snapshot} previous={own[index + 1]} onRestore={restore} />
                ))}
              </Panel>
              {others.length > 0 && (
                <Panel title="Other loggers" gap={0}>
                  {others.map((snapshot) => (
                    <Backup key={snapshot.id} snapshot={snapshot} onRestore={restore} />
                  ))}
                </Panel>
              )}
            </>
          );
        }}
      </Loaded>
      {loading.sheet}
    </PageScroll>
  );
}

interface BackupProps {
  snapshot: Snapshot;
  previous?: Snapshot;
  onRestore(snapshot: Snapshot): unknown;
}

function Backup({ snapshot, previous, onRestore }: BackupProps) {
  const { model, firmware } = sourceOf(snapshot.setup);
  const when = DateTime.fromMillis(snapshot.utcMs).toFormat('d LLL yyyy, HH:mm:ss');
  const changed = previous ? SECTIONS.filter(({ key }) => !isEqual(previous.setup[key], snapshot.setup[key])) : [];
  const what = changed.length ? `changes to ${listed(changed.map(({ title }) => title))}` : `${model}, ${firmware}`;
  return (
    <ListRow
      title={when}
      detail={`${snapshot.origin === 'read' ? 'As found' : 'As written'}: ${what}`}
      trailing={
        <Button
          label="Restore"
          aria-label={`Restore the backup of ${when}`}
          disabled={useIsReadOnly()}
          onPress={() => onRestore(snapshot)}
        />
      }
    />
  );
}
