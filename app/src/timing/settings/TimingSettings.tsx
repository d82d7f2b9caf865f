import { conePenaltyPreference } from '@rtd/core/timing/preferences';
import { useState } from 'react';
import { usePreference } from '../../state/preferences';
import { Panel } from '../../ui/Panel';
import { Screen } from '../../ui/Screen';
import { NumberField } from '../../ui/TextField';
import { ReferenceChoice } from './ReferenceChoice';

export function TimingSettings() {
  const [penaltyS, setPenalty] = usePreference(conePenaltyPreference);
  const [typedS, setTyped] = useState<number | null>(penaltyS);
  const check = (seconds: number | null) => conePenaltyPreference.schema.safeParse(seconds).data;
  function change(seconds: number | null) {
    setTyped(seconds);
    void setPenalty(check(seconds) ?? penaltyS);
  }
  return (
    <Screen title="Lap timing" narrow>
      <Panel>
        <ReferenceChoice />
      </Panel>
      <Panel>
        <NumberField
          label="Penalty for each cone"
          unit="s"
          value={typedS}
          onChange={change}
          error={check(typedS) === undefined ? 'Enter 0 to 60 seconds.' : undefined}
        />
      </Panel>
    </Screen>
  );
}
