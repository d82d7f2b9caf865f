import { titleOf } from '@rtd/core/analysis/sessionList';
import type { Session } from '@rtd/core/sessions/session';
import FileBox from 'lucide-react-native/icons/file-box';
import Image from 'lucide-react-native/icons/image';
import Link2 from 'lucide-react-native/icons/link-2';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useHidesTimes, useLaps } from '../sessions/useSession';
import { bestLapNumbers } from '../timing/laps/LapChoices';
import { Button, IconButton } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Stack } from '../ui/stacks';
import { space } from '../ui/tokens';
import { useWindowClass } from '../ui/useWindowClass';
import { PictureSheet } from './card/PictureSheet';
import { FileSheet } from './file/FileSheet';
import { LapLinkSheet } from './link/LapLinkSheet';

const WAYS = [
  { title: 'Picture', detail: 'A lap or an outing, to post', icon: Image, Chosen: PictureSheet, needsLaps: true },
  {
    title: 'Link',
    detail: 'Opens chosen laps in any browser, until you revoke it',
    icon: Link2,
    Chosen: LapLinkSheet,
    needsLaps: true,
  },
  {
    title: 'Session file',
    detail: 'Opens in this app just as it is here',
    icon: FileBox,
    Chosen: FileSheet,
    needsLaps: false,
  },
];

interface Shared {
  session: Session;
  /** Those in view. By default, the best. */
  lapNumbers?: readonly number[];
  /** The one in view, which a picture is then of. */
  outing?: number;
}

export function ShareSheet({ session, lapNumbers, outing, onClose }: Shared & { onClose(): void }) {
  const [way, setWay] = useState<(typeof WAYS)[number]>();
  const { data: timed } = useLaps(session.id);
  const laps = useHidesTimes(session) ? [] : timed;
  if (!laps) return null;
  if (way)
    return (
      <way.Chosen
        {...{ session, laps, outing, onClose }}
        lapNumbers={lapNumbers?.length ? lapNumbers : bestLapNumbers(laps)}
      />
    );
  return (
    <Sheet title="Share" subtitle={titleOf(session)} onClose={onClose}>
      <Stack gap={0}>
        {WAYS.filter(({ needsLaps }) => laps.length > 0 || !needsLaps).map((each) => (
          <ListRow
            key={each.title}
            title={each.title}
            detail={each.detail}
            icon={each.icon}
            onPress={() => setWay(each)}
          />
        ))}
      </Stack>
    </Sheet>
  );
}

export function ShareButton(shared: Shared) {
  const [isOpen, setOpen] = useState(false);
  const button = { label: 'Share', icon: Share2, onPress: () => setOpen(true) };
  return (
    <>
      {useWindowClass().size === 'wide' ? (
        <Button {...button} style={{ marginRight: space.s }} />
      ) : (
        <IconButton tone="text" {...button} />
      )}
      {isOpen && <ShareSheet {...shared} onClose={() => setOpen(false)} />}
    </>
  );
}
