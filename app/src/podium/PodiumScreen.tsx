import { podiumOnPreference, podiumRatePreference, podiumWarnedPreference } from '@rtd/core/podium/podium';
import { range } from 'es-toolkit';
import { useState } from 'react';
import { useRouter } from '../navigation/routes';
import { useCockpit, useServices } from '../state/contexts';
import { useLive } from '../state/live';
import { usePreference } from '../state/preferences';
import { useToasts } from '../state/toasts';
import { Button } from '../ui/Button';
import { Confirm } from '../ui/Confirm';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { Screen } from '../ui/Screen';
import { Select } from '../ui/Select';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { Toggle } from '../ui/Toggle';
import { PositionNotice } from '../uplinks/PositionNotice';
import { keyRefusedPreference, useIsKeyRefused } from '../uplinks/refusals';
import { UplinkChip } from '../uplinks/UplinkBadge';

const RATES = range(1, 11).map((hz) => ({ value: hz, label: `${hz} Hz` }));
const WARNING =
  'The link to Podium is not encrypted, so others on the network could read your device key and the car’s position. ' +
  'Streaming opens an event, and events may be public.';

export function PodiumScreen() {
  const { toastFailure } = useToasts();
  const { openScreen } = useRouter();
  const { podium } = useCockpit();
  const { openPodium, secrets } = useServices();
  const { phase, obstacle, isPositionHeldBack } = useLive((state) => state.podium);
  const [isOn, setOn] = usePreference(podiumOnPreference);
  const [rateHz, setRate] = usePreference(podiumRatePreference);
  const [isWarned, setWarned] = usePreference(podiumWarnedPreference);
  const [key, setKey] = useState(podium.key);
  const [step, setStep] = useState<'needsKey' | 'warning'>();
  const [, setRefused] = usePreference(keyRefusedPreference);
  const isRefused = useIsKeyRefused() && key.trim() === podium.key();
  const isMissing = (step === 'needsKey' || obstacle === 'noKey') && !key.trim();

  async function saveKey(typed: string) {
    if (typed.trim() === podium.key()) return;
    await podium.setKey(typed);
    await setRefused(false);
  }

  async function switchTo(on: boolean) {
    await saveKey(key);
    if (on && !podium.key()) return setStep('needsKey');
    if (on && !isWarned) return setStep('warning');
    await setOn(on);
  }

  return (
    <Screen
      title="Podium"
      subtitle="Live streaming to the service of RaceCapture’s maker"
      chip={<UplinkChip phase={phase} />}
      narrow
    >
      {!openPodium && (
        <Notice
          tone="warn"
          title="A browser cannot stream to Podium"
          detail="Podium takes plain TCP, which only the phone app can open. Your own pit wall works from here."
        >
          <Button label="Pit wall" onPress={() => openScreen('PitWallSettings')} />
        </Notice>
      )}
      <Panel gap="m">
        <TextField
          label="Device key"
          help={`From your device’s settings on Podium. ${secrets.survivesRestart ? 'Kept in this phone’s keychain.' : 'A browser forgets it when the page closes.'}`}
          error={isMissing ? 'Enter the key first.' : undefined}
          value={key}
          secureTextEntry
          autoComplete="off"
          autoCapitalize="none"
          maxLength={100}
          onType={setKey}
          onChange={(typed) => saveKey(typed).catch(toastFailure)}
        />
        <Select label="Rate" options={RATES} value={rateHz} onChange={setRate} help="Frames sent each second." />
        <Toggle label="Stream to Podium" value={isOn} disabled={!openPodium && !isOn} onChange={switchTo} />
      </Panel>
      {isRefused && (
        <Notice
          tone="bad"
          title="Podium did not accept this key."
          detail="Check it against your device’s settings on Podium, then switch on again."
        />
      )}
      {obstacle === 'modem' && (
        <Notice
          title="The logger streams by itself"
          detail="Its cellular modem is on, so the phone sends nothing, and cannot hold back the car’s position away from a track. To stream from the phone, turn cellular off in Setup."
        />
      )}
      {phase === 'buffering' && (
        <Notice
          tone="warn"
          title="Waiting for Podium"
          detail="The last 10 minutes are kept, and sent when it answers."
        />
      )}
      {isPositionHeldBack && <PositionNotice />}
      <Text kind="small">{WARNING}</Text>
      {step === 'warning' && (
        <Confirm
          title="Before you stream"
          detail={WARNING}
          action="Start streaming"
          onConfirm={() => Promise.all([setWarned(true), setOn(true)])}
          onClose={() => setStep(undefined)}
        />
      )}
    </Screen>
  );
}
