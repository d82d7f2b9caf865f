import { cornerMapsPreference } from '@rtd/core/analysis/debrief/corners';
import { canBeSaid, cornerOf, cuesPreference, wordsOf, type Cue } from '@rtd/core/coach/cue';
import { compact } from 'es-toolkit';
import Speech from 'lucide-react-native/icons/speech';
import Trash from 'lucide-react-native/icons/trash';
import Volume from 'lucide-react-native/icons/volume-2';
import { useRouter } from '../navigation/routes';
import { useCockpit } from '../state/contexts';
import { usePreference } from '../state/preferences';
import { Button, IconButton } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { Screen } from '../ui/Screen';
import { Row } from '../ui/stacks';
import { Text } from '../ui/Text';

export function SpokenTipsScreen() {
  const { openTab } = useRouter();
  const [cues, setCues] = usePreference(cuesPreference);
  return (
    <Screen title="Spoken tips" narrow>
      {cues.length === 0 ? (
        <EmptyState
          icon={Speech}
          title="No spoken tips"
          detail="Open a session, and turn on “Say it in the car” under a tip."
        >
          <Button label="Open Analysis" onPress={() => openTab('Analysis')} />
        </EmptyState>
      ) : (
        <>
          <Panel gap={0}>
            {cues.map((cue) => (
              <CueRow key={cue.id} cue={cue} onRemove={() => setCues(cues.filter((other) => other !== cue))} />
            ))}
          </Panel>
          <Text tone="muted">
            Each is finished before you brake for its corner. None is said while you brake, during an alarm, a message
            or a yellow, off the pace, or with times hidden.
          </Text>
        </>
      )}
    </Screen>
  );
}

function CueRow({ cue, onRemove }: { cue: Cue; onRemove(): void }) {
  const { speech } = useCockpit();
  const corner = cornerOf(cue, usePreference(cornerMapsPreference)[0]);
  return (
    <ListRow
      title={`${corner.name}: ${cue.action.toLowerCase()}`}
      detail={
        canBeSaid(cue, corner)
          ? compact([cue.trackName, cue.driver, `in the ${cue.conditions}`]).join(', ')
          : 'Its new name is too long to say in time. Turn it on again under its tip.'
      }
      trailing={
        <Row gap={0}>
          {speech && (
            <IconButton label={`Hear ${corner.name}`} icon={Volume} onPress={() => speech.say(wordsOf(cue, corner))} />
          )}
          <IconButton label={`Remove ${corner.name}`} icon={Trash} onPress={onRemove} />
        </Row>
      }
    />
  );
}
