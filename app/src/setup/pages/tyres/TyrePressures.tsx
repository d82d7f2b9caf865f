import { tyrePressureNames, tyrePressuresPreference } from '@rtd/core/alarms/liveTyres';
import { unitOf } from '@rtd/core/channels/units';
import { CORNER_NAMES, CORNERS, type Corner } from '@rtd/core/channels/wheels';
import { chunk } from 'es-toolkit';
import { useState } from 'react';
import { View } from 'react-native';
import { useLive } from '../../../state/live';
import { usePreference } from '../../../state/preferences';
import { Panel } from '../../../ui/Panel';
import { ChoiceSheet } from '../../../ui/Select';
import { Row, Stack } from '../../../ui/stacks';
import { Text } from '../../../ui/Text';
import { themedStyles } from '../../../ui/theme';
import { RADIUS, space } from '../../../ui/tokens';
import { Touch } from '../../../ui/Touch';
import { LiveValue } from '../../parts/LiveValue';

export function usePressureNames() {
  const channels = useLive((state) => state.measuredChannels);
  return tyrePressureNames(channels, usePreference(tyrePressuresPreference)[0]);
}

/** As seen from above. */
export function TyrePressures() {
  const styles = useStyles();
  const channels = useLive((state) => state.measuredChannels);
  const [picked, setPicked] = usePreference(tyrePressuresPreference);
  const [picking, setPicking] = useState<Corner>();
  const names = usePressureNames();
  const channelAt = (corner: Corner) => names[CORNERS.indexOf(corner)] ?? '';
  const pressures = channels.filter(({ units }) => unitOf(units)?.quantity === 'pressure');
  return (
    <Panel title="Live pressures">
      {chunk(CORNERS, 2).map((axle) => (
        <Row key={axle[0]}>
          {axle.map((corner, side) => (
            <Touch
              key={corner}
              onPress={() => setPicking(corner)}
              style={[styles.corner, { flexDirection: side ? 'row-reverse' : 'row' }]}
            >
              <Stack gap={0} align={side ? 'flex-end' : 'flex-start'} fill>
                <Text kind="label">{CORNER_NAMES[corner]}</Text>
                <LiveValue name={channelAt(corner)} kind="value" />
                <Text kind="small" tone="accent">
                  {channelAt(corner) || 'Choose'}
                </Text>
              </Stack>
              <View style={styles.tyre} />
            </Touch>
          ))}
        </Row>
      ))}
      {picking && (
        <ChoiceSheet
          label={`${CORNER_NAMES[picking]} pressure`}
          options={pressures.map(({ name }) => ({ value: name, label: name }))}
          value={channelAt(picking)}
          onChange={(name) => setPicked({ ...picked, [picking]: name })}
          onClose={() => setPicking(undefined)}
        />
      )}
    </Panel>
  );
}

const useStyles = themedStyles((theme) => ({
  corner: { flex: 1, alignItems: 'center', padding: space.s, borderRadius: RADIUS, backgroundColor: theme.raised },
  tyre: {
    width: 22,
    height: 56,
    borderRadius: RADIUS,
    borderWidth: 2,
    borderColor: theme.outline,
    backgroundColor: theme.bg,
  },
}));
