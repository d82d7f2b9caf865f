import { useDispatch } from 'react-redux';
import { BackgroundWarning } from '../background/BackgroundWarning';
import { frailestLinkOf } from '../background/links';
import { useLive } from '../state/live';
import { defineShared } from '../state/shared';
import { useSourceKinds } from '../state/sources';
import { Sheet } from '../ui/Sheet';
import { Stack } from '../ui/stacks';
import { Steps } from '../ui/Steps';
import { Text } from '../ui/Text';
import { Section, SourceSection } from './SourceSection';
import { SourceSwitches } from './SourceSwitches';

const TIPS = [
  'Toggle Bluetooth (or Wi-Fi) off and on again.',
  'Switch it off and on, and give it ten seconds.',
  'Close any other app that uses it. Bluetooth serves one at a time.',
  'Restart this device.',
];

export const isConnectionSheetOpen = defineShared('isConnectionSheetOpen', false);

export function useConnectionSheet() {
  const dispatch = useDispatch();
  return { openConnectionSheet: () => dispatch(isConnectionSheetOpen.set(true)) };
}

export function ConnectionSheet() {
  const dispatch = useDispatch();
  return (
    useLive(isConnectionSheetOpen.get) && (
      <Sheet title="Connection" onClose={() => dispatch(isConnectionSheetOpen.set(false))}>
        <ConnectionDetails />
      </Sheet>
    )
  );
}

export function ConnectionDetails() {
  const kinds = useSourceKinds();
  const link = useLive(({ sources, preferences }) => frailestLinkOf(sources, preferences));
  return (
    <Stack gap="xl">
      {kinds.map((kind) => (
        <SourceSection key={kind} kind={kind} />
      ))}
      {kinds.length > 0 && <BackgroundWarning link={link} />}
      <Section title="In this car">
        {kinds.length === 0 && <Text>For gauges and lap times, turn on whatever you have. A phone is enough.</Text>}
        <SourceSwitches />
      </Section>
      {kinds.some((kind) => kind !== 'phone') && (
        <Section title="If it will not connect">
          <Steps steps={TIPS} />
        </Section>
      )}
    </Stack>
  );
}
