import { usualFormulas, type Fitted, type Recorded, type UsualFormula } from '@rtd/core/analysis/usualFormulas';
import { UserError } from '@rtd/core/base/errors';
import type { Channel } from '@rtd/core/channels/channel';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useState } from 'react';
import { useUnits } from '../state/preferences';
import { useToasts } from '../state/toasts';
import { Button } from '../ui/Button';
import { ChoiceSheet } from '../ui/Select';

interface ReadyMadeButtonProps {
  channels: readonly Channel[];
  sample?: Recorded;
  onFitted(fitted: Fitted): void;
}

export function ReadyMadeButton({ channels, sample, onFitted }: ReadyMadeButtonProps) {
  const units = useUnits();
  const { toastFailure } = useToasts();
  const [phase, setPhase] = useState<'choosing' | 'fitting'>();

  async function take({ name, detail, fit }: UsualFormula) {
    if (!fit) throw new UserError(`${name}: ${detail}.`);
    setPhase('fitting');
    onFitted(await fit(sample, units).finally(() => setPhase(undefined)));
  }

  return (
    <>
      <Button label="Ready-made" icon={WandSparkles} busy={phase === 'fitting'} onPress={() => setPhase('choosing')} />
      {phase === 'choosing' && (
        <ChoiceSheet<UsualFormula | undefined>
          label="Ready-made"
          options={usualFormulas(channels).map((value) => ({ value, label: value.name, detail: value.detail }))}
          value={undefined}
          onChange={(chosen) => void take(chosen!).catch(toastFailure)}
          onClose={() => setPhase((was) => (was === 'choosing' ? undefined : was))}
        />
      )}
    </>
  );
}
