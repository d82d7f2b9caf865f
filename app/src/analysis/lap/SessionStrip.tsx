import List from 'lucide-react-native/icons/list';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { IconButton } from '../../ui/Button';
import type { Option } from '../../ui/Segmented';
import { ChoiceSheet } from '../../ui/Select';
import { Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/theme';
import { RADIUS, space, touch } from '../../ui/tokens';
import { Touch } from '../../ui/Touch';

export interface SessionOption extends Option<string> {
  when: string;
  /** Tells it from the open session better than its date does: another owner, driver, car or weather. */
  who?: string;
  /** Its best time, with its date if `who` has taken that place. Only those that have one get a place in the strip. */
  caption?: string;
}

interface SessionStripProps {
  options: SessionOption[];
  value: string;
  onChange(sessionId: string): void;
}

/** The sessions at this track, one tap each. The button at its end lists them all. */
export function SessionStrip({ options, value, onChange }: SessionStripProps) {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  return (
    <Row gap="xs">
      <ScrollView horizontal style={styles.fill} contentContainerStyle={styles.strip}>
        <Row role="radiogroup" aria-label="Sessions at this track">
          {options
            .filter((option) => option.caption !== undefined || option.value === value)
            .map((option) => (
              <Touch
                key={option.value}
                role="radio"
                aria-checked={option.value === value}
                onPress={() => onChange(option.value)}
                style={[styles.card, option.value === value && styles.chosen]}
              >
                <Text kind="strong" tone={option.value === value ? 'accent' : 'text'} style={styles.line}>
                  {option.who || option.when}
                </Text>
                <Text kind="small">{option.caption ?? option.label}</Text>
              </Touch>
            ))}
        </Row>
      </ScrollView>
      <IconButton
        label={`Session: ${options.find((option) => option.value === value)?.label}. Choose from all`}
        icon={List}
        tone="accent"
        onPress={() => setOpen(true)}
      />
      {isOpen && <ChoiceSheet label="Session" {...{ options, value, onChange }} onClose={() => setOpen(false)} />}
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  fill: { flex: 1 },
  strip: { alignItems: 'center' },
  card: {
    minHeight: touch.finger,
    justifyContent: 'center',
    paddingHorizontal: space.m,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: theme.line,
    backgroundColor: theme.bg,
  },
  chosen: { borderColor: theme.accent },
  line: { lineHeight: 18 },
}));
