import { describeOuting } from '@rtd/core/analysis/outingCard/wording';
import { NO_VALUE } from '@rtd/core/channels/numbers';
import { hasLongStandstill } from '@rtd/core/outings/divide';
import { sessionLegs } from '@rtd/core/outings/leg';
import { bestOfOuting, raceChoice } from '@rtd/core/outings/outing';
import type { Session } from '@rtd/core/sessions/session';
import { describeChanges } from '@rtd/core/setupSheet/changes';
import { formatTimeOf, scoredMs, type Lap } from '@rtd/core/timing/laps/lap';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { StyleSheet } from 'react-native';
import { useRouter } from '../navigation/routes';
import { useSheetUnits } from '../setupSheet/lines';
import { useSheets } from '../setupSheet/useSheets';
import { useCockpit } from '../state/contexts';
import { useUnits } from '../state/preferences';
import { documentsOf, entriesOf, useStored } from '../state/stored';
import { Button, IconButton } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { Row, Stack } from '../ui/stacks';
import { Text } from '../ui/Text';
import { space, touch } from '../ui/tokens';
import { Touch } from '../ui/Touch';

/** For each outing, what its setup sheet changed. */
export function useChanges(sessionId: string) {
  const units = useSheetUnits();
  return useSheets(sessionId).data?.sheets.map((sheet) => describeChanges(sheet, units).join(' · ')) ?? [];
}

export function OutingsPanel({ session, laps }: { session: Session; laps: readonly Lap[] }) {
  const { id: sessionId, outings } = session;
  const { editor } = useCockpit();
  const { openScreen } = useRouter();
  const [units, changes] = [useUnits(), useChanges(sessionId)];
  const legs = useStored(documentsOf(sessionLegs, sessionId)).data ?? [];
  const said = useStored(entriesOf(raceChoice, sessionId)).data?.at(0);
  const isWhole = outings.length === 1;
  const choice = (!isWhole || said?.isRace || hasLongStandstill(outings[0], legs)) && (
    <Button
      kind="plain"
      label={isWhole ? 'It was no race' : 'It was one race'}
      onPress={() => editor.callRace(sessionId, !isWhole)}
    />
  );
  return (
    <Panel role="region" aria-label="Outings" title="Outings" aside={choice} gap={0} style={styles.panel}>
      {outings.map((each, index) => {
        const [best, outing] = [bestOfOuting(each, laps), String(index + 1)];
        return (
          <Row key={each.startMs} gap="xs">
            <Touch onPress={() => openScreen('Outing', { sessionId, outing })} style={styles.outing}>
              <Stack gap={0} fill>
                <Text kind="strong">Outing {outing}</Text>
                <Text kind="small">{describeOuting(session, index + 1, units)}</Text>
                {changes[index] ? (
                  <Text kind="small" tone="accent">
                    {changes[index]}
                  </Text>
                ) : null}
              </Stack>
              <Text kind="heading" tone={best?.isBest ? 'best' : best ? 'text' : 'muted'}>
                {best ? formatTimeOf(best, scoredMs(best)) : NO_VALUE}
              </Text>
            </Touch>
            <IconButton
              label={`Setup sheet of outing ${outing}`}
              icon={ClipboardList}
              tone="accent"
              onPress={() => openScreen('SetupSheet', { sessionId, outing })}
            />
          </Row>
        );
      })}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: space.s, paddingRight: space.xs },
  outing: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    minHeight: touch.finger,
    paddingVertical: space.xs,
  },
});
