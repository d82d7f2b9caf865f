import type { Link } from '@rtd/core/wall/wire/team';

export const LINK_ROLES = {
  crew: { title: 'Crew link', detail: 'Watch, message the driver, correct driver and fuel' },
  viewer: { title: 'Viewer link', detail: 'Watch only: for friends, family and sponsors' },
};

export const titleOf = ({ name, role }: Link) => name || LINK_ROLES[role].title;
