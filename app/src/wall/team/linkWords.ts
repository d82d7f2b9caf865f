import type { Link } from '@rtd/core/wall/wire/team';
import { DateTime } from 'luxon';

export const LINK_ROLES = {
  crew: { title: 'Crew link', detail: 'Watch, message the driver, correct driver and fuel' },
  viewer: { title: 'Viewer link', detail: 'Watch only: for friends, family and sponsors' },
};

export const titleOf = ({ name, role }: Link) => name || LINK_ROLES[role].title;

export const spellMaking = ({ madeUtcMs }: Link) =>
  madeUtcMs === null ? '' : `Made ${DateTime.fromMillis(madeUtcMs).toFormat('d LLL, HH:mm')}`;

export const spellEnd = ({ endsUtcMs }: Link) =>
  endsUtcMs === null ? 'Never ends' : `Ends ${DateTime.fromMillis(endsUtcMs).toFormat('d LLL yyyy')}`;
