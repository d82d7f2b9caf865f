import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Row, Stack } from './stacks';
import { Text } from './Text';
import { RADIUS, space, touch, type Tone } from './tokens';
import { Touch, type TouchProps } from './Touch';

interface ListRowProps extends TouchProps {
  title: string;
  detail?: string;
  icon?: Glyph;
  /** Of the icon and title. */
  tone?: Tone;
  /** A row that can be pressed ends in a chevron unless this is given. It must not then hold a button. */
  trailing?: ReactNode;
}

export function ListRow({ title, detail, icon, tone, trailing, style, ...press }: ListRowProps) {
  const row = (
    <Row gap="m" wrap justify="flex-end" style={styles.row}>
      {icon && <Icon glyph={icon} tone={tone ?? 'accent'} size={22} />}
      <Stack gap={0} style={styles.words}>
        <Text kind="strong" tone={tone}>
          {title}
        </Text>
        {detail ? <Text kind="small">{detail}</Text> : null}
      </Stack>
      {trailing ?? (press.onPress && <Icon glyph={ChevronRight} tone="muted" />)}
    </Row>
  );
  return press.onPress ? (
    <Touch {...press} style={[{ borderRadius: RADIUS }, style]}>
      {row}
    </Touch>
  ) : (
    <Stack style={style}>{row}</Stack>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: touch.finger, paddingVertical: space.s, alignContent: 'center', rowGap: space.xs },
  /** What trails goes underneath rather than leave them less. */
  words: { flexGrow: 1, flexBasis: 88 },
});
