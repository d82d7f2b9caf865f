import { Button } from '../../ui/Button';
import { Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';

interface SectionHeadingProps {
  title: string;
  note: string;
  action: string;
  onPress(): unknown;
}

/** One line over a row of cards. */
export function SectionHeading({ title, note, action, onPress }: SectionHeadingProps) {
  return (
    <Row>
      <Row wrap fill justify="space-between" style={{ rowGap: 0 }}>
        <Text kind="label" tone="text" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text kind="small">{note}</Text>
      </Row>
      <Button kind="plain" label={action} onPress={onPress} style={{ marginVertical: -space.m }} />
    </Row>
  );
}
