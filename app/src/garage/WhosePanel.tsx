import { bestToCompare } from '@rtd/core/analysis/otherBests';
import { dayOf } from '@rtd/core/analysis/sessionList';
import { relabelSession } from '@rtd/core/engine/editing/relabel';
import { carNameOf, entrantOf } from '@rtd/core/sessions/cars';
import { CONDITION_NAMES, WHOSE_NAMES, type Whose } from '@rtd/core/sessions/details';
import type { SessionBest } from '@rtd/core/sessions/rivals';
import type { Session } from '@rtd/core/sessions/session';
import { formatTimeOf } from '@rtd/core/timing/laps/lap';
import { bestLapFor } from '@rtd/core/timing/reference/storedReference';
import { lapInAddress } from '@rtd/core/workbook/address';
import { compact } from 'es-toolkit';
import CarFront from 'lucide-react-native/icons/car-front';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import { useState } from 'react';
import { useRouter } from '../navigation/routes';
import { readLaps, useHidesTimes } from '../sessions/useSession';
import { useCockpit } from '../state/contexts';
import { allSessions, useStored } from '../state/stored';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { space } from '../ui/tokens';
import { useGarage } from './useGarage';
import { useLabels, WhoseSheet } from './WhoseSheet';

/** On a session's page: its car, drivers and conditions, and the way to change them. */
export function WhosePanel({ session }: { session: Session }) {
  const cockpit = useCockpit();
  const { all } = useGarage();
  const labels = useLabels(session);
  const [sheet, setSheet] = useState<'editing' | 'claiming'>();
  const { id, whose, conditions, drivers } = session;
  const answer = (said: Whose) => relabelSession(cockpit, id, { whose: said });
  const isCarPlain = all.length === 1 && session.carId === all[0].id && !session.theirCar;
  const named = drivers.map(({ name }) => name).join(', ');
  return (
    <>
      {whose === 'unclaimed' && (
        <Notice title="Whose laps are these?" detail="Until you say, they count towards no best.">
          <Button label={WHOSE_NAMES.own} onPress={() => (isCarPlain ? answer('own') : setSheet('claiming'))} />
          <Button label={WHOSE_NAMES.someoneElses} onPress={() => answer('someoneElses')} />
        </Notice>
      )}
      <Panel gap={0} style={{ paddingVertical: space.xs }}>
        <ListRow
          icon={conditions === 'wet' ? CloudRain : CarFront}
          title={compact([named, carNameOf(session, all)]).join(' · ') || 'No driver or car named'}
          detail={`${WHOSE_NAMES[whose]} · ${CONDITION_NAMES[conditions]}`}
          accessibilityHint="Changes the car, drivers and conditions"
          onPress={() => setSheet('editing')}
        />
        <Comparison session={session} />
      </Panel>
      {sheet && labels && (
        <WhoseSheet
          session={session}
          labels={sheet === 'claiming' ? { ...labels, whose: 'own' } : labels}
          onClose={() => setSheet(undefined)}
        />
      )}
    </>
  );
}

/** The same sheet, where a page has no room for the panel. */
export function WhoseButton({ session }: { session: Session }) {
  const labels = useLabels(session);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button kind="plain" label="Car and driver" onPress={() => setOpen(true)} />
      {isOpen && labels && <WhoseSheet session={session} labels={labels} onClose={() => setOpen(false)} />}
    </>
  );
}

function Comparison({ session }: { session: Session }) {
  const [cockpit, { openScreen }, { all }] = [useCockpit(), useRouter(), useGarage()];
  const pair = bestToCompare(cockpit, session, useStored(allSessions).data ?? []);
  if (useHidesTimes(session) || !pair) return null;
  const { chosen, reference } = pair;
  const other = chosen.session.id === session.id ? reference : chosen;

  async function open() {
    async function nameOf(best: SessionBest) {
      const sessionId = best.session.id;
      const number = bestLapFor(best, await readLaps(cockpit.documents, sessionId))?.number;
      return lapInAddress({ number, sessionId }, chosen.session.id);
    }
    const [lap, against] = [await nameOf(chosen), await nameOf(reference)];
    openScreen('Lap', { sessionId: chosen.session.id, lap, against });
  }

  const drivers = other.session.drivers.filter(({ id }) => id === other.driverId);
  return (
    <ListRow
      icon={GitCompareArrows}
      title={session.whose === 'own' ? 'Compare with the personal best' : 'Compare my best with it'}
      detail={compact([
        formatTimeOf(other, other.timeMs),
        entrantOf({ ...other.session, drivers }, all),
        dayOf(other.session),
      ]).join(' · ')}
      onPress={open}
    />
  );
}
