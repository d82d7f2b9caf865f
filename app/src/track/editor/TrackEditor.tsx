import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { faultInDraft, lineIn, lineName, lineNear, ownTrackOf, withLine, type LineKey } from '@rtd/core/tracks/draft';
import { placesOn } from '@rtd/core/tracks/drawing';
import { ownTracks } from '@rtd/core/tracks/library';
import { MOST_SPLITS, type Line, type Track } from '@rtd/core/tracks/track';
import { range } from 'es-toolkit';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useCockpit } from '../../shell/contexts';
import { goBack, navigation, type Routes } from '../../shell/routes';
import { Button } from '../../ui/Button';
import { Confirm } from '../../ui/Confirm';
import { EmptyState } from '../../ui/EmptyState';
import { Stack } from '../../ui/layout';
import { Panel } from '../../ui/Panel';
import { Progress } from '../../ui/Progress';
import { Screen } from '../../ui/Screen';
import { Segmented } from '../../ui/Segmented';
import { TextField } from '../../ui/TextField';
import { toast } from '../../ui/toast';
import { space } from '../../ui/tokens';
import { useWindowClass } from '../../ui/useWindowClass';
import { TrackMap } from '../map/TrackMap';
import { useDrivenLine } from '../outline/useDrivenLine';
import { LiveCar } from '../tab/LiveCar';
import { TrackPicker } from '../TrackPicker';
import { useTrackChange } from '../useTrackChange';
import { LinePanel } from './LinePanel';
import type { Subject } from './loadSubject';

export function TrackEditor({ sessionId, trackId, draft: original, path }: Subject & Routes['TrackEditor']) {
  const { timing, documents } = useCockpit();
  const { size, isShort } = useWindowClass();
  const { progress, choose, saveAndChoose } = useTrackChange(sessionId);
  const [draft, setDraft] = useState(original);
  const [selected, select] = useState<LineKey>('startFinish');
  const [isPicking, setPicking] = useState(false);
  const [leaving, setLeaving] = useState<NavigationAction>();
  const isDone = useRef(false);
  usePreventRemove(draft !== original, ({ data }) =>
    isDone.current ? navigation.dispatch(data.action) : setLeaving(data.action),
  );

  const lines = useDrivenLine(path);
  const isPitLine = selected === 'pitEntry' || selected === 'pitExit';
  const road = path.length > 1 ? path : isPitLine ? [] : draft.outline;
  const setLine = (line?: Line) => setDraft(withLine(draft, selected, line));
  const splits = range(Math.min(draft.sectors.length + 1, MOST_SPLITS));
  const options = (['startFinish', 'finish', ...splits, 'pitEntry', 'pitExit'] as const).map((value) => ({
    value,
    label: (lineIn(draft, value) ? '' : '+ ') + lineName(value, draft),
  }));

  async function finish(change: Promise<unknown>, message: string) {
    await change;
    toast(message);
    isDone.current = true;
    goBack();
  }

  function save() {
    const track = ownTrackOf(draft, original);
    const isInUse = sessionId || path.length > 0 || original.id === timing.state.get().track?.id;
    return finish(isInUse ? saveAndChoose(track) : documents.of(ownTracks).put(track), `Saved ${track.name}.`);
  }

  const timeOn = (track: Track | null) => finish(choose(track), 'The laps were timed again.');
  const isSideBySide = size !== 'compact' || isShort;
  return (
    <Screen
      title={trackId === 'new' || !original.startFinish ? 'New track' : 'Edit track'}
      subtitle={faultInDraft(draft) ?? 'It will be saved as your own track.'}
      scroll={false}
      actions={
        <Button
          kind="filled"
          label="Save"
          busy={progress !== null}
          disabled={Boolean(faultInDraft(draft))}
          onPress={save}
        />
      }
    >
      {progress && <Progress label="Timing the laps again" {...progress} />}
      <Stack fill style={isSideBySide && styles.sideBySide}>
        <Panel fill>
          {placesOn(draft, lines).length > 0 ? (
            <TrackMap
              track={draft}
              lines={lines}
              selected={selected}
              onPick={(place) => setLine(lineNear(place, road))}
            >
              {!sessionId && <LiveCar />}
            </TrackMap>
          ) : (
            <EmptyState
              icon={MapPin}
              title="Nothing to draw yet"
              detail="Use the current position, type one, or drive the course once."
            />
          )}
        </Panel>
        <ScrollView
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          style={[styles.form, isSideBySide && styles.beside]}
          contentContainerStyle={styles.fields}
        >
          <TextField
            label="Track name"
            maxLength={60}
            value={draft.name}
            onChange={(name) => setDraft({ ...draft, name })}
          />
          <Segmented label="Line to place" options={options} value={selected} onChange={select} />
          <LinePanel
            key={selected}
            lineKey={selected}
            line={lineIn(draft, selected)}
            road={road}
            offersHere={!sessionId}
            onChange={setLine}
          />
          {sessionId && <Button label="Use a listed track instead" onPress={() => setPicking(true)} />}
        </ScrollView>
      </Stack>
      {isPicking && (
        <TrackPicker
          currentId={original.id}
          onPick={timeOn}
          onClose={() => setPicking(false)}
          footer={<Button label="Detect automatically" onPress={() => timeOn(null)} />}
        />
      )}
      {leaving && (
        <Confirm
          title="Discard your changes?"
          detail="The lines that you placed have not been saved."
          action="Discard"
          danger
          onConfirm={() => navigation.dispatch(leaving)}
          onClose={() => setLeaving(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  form: { flex: 1.2 },
  beside: { maxWidth: 400 },
  fields: { gap: space.m },
});
