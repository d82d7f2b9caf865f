import { sessionNameOf } from '@rtd/core/analysis/sessionName';
import type { Coaching } from '@rtd/core/coach/coaching';
import { describePotential, describePractice } from '@rtd/core/coach/wording';
import { useState } from 'react';
import { useCoachRoutes } from '../../coach/routes';
import { Coached, Tips } from '../../coach/Tips';
import { useParams } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { Select } from '../../ui/Select';
import { Row, Stack } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { NamesSheet } from '../debrief/NamesSheet';
import { ModelButton } from './ModelButton';
import { LapsByCorners } from './tables';
import { WithPractice } from './WithPractice';

const CHOICE = { flexGrow: 1, flexShrink: 1, flexBasis: 260, maxWidth: 440 };

export function CoachScreen() {
  const { openCoach } = useCoachRoutes();
  return (
    <WithPractice {...useParams<'Coach'>()}>
      {(practice, session, all) => (
        <Screen title="Coach" subtitle={sessionNameOf(session)}>
          <Row wrap>
            <Stack style={CHOICE}>
              <Select
                label="Laps"
                options={all.map((value) => ({
                  value,
                  label: describePractice(value),
                  detail: value.laps[0].courseName,
                }))}
                value={practice}
                onChange={openCoach}
              />
            </Stack>
            <Stack style={CHOICE}>
              <ModelButton session={session} practice={practice} />
            </Stack>
          </Row>
          <Coached practice={practice}>{(coaching) => <Findings coaching={coaching} />}</Coached>
        </Screen>
      )}
    </WithPractice>
  );
}

function Findings({ coaching }: { coaching: Coaching }) {
  const [isNaming, setNaming] = useState(false);
  const { corners, cornerMap, reference } = coaching.study;
  return (
    <>
      {coaching.tips.length > 0 && (
        <Row role="group" aria-label="Potential" gap="m">
          <Text kind="value" tone="accent">
            {describePotential(coaching)}
          </Text>
          <Stack gap={0} fill>
            <Text kind="label" tone="text">
              Potential
            </Text>
            <Text kind="small">Off a lap with {coaching.tips.length > 1 ? 'these habits' : 'this habit'}</Text>
          </Stack>
        </Row>
      )}
      <Tips coaching={coaching} />
      <LapsByCorners coaching={coaching} />
      <Button label="Name the corners" onPress={() => setNaming(true)} style={{ alignSelf: 'flex-start' }} />
      {isNaming && <NamesSheet {...{ corners, cornerMap }} driven={reference} onClose={() => setNaming(false)} />}
    </>
  );
}
