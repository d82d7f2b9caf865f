import { use } from 'react';
import { FeaturesContext } from '../navigation/feature';
import { useRouter } from '../navigation/routes';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { Screen } from '../ui/Screen';
import { Row, Stack } from '../ui/stacks';
import { LookPanel } from './LookPanel';
import { UnitsPanel } from './UnitsPanel';

const COLUMN = { flexGrow: 1, flexShrink: 1, flexBasis: 320 };

export function SettingsScreen() {
  return (
    <Screen title="Settings">
      <Row wrap align="flex-start">
        <Stack style={COLUMN}>
          <Pages group="Driving" />
          <Pages group="Pit wall and Podium" />
        </Stack>
        <Stack style={COLUMN}>
          <LookPanel />
          <UnitsPanel />
        </Stack>
        <Stack style={COLUMN}>
          <Pages group="This device" />
        </Stack>
      </Row>
    </Screen>
  );
}

function Pages({ group }: { group: string }) {
  const { openScreen } = useRouter();
  const screens = use(FeaturesContext).flatMap((feature) => feature.screens ?? []);
  return (
    <Panel title={group} gap={0}>
      {screens.map(
        ({ name, title, inSettings }) =>
          inSettings?.group === group && (
            <ListRow
              key={name}
              title={title}
              icon={inSettings.icon}
              detail={inSettings.detail}
              onPress={() => openScreen(name)}
            />
          ),
      )}
    </Panel>
  );
}
