import { isNoTrack, trackListSection } from '@rtd/core/setup/sections/tracks';
import { trackTitle } from '@rtd/core/tracks/track';
import { useCockpit } from '../../state/contexts';
import { PickTrack, useKnownTracks } from '../form/libraryTracks';
import { useParts } from '../opened/useOpenSetup';
import { PartBrowser } from '../parts/PartBrowser';

export function TrackListPage() {
  const { setup } = useCockpit();
  const parts = useParts(trackListSection).filter(({ value }) => !isNoTrack(value));
  const known = useKnownTracks(parts.map(({ value }) => value));
  const rows = parts.map(({ path, origin = '', fields, value }) => ({
    section: trackListSection,
    partPath: path,
    title: trackTitle(known.get(value.id) ?? { name: origin }),
    detail: fields[0].show(value),
  }));
  return (
    <PartBrowser
      rows={rows}
      empty="No tracks yet. With a list, the logger finds its track and times laps when no phone is in the car."
      toolbar={
        <PickTrack
          label="Add a track"
          onPick={(added) =>
            setup.setEntries(trackListSection, (tracks) => [
              ...tracks.filter((track) => !isNoTrack(track) && track.id !== added.id),
              added,
            ])
          }
        />
      }
    />
  );
}
