import { lapsOnServer } from '@rtd/core/wall/viewer/review';
import type { WatchedCar } from '@rtd/core/wall/viewer/watchedCar';
import type { ArchivedSession } from '@rtd/core/wall/wire/downlink';
import { uniqBy } from 'es-toolkit';
import { useMemo } from 'react';
import type { OtherSessions } from '../../analysis/lap/LapPickSheet';
import { useWall } from './context';
import { sessionTitle } from './sessionTitle';

/** Offers every car's laps for an overlay. The open session and each car's latest are one tap away. */
export function useTeamSessions(cars: readonly WatchedCar[], all?: readonly ArchivedSession[], openId?: string) {
  const { archive } = useWall();
  return useMemo(() => {
    const sessions = all ?? [];
    const ownerOf = (sessionId: string) => {
      const carId = sessions.find(({ id }) => id === sessionId)?.carId;
      return cars.find(({ id }) => id === carId);
    };
    const latest = uniqBy(sessions, ({ carId }) => carId);
    const options = sessions.map((session) => {
      const [who, when] = [`Car ${ownerOf(session.id)?.number ?? ''}`, sessionTitle(session)];
      const caption = session.id === openId || latest.includes(session) ? when : undefined;
      return { value: session.id, label: `${who}, ${when}`, who, when, caption };
    });
    const otherSessions: OtherSessions = { options, lapsOf: (sessionId) => lapsOnServer(archive, sessionId) };
    return { otherSessions, ownerOf };
  }, [archive, cars, all, openId]);
}
