import { dayOf, titleOf } from '@rtd/core/analysis/sessionList';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { Button, IconButton } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { DeleteForTeam } from './DeleteForTeam';
import { useFetchAndOpen } from './FetchSheet';
import type { RemoteSession } from './useTeamSessions';

/** In place of a session's own menu, while it is only in the team's library. */
export function RemoteMenu({ remote }: { remote: RemoteSession }) {
  const [isOpen, setOpen] = useState(false);
  const fetchAndOpen = useFetchAndOpen();
  const title = titleOf(remote.session);
  const close = () => setOpen(false);

  function open() {
    close();
    fetchAndOpen(remote);
  }

  const footer = (
    <>
      <DeleteForTeam {...remote} onDeleting={close} />
      <Button kind="filled" label="Fetch and open" onPress={open} />
    </>
  );
  return (
    <>
      <IconButton label={`More for ${title}`} icon={Ellipsis} tone="text" onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={title} subtitle={dayOf(remote.session)} footer={footer} onClose={close}>
          <Text>It is in the team’s library, and not on this device.</Text>
        </Sheet>
      )}
    </>
  );
}
