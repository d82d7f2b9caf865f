import { conePenaltyPreference } from '@rtd/core/timing/preferences';
import { usePreference } from '../../state/preferences';
import { Panel } from '../../ui/Panel';
import { Screen } from '../../ui/Screen';
import { NumberField } from '../../ui/TextField';
import { useSavingField } from '../../ui/useSettingsForm';
import { ReferenceChoice } from './ReferenceChoice';

export function TimingSettings() {
  const penalty = useSavingField(conePenaltyPreference.schema, ...usePreference(conePenaltyPreference));
  return (
    <Screen title="Lap timing" narrow>
      <Panel>
        <ReferenceChoice />
      </Panel>
      <Panel>
        <NumberField label="Penalty for each cone" unit="s" {...penalty} />
      </Panel>
    </Screen>
  );
}
