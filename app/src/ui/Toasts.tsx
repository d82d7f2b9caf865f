import X from 'lucide-react-native/icons/x';
import { useLive } from '../state/live';
import { shownToasts, useToasts } from '../state/toasts';
import { Button, IconButton } from './Button';
import { Row, Stack } from './stacks';
import { Text } from './Text';
import { themedStyles, useTheme } from './theme';
import { RADIUS, space, touch } from './tokens';

/** At the bottom they clear a screen's own buttons, and the dash's bar. */
const CLEAR_OF = { top: space.m, bottom: touch.glove + space.s };

export function Toasts({ edge }: { edge: 'top' | 'bottom' }) {
  const { dismissToast } = useToasts();
  const styles = useStyles();
  const theme = useTheme();
  return (
    <Stack aria-live="polite" style={[styles.area, { [edge]: CLEAR_OF[edge] }]}>
      {useLive(shownToasts.get).map((shown) => (
        <Row key={shown.message} style={[styles.toast, { borderColor: theme[shown.tone ?? 'accent'] }]}>
          <Text kind="strong" fill style={styles.message}>
            {shown.message}
          </Text>
          {shown.action && (
            <Button
              kind="plain"
              label={shown.action.label}
              onPress={() => {
                dismissToast(shown);
                return shown.action?.onPress();
              }}
            />
          )}
          <IconButton label="Dismiss" icon={X} onPress={() => dismissToast(shown)} />
        </Row>
      ))}
    </Stack>
  );
}

const useStyles = themedStyles((theme) => ({
  area: { position: 'absolute', left: space.m, right: space.m, alignItems: 'center', pointerEvents: 'box-none' },
  toast: { width: '100%', maxWidth: 520, borderWidth: 1, borderRadius: RADIUS, backgroundColor: theme.raised },
  message: { paddingLeft: space.l, paddingVertical: space.s },
}));
