import { formatClock } from '@rtd/core/channels/numbers';
import { drivenMs } from '@rtd/core/race/stints';
import { hideTimesPreference } from '@rtd/core/timing/preferences';
import { uniq } from 'es-toolkit';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Flag from 'lucide-react-native/icons/flag';
import Fuel from 'lucide-react-native/icons/fuel';
import TimerReset from 'lucide-react-native/icons/timer-reset';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useRouter } from '../../navigation/routes';
import { useCockpit } from '../../state/contexts';
import { useLive, useLiveEvery } from '../../state/live';
import { usePreference } from '../../state/preferences';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Panel } from '../../ui/Panel';
import { Screen } from '../../ui/Screen';
import { Row, Stack } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { useWindowClass } from '../../ui/useWindowClass';
import { FuelTile } from '../board/FuelTile';
import { NextStopTile } from '../board/NextStopTile';
import { RaceClocks } from '../board/RaceClocks';
import { StintTile } from '../board/StintTile';
import { StintTimeline } from '../board/StintTimeline';
import { driverName } from '../terms/wording';
import { DriverButtons } from './DriverButtons';
import { FuelQuestion } from './FuelQuestion';
import { FuelSheet } from './FuelSheet';
import { RaceClockSheet } from './RaceClockSheet';
import { StopList } from './StopList';

/** The crew's page in the car. */
export function RaceScreen() {
  const { openScreen } = useRouter();
  const session = useLive(({ recorder }) => recorder.session);
  const lastSessionId = useLive(({ timing }) => timing.sessionId);
  const { stops, stints, race, finishMs } = useLive((state) => state.race);
  const driver = useLive(({ timing }) => timing.driver);
  const isRoomy = useWindowClass().size !== 'compact';
  const Columns = isRoomy ? Row : Stack;
  return (
    <Screen title="Race" actions={<Clocks />}>
      {session && <FuelQuestion session={session} />}
      <Board />
      <Actions />
      <Columns align={isRoomy ? 'flex-start' : 'stretch'}>
        <Panel title="In the car" fill={isRoomy}>
          <DriverButtons chosen={driver} role="Driving" />
          <DriverTotals />
        </Panel>
        {session && (
          <Stack fill={isRoomy}>
            <StopList session={session} stops={stops} stints={stints} span={{ race, finishMs }} />
          </Stack>
        )}
      </Columns>
      <Panel gap={0}>
        <ListRow
          icon={Users}
          title="Drivers and fuel"
          detail="Driving order, stint limit and tank"
          onPress={() => openScreen('RaceSettings')}
        />
        <ListRow
          icon={TimerReset}
          title="Pit timer"
          detail="Required stop time, speed limit and saved rules"
          onPress={() => openScreen('PitRules')}
        />
        {lastSessionId && (
          <ListRow
            icon={ClipboardList}
            title="Race report"
            detail="Each driver’s pace, time in the pits and fuel"
            onPress={() => openScreen('RaceReport', { sessionId: lastSessionId })}
          />
        )}
      </Panel>
    </Screen>
  );
}

const useNow = () => ({
  status: useLive(({ race }) => race),
  nowMs: useLiveEvery(500, ({ sessionMs }) => sessionMs),
});

const Clocks = () => <RaceClocks {...useNow()} />;

function Board() {
  const { status, nowMs } = useNow();
  const laps = useLive(({ timing }) => timing.laps);
  const [hidesTimes] = usePreference(hideTimesPreference);
  return (
    <>
      <Row wrap align="stretch">
        {[StintTile, FuelTile, NextStopTile].map((Part, index) => (
          <Part key={index} status={status} nowMs={nowMs} style={styles.tile} />
        ))}
      </Row>
      <StintTimeline {...status} laps={hidesTimes ? [] : laps} nowMs={nowMs} isLive />
    </>
  );
}

function Actions() {
  const { openTab } = useRouter();
  const { startStop, endStop } = useCockpit().race;
  const { stop, race } = useLive(({ race }) => race);
  const [sheet, setSheet] = useState<'clock' | 'fuel'>();
  const close = () => setSheet(undefined);
  function start() {
    startStop();
    openTab('Dashboard');
  }
  return (
    <Row wrap>
      <Button
        glove
        fill
        icon={TimerReset}
        label={stop ? 'End stop' : 'Start a stop'}
        onPress={stop ? endStop : start}
      />
      <Button glove fill icon={Fuel} label="Set fuel" onPress={() => setSheet('fuel')} />
      <Button
        glove
        fill
        icon={Flag}
        label={race ? 'Race clock' : 'Start the race clock'}
        onPress={() => setSheet('clock')}
      />
      {sheet === 'clock' && <RaceClockSheet onClose={close} />}
      {sheet === 'fuel' && <FuelSheet onClose={close} />}
    </Row>
  );
}

function DriverTotals() {
  const { status, nowMs } = useNow();
  return uniq([...status.drivers, ...status.stints.map(({ driver }) => driver)]).map((driver) => (
    <Row key={driver ?? ''} role="group" aria-label={`${driverName(driver)}’s total`}>
      <Text fill numberOfLines={1}>
        {driverName(driver)}
      </Text>
      <Text kind="strong">{formatClock(drivenMs(status.stints, driver, nowMs))}</Text>
    </Row>
  ));
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, flexBasis: 170 } });
