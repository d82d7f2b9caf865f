import { formatClock } from '@rtd/core/channels/numbers';
import { drivenMs } from '@rtd/core/race/stints';
import { hideTimesPreference } from '@rtd/core/timing/preferences';
import { uniq } from 'es-toolkit';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import TimerReset from 'lucide-react-native/icons/timer-reset';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet } from 'react-native';
import { useLive, useLiveEvery } from '../../state/live';
import { usePreference } from '../../state/preferences';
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
import { useDesk } from '../terms/desk';
import { driverName } from '../terms/wording';
import { DriverButtons } from './DriverButtons';
import { FuelQuestion } from './FuelQuestion';
import { RaceActions } from './RaceActions';
import { StopList } from './StopList';

/** The crew's page, in the car or on the pit wall. */
export function RaceScreen() {
  const desk = useDesk();
  const { session, stops, stints, race, finishMs, breaksRule } = useLive(desk.race);
  const [lastSessionId, driver] = [useLive(desk.sessionId), useLive(desk.driver)];
  const canEdit = desk.role !== 'viewer';
  const isRoomy = useWindowClass().size !== 'compact';
  const isUnderClocks = isRoomy && desk.role !== 'car';
  const Columns = isRoomy ? Row : Stack;
  return (
    <Screen title="Race" actions={!isUnderClocks && <Clocks />}>
      {session && canEdit && <FuelQuestion session={session} />}
      <Board />
      {canEdit && <RaceActions />}
      <Columns align={isRoomy ? 'flex-start' : 'stretch'}>
        <Panel title="In the car" fill={isRoomy}>
          {canEdit && <DriverButtons chosen={driver} role="Driving" />}
          <DriverTotals />
        </Panel>
        {session && (
          <Stack fill={isRoomy}>
            <StopList session={session} stops={stops} stints={stints} span={{ race, finishMs }} isReadOnly={!canEdit} />
          </Stack>
        )}
      </Columns>
      <Panel gap={0}>
        <ListRow
          icon={ListOrdered}
          title="Plan"
          tone={breaksRule ? 'warn' : undefined}
          detail={breaksRule ? 'It cannot keep every rule' : 'Stints to the flag, and the fuel to save'}
          onPress={() => desk.open('RacePlan')}
        />
        {canEdit && (
          <>
            <ListRow
              icon={Users}
              title="Drivers and fuel"
              detail="Driving order, stint limit and tank"
              onPress={() => desk.open('RaceSettings')}
            />
            <ListRow
              icon={TimerReset}
              title="Pit timer"
              detail="Required stop time and speed limit"
              onPress={() => desk.open('PitRules')}
            />
          </>
        )}
        {lastSessionId && (
          <ListRow
            icon={ClipboardList}
            title="Race report"
            detail="Each driver’s pace, time in the pits and fuel"
            onPress={() => desk.open('RaceReport')}
          />
        )}
      </Panel>
    </Screen>
  );
}

function useNow() {
  const { race, clock } = useDesk();
  return { status: useLive(race), nowMs: useLiveEvery(500, clock) };
}

const Clocks = () => <RaceClocks {...useNow()} />;

function Board() {
  const { status, nowMs } = useNow();
  const laps = useLive(useDesk().laps);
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
