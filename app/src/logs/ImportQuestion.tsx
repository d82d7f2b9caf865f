import { MB } from '@rtd/core/base/files';
import type { Session } from '@rtd/core/sessions/session';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { Sheet } from '../ui/Sheet';
import { Toggle } from '../ui/Toggle';
import { useImport, type Offered } from './importFlow';

export function ImportQuestion({ offered }: { offered: Offered[] }) {
  const [{ importedAs }] = offered;
  return offered.length === 1 && importedAs ? (
    <SeenBefore offered={offered} session={importedAs} />
  ) : (
    <JoinOrNot offered={offered} />
  );
}

function SeenBefore({ offered, session }: { offered: Offered[]; session: Session }) {
  const { closeImport, openImported, importAgain } = useImport();
  return (
    <Sheet
      title="Already imported"
      subtitle="One of your sessions holds this file."
      onClose={closeImport}
      footer={
        <>
          <Button label="Import again" onPress={() => importAgain(offered[0].file)} />
          <Button label="Open session" kind="filled" fill onPress={() => openImported(session)} />
        </>
      }
    >
      <FileList offered={offered} />
    </Sheet>
  );
}

function JoinOrNot({ offered }: { offered: Offered[] }) {
  const { closeImport, runImport } = useImport();
  const fresh = offered.filter(({ importedAs }) => !importedAs);
  const [skipsKnown, setSkipsKnown] = useState(false);
  const files = (skipsKnown ? fresh : offered).map(({ file }) => file);
  return (
    <Sheet
      title={`Import ${offered.length} files`}
      subtitle="Join the files of one run, such as an export’s parts or those split by a restart. They are put in time order."
      onClose={closeImport}
      footer={
        <>
          <Button label="Keep separate" onPress={() => runImport(files.map((file) => [file]))} />
          <Button label="Join into one session" kind="filled" fill onPress={() => runImport([files])} />
        </>
      }
    >
      {fresh.length > 0 && fresh.length < offered.length && (
        <Toggle label="Leave out those already imported" value={skipsKnown} onChange={setSkipsKnown} />
      )}
      <FileList offered={offered} />
    </Sheet>
  );
}

function FileList({ offered }: { offered: Offered[] }) {
  return (
    <Panel raised gap={0}>
      {offered.map(({ file, importedAs }, index) => (
        <ListRow
          key={index}
          icon={FileText}
          title={file.name}
          detail={
            file.sizeBytes < MB ? `${Math.ceil(file.sizeBytes / 1000)} kB` : `${(file.sizeBytes / MB).toFixed(1)} MB`
          }
          trailing={importedAs && <Chip label="Imported" tone="warn" />}
        />
      ))}
    </Panel>
  );
}
