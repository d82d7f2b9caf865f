import { CORNERS_CREDIT, CORNERS_LICENCE } from '@rtd/core/tracks/cornersCredit';
import { LIBRARY_CREDIT } from '@rtd/core/tracks/track';
import Constants from 'expo-constants';
import { Image } from 'react-native';
import { Panel } from '../ui/Panel';
import { Screen } from '../ui/Screen';
import { Row, Stack } from '../ui/stacks';
import { Text } from '../ui/Text';
import { RADIUS } from '../ui/tokens';

export function AboutScreen() {
  return (
    <Screen title="About" narrow>
      <Panel>
        <Row gap="m">
          <Image
            aria-hidden
            source={require('../../assets/icon.png')}
            style={{ width: 64, height: 64, borderRadius: RADIUS }}
          />
          <Stack gap={0} fill>
            <Text kind="heading">Race Telemetry Dashboard</Text>
            <Text tone="muted">Version {Constants.expoConfig?.version}</Text>
          </Stack>
        </Row>
        <Text>
          A dash, lap timer, setup tool and analyst for RaceCapture loggers. RaceCapture and Podium are products of
          Autosport Labs, who neither make nor endorse this app.
        </Text>
      </Panel>
      <Panel title="Track data">
        <Text selectable>{LIBRARY_CREDIT}</Text>
        <Text selectable>{CORNERS_CREDIT}</Text>
        <Text kind="small" selectable>
          {CORNERS_LICENCE.replace(/([^\n]{60,})\n(?!\n)/g, '$1 ')}
        </Text>
      </Panel>
      <Panel title="Type, icons and maps">
        <Text>
          Titillium Web by the Accademia di Belle Arti di Urbino (SIL Open Font License). Icons by Lucide (ISC). Maps in
          a browser by MapLibre (BSD).
        </Text>
      </Panel>
    </Screen>
  );
}
