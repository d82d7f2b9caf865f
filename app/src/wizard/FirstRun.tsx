import type { LinkKind } from '@rtd/core/links/transport';
import { searchLinkPreference } from '@rtd/core/logger/devices';
import { carSourcesPreference, SOURCE_KINDS, type SourceKind } from '@rtd/core/sources/kinds';
import { useState, type ReactNode } from 'react';
import { wizardDonePreference } from '../navigation/firstRun';
import { SourceSection } from '../sources/SourceSection';
import { useCockpit } from '../state/contexts';
import { usePreference } from '../state/preferences';
import { Panel } from '../ui/Panel';
import { CarStep, type OtherSource } from './CarStep';
import { LibraryStep } from './LibraryStep';
import { LoggerPairing } from './LoggerPairing';
import { MODELS, type Model } from './models';
import { PairStep } from './PairStep';
import { PermissionsStep } from './PermissionsStep';
import { PhoneStep } from './PhoneStep';

export function FirstRun({ children }: { children: ReactNode }) {
  const [isDone, setDone] = usePreference(wizardDonePreference);
  return isDone ? children : <Wizard onDone={() => setDone(true)} />;
}

const kindOf = (choice: Model | OtherSource): SourceKind => (typeof choice === 'string' ? choice : 'logger');

function Wizard({ onDone }: { onDone(): Promise<void> }) {
  const { connection, transports } = useCockpit();
  const [, setSearchLink] = usePreference(searchLinkPreference);
  const [inCar, setCarSources] = usePreference(carSourcesPreference);
  const [atStart] = useState(inCar);
  const [step, setStep] = useState(1);
  const [choice, setChoice] = useState<Model | OtherSource>(MODELS[0]);
  const [pickedLink, setLink] = useState<LinkKind>();
  const kind = kindOf(choice);
  const links = typeof choice === 'string' ? [] : choice.links.filter((each) => transports[each]);
  const link = links.find((each) => each === pickedLink) ?? links.at(0);

  function pick(picked: Model | OtherSource) {
    setChoice(picked);
    setStep(2);
    // A rescued car keeps what it had. The phone joins only once its page has said why it needs location.
    const kept = atStart.filter((each) => each !== 'logger' || atStart.length > 1);
    return setCarSources(
      SOURCE_KINDS.filter((each) => kept.includes(each) || (each === kindOf(picked) && each !== 'phone')),
    );
  }

  // A choice takes effect at once, and the dash must open even if it cannot be stored.
  function finish() {
    const saving = [setSearchLink(link ?? null), onDone()];
    if (link && connection.state.get().device?.link !== link) connection.start();
    return Promise.all(saving);
  }

  const moves = { step, onBack: () => setStep(step - 1), onNext: () => setStep(step + 1) };
  if (step === 1) return <CarStep onPick={pick} onSkip={() => Promise.all([setCarSources(atStart), onDone()])} />;
  if (kind === 'phone') return <PhoneStep {...moves} onNext={finish} />;
  if (step === 3) return <LibraryStep {...moves} />;
  if (step === 4) return <PermissionsStep {...moves} kind={kind} loggerLink={link} onNext={finish} />;
  return (
    <PairStep {...moves} kind={kind}>
      {kind === 'logger' ? (
        <LoggerPairing links={links} link={link} onLink={setLink} />
      ) : (
        <Panel>
          <SourceSection kind={kind} />
        </Panel>
      )}
    </PairStep>
  );
}
