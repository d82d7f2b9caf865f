import { titleOf } from '@rtd/core/analysis/sessionList';
import { exportName } from '@rtd/core/logs/exportSession';
import { SESSION_FILE_ENDING, SESSION_FILE_TYPE } from '@rtd/core/sharing/file/format';
import type { Visit } from '@rtd/core/sharing/link/visit';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Download from 'lucide-react-native/icons/download';
import FolderDown from 'lucide-react-native/icons/folder-down';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../state/contexts';
import { Button } from '../ui/Button';
import { LinkPage } from '../ui/LinkPage';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Stack } from '../ui/stacks';
import { space } from '../ui/tokens';
import { VisitedLaps } from './VisitedLaps';
import { visitedLink, WithVisit } from './WithVisit';

interface LapLinkPageProps {
  url: string;
  /** Opens this browser's own storage, and puts the app in place of this page. */
  enterApp(): Promise<void>;
}

/** What a link to laps opens. It stores nothing, so it works in any number of tabs and over plain HTTP. */
export function LapLinkPage(props: LapLinkPageProps) {
  return (
    <LinkPage>
      <Stack fill style={{ paddingTop: space.s }}>
        <WithVisit url={props.url}>
          {(visit) => <VisitedLaps visit={visit} actions={<KeepButton {...props} visit={visit} />} />}
        </WithVisit>
      </Stack>
    </LinkPage>
  );
}

function KeepButton({ url, enterApp, visit: { file, session } }: LapLinkPageProps & { visit: Visit }) {
  const dispatch = useDispatch();
  const { files } = useServices();
  const [isAsking, setAsking] = useState(false);

  async function enter(isToBeKept: boolean) {
    dispatch(visitedLink.set({ url, isToBeKept }));
    await enterApp();
  }
  async function save() {
    const name = exportName({ title: titleOf(session), session }, SESSION_FILE_ENDING);
    await files.save({ name, mimeType: SESSION_FILE_TYPE, content: file.read() });
    setAsking(false);
  }
  return (
    <>
      <Button kind="filled" label="Keep or compare" onPress={() => setAsking(true)} />
      {isAsking && (
        <Sheet title="These laps" onClose={() => setAsking(false)}>
          <Stack gap={0}>
            <ListRow
              icon={ChartLine}
              title="Compare with mine"
              detail="With the sessions in this browser. Nothing is kept"
              onPress={() => enter(false)}
            />
            <ListRow
              icon={FolderDown}
              title="Keep in this browser"
              detail="They stay in Analysis after the link ends"
              onPress={() => enter(true)}
            />
            <ListRow
              icon={Download}
              title="Save the session file"
              detail="To import in the app on a phone"
              onPress={save}
            />
          </Stack>
        </Sheet>
      )}
    </>
  );
}
