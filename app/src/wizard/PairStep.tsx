import type { SourceKind } from '@rtd/core/sources/kinds';
import type { ReactNode } from 'react';
import { SOURCE_WORDS } from '../sources/words';
import { Button } from '../ui/Button';
import { MoreSources } from './MoreSources';
import { WizardStep, type StepProps } from './WizardStep';

export function PairStep({ kind, children, onNext, ...page }: StepProps & { kind: SourceKind; children: ReactNode }) {
  return (
    <WizardStep
      {...page}
      title="Connect it once"
      detail={`After this, the app connects whenever the ${SOURCE_WORDS[kind].noun} is switched on.`}
      actions={<Button fill kind="filled" label="Next" onPress={onNext} />}
    >
      {children}
      <MoreSources first={kind} />
    </WizardStep>
  );
}
