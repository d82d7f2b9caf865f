import type { ShownLink } from '@rtd/core/wall/links';
import { useQuery } from '@tanstack/react-query';
import { spellEnd } from '../../sharing/link/linkDates';
import { Handovers, LinkCode } from '../../ui/LinkCode';
import { Loaded } from '../../ui/Loaded';
import { Sheet } from '../../ui/Sheet';
import { LINK_ROLES } from './linkWords';

interface LinkSheetProps {
  role: keyof typeof LINK_ROLES;
  /** A viewer can only pass on their own link, of which they know just the address. */
  getLink(): Promise<ShownLink | Pick<ShownLink, 'url'>>;
  onClose(): void;
}

export function LinkSheet({ role, getLink, onClose }: LinkSheetProps) {
  const query = useQuery({ queryKey: ['wallLink', role], queryFn: getLink, gcTime: 0 });
  const { title, detail } = LINK_ROLES[role];
  return (
    <Sheet title={title} subtitle={detail} onClose={onClose} footer={query.data && <Handovers link={query.data.url} />}>
      <Loaded query={query} what="the link">
        {(link) => (
          <LinkCode
            url={link.url}
            note={`It opens in any browser, for anyone who has it.${'id' in link ? ` ${spellEnd(link)}.` : ''}`}
          />
        )}
      </Loaded>
    </Sheet>
  );
}
