import { scriptSection } from '@rtd/core/setup/sections/script';
import { useQuery } from '@tanstack/react-query';
import Play from 'lucide-react-native/icons/play';
import { useRef, useState, type ComponentRef } from 'react';
import { ScrollView } from 'react-native';
import { useCockpit } from '../../state/contexts';
import { useToasts } from '../../state/toasts';
import { Button } from '../../ui/Button';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { RADIUS, space } from '../../ui/tokens';
import { CODE_TYPE } from '../form/ScriptEditor';
import { useOpenSetup, useIsConnected } from '../opened/useOpenSetup';
import { useReview } from '../review/reviewing';

const POLL_MS = 1000;
const CHARACTERS_KEPT = 20_000;

export function ScriptLog() {
  const { toast } = useToasts();
  const { openReview } = useReview();
  const { connection } = useCockpit();
  const isConnected = useIsConnected();
  const isEdited = useOpenSetup().review.some(({ key }) => key === scriptSection.key);
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const [log, setLog] = useState('');

  // Reading the log empties it, so what has been read is kept here.
  const { error } = useQuery({
    queryKey: ['scriptLog'],
    enabled: isConnected,
    refetchInterval: POLL_MS,
    async queryFn() {
      const text = String(await connection.request('getLogfile')).replaceAll('\r', '');
      setLog((before) => (before + text).slice(-CHARACTERS_KEPT));
      return text;
    },
  });

  const run = () => connection.request('runScript').then(() => toast('Script restarted.'));
  return (
    <Panel
      title="Live log"
      aside={
        <Row>
          <Button kind="plain" label="Clear" onPress={() => setLog('')} />
          <Button
            label={isEdited ? 'Write and run' : 'Run'}
            icon={Play}
            disabled={!isConnected}
            onPress={isEdited ? openReview : run}
          />
        </Row>
      }
    >
      <ScrollView
        ref={scroller}
        role="log"
        aria-label="Live log"
        tabIndex={0}
        nestedScrollEnabled
        onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
        style={{ height: 180, borderRadius: RADIUS, backgroundColor: useTheme().bg }}
      >
        <Text selectable tone={log ? 'text' : 'muted'} style={[CODE_TYPE, { padding: space.m }]}>
          {log || 'What the script prints appears here, and its errors too.'}
        </Text>
      </ScrollView>
      {error && (
        <Text kind="small" tone="bad">
          {error.message}
        </Text>
      )}
    </Panel>
  );
}
