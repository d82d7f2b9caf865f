import { formatClock } from '@rtd/core/channels/numbers';
import type { ArchivedSession } from '@rtd/core/wall/wire/downlink';
import { DateTime } from 'luxon';

export const sessionTitle = ({ startedUtcMs, startMs, endMs }: ArchivedSession) =>
  `${DateTime.fromMillis(startedUtcMs).toFormat('ccc d LLL yyyy, HH:mm')} · ${formatClock(endMs - startMs)}`;
