import { UserError } from '@rtd/core/base/errors';
import type { Coaching } from '@rtd/core/coach/coaching';
import { cuesPreference } from '@rtd/core/coach/cue';
import type { Tip } from '@rtd/core/coach/habits';
import { cueIdOf, isCueFor, planCue } from '@rtd/core/coach/planCue';
import { describeAction, describeEvidence, tenths } from '@rtd/core/coach/wording';
import { upperFirst } from 'es-toolkit';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useCockpit } from '../state/contexts';
import { usePreference, useUnits } from '../state/preferences';
import { Icon } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { Divider, Row } from '../ui/stacks';
import { Text, unbroken } from '../ui/Text';
import { Toggle } from '../ui/Toggle';
import { space } from '../ui/tokens';
import { Touch } from '../ui/Touch';
import { useCoachRoutes } from './routes';

export function TipCard({ tip, coaching }: { tip: Tip; coaching: Coaching }) {
  const { openCorner } = useCoachRoutes();
  const { name } = tip.corner;
  return (
    <Panel
      role="group"
      aria-label={`Tip for ${name}`}
      gap={0}
      style={{ flexGrow: 1, flexShrink: 1, flexBasis: 260, maxWidth: 600, paddingVertical: 0 }}
    >
      <Touch
        onPress={() => openCorner(coaching.practice, tip.corner)}
        style={{ flexGrow: 1, paddingVertical: space.s }}
      >
        <Row gap="xs">
          <Text kind="heading" fill>
            {name}
          </Text>
          <Text kind="title" tone="accent">
            {tenths(tip.lostMs)}
          </Text>
          <Icon glyph={ChevronRight} tone="muted" />
        </Row>
        <TipWords tip={tip} coaching={coaching} />
      </Touch>
      <SayIt tip={tip} coaching={coaching} />
    </Panel>
  );
}

export function TipWords({ tip, coaching }: { tip: Tip; coaching: Coaching }) {
  return (
    <>
      <Text kind="strong">{unbroken(upperFirst(describeAction(tip, useUnits())))}.</Text>
      <Text tone="muted">{unbroken(describeEvidence(tip, coaching.model))}</Text>
    </>
  );
}

function SayIt({ tip, coaching }: { tip: Tip; coaching: Coaching }) {
  const { sessions, speech, preferences } = useCockpit();
  const [cues, setCues] = usePreference(cuesPreference);
  if (!speech) return null;
  const others = cues.filter(({ id }) => id !== cueIdOf(tip, coaching));

  async function turnOn() {
    const session = await sessions.get(coaching.practice.laps[0].sessionId);
    if (!session || session.whose === 'someoneElses' || session.carId !== preferences.carId.get())
      throw new UserError('This tip was not found in the car that you have chosen.');
    const cue = planCue(tip, coaching, session);
    if (!cue) throw new UserError('No straight before this corner is long enough to say it on.');
    await setCues([...others, cue]);
  }

  return (
    <>
      <Divider />
      <Toggle
        label="Say it in the car"
        value={cues.some((cue) => isCueFor(cue, tip, coaching))}
        onChange={(isOn) => (isOn ? turnOn() : setCues(others))}
      />
    </>
  );
}
