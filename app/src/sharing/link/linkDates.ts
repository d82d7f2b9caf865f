import { DateTime } from 'luxon';

export const spellMaking = ({ madeUtcMs }: { madeUtcMs: number | null }) =>
  madeUtcMs === null ? '' : `Made ${DateTime.fromMillis(madeUtcMs).toFormat('d LLL, HH:mm')}`;

export const spellEnd = ({ endsUtcMs }: { endsUtcMs: number | null }) =>
  endsUtcMs === null ? 'Never ends' : `Ends ${DateTime.fromMillis(endsUtcMs).toFormat('d LLL yyyy')}`;
