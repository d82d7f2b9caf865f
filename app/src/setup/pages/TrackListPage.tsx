import { trackListSection } from '@rtd/core/config/sections/tracks';
import { useParts } from '../useDesk';
import { PartBrowser } from './PartBrowser';

export function TrackListPage() {
  const rows = useParts(trackListSection).map(({ path, origin = '', fields, value }) => ({
    section: trackListSection,
    partPath: path,
    title: origin,
    detail: fields[0].show(value),
  }));
  return <PartBrowser rows={rows} empty="No tracks yet." />;
}
