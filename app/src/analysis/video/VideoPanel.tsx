import { sessionVideo, type Video } from '@rtd/core/analysis/video';
import Flag from 'lucide-react-native/icons/flag';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Unlink from 'lucide-react-native/icons/unlink';
import VideoIcon from 'lucide-react-native/icons/video';
import { useState } from 'react';
import type { VideoFile } from '../../platform/ports/videoFiles';
import { useLaps } from '../../sessions/useSession';
import { useCockpit, useServices } from '../../state/contexts';
import { entriesOf, useStored } from '../../state/stored';
import { useToasts } from '../../state/toasts';
import { Button, IconButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Loaded } from '../../ui/Loaded';
import { Panel } from '../../ui/Panel';
import { ChoiceSheet } from '../../ui/Select';
import { Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { useScene } from '../chart/scene';
import { OtherVideoSheet } from './OtherVideoSheet';
import { Player } from './Player';

/** The video of the chosen lap's session. */
export function VideoPanel() {
  const { comparison, playhead } = useScene();
  const [{ sessionId }] = comparison.stretches;
  const { videos } = useServices();
  const shelf = useCockpit().entries.of(sessionVideo, sessionId);
  const query = useStored(entriesOf(sessionVideo, sessionId));
  const laps = useLaps(sessionId).data ?? [];
  const [found, setFound] = useState<VideoFile[]>([]);
  const [other, setOther] = useState<VideoFile>();
  const { toast } = useToasts();
  const video = query.data?.[0];

  const attach = (file: VideoFile) =>
    video?.mark && file.name !== video.name ? setOther(file) : shelf.put({ ...file, mark: video?.mark ?? null });
  async function pick() {
    const files = await videos.pick();
    return files.length === 1 ? attach(files[0]) : setFound(files);
  }
  function setMark(mark: Video['mark']) {
    playhead.isPlaying.set(false);
    playhead.seek(0);
    return shelf.put({ ...video!, mark });
  }
  async function withUndo(change: Promise<unknown>, message: string) {
    await change;
    if (video?.mark) toast(message, { action: { label: 'Undo', onPress: () => shelf.put(video) } });
  }
  const detach = () => withUndo(shelf.replaceAll([]), 'Video detached.');

  const choose = (
    <Button kind="filled" label={videos.picks === 'folder' ? 'Choose its folder' : 'Choose the video'} onPress={pick} />
  );
  function content() {
    if (!video) {
      return (
        <EmptyState
          icon={VideoIcon}
          title="No video"
          detail="Attach this session's video, and it follows the cursor. The file is not copied."
        >
          {choose}
        </EmptyState>
      );
    }
    if (!videos.canReach(video.uri)) {
      return (
        <EmptyState
          icon={FolderOpen}
          title="Where is the video?"
          detail={`Choose ${video.name} again, and it is lined up as before.`}
        >
          {choose}
          <Button label="Detach" onPress={detach} />
        </EmptyState>
      );
    }
    return (
      <>
        <Row gap={0} style={{ marginVertical: -space.m, marginRight: -space.m }}>
          <Text kind="small" numberOfLines={1} fill>
            {video.name}
          </Text>
          {video.mark && (
            <IconButton
              label="Line the video up again"
              icon={Flag}
              onPress={() => withUndo(setMark(null), 'The video is no longer lined up.')}
            />
          )}
          <IconButton label="Choose another video" icon={FolderOpen} onPress={pick} />
          <IconButton label="Detach the video" icon={Unlink} onPress={detach} />
        </Row>
        <Player key={video.uri} video={video} laps={laps} onMark={setMark} />
      </>
    );
  }

  return (
    <Panel fill>
      <Loaded query={query} what="the video">
        {content}
      </Loaded>
      {found.length > 0 && (
        <ChoiceSheet
          label="Video"
          options={found.map((file) => ({ value: file, label: file.name }))}
          value={null}
          onChange={(file) => file && attach(file)}
          onClose={() => setFound([])}
        />
      )}
      {other && video && (
        <OtherVideoSheet
          linedUp={video}
          picked={other}
          onAttach={(next) => withUndo(shelf.put(next), `${next.name} attached.`)}
          onClose={() => setOther(undefined)}
        />
      )}
    </Panel>
  );
}
