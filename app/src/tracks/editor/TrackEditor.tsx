import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { lineIn, lineKeysOf, lineName, lineNear, ownTrackOf, withLine, type LineKey } from '@rtd/core/tracks/draft';
import { placesOn } from '@rtd/core/tracks/drawing';
import { ownTracks } from '@rtd/core/tracks/library';
import type { Line, Track } from '@rtd/core/tracks/track';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useRouter, type Routes } from '../../navigation/routes';
import { useCockpit } from '../../state/contexts';
import { useToasts } from '../../state/toasts';
import { Button } from '../../ui/Button';
import { Confirm } from '../../ui/Confirm';
import { EmptyState } from '../../ui/EmptyState';
import { Panel } from '../../ui/Panel';
import { Progress } from '../../ui/Progress';
import { Screen } from '../../ui/Screen';
import { Segmented } from '../../ui/Segmented';
import { Row, Stack } from '../../ui/stacks';
import { TextField } from '../../ui/TextField';
import { space } from '../../ui/tokens';
import { useWindowClass } from '../../ui/useWindowClass';
import { TrackPicker } from '../library/TrackPicker';
import { TrackMap } from '../map/TrackMap';
import { LiveCar } from '../outline/LiveCar';
import { useDrivenLine } from '../outline/useDrivenLine';
import { ClockStartChoice } from './ClockStartChoice';
import { LinePanel } from './LinePanel';
import type { Subject } from './loadSubject';
import { useDraft } from './useDraft';
import { useTrackChange } from './useTrackChange';

const KINDS = [
  { value: 'circuit', label: 'Circuit' },
  { value: 'course', label: 'Point to point' },
] as const;

export function TrackEditor({ sessionId, kind: wantedKind, subject }: { subject: Subject } & Routes['TrackEditor']) {
  const { toast } = useToasts();
  const { container, goBack } = useRouter();
  const { draft: original, path } = subject;
  const { timing, entries } = useCockpit();
  const { size, isShort } = useWindowClass();
  const { progress, choose, saveAndChoose } = useTrackChange(sessionId);
  const { draft, setDraft, kind, setKind, isEdited, defaultName, fault } = useDraft(subject, wantedKind);
  const [picked, select] = useState<LineKey>('startFinish');
  const [isPicking, setPicking] = useState(false);
  const [leaving, setLeaving] = useState<NavigationAction>();
  const isDone = useRef(false);
  usePreventRemove(isEdited, ({ data }) =>
    isDone.current ? container.dispatch(data.action) : setLeaving(data.action),
  );

  const lines = useDrivenLine(path);
  const lineKeys = lineKeysOf(draft, kind);
  const selected = lineKeys.includes(picked) ? picked : 'startFinish';
  const isPitLine = selected === 'pitEntry' || selected === 'pitExit';
  const road = path.length > 1 ? path : isPitLine ? [] : draft.outline;
  const options = lineKeys.map((value) => ({
    value,
    label: (lineIn(draft, value) ? '' : '+ ') + lineName(value, kind),
  }));

  function setLine(line?: Line) {
    setDraft(withLine(draft, selected, line));
    if (kind === 'course' && !draft.startFinish && !draft.finish) select('finish');
  }

  async function finish(change: Promise<unknown>, message: string) {
    await change;
    toast(message);
    isDone.current = true;
    goBack();
  }

  function save() {
    const track = ownTrackOf({ ...draft, name: draft.name.trim() || defaultName }, original);
    const isInUse = sessionId || path.length > 0 || original.id === timing.state.get().track?.id;
    return finish(isInUse ? saveAndChoose(track) : entries.of(ownTracks).put(track), `Saved ${track.name}.`);
  }

  const timeOn = (track: Track | null) => finish(choose(track), 'The session was timed again.');
  const isSideBySide = size !== 'compact' || isShort;
  return (
    <Screen
      title={`${original.id ? 'Edit' : 'New'} ${kind === 'course' ? 'course' : 'track'}`}
      subtitle={fault ?? (original.id ? 'It will be saved as your own.' : 'Check the lines, then save.')}
      scroll={false}
      actions={<Button kind="filled" label="Save" busy={progress !== null} disabled={Boolean(fault)} onPress={save} />}
    >
      {progress && <Progress label="Timing the session again" {...progress} />}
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
              detail="Drive it once and your path appears here. Or place each line where you stand."
            />
          )}
        </Panel>
        <ScrollView
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          style={[styles.form, isSideBySide && styles.beside]}
          contentContainerStyle={styles.fields}
        >
          <Row wrap align="flex-start">
            <Stack style={styles.name}>
              <TextField
                label="Name"
                placeholder={defaultName}
                maxLength={60}
                value={draft.name}
                onChange={(name) => setDraft({ ...draft, name })}
              />
            </Stack>
            <Segmented label="Kind" options={KINDS} value={kind} onChange={setKind} />
          </Row>
          <Segmented label="Line to place" hideLabel options={options} value={selected} onChange={select} />
          <LinePanel
            key={selected}
            lineKey={selected}
            kind={kind}
            line={lineIn(draft, selected)}
            road={road}
            offersHere={!sessionId}
            onChange={setLine}
          />
          {kind === 'course' && (
            <ClockStartChoice value={draft.clockStart} onChange={(clockStart) => setDraft({ ...draft, clockStart })} />
          )}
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
          onConfirm={() => container.dispatch(leaving)}
          onClose={() => setLeaving(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  form: { flex: 1.4 },
  name: { flex: 1, minWidth: 130 },
  beside: { maxWidth: 400 },
  fields: { gap: space.s },
});
