import type { Session } from '@rtd/core/sessions/session';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import SearchX from 'lucide-react-native/icons/search-x';
import { useRouter } from '../navigation/routes';
import { Button, IconButton } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Row } from '../ui/stacks';
import { useSessionRoutes } from './useSession';

interface OutingStepsProps {
  screen: 'Outing' | 'SetupSheet';
  session: Session;
  number: number;
}

/** To the same screen of the outing before or after. */
export function OutingSteps({ screen, session: { id, outings }, number }: OutingStepsProps) {
  const { openScreen } = useRouter();
  const to = (other: number) => ({
    disabled: !outings[other - 1],
    onPress: () => openScreen(screen, { sessionId: id, outing: String(other) }),
  });
  if (outings.length < 2) return null;
  return (
    <Row gap={0}>
      <IconButton label="Outing before" icon={ChevronLeft} tone="text" repeats {...to(number - 1)} />
      <IconButton label="Outing after" icon={ChevronRight} tone="text" repeats {...to(number + 1)} />
    </Row>
  );
}

export function NoSuchOuting({ sessionId }: { sessionId: string }) {
  const { openSession } = useSessionRoutes();
  return (
    <EmptyState icon={SearchX} title="No such outing" detail="The session may have been divided in another way since.">
      <Button label="Open the session" onPress={() => openSession(sessionId)} />
    </EmptyState>
  );
}
