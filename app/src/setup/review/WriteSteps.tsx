import type { WriteProgress } from '@rtd/core/setup/writer';
import CheckCheck from 'lucide-react-native/icons/check-check';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import Save from 'lucide-react-native/icons/save';
import Upload from 'lucide-react-native/icons/upload';
import { View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Row, Stack } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/theme';

const STEPS = [
  { step: 'backUp', label: 'Back up', icon: DatabaseBackup },
  { step: 'send', label: 'Send', icon: Upload },
  { step: 'readBack', label: 'Read back', icon: CheckCheck },
  { step: 'flash', label: 'Save to flash', icon: Save },
];

const DISC = 36;

export function WriteSteps({ reached }: { reached?: WriteProgress['step'] | 'done' }) {
  const styles = useStyles();
  const current = reached === 'done' ? STEPS.length : STEPS.findIndex(({ step }) => step === reached);
  return (
    <Row gap={0} align="flex-start">
      <View style={styles.thread} />
      {STEPS.map(({ label, icon }, index) => (
        <Stack key={label} gap="xs" align="center" fill>
          <View style={[styles.disc, index === current && styles.lit]}>
            <Icon glyph={icon} size={18} tone={index === current ? 'bg' : index < current ? 'good' : 'text'} />
          </View>
          <Text kind="small" align="center">
            {label}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  thread: {
    position: 'absolute',
    top: DISC / 2,
    left: '12.5%',
    right: '12.5%',
    height: 1,
    backgroundColor: theme.outline,
  },
  disc: {
    width: DISC,
    height: DISC,
    borderRadius: DISC / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.raised,
  },
  lit: { backgroundColor: theme.accent },
}));
