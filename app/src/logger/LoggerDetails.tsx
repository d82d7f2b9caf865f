import { isSameDevice } from '@rtd/core/links/device';
import { LINK_KINDS } from '@rtd/core/links/transport';
import { knownLoggersPreference } from '@rtd/core/logger/devices';
import { isFirmwareBefore, MINIMUM_FIRMWARE } from '@rtd/core/logger/identity';
import { useState } from 'react';
import { DeviceList } from '../pairing/DeviceList';
import { NoLinkNotice } from '../pairing/NoLinkNotice';
import { ProblemNotice } from '../pairing/ProblemNotice';
import { useCockpit } from '../state/contexts';
import { useLive } from '../state/live';
import { usePreference } from '../state/preferences';
import { useSourceKinds } from '../state/sources';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Stack } from '../ui/stacks';
import { Text } from '../ui/Text';
import { LoggerCard } from './LoggerCard';
import { useSoughtLogger } from './useSoughtLogger';

export function LoggerDetails() {
  const { device, logger, problem, slowedToHz } = useLive((state) => state.connection);
  const [known] = usePreference(knownLoggersPreference);
  return (
    <>
      {problem && <ProblemNotice problem={problem} noun="logger" />}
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
      <Devices isConnected={logger !== null} isKnown={known.length > 0} />
    </>
  );
}

function Devices({ isConnected, isKnown }: { isConnected: boolean; isKnown: boolean }) {
  const sought = useSoughtLogger();
  const sharesSheet = useSourceKinds().length > 1 && isKnown;
  const { transports } = useCockpit();
  const isRecording = useLive((state) => state.recorder.session !== null);
  // A scan shares the radio with the link, and can cost samples.
  const [looks, setLooks] = useState(!(isConnected && isRecording) && !sharesSheet);
  const links = LINK_KINDS.filter((link) => transports[link]);
  if (links.length === 0) return <NoLinkNotice noun={sought.noun} />;
  if ((isConnected || sharesSheet) && !looks)
    return <Button label="Show paired and nearby devices" onPress={() => setLooks(true)} />;
  return (
    <Stack gap="l">
      {links.map((link) => (
        <DeviceList key={link} link={link} sought={sought} />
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
