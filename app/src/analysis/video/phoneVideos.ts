import { UserError } from '@rtd/core/base/errors';
import type * as FileSystem from 'expo-file-system';
import type { VideoFiles } from '../../platform/ports/videoFiles';

type Library = Pick<typeof FileSystem, 'File' | 'Directory'>;

/** Android's picker grants lasting access to the file itself. */
export const androidVideos = ({ File }: Library): VideoFiles => ({
  picks: 'file',
  async pick() {
    const { result } = await File.pickFileAsync({ mimeTypes: ['video/*'] });
    return result ? [{ name: result.name, uri: result.uri }] : [];
  },
  canReach: (uri) => new File(uri).exists,
});

/** iOS copies a picked file, however large, but opens a picked folder in place. */
export const iosVideos = ({ File, Directory }: Library): VideoFiles => ({
  picks: 'folder',
  async pick() {
    // It rejects when the user backs out.
    const folder = await Directory.pickDirectoryAsync().catch(() => null);
    if (!folder) return [];
    const videos = (await folder.list()).filter(({ name }) => /\.(mp4|m4v|mov)$/i.test(name));
    if (videos.length === 0) throw new UserError('That folder holds no MP4 or MOV video.');
    return videos.map(({ name, uri }) => ({ name, uri }));
  },
  canReach: (uri) => new File(uri).exists,
});
