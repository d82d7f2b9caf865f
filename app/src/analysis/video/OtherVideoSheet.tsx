import type { Video } from '@rtd/core/analysis/video';
import type { VideoFile } from '../../platform/ports/videoFiles';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';

interface OtherVideoSheetProps {
  linedUp: Video;
  picked: VideoFile;
  onAttach(video: Video): Promise<unknown>;
  onClose(): void;
}

/** Asks before a file of another name takes the place of one that is lined up. */
export function OtherVideoSheet({ linedUp, picked, onAttach, onClose }: OtherVideoSheetProps) {
  const attachWith = (mark: Video['mark']) => () => onAttach({ ...picked, mark }).then(onClose);
  return (
    <Sheet
      title="That is another file"
      subtitle={`You lined up ${linedUp.name}, and have chosen ${picked.name}.`}
      onClose={onClose}
      footer={<Button label="Cancel" onPress={onClose} />}
    >
      <ListRow title="The same video, renamed" detail="It stays lined up." onPress={attachWith(linedUp.mark)} />
      <ListRow title="Use it instead" detail="You line it up afresh." onPress={attachWith(null)} />
    </Sheet>
  );
}
