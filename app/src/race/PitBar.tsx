import { formatClock } from '@rtd/core/channels/numbers';
import { withSign } from '@rtd/core/race/stops/accuracy';
import Check from 'lucide-react-native/icons/check';
import Maximize from 'lucide-react-native/icons/maximize-2';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { Caption, Tile } from '../instruments/Tile';
import { Button } from '../ui/Button';
import { Row } from '../ui/stacks';
import { fonts, space, touch } from '../ui/tokens';
import { useWindowClass } from '../ui/useWindowClass';
import { useStopActions } from './crew/useStopActions';
import { Lit } from './stop/Lit';
import { chooseStopScreen, useRunningStop, useStopClock, type RunningStopProps } from './stop/useRunningStop';

/** Shows its children, the bottom bar, unless a stop is running that has not taken over the screen. */
export function PitBar({ children }: { children: ReactNode }) {
  const running = useRunningStop();
  return running && !running.takesOver ? <Timer {...running} /> : children;
}

function Timer({ stop, session }: RunningStopProps) {
  const { laneMs, leaveInMs, isLit } = useStopClock(stop);
  const dispatch = useDispatch();
  const { confirm, remove } = useStopActions(session.id);
  const isRoomy = useWindowClass().size !== 'compact';
  const button = !isRoomy && { paddingHorizontal: space.s };
  const countdown = leaveInMs > 0 ? `Leave in ${formatClock(leaveInMs)}` : 'Leave now';
  return (
    <Row role="region" aria-label="Pit timer" align="stretch" style={styles.bar}>
      <Lit isLit={isLit}>
        <Tile role="timer" aria-label="Pit time" style={[styles.timer, isRoomy && styles.oneLine]}>
          <Caption kind="label" tone={stop.confirmed ? 'accent' : 'warn'}>
            {stop.confirmed ? 'In the pits' : 'Pit stop?'}
          </Caption>
          <Row align="baseline">
            <Caption size={isRoomy ? 44 : 32} tone="text" style={styles.digits}>
              {withSign(stop.accuracy, formatClock(laneMs))}
            </Caption>
            {stop.targetMs !== null && (stop.confirmed || isRoomy) && (
              <Caption size={isRoomy ? 20 : 14}>
                {stop.confirmed ? countdown : `of ${formatClock(stop.targetMs)}`}
              </Caption>
            )}
          </Row>
        </Tile>
      </Lit>
      {stop.confirmed ? (
        <Button glove label="Open" icon={Maximize} onPress={() => dispatch(chooseStopScreen(stop, true))} />
      ) : (
        <>
          <Button
            glove
            label="Confirm"
            icon={isRoomy ? Check : undefined}
            style={button}
            onPress={() => confirm(stop)}
          />
          <Button glove label="Remove" icon={isRoomy ? X : undefined} style={button} onPress={() => remove(stop)} />
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.m, paddingBottom: space.xs },
  timer: { flex: 1, minHeight: touch.glove, paddingVertical: 0, justifyContent: 'center' },
  oneLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: space.m },
  digits: { fontFamily: fonts.bold },
});
