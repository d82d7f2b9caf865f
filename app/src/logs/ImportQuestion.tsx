import { MB } from '@rtd/core/base/files';
import { countOf } from '@rtd/core/channels/numbers';
import type { Session } from '@rtd/core/sessions/session';
import { compact } from 'es-toolkit';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Toggle } from '../ui/Toggle';
import { useImport, type Bundle, type Offered } from './importFlow';

const MOST_LISTED = 50;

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
      subtitle="Join the files of one run. Its parts are put in time order, and files that ran at once, such as a logger’s and an ECU’s, are lined up."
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

export function BundleQuestion({ fresh, knownCount, troubles }: Bundle) {
  const { closeImport, runImport } = useImport();
  const files = fresh.map(({ file }) => file);
  const footer =
    files.length === 0 ? (
      <Button label="Done" fill onPress={closeImport} />
    ) : (
      <>
        {files.length > 1 && <Button label="Join into one" onPress={() => runImport([files])} />}
        <Button
          label={files.length > 1 ? 'Import each' : 'Import it'}
          kind="filled"
          fill
          onPress={() => runImport(files.map((file) => [file]))}
        />
      </>
    );
  const caveats = compact([
    knownCount > 0 && `Skipping ${countOf(knownCount, 'file')}: imported before, or there twice.`,
    files.length > 0 && troubles.length > 0 && 'Not all of it can be taken: see below.',
  ]);
  return (
    <Sheet
      title={files.length > 0 ? countOf(files.length, 'new file') : 'Nothing new'}
      subtitle={caveats.join(' ') || undefined}
      footer={footer}
      onClose={closeImport}
    >
      {files.length > 0 && <FileList offered={fresh.slice(0, MOST_LISTED)} />}
      {files.length > MOST_LISTED && <Text kind="small">And {files.length - MOST_LISTED} more.</Text>}
      {troubles.length > 0 && (
        <Notice tone="warn" title="Not taken" detail={troubles.slice(0, MOST_LISTED).join('\n\n')} />
      )}
      {troubles.length > MOST_LISTED && <Text kind="small">And {troubles.length - MOST_LISTED} more.</Text>}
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
