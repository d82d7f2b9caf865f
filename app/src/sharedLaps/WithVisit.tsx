import { fetchLinkedFile } from '@rtd/core/sharing/link/lapLinks';
import { visitFile, type Visit } from '@rtd/core/sharing/link/visit';
import { parseLapLink } from '@rtd/core/sharing/link/wire';
import { skipToken, useQuery } from '@tanstack/react-query';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import type { ReactNode } from 'react';
import { useServices } from '../state/contexts';
import { defineShared } from '../state/shared';
import { EmptyState } from '../ui/EmptyState';
import { Loaded } from '../ui/Loaded';
import { Screen } from '../ui/Screen';

export const visitedLink = defineShared('visitedLink', { url: '', isToBeKept: false });

export function WithVisit({ url, children }: { url: string; children(visit: Visit): ReactNode }) {
  const { fetch, clock } = useServices();
  const link = parseLapLink(url);
  const query = useQuery({
    queryKey: ['visit', url],
    queryFn: link ? async () => visitFile(await fetchLinkedFile({ fetch, clock }, link), { clock }) : skipToken,
    staleTime: Infinity,
    structuralSharing: false,
  });
  if (query.data) return children(query.data);
  return (
    <Screen title="Shared laps">
      {link ? (
        <Loaded query={query} what="the laps">
          {children}
        </Loaded>
      ) : (
        <EmptyState icon={Link2Off} tone="warn" title="This link is not whole" detail="Ask for it to be sent again." />
      )}
    </Screen>
  );
}
