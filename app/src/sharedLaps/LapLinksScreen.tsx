import type { LapLinks } from '@rtd/core/sharing/link/lapLinks';
import { parseLapLink, type LapLink } from '@rtd/core/sharing/link/wire';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useRouter } from '../navigation/routes';
import { spellEnd, spellMaking } from '../sharing/link/linkDates';
import { NEEDS_TEAM, useLapLinks } from '../sharing/link/useLapLinks';
import { useUnsent } from '../state/shared';
import { useToasts } from '../state/toasts';
import { Button } from '../ui/Button';
import { Confirm } from '../ui/Confirm';
import { ListRow } from '../ui/ListRow';
import { Loaded } from '../ui/Loaded';
import { Panel } from '../ui/Panel';
import { Screen } from '../ui/Screen';
import { Row } from '../ui/stacks';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { visitedLink } from './WithVisit';

export function LapLinksScreen() {
  const teams = useLapLinks();
  return (
    <Screen title="Links to laps" narrow>
      {teams.map(({ key, name, links }) => (
        <Panel key={key} title={`Links of ${name}`}>
          <LinkList teamKey={key} links={links} />
        </Panel>
      ))}
      {teams.length === 0 && (
        <Panel title="Your links">
          <Text tone="muted">{NEEDS_TEAM}</Text>
        </Panel>
      )}
      <OpenLinkPanel />
    </Screen>
  );
}

function LinkList({ teamKey, links }: { teamKey: string; links: LapLinks }) {
  const { toast } = useToasts();
  const query = useQuery({ queryKey: ['lapLinks', teamKey], queryFn: links.list, gcTime: 0 });
  const [asked, setAsked] = useState<LapLink>();

  async function revoke(link: LapLink) {
    await links.revoke(link);
    toast('That link no longer works.');
    await query.refetch();
  }
  return (
    <>
      <Loaded query={query} what="the links">
        {(all) =>
          all.length === 0 ? (
            <Text tone="muted">None. To make one, open a session and tap Share.</Text>
          ) : (
            all.map((link) => (
              <ListRow
                key={link.id}
                title={link.title}
                detail={`${spellMaking(link)} · ${spellEnd(link)}`}
                trailing={
                  <Button
                    kind="plain"
                    label="Revoke"
                    aria-label={`Revoke ${link.title}`}
                    onPress={() => setAsked(link)}
                  />
                }
              />
            ))
          )
        }
      </Loaded>
      {asked && (
        <Confirm
          title="Revoke this link?"
          detail={`“${asked.title}” is deleted from the server. Whoever has kept the laps still has them.`}
          action="Revoke the link"
          danger
          onConfirm={() => revoke(asked)}
          onClose={() => setAsked(undefined)}
        />
      )}
    </>
  );
}

function OpenLinkPanel() {
  const dispatch = useDispatch();
  const { openScreen } = useRouter();
  const [url, setUrl] = useUnsent('lapLink', '');
  const [isRefused, setRefused] = useState(false);

  function open() {
    const isWhole = Boolean(parseLapLink(url));
    setRefused(!isWhole);
    if (!isWhole) return;
    dispatch(visitedLink.set({ url, isToBeKept: false }));
    setUrl('');
    openScreen('SharedLaps');
  }
  return (
    <Panel title="A link that you were sent">
      <TextField
        label="Paste the link"
        inputMode="url"
        autoCapitalize="none"
        error={isRefused ? 'That is not a whole link to laps. It ends in /laps# and 32 characters.' : undefined}
        value={url}
        onChange={setUrl}
      />
      <Row>
        <Button label="Open the laps" onPress={open} />
      </Row>
    </Panel>
  );
}
