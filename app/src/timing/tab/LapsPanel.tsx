import { formatTimeOf, type Lap } from '@rtd/core/timing/laps/lap';
import { hideTimesPreference } from '@rtd/core/timing/preferences';
import Pin from 'lucide-react-native/icons/pin';
import Sigma from 'lucide-react-native/icons/sigma';
import Target from 'lucide-react-native/icons/target';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { WetButton } from '../../garage/WetButton';
import { useCockpit } from '../../state/contexts';
import { useLive } from '../../state/live';
import { usePreference } from '../../state/preferences';
import { Button, IconButton } from '../../ui/Button';
import { Panel } from '../../ui/Panel';
import { Sheet } from '../../ui/Sheet';
import { Divider, Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { DriverSheet } from '../laps/DriverSheet';
import { LapSheet } from '../laps/LapSheet';
import { LapTable } from '../laps/LapTable';
import { ReferenceChoice } from '../settings/ReferenceChoice';

const HOW_TO_START = {
  launch: 'Stop at the start to arm the clock. It runs from your launch to the finish.',
  beam: 'The clock runs from when you cross the start line to the finish.',
  unsettled: 'Launch from the start line, or cross it, and the clock runs to the finish.',
};

export function LapsPanel() {
  const { race } = useCockpit();
  const { sessionId, track, laps, driver, reference } = useLive((state) => state.timing);
  const [hideTimes] = usePreference(hideTimesPreference);
  const [isCumulative, setCumulative] = useState(false);
  const [sheet, setSheet] = useState<'driver' | 'reference' | Lap>();
  const close = () => setSheet(undefined);
  const against = reference && !hideTimes ? `Against ${formatTimeOf(reference, reference.timeMs, 2)}` : 'Reference';
  return (
    <Panel gap={0} style={{ flexGrow: 1, padding: 0, overflow: 'hidden' }}>
      <Row gap={0} wrap style={styles.actions}>
        <Button
          kind="plain"
          label={against}
          icon={reference?.isPinned ? Pin : Target}
          onPress={() => setSheet('reference')}
        />
        <Button kind="plain" label={driver ?? 'Driver'} icon={User} onPress={() => setSheet('driver')} />
        <Row gap={0} style={styles.last}>
          <WetButton />
          <IconButton
            role="switch"
            aria-checked={isCumulative}
            label="Cumulative splits"
            tone={isCumulative ? 'accent' : 'muted'}
            icon={Sigma}
            onPress={() => setCumulative(!isCumulative)}
          />
        </Row>
      </Row>
      <Divider />
      <View style={styles.table}>
        {laps.length > 0 ? (
          <View style={StyleSheet.absoluteFill}>
            <LapTable
              laps={laps}
              newestFirst
              splits={isCumulative ? 'cumulative' : 'each'}
              hideTimes={hideTimes}
              onPress={setSheet}
            />
          </View>
        ) : (
          <Text tone="muted" align="center" style={styles.hint}>
            {track?.finish
              ? `No runs yet. ${HOW_TO_START[track.clockStart ?? 'unsettled']}`
              : 'No laps yet. The first begins when you cross the start/finish line.'}
          </Text>
        )}
      </View>
      {sheet === 'driver' && (
        <DriverSheet title="Who is driving?" driver={driver} onChange={race.setDriver} onClose={close} />
      )}
      {sheet === 'reference' && (
        <Sheet title="Reference" onClose={close}>
          <ReferenceChoice />
        </Sheet>
      )}
      {typeof sheet === 'object' && sessionId && (
        <LapSheet sessionId={sessionId} lap={sheet} hideTimes={hideTimes} onClose={close} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: space.xs },
  last: { marginLeft: 'auto' },
  table: { flexGrow: 1, minHeight: 230, justifyContent: 'center' },
  hint: { padding: space.xl },
});
