import { parseInvitation } from '@rtd/core/wall/wire/library';
import { useDispatch } from 'react-redux';
import { useLive } from '../state/live';
import { InvitationSheet } from './links/JoinSheet';
import { openedInvitation } from './links/openedLink';
import { FetchSheet, sessionToFetch } from './sessions/FetchSheet';

export function TeamSheets() {
  const dispatch = useDispatch();
  const invitation = parseInvitation(useLive(openedInvitation.get));
  const wanted = useLive(sessionToFetch.get);
  return (
    <>
      {invitation && (
        <InvitationSheet
          key={invitation.token}
          invitation={invitation}
          onClose={() => dispatch(openedInvitation.set(''))}
        />
      )}
      {wanted && <FetchSheet key={wanted.session.id} {...wanted} onClose={() => dispatch(sessionToFetch.set(null))} />}
    </>
  );
}
