import { getDocumentAsync } from 'expo-document-picker';
import type { VideoFiles } from '../platform/ports/videoFiles';

/** A browser lets a page read a picked file only until it is reloaded. */
function browserVideos(): VideoFiles {
  const picked = new Set<string>();
  return {
    picks: 'file',
    async pick() {
      const assets = (await getDocumentAsync({ type: 'video/*', base64: false })).assets ?? [];
      for (const { uri } of assets) picked.add(uri);
      return assets.map(({ name, uri }) => ({ name, uri }));
    },
    canReach: (uri) => picked.has(uri),
  };
}

export const analysisServices = () => ({ videos: browserVideos() });
