import type { InputFile } from '@rtd/core/base/files';
import FileUp from 'lucide-react-native/icons/file-up';
import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { useDriveLock } from '../navigation/driveLock';
import { useServices } from '../state/contexts';
import { useToasts } from '../state/toasts';
import { EmptyState } from '../ui/EmptyState';
import { themedStyles } from '../ui/theme';
import { RADIUS, space } from '../ui/tokens';
import { useImport } from './importFlow';
import { READABLE_FORMATS } from './wording';

export function DropTarget() {
  const { toastFailure } = useToasts();
  const { offerFiles } = useImport();
  const styles = useStyles();
  const {
    watchDrops,
    files: { watchOpened },
  } = useServices();
  const { unlock } = useDriveLock();
  const [isHovering, setHovering] = useState(false);

  const onDrop = useEffectEvent((files: Promise<InputFile[]>) => {
    // Whoever drops or opens a file is not driving.
    unlock();
    files.then(offerFiles).catch(toastFailure);
  });
  useEffect(() => watchDrops?.({ onHover: setHovering, onDrop: (files) => onDrop(files) }), [watchDrops]);
  useEffect(() => watchOpened?.((files) => onDrop(files)), [watchOpened]);

  if (!isHovering) return null;
  return (
    <View style={styles.target}>
      <EmptyState icon={FileUp} title="Drop to import" detail={READABLE_FORMATS} />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  target: {
    position: 'absolute',
    inset: space.m,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: theme.accent,
    borderRadius: RADIUS,
    backgroundColor: theme.surface,
    pointerEvents: 'none',
  },
}));
