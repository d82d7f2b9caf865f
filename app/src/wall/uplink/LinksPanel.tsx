import type { ShownLink } from '@rtd/core/wall/links';
import { linkRoleSchema, type Link, type LinkRole } from '@rtd/core/wall/wire/team';
import { useQuery } from '@tanstack/react-query';
import { compact } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';
import { spellEnd, spellMaking } from '../../sharing/link/linkDates';
import { useCockpit } from '../../state/contexts';
import { useToasts } from '../../state/toasts';
import { Button } from '../../ui/Button';
import { Confirm } from '../../ui/Confirm';
import { ConfirmButton } from '../../ui/ConfirmButton';
import { ListRow } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { LinkSheet } from '../team/LinkSheet';
import { LINK_ROLES, titleOf } from '../team/linkWords';
import { NewLinkSheet } from './NewLinkSheet';

type Open =
  { sheet: 'link'; role: LinkRole; getLink(): Promise<ShownLink> } | { sheet: 'revoke'; link: Link } | { sheet: 'new' };

/** The team's links: the usual one of each kind, and a list of all that work. */
export function LinksPanel() {
  const { toast } = useToasts();
  const { wall } = useCockpit();
  const query = useQuery({ queryKey: ['wallLinks'], queryFn: wall.links, gcTime: 0 });
  const [open, setOpen] = useState<Open>();
  const close = () => setOpen(undefined);
  const thenList = <T,>(change: Promise<T>) => change.finally(() => void query.refetch());

  return (
    <>
      {linkRoleSchema.options.map((role) => (
        <Panel key={role} title={LINK_ROLES[role].title}>
          <Text>{LINK_ROLES[role].detail}.</Text>
          <Row wrap>
            <Button
              kind={role === 'crew' ? 'filled' : 'outlined'}
              icon={QrCode}
              label={`Show ${role} link`}
              onPress={() => setOpen({ sheet: 'link', role, getLink: () => thenList(wall.linkFor(role)) })}
            />
            <ConfirmButton
              label="Revoke"
              title={`Revoke every ${role} link?`}
              detail="Whoever is using one is cut off at once. You can then share a new one."
              action={`Revoke ${role} links`}
              onConfirm={() =>
                thenList(wall.revokeLinks(role)).then(() => toast(`The old ${role} links no longer work.`))
              }
            />
          </Row>
        </Panel>
      ))}
      <Panel role="region" aria-label="All links" title="All links">
        <Loaded query={query} what="the links">
          {(links) =>
            links.length === 0 ? (
              <Text tone="muted">None, so nobody can open the pit wall.</Text>
            ) : (
              links.map((link) => (
                <LinkRow key={link.id} link={link} onRevoke={() => setOpen({ sheet: 'revoke', link })} />
              ))
            )
          }
        </Loaded>
        <Row>
          <Button icon={Plus} label="New link" onPress={() => setOpen({ sheet: 'new' })} />
        </Row>
      </Panel>
      {open?.sheet === 'link' && <LinkSheet role={open.role} getLink={open.getLink} onClose={close} />}
      {open?.sheet === 'new' && (
        <NewLinkSheet
          onMake={async (role, request) => {
            const link = await thenList(wall.newLink(role, request));
            setOpen({ sheet: 'link', role, getLink: async () => link });
          }}
          onClose={close}
        />
      )}
      {open?.sheet === 'revoke' && (
        <Confirm
          title={`Revoke “${titleOf(open.link)}”?`}
          detail="Whoever is using it is cut off at once. The team’s other links go on working."
          action="Revoke this link"
          danger
          onConfirm={() => thenList(wall.revokeLink(open.link)).then(() => toast('That link no longer works.'))}
          onClose={close}
        />
      )}
    </>
  );
}

function LinkRow({ link, onRevoke }: { link: Link; onRevoke(): void }) {
  return (
    <ListRow
      title={titleOf(link)}
      detail={compact([link.name && LINK_ROLES[link.role].title, spellMaking(link), spellEnd(link)]).join(' · ')}
      trailing={<Button kind="plain" label="Revoke" aria-label={`Revoke ${titleOf(link)}`} onPress={onRevoke} />}
    />
  );
}
