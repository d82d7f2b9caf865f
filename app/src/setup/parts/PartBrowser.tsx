import { isEqual } from 'es-toolkit';
import { use, useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { carriedContext } from '../../state/carried';
import { Chip } from '../../ui/Chip';
import { ListRow } from '../../ui/ListRow';
import { Row, Stack } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/theme';
import { RADIUS, space } from '../../ui/tokens';
import { useWindowClass } from '../../ui/useWindowClass';
import { Notices } from '../notices/Notices';
import { FORM_SCROLLING } from '../notices/PageScroll';
import { useOpenSetup, usePartReview } from '../opened/useOpenSetup';
import { PartEditor, type PartAddress } from './PartEditor';

export interface BrowserRow extends PartAddress {
  title: string;
  detail: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

const OpenPartContext = carriedContext<((part: PartAddress) => void) | null>(null);

/** For tools above the list, to open what they have just added. */
export const useOpenPart = () => use(OpenPartContext)!;

const isSamePart = (one: PartAddress, other?: PartAddress) =>
  one.section === other?.section && isEqual(one.partPath, other.partPath);

interface PartBrowserProps {
  rows: BrowserRow[];
  /** Stays in view, where the header scrolls away. */
  toolbar?: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  /** Says what to do when there are no rows. */
  empty: string;
}

/** A list with the chosen part's form beside it or, in a narrower window, in a sheet. */
export function PartBrowser({ rows, toolbar, header, footer, empty }: PartBrowserProps) {
  const styles = useStyles();
  const isWide = useWindowClass().size === 'wide';
  const { review } = useOpenSetup();
  const needsFixing = ({ section, partPath }: PartAddress) =>
    review.some(
      ({ key, problems }) => key === section.key && problems.some((each) => isEqual(each.partPath, partPath)),
    );
  const [opened, open] = useState<PartAddress | undefined>(() => rows.find(needsFixing));
  const current = opened ?? (isWide ? rows[0] : undefined);
  return (
    <OpenPartContext value={open}>
      <Row fill align="stretch" gap="m">
        <Stack style={isWide && current ? styles.beside : styles.alone}>
          {toolbar}
          <FlatList
            {...FORM_SCROLLING}
            data={rows}
            initialNumToRender={16}
            windowSize={5}
            keyExtractor={(_, index) => String(index)}
            renderItem={({ item }) => (
              <PartRow row={item} isCurrent={isSamePart(item, current)} onPress={() => open(item)} />
            )}
            ListHeaderComponent={
              <Stack>
                <Notices />
                {header}
                <Stack>
                  {rows.length === 0 && (
                    <Text tone="muted" align="center" style={styles.empty}>
                      {empty}
                    </Text>
                  )}
                </Stack>
              </Stack>
            }
            ListFooterComponent={<>{footer}</>}
          />
        </Stack>
        {current && (
          <PartEditor
            key={`${current.section.key} ${current.partPath}`}
            {...current}
            isBeside={isWide}
            onClose={() => open(undefined)}
          />
        )}
      </Row>
    </OpenPartContext>
  );
}

function PartRow({ row, isCurrent, onPress }: { row: BrowserRow; isCurrent: boolean; onPress(): void }) {
  const styles = useStyles();
  const { changes, problems } = usePartReview(row.section, row.partPath);
  const mark = problems.length ? (
    <Chip tone="bad" label="Fix" />
  ) : (
    changes.length > 0 && <Chip tone="warn" label="Edited" />
  );
  return (
    <Row gap={0} style={[styles.row, isCurrent && styles.current]}>
      {row.leading}
      <ListRow
        title={row.title}
        detail={row.detail}
        trailing={mark || row.trailing}
        onPress={onPress}
        style={[styles.label, !row.leading && styles.indented]}
      />
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  alone: { flex: 1 },
  beside: { flexGrow: 0, flexShrink: 0, width: '36%' },

  empty: { padding: space.xl },
  row: {
    marginBottom: space.xs,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: theme.surface,
    backgroundColor: theme.surface,
  },
  current: { borderColor: theme.accent },
  label: { flex: 1, paddingRight: space.m },
  indented: { paddingLeft: space.m },
}));
