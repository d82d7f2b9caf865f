import { listedBests, minutesOf, timeOfDay } from '@rtd/core/analysis/sessionList';
import { formatMeasure } from '@rtd/core/channels/display';
import { countOf, formatLapTime, formatNumber, NO_VALUE } from '@rtd/core/channels/numbers';
import type { Known } from '@rtd/core/season/filters';
import { CONDITION_NAMES, WHOSE_NAMES } from '@rtd/core/sessions/details';
import { bestsOf } from '@rtd/core/sessions/rivals';
import type { Session } from '@rtd/core/sessions/session';
import { decimalsOf, formatTimeOf } from '@rtd/core/timing/laps/lap';
import { compact, maxBy, uniq } from 'es-toolkit';
import { useHidesTimes, useSessionRoutes } from '../../sessions/useSession';
import { useUnits } from '../../state/preferences';
import { useFetchAndOpen } from '../../team/sessions/FetchSheet';
import { RemoteMenu } from '../../team/sessions/RemoteMenu';
import type { RemoteSession } from '../../team/sessions/useTeamSessions';
import { Row, Stack } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/theme';
import { RADIUS, space } from '../../ui/tokens';
import { Touch } from '../../ui/Touch';
import { useWindowClass } from '../../ui/useWindowClass';
import { SessionMenu } from '../session/SessionMenu';

interface SessionRowProps {
  session: Session;
  /** That day's at that track. */
  group: readonly Session[];
  known: Known;
  /** If it is not on this device. */
  remote?: RemoteSession;
}

export function SessionRow({ session, group, known, remote }: SessionRowProps) {
  const fetchAndOpen = useFetchAndOpen();
  const { openSession } = useSessionRoutes();
  const styles = useStyles();
  const hidesTimes = useHidesTimes(session);
  const isWide = useWindowClass().size === 'wide';
  const { id, name, fileName, notes, status, source, whose, conditions, outings, lapCount } = session;
  const facts = [
    timeOfDay(session),
    status === 'recording' ? 'Recording' : minutesOf(session),
    outings.length > 1 && countOf(outings.length, 'outing'),
    lapCount > 0 && countOf(lapCount, 'lap'),
    notes,
  ];
  const marks = compact([
    remote && (remote.hasSamples ? 'In the team’s library' : 'Still on its way from the team'),
    source === 'simulated' ? 'Simulated' : whose !== 'own' && WHOSE_NAMES[whose],
    conditions !== 'dry' && CONDITION_NAMES[conditions],
  ]);
  return (
    <Row gap={0} style={styles.card}>
      <Touch onPress={() => (remote ? fetchAndOpen(remote) : openSession(id))} style={styles.open}>
        <Stack gap={0} style={styles.title}>
          <Text kind="strong" numberOfLines={1}>
            {name || fileName || 'Recorded session'}
          </Text>
          <Text kind="small" tone={status === 'recording' ? 'bad' : 'muted'} numberOfLines={1}>
            {compact(facts).join(' · ')}
          </Text>
          {marks.length > 0 && (
            <Text kind="small" tone="accent">
              {marks.join(' · ')}
            </Text>
          )}
        </Stack>
        {isWide && <Columns {...{ session, known, hidesTimes }} />}
        <Stack gap="xs" style={isWide ? styles.bestsColumn : styles.bests}>
          {!hidesTimes &&
            listedBests(session, group).map(({ key, label, timeMs, isInTenths, isFastest }) => (
              <Stack key={key} gap={0}>
                <Text kind="heading" align="right" tone={isFastest ? 'best' : 'text'} style={styles.best}>
                  {formatTimeOf({ isInTenths }, timeMs)}
                </Text>
                <Text kind="label" align="right" numberOfLines={1}>
                  {label}
                </Text>
              </Stack>
            ))}
        </Stack>
      </Touch>
      {remote ? <RemoteMenu remote={remote} /> : <SessionMenu session={session} />}
    </Row>
  );
}

function Columns({ session, known, hidesTimes }: Omit<SessionRowProps, 'group'> & { hidesTimes: boolean }) {
  const units = useUnits();
  const { id, drivers, paces, distanceM } = session;
  const pace = hidesTimes ? undefined : maxBy(paces, ({ count }) => count);
  const decimals = decimalsOf(bestsOf(session), 2);
  const pacer = drivers.length > 1 && drivers.find((driver) => driver.id === pace?.driverId)?.name;
  return (
    <>
      <Column value={known.carNameOf(session)} note={drivers.map(({ name }) => name).join(', ')} />
      <Column
        value={distanceM > 0 ? formatMeasure(distanceM / 1000, 'km', 1, units) : ''}
        note={uniq(compact(known.tyres.get(id) ?? [])).join(', ')}
      />
      <Column
        value={
          pace ? `${formatLapTime(pace.meanMs, decimals)} ±${formatNumber(pace.deviationMs / 1000, decimals)}` : ''
        }
        note={pace ? compact(['Pace', pacer]).join(' of ') : ''}
      />
    </>
  );
}

function Column({ value, note }: { value: string; note: string }) {
  return (
    <Stack gap={0} fill>
      <Text tone={value ? 'text' : 'muted'} numberOfLines={1}>
        {value || NO_VALUE}
      </Text>
      {note ? (
        <Text kind="small" numberOfLines={1}>
          {note}
        </Text>
      ) : null}
    </Stack>
  );
}

const useStyles = themedStyles((theme) => ({
  card: { marginBottom: space.s, borderRadius: RADIUS, backgroundColor: theme.surface },
  open: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.m, padding: space.m, paddingRight: space.xs },
  title: { flex: 2 },
  bests: { maxWidth: '45%' },
  bestsColumn: { width: 112 },
  best: { fontSize: 21 },
}));
