import { parseJoinLink } from '@rtd/core/wall/wire/team';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import { Linking } from 'react-native';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { LinkCode } from '../../ui/LinkCode';
import { LinkPage } from '../../ui/LinkPage';
import { Panel } from '../../ui/Panel';
import { Screen } from '../../ui/Screen';
import { Row, Stack } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { useWindowClass } from '../../ui/useWindowClass';
import { appLinkTo, pageFor } from './openedLink';

const WORDS = {
  wall: {
    title: 'Get a pit wall',
    detail: 'Open this on the phone that rides in the car. Name your team, and your crew can follow the car live.',
  },
  library: {
    title: 'Join the team’s library',
    detail: 'This link lets one device in. You are asked before anything is sent.',
  },
};

/** What a server's join link, or a library's invitation, opens in a browser. */
export function JoinPage({ url, enterApp }: { url: string; enterApp(): Promise<void> }) {
  const isLaptop = useWindowClass().size === 'wide';
  const [page, isJoinLink] = [pageFor(url), Boolean(parseJoinLink(url))];
  const { title, detail } = WORDS[isJoinLink ? 'wall' : 'library'];

  /** The link's secret leaves the address bar, unless the app is open in another tab and a reload must find it. */
  function stayInBrowser() {
    window.history.replaceState(null, '', `/${page}`);
    return enterApp().catch((error) => {
      window.history.replaceState(null, '', url);
      throw error;
    });
  }

  return (
    <LinkPage>
      {page ? (
        <Stack fill style={{ paddingTop: space.xl }}>
          <Screen title={title} subtitle="Race Telemetry Dashboard" narrow>
            <Panel gap="m">
              <Text>{detail}</Text>
              <Row wrap>
                <Button
                  kind={isLaptop ? 'outlined' : 'filled'}
                  label="Open in the app"
                  fill
                  onPress={() => Linking.openURL(appLinkTo(url))}
                />
                <Button kind={isLaptop ? 'filled' : 'outlined'} label="Use this browser" fill onPress={stayInBrowser} />
              </Row>
            </Panel>
            {isJoinLink && (
              <Panel title="For another phone">
                <LinkCode
                  url={url}
                  note="Anyone who has this can start a team on this server. It shows no team’s data."
                />
              </Panel>
            )}
          </Screen>
        </Stack>
      ) : (
        <EmptyState
          icon={Link2Off}
          tone="warn"
          title="This link is not whole"
          detail="Ask for it again, or scan its QR code."
        />
      )}
    </LinkPage>
  );
}
