import type { LinkKind } from '@rtd/core/links/transport';
import { searchLinkPreference } from '@rtd/core/logger/devices';
import { useState, type ReactNode } from 'react';
import { wizardDonePreference } from '../navigation/firstRun';
import { useCockpit } from '../state/contexts';
import { usePreference } from '../state/preferences';
import { LibraryStep } from './LibraryStep';
import { MODELS, type Model } from './models';
import { ModelStep } from './ModelStep';
import { PairStep } from './PairStep';
import { PermissionsStep } from './PermissionsStep';

export function FirstRun({ children }: { children: ReactNode }) {
  const [isDone, setDone] = usePreference(wizardDonePreference);
  return isDone ? children : <Wizard onDone={() => setDone(true)} />;
}

function Wizard({ onDone }: { onDone(): Promise<void> }) {
  const { connection, transports } = useCockpit();
  const [, setSearchLink] = usePreference(searchLinkPreference);
  const [step, setStep] = useState(1);
  const [model, setModel] = useState(MODELS[0]);
  const [pickedLink, setLink] = useState<LinkKind>();
  const links = model.links.filter((kind) => transports[kind]);
  const link = links.find((kind) => kind === pickedLink) ?? links.at(0);

  function pick(picked: Model) {
    setModel(picked);
    setStep(2);
  }

  // A choice takes effect at once, and the dash must open even if it cannot be stored.
  function finish() {
    const saving = [setSearchLink(link ?? null), onDone()];
    if (connection.state.get().device?.link !== link) connection.start();
    return Promise.all(saving);
  }

  const moves = { step, onBack: () => setStep(step - 1), onNext: () => setStep(step + 1) };
  if (step === 1) return <ModelStep onPick={pick} onSkip={onDone} />;
  if (step === 2) return <PairStep {...moves} links={links} link={link} onLink={setLink} />;
  if (step === 3) return <LibraryStep {...moves} />;
  return <PermissionsStep {...moves} link={link} onNext={finish} />;
}
