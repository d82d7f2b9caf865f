import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { Panel } from './Panel';
import { Row, Stack } from './stacks';
import { Text } from './Text';
import { useTheme } from './theme';

const ICONS = { accent: Info, good: CircleCheck, warn: TriangleAlert, bad: CircleAlert };

interface NoticeProps {
  tone?: keyof typeof ICONS;
  title: string;
  detail?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function Notice({ tone = 'accent', title, detail, children }: NoticeProps) {
  return (
    <Panel role={tone === 'bad' ? 'alert' : 'status'} style={{ borderWidth: 1, borderColor: useTheme()[tone] }}>
      <Row wrap justify="flex-end">
        <Row gap="m" align="flex-start" style={{ flexGrow: 1, flexBasis: 220, maxWidth: '100%' }}>
          <Icon glyph={ICONS[tone]} tone={tone} size={22} />
          <Stack gap={0} fill>
            <Text kind="strong" tone={tone}>
              {title}
            </Text>
            {detail ? <Text>{detail}</Text> : null}
          </Stack>
        </Row>
        {children && (
          <Row wrap style={{ maxWidth: '100%' }}>
            {children}
          </Row>
        )}
      </Row>
    </Panel>
  );
}
