import { unitOf } from '@rtd/core/channels/units';
import { CORNERS, type Corner } from '@rtd/core/dash/screens';
import { findCorners } from '@rtd/core/dash/thermal';
import { defineCarSetting } from '@rtd/core/database/preferences';
import { chunk } from 'es-toolkit';
import { useState } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import { useLive } from '../../state/live';
import { usePreference } from '../../state/preferences';
import { Panel } from '../../ui/Panel';
import { ChoiceSheet } from '../../ui/Select';
import { Row, Stack } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/theme';
import { RADIUS, space } from '../../ui/tokens';
import { Touch } from '../../ui/Touch';
import { LiveValue } from '../parts/LiveValue';

const cornersPreference = defineCarSetting('tpmsCorners', z.partialRecord(z.enum(CORNERS), z.string()), {});

const NAMES = { FL: 'Front left', FR: 'Front right', RL: 'Rear left', RR: 'Rear right' };

/** As seen from above. A corner follows its channel's name until the user picks another. */
export function TyrePressures() {
  const styles = useStyles();
  const channels = useLive((state) => state.measuredChannels);
  const [picked, setPicked] = usePreference(cornersPreference);
  const [picking, setPicking] = useState<Corner>();
  const named = findCorners(channels, 'tyres');
  const channelAt = (corner: Corner) => picked[corner] ?? named[corner]?.pressure ?? '';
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
                <Text kind="label">{NAMES[corner]}</Text>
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
      <Text kind="small">
        TPMS is untried on real hardware. The settings below are those that this logger returned.
      </Text>
      {picking && (
        <ChoiceSheet
          label={`${NAMES[picking]} pressure`}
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
