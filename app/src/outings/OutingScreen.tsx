import type { OutingCard as Card } from '@rtd/core/analysis/outingCard/card';
import { describeOuting } from '@rtd/core/analysis/outingCard/wording';
import { titleOf } from '@rtd/core/analysis/sessionList';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useParams, useRouter } from '../navigation/routes';
import { NoSuchOuting, OutingSteps } from '../sessions/OutingSteps';
import { WithSession } from '../sessions/WithSession';
import { ShareButton } from '../sharing/ShareButton';
import { useUnits } from '../state/preferences';
import { ListRow } from '../ui/ListRow';
import { Loaded } from '../ui/Loaded';
import { Panel } from '../ui/Panel';
import { Screen } from '../ui/Screen';
import { Row } from '../ui/stacks';
import { OutingCard, OutingLaps, useOutingCard } from './OutingCard';
import { useChanges } from './OutingsPanel';

export function OutingScreen() {
  const { sessionId, outing } = useParams<'Outing'>();
  const [number, units] = [Number(outing), useUnits()];
  const query = useOutingCard(sessionId, number);
  return (
    <WithSession id={sessionId}>
      {(session) => (
        <Screen
          title={`Outing ${outing}`}
          subtitle={session.outings[number - 1] && `${titleOf(session)} · ${describeOuting(session, number, units)}`}
          actions={
            <Row gap={0}>
              <ShareButton session={session} outing={number} />
              <OutingSteps screen="Outing" session={session} number={number} />
            </Row>
          }
        >
          <Loaded query={query} what="the outing">
            {(card) => (card ? <Details card={card} /> : <NoSuchOuting sessionId={sessionId} />)}
          </Loaded>
        </Screen>
      )}
    </WithSession>
  );
}

function Details({ card }: { card: Card }) {
  const { session, outing } = card;
  const { openScreen } = useRouter();
  return (
    <>
      <OutingCard card={card} />
      <Panel gap={0}>
        <ListRow
          icon={ClipboardList}
          title="Setup sheet"
          detail={useChanges(session.id)[outing.number - 1] || 'Pressures, tyres, fuel and weather'}
          onPress={() => openScreen('SetupSheet', { sessionId: session.id, outing: String(outing.number) })}
        />
      </Panel>
      <OutingLaps card={card} />
    </>
  );
}
