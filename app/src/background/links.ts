import type { Preferences } from '@rtd/core/database/preferences';
import type { LinkKind } from '@rtd/core/links/transport';
import { searchLinkPreference } from '@rtd/core/logger/devices';
import type { SourceStatus } from '@rtd/core/sources/carSources';

/** Of these sources' links, the one that is hardest to keep with the screen off. The phone's own source has none. */
export function frailestLinkOf(sources: readonly SourceStatus[], preferences: Preferences): LinkKind | null {
  const links = sources.flatMap(
    ({ kind, device }) => device?.link ?? (kind === 'logger' ? preferences.get(searchLinkPreference) : null) ?? [],
  );
  return links.includes('wifi') ? 'wifi' : (links.at(0) ?? null);
}
