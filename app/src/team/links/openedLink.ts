import { parseInvitation } from '@rtd/core/wall/wire/library';
import { parseJoinLink } from '@rtd/core/wall/wire/team';
import { Linking } from 'react-native';
import type { Store } from '../../state/live';
import { defineShared } from '../../state/shared';

/** A server's join link, and a library's invitation, that have been opened or pasted. */
export const openedJoinLink = defineShared('openedJoinLink', '');
export const openedInvitation = defineShared('openedInvitation', '');

export const opening = (link: string) => (parseJoinLink(link) ? openedJoinLink : openedInvitation).set(link);

/** The page of the app on which such a link is acted on. Nothing, if it is not whole. */
export const pageFor = (link: string) =>
  parseJoinLink(link) ? 'settings/pit-wall' : parseInvitation(link) ? 'analysis' : undefined;

/** A phone opens a server's address in its browser, since an app cannot claim every club's. This passes it on. */
export const appLinkTo = (link: string) => `racetelemetry://${pageFor(link)}?link=${encodeURIComponent(link)}`;

export async function followAppLinks(dispatch: Store['dispatch']) {
  function take(url?: string | null) {
    const link = url?.startsWith('racetelemetry://') && new URLSearchParams(url.split('?')[1]).get('link');
    if (link && pageFor(link)) dispatch(opening(link));
  }
  Linking.addEventListener('url', ({ url }) => take(url));
  take(await Linking.getInitialURL());
}
