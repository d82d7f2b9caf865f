import { isSameDevice } from '@rtd/core/links/device';
import { LINK_KINDS } from '@rtd/core/links/transport';
import { knownLoggersPreference } from '@rtd/core/logger/devices';
import { isFirmwareBefore, MINIMUM_FIRMWARE } from '@rtd/core/logger/identity';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { BackgroundWarning } from '../background/BackgroundWarning';
import { useCockpit } from '../state/contexts';
import { useLive } from '../state/live';
import { usePreference } from '../state/preferences';
import { defineShared } from '../state/shared';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Divider, Stack } from '../ui/stacks';
import { Steps } from '../ui/Steps';
import { Text } from '../ui/Text';
import { DeviceList } from './DeviceList';
import { LoggerCard } from './LoggerCard';
import { NoLinkNotice } from './NoLinkNotice';
import { ProblemNotice } from './ProblemNotice';

const TIPS = [
  'Toggle Bluetooth (or Wi-Fi) off and on again.',
  'Restart the logger, and give it ten seconds.',
  'Close any other app that uses the logger. Bluetooth serves one at a time.',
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
  const { device, logger, problem, slowedToHz } = useLive((state) => state.connection);
  const [known] = usePreference(knownLoggersPreference);
  return (
    <>
      {problem && <ProblemNotice problem={problem} />}
      {slowedToHz !== null && (
        <Notice
          tone="warn"
          title={`Slowed to ${slowedToHz} samples a second`}
          detail="The logger’s Wi-Fi left samples out at the full rate, which is tried again now and then. Fewer or slower channels in Setup may help."
        />
      )}
      {logger && isFirmwareBefore(logger.firmware) && (
        <Notice
          tone="warn"
          title="Update the logger’s firmware"
          detail={`It runs ${logger.firmware}, and the app needs ${MINIMUM_FIRMWARE}. Until then Setup is read-only and the link may be unreliable. An update erases the logger’s settings, so save them from Setup first.`}
        />
      )}
      {device && !known.some((each) => isSameDevice(each, device)) && <LoggerCard device={device} />}
      {known.map((each) => (
        <LoggerCard key={each.link + each.address} device={each} known={each} />
      ))}
      <Losses />
      <Devices isConnected={logger !== null} />
      {device && <BackgroundWarning link={device.link} />}
      <Divider />
      <Text kind="label" role="heading" aria-level={3}>
        If it will not connect
      </Text>
      <Steps steps={TIPS} />
    </>
  );
}

function Devices({ isConnected }: { isConnected: boolean }) {
  const { transports } = useCockpit();
  const isRecording = useLive((state) => state.recorder.session !== null);
  // A scan shares the radio with the link, and can cost samples.
  const [looks, setLooks] = useState(!(isConnected && isRecording));
  const links = LINK_KINDS.filter((link) => transports[link]);
  if (links.length === 0) return <NoLinkNotice />;
  if (isConnected && !looks) return <Button label="Show paired and nearby devices" onPress={() => setLooks(true)} />;
  return (
    <Stack gap="l">
      {links.map((link) => (
        <DeviceList key={link} link={link} />
      ))}
    </Stack>
  );
}

function Losses() {
  const summary = useLive(({ linkCounts }) => {
    const { drops, unreadableLines, unmatchedFrames } = linkCounts;
    return (
      drops + unreadableLines + unmatchedFrames > 0 &&
      `Drops ${drops} · Unreadable lines ${unreadableLines} · Skipped samples ${unmatchedFrames}`
    );
  });
  return summary ? <Text kind="small">{summary}</Text> : null;
}
