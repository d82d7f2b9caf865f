import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { useParams, useRouter } from '../navigation/routes';
import { Row, Stack } from '../ui/stacks';
import { space } from '../ui/tokens';
import { useWindowClass } from '../ui/useWindowClass';
import { Menu } from './Menu';
import { PageScroll } from './notices/PageScroll';
import { useOpenSetup } from './opened/useOpenSetup';
import { isOffered, pageOf, PAGES, type SetupPage } from './pages';
import { SetupFrame } from './SetupFrame';

export function SetupScreen() {
  const openPage = useOpenPage();
  const { size, isShort } = useWindowClass();
  const [page, setPage] = useState(PAGES[0]);
  if (size === 'compact') {
    return (
      <SetupFrame title="Setup" hasFileActions onOpenPage={openPage}>
        <PageScroll>
          <Menu onOpen={openPage} />
        </PageScroll>
      </SetupFrame>
    );
  }
  return (
    <SetupFrame title="Setup" hasFileActions onOpenPage={setPage}>
      <Row fill align="stretch" gap="m" style={isShort && { marginTop: space.xs }}>
        <ScrollView style={{ flexGrow: 0, flexShrink: 0, width: size === 'wide' ? 250 : 220 }}>
          <Menu current={page} onOpen={setPage} />
        </ScrollView>
        <PageBody key={page.id} page={page} />
      </Row>
    </SetupFrame>
  );
}

function useOpenPage() {
  const { openScreen } = useRouter();
  return ({ id }: SetupPage) => openScreen('SetupPage', { page: id });
}

/** One page on top of the menu, where the window has no room for both. */
export function SetupPageScreen() {
  const openPage = useOpenPage();
  const page = pageOf(useParams<'SetupPage'>().page);
  return (
    <SetupFrame title={page.title} onOpenPage={openPage}>
      <PageBody key={page.id} page={page} />
    </SetupFrame>
  );
}

/** Pages poll the logger and follow live values, so they are mounted only while in view. */
function PageBody({ page }: { page: SetupPage }) {
  const { title, body } = isOffered(page, useOpenSetup()) ? page : PAGES[0];
  return (
    <Stack role="region" aria-label={title} fill>
      {useIsFocused() && body}
    </Stack>
  );
}
