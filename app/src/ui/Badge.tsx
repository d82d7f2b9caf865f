import { Icon, type Glyph } from './Icon';
import { Row } from './stacks';
import { Text } from './Text';
import { fonts, type Tone } from './tokens';

/** A state in the connection bar. `spoken` is what a screen reader says. */
export function Badge({ icon, tone, label, spoken }: { icon: Glyph; tone: Tone; label: string; spoken: string }) {
  return (
    <Row role="img" accessible aria-label={spoken} gap="xs" style={{ maxWidth: '100%' }}>
      <Icon glyph={icon} tone={tone} size={16} />
      {label ? (
        <Text
          kind="small"
          tone={tone === 'muted' ? tone : 'text'}
          allowFontScaling={false}
          numberOfLines={1}
          style={{ flexShrink: 1, fontFamily: fonts.semiBold }}
        >
          {label}
        </Text>
      ) : null}
    </Row>
  );
}
