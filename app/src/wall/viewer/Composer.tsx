import { cannedPreference, LONGEST_MESSAGE } from '@rtd/core/wall/wire/orders';
import { useMutation } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import Pencil from 'lucide-react-native/icons/pencil';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLive, useLiveStore } from '../../state/live';
import { defineShared } from '../../state/shared';
import { Button, IconButton } from '../../ui/Button';
import { Row, Stack } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useTheme } from '../../ui/theme';
import { RADIUS, space } from '../../ui/tokens';
import { CannedSheet } from './CannedSheet';
import { useWall, type CarPanelProps } from './context';
import { useFollowRace } from './race/useFollowRace';
import { ofCar } from './wallState';

/** Three of these share a row. */
const SHORT_MESSAGE = 12;

/** By car. It outlasts a look at the traces, or a turn of the tablet. */
const unsent = defineShared<Record<string, string | undefined>>('unsentMessages', {});

export function Composer({ car }: CarPanelProps) {
  const wall = useWall();
  const { accent } = useTheme();
  const [isEditing, setEditing] = useState(false);
  useFollowRace(car);
  const canned = useLive(
    ofCar(car, ({ state }) => (state.race.version > 0 ? car.race.settings.get(cannedPreference) : undefined)),
  );
  const store = useLiveStore();
  const typed = useLive(unsent.get)[car.id] ?? '';
  const setTyped = (text: string) => store.dispatch(unsent.set({ ...unsent.get(store.getState()), [car.id]: text }));
  const { mutateAsync, isPending, error } = useMutation({
    mutationFn: (text: string) => wall.send(car.id, { kind: 'message', text }),
    onSuccess: (_sent, text) => unsent.get(store.getState())[car.id] === text && setTyped(''),
  });
  // A failure is shown under the field.
  const send = (text: string) => mutateAsync(text).catch(noop);
  const sendTyped = () => typed.trim() && !isPending && send(typed);
  return (
    <Stack>
      <Row style={{ marginVertical: -space.s }}>
        <Text kind="label" fill>
          Send to the car
        </Text>
        <Button
          kind="plain"
          label="Edit"
          aria-label="Edit the ready-made messages"
          disabled={!canned}
          icon={Pencil}
          onPress={() => setEditing(true)}
        />
      </Row>
      <Row wrap align="stretch">
        {canned?.map((text) => (
          <Button
            key={text}
            label={text}
            onPress={() => send(text)}
            style={[styles.canned, text.length > SHORT_MESSAGE && styles.long]}
          />
        ))}
      </Row>
      <Row align="flex-start">
        <TextField
          label="Message"
          hideLabel
          fill
          placeholder="Write a message"
          maxLength={LONGEST_MESSAGE}
          enterKeyHint="send"
          value={typed}
          error={error ? `Not sent. ${error.message}` : undefined}
          onChange={setTyped}
          onSubmitEditing={sendTyped}
        />
        <IconButton
          label="Send"
          icon={SendHorizontal}
          tone="bg"
          onPress={sendTyped}
          style={{ backgroundColor: accent, borderRadius: RADIUS }}
        />
      </Row>
      {isEditing && <CannedSheet car={car} onClose={() => setEditing(false)} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  canned: { flexGrow: 1, flexBasis: '30%', paddingHorizontal: 0 },
  long: { flexBasis: '60%', paddingHorizontal: space.s },
});
