import { expect, test } from 'vitest';
import { androidVideos, iosVideos } from './phoneVideos';

const entry = (name) => ({ name, uri: `file:///card/${name}` });
const iosWith = (pickDirectoryAsync) => iosVideos({ Directory: { pickDirectoryAsync } });
const folderOf =
  (...names) =>
  async () => ({ list: async () => names.map(entry) });

test("an iPhone offers the videos on a camera's card, and nothing else on it", async () => {
  const videos = iosWith(folderOf('GX01.MP4', 'GX01.THM', 'GX01.LRV', 'pit.mov'));
  expect(await videos.pick()).toEqual([entry('GX01.MP4'), entry('pit.mov')]);
  await expect(iosWith(folderOf('rc_0.log')).pick()).rejects.toThrow('That folder holds no MP4 or MOV video.');
});

test('backing out of the picker is no error on either phone', async () => {
  expect(await iosWith(() => Promise.reject(new Error('cancelled'))).pick()).toEqual([]);
  expect(
    await androidVideos({ File: { pickFileAsync: async () => ({ canceled: true, result: null }) } }).pick(),
  ).toEqual([]);
});
