import type { SessionLap } from '@rtd/core/analysis/stretch';
import { videoStartMs, type Video } from '@rtd/core/analysis/video';
import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { useAtCursor, useScene } from '../chart/scene';
import { follow, seekVideo } from './following';
import { Gauges } from './Gauges';

const FRAME_S = 1 / 30;

interface PlayerProps {
  video: Video;
  laps: readonly SessionLap[];
  onMark(mark: Video['mark']): unknown;
}

export function Player({ video: { uri, mark }, laps, onMark }: PlayerProps) {
  const [stretch] = useScene().comparison.stretches;
  const [phase, setPhase] = useState<'loading' | 'ready' | 'failed'>('loading');
  const view = useRef<VideoView>(null);
  const player = useVideoPlayer(uri, (created) => (created.timeUpdateEventInterval = 0.2));
  useEventListener(player, 'statusChange', ({ status }) => {
    // A browser that lacks the codec, as many do for HEVC, plays the sound alone and reports no error.
    if (status === 'readyToPlay') setPhase(view.current?.nativeRef.current?.videoWidth === 0 ? 'failed' : 'ready');
    if (status === 'error') setPhase('failed');
  });
  if (phase === 'failed') {
    const detail = 'It may be damaged, or in a format that this device lacks. MP4 with H.264 plays nearly everywhere.';
    return <Notice tone="bad" title="This video cannot be played" detail={detail} />;
  }
  const number = laps.find(({ startMs }) => startMs === stretch.startMs)?.number;
  return (
    <>
      <View style={styles.screen}>
        <VideoView
          ref={view}
          player={player}
          nativeControls={!mark}
          playsInline
          contentFit="contain"
          style={styles.picture}
        />
        {mark && phase === 'ready' && <Following player={player} startMs={videoStartMs(mark, stretch, laps)} />}
      </View>
      {mark ? (
        <Gauges />
      ) : (
        phase === 'ready' && (
          <Marking
            player={player}
            lap={number}
            onMark={() => onMark({ sessionMs: stretch.startMs, videoMs: player.currentTime * 1000 })}
          />
        )
      )}
    </>
  );
}

/** Keeps the picture at the cursor, and covers it where the camera was not running. */
function Following({ player, startMs }: { player: VideoPlayer; startMs: number }) {
  const { playhead } = useScene();
  useEffect(() => follow(player, playhead, startMs), [player, playhead, startMs]);
  const isFilmed = useAtCursor(playhead, (elapsedMs) => {
    const videoMs = startMs + elapsedMs;
    return videoMs >= 0 && videoMs <= player.duration * 1000;
  });
  return (
    !isFilmed && (
      <Panel raised align="center" justify="center" style={StyleSheet.absoluteFill}>
        <Text tone="muted">The video does not cover this moment.</Text>
      </Panel>
    )
  );
}

function Marking({ player, lap, onMark }: { player: VideoPlayer; lap?: number; onMark(): unknown }) {
  function step(frames: number) {
    player.pause();
    seekVideo(player, player.currentTime + frames * FRAME_S);
  }
  return (
    <Row wrap justify="flex-end" style={{ rowGap: 0 }}>
      <Text kind="small" style={styles.advice}>
        Pause the video where {lap ? `the car crosses the line to start lap ${lap}` : 'the session begins'}.
      </Text>
      <Row wrap justify="flex-end" style={styles.steps}>
        <IconButton label="One frame back" icon={ChevronLeft} tone="text" repeats onPress={() => step(-1)} />
        <IconButton label="One frame on" icon={ChevronRight} tone="text" repeats onPress={() => step(1)} />
        <Button kind="filled" icon={Flag} label={`${lap ? `Lap ${lap}` : 'It'} starts here`} onPress={onMark} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, minHeight: 100 },
  picture: { position: 'absolute', width: '100%', height: '100%' },
  steps: { maxWidth: '100%' },
  advice: { flexGrow: 1, flexBasis: 260, maxWidth: '100%' },
});
