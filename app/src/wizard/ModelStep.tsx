import { LINKS } from '../logger/links';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { useTheme } from '../ui/theme';
import { space } from '../ui/tokens';
import { MODELS, type Model } from './models';
import { WhyAgain } from './WhyAgain';
import { WizardStep } from './WizardStep';

export function ModelStep({ onPick, onSkip }: { onPick(model: Model): void; onSkip(): unknown }) {
  const card = { backgroundColor: useTheme().surface, paddingHorizontal: space.l, paddingVertical: space.s };
  return (
    <WizardStep
      step={1}
      title="Which logger is in your car?"
      detail="Live gauges, a predicted lap time and every session recorded, a minute from now."
      actions={<Button fill kind="plain" label="I only want to look at logs" onPress={onSkip} />}
    >
      <WhyAgain />
      {MODELS.map((model) => (
        <ListRow
          key={model.name}
          icon={LINKS[model.links[0]].icon}
          title={model.name}
          detail={model.detail}
          onPress={() => onPick(model)}
          style={card}
        />
      ))}
    </WizardStep>
  );
}
