import { channelsIn, channelsOf } from '@rtd/core/setup/channelList';
import type { OpenSetup } from '@rtd/core/setup/steps/openSetup';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { Row, Stack } from '../ui/stacks';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { space } from '../ui/tokens';
import { useOpenSetup } from './opened/useOpenSetup';
import { isOffered, PAGE_GROUPS, type SetupPage } from './pages';

export function Menu({ current, onOpen }: { current?: SetupPage; onOpen(page: SetupPage): void }) {
  const opened = useOpenSetup();
  const { raised } = useTheme();
  return (
    <Stack role="navigation" aria-label="Setup sections">
      {Object.entries(PAGE_GROUPS).map(([group, all]) => {
        const pages = all.filter((page) => isOffered(page, opened));
        return (
          pages.length > 0 && (
            <Panel key={group} title={group} gap={0} style={{ paddingBottom: space.xs }}>
              {pages.map((page) => (
                <ListRow
                  key={page.id}
                  title={page.title}
                  icon={page.icon}
                  tone={page === current ? 'accent' : undefined}
                  aria-current={page === current}
                  onPress={() => onOpen(page)}
                  style={[
                    { marginHorizontal: -space.s, paddingHorizontal: space.s },
                    page === current && { backgroundColor: raised },
                  ]}
                  trailing={
                    <Row gap="xs">
                      <Tally page={page} opened={opened} />
                      {!current && <Icon glyph={ChevronRight} tone="muted" />}
                    </Row>
                  }
                />
              ))}
            </Panel>
          )
        );
      })}
    </Stack>
  );
}

function Tally({ page: { id, section }, opened: { draft, review } }: { page: SetupPage; opened: OpenSetup }) {
  const edited = review.find(({ key }) => key === section?.key);
  if (edited?.problems.length) return <Chip tone="bad" label="Fix" />;
  if (edited) return <Chip tone="warn" label={String(edited.changes.length)} />;
  const channels = section ? channelsIn(section, draft[section.key] ?? {}) : id === 'channels' ? channelsOf(draft) : [];
  const count = channels.filter(({ isOn }) => isOn).length;
  return count > 0 && <Text kind="small">{count} on</Text>;
}
