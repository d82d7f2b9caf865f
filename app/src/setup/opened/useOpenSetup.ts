import { isFirmwareBefore } from '@rtd/core/logger/identity';
import type { Path } from '@rtd/core/setup/json';
import type { Section } from '@rtd/core/setup/section';
import { isEqual } from 'es-toolkit';
import { useMemo } from 'react';
import { useLive } from '../../state/live';

/** For whatever is drawn inside a SetupFrame, which waits until a setup is open. */
export const useOpenSetup = () => useLive(({ setup }) => setup.opened)!;

export const useIsReadOnly = () =>
  useLive(({ setup }) => !setup.opened || setup.writing !== null || isFirmwareBefore(setup.opened.logger.firmware));

export const useIsConnected = () => useLive(({ connection }) => connection.phase === 'connected');

export function useParts(section: Section) {
  const { draft, logger } = useOpenSetup();
  const value = draft[section.key];
  return useMemo(() => (value ? section.parts(value, logger.capabilities) : []), [section, value, logger.capabilities]);
}

export function usePartReview(section: Section, path: Path) {
  const review = useOpenSetup().review.find(({ key }) => key === section.key);
  const isOwn = ({ partPath }: { partPath: Path }) => isEqual(partPath, path);
  return { changes: review?.changes.filter(isOwn) ?? [], problems: review?.problems.filter(isOwn) ?? [] };
}
