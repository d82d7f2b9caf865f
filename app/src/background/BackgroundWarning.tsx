import type { LinkKind } from '@rtd/core/links/transport';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../state/contexts';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { warningFor } from './warnings';

/** The user changes these in the system's settings, which tell us nothing. */
const CHECK_EVERY_MS = 2000;

/** Says what would stop this link once the app is out of view, if anything. */
export function BackgroundWarning({ link }: { link: LinkKind | null }) {
  const { background, systemSettings } = useServices();
  const { data: warning } = useQuery({
    queryKey: ['backgroundWarning', link],
    queryFn: () => warningFor(link, background),
    refetchInterval: CHECK_EVERY_MS,
  });
  return (
    warning && (
      <Notice tone={background ? 'warn' : 'accent'} title={warning.title} detail={warning.detail}>
        {systemSettings.app && <Button label="Open settings" onPress={systemSettings.app} />}
      </Notice>
    )
  );
}
