import type { SourceKind } from '@rtd/core/sources/kinds';
import { SOURCE_WORDS } from '../sources/words';
import { useCockpit } from '../state/contexts';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/stacks';
import { useTheme } from '../ui/theme';
import { space } from '../ui/tokens';
import { MODELS, type Model } from './models';
import { WhyAgain } from './WhyAgain';
import { WizardStep } from './WizardStep';

export type OtherSource = Exclude<SourceKind, 'logger'>;

const OTHERS: OtherSource[] = ['phone', 'racebox', 'nmea', 'elm327'];

export function CarStep({ onPick, onSkip }: { onPick(choice: Model | OtherSource): unknown; onSkip(): unknown }) {
  const { sources } = useCockpit();
  const card = { backgroundColor: useTheme().surface, paddingHorizontal: space.m };
  return (
    <WizardStep
      step={1}
      title="What is in your car?"
      detail="Pick what gives the app its data. You can add more."
      actions={<Button fill kind="plain" label="I only want to look at logs" onPress={onSkip} />}
    >
      <WhyAgain />
      {OTHERS.filter((kind) => sources.all.some(({ id }) => id === kind)).map((kind) => (
        <ListRow
          key={kind}
          icon={SOURCE_WORDS[kind].icon}
          title={kind === 'phone' ? 'Just this phone' : SOURCE_WORDS[kind].title}
          detail={SOURCE_WORDS[kind].detail}
          onPress={() => onPick(kind)}
          style={card}
        />
      ))}
      <Panel gap={0} style={{ paddingTop: 0 }}>
        <ListRow icon={SOURCE_WORDS.logger.icon} title="RaceCapture" detail="Which logger is in your car?" />
        <Row wrap>
          {MODELS.map((model) => (
            <Button
              key={model.name}
              fill
              label={model.name.replace('RaceCapture/', '')}
              aria-label={`${model.name}: ${model.detail}`}
              onPress={() => onPick(model)}
            />
          ))}
        </Row>
      </Panel>
    </WizardStep>
  );
}
