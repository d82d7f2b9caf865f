import { newId } from '@rtd/core/base/ids';
import type { ReadyMadeId } from '@rtd/core/dash/readyMade';
import { LONGEST_TITLE, titleSchema, withItem, withMoved } from '@rtd/core/dash/screens';
import type { ScreenSet } from '@rtd/core/dash/screensFile';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useCockpit } from '../../state/contexts';
import { Button, IconButton } from '../../ui/Button';
import { Confirm } from '../../ui/Confirm';
import { Sheet } from '../../ui/Sheet';
import { Row } from '../../ui/stacks';
import { TextField } from '../../ui/TextField';
import { useSavingField } from '../../ui/useSettingsForm';
import { CreateFromChannels, Gallery } from '../screens/Gallery';
import { ScreensFileButtons } from '../screens/ScreensFileButtons';
import type { Edits } from './useEdits';

export function ScreensSheet({ edits, onClose }: { edits: Edits; onClose(): void }) {
  const { dash } = useCockpit();
  const [isAdding, setAdding] = useState(false);

  async function add(set: ScreenSet) {
    await dash.add(set);
    edits.remember();
    onClose();
  }
  const addReadyMade = (id: ReadyMadeId) => add(dash.readyMade(id));
  const addEmpty = () =>
    add({ screens: [{ id: newId(), title: `Screen ${edits.screens.length + 1}`, gauges: [] }], rules: [] });

  if (isAdding) {
    return (
      <Sheet title="Add a screen" wide onClose={() => setAdding(false)}>
        <Row wrap>
          <Button label="Empty screen" icon={Plus} onPress={addEmpty} />
          <CreateFromChannels onAdd={addReadyMade} />
        </Row>
        <Gallery onAdd={addReadyMade} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Screens"
      onClose={onClose}
      footer={<Button kind="filled" label="Add a screen" icon={Plus} onPress={() => setAdding(true)} />}
    >
      {edits.screens.map(({ id }, index) => (
        <ScreenRow key={id} edits={edits} index={index} />
      ))}
      <ScreensFileButtons onImport={add} />
    </Sheet>
  );
}

function ScreenRow({ edits: { screens, change }, index }: { edits: Edits; index: number }) {
  const screen = screens[index];
  const name = useSavingField(titleSchema, screen.title, (title) =>
    change({ screens: withItem(screens, { ...screen, title }) }),
  );
  const [isAsking, setAsking] = useState(false);
  const moveTo = (to: number) => change({ screens: withMoved(screens, index, to) });

  return (
    <Row gap={0} align="flex-start">
      <TextField label={`Name of screen ${index + 1}`} hideLabel maxLength={LONGEST_TITLE} {...name} fill />
      <IconButton
        label={`Move ${screen.title} up`}
        icon={ArrowUp}
        disabled={index === 0}
        onPress={() => moveTo(index - 1)}
      />
      <IconButton
        label={`Move ${screen.title} down`}
        icon={ArrowDown}
        disabled={screen === screens.at(-1)}
        onPress={() => moveTo(index + 1)}
      />
      <IconButton label={`Delete ${screen.title}`} icon={Trash} onPress={() => setAsking(true)} />
      {isAsking && (
        <Confirm
          title={`Delete ${screen.title}?`}
          detail="Its gauges go with it. Their channels keep their alarms."
          action="Delete screen"
          danger
          onConfirm={() => change({ screens: screens.filter((other) => other !== screen) })}
          onClose={() => setAsking(false)}
        />
      )}
    </Row>
  );
}
