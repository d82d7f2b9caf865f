import { expect, test } from 'vitest';
import { takePicture } from './takePicture';

const drawnAs = (...answer) => ({ svg: { toDataURL: (onDone) => onDone(...answer) } });

test('a phone hands over the PNG’s bytes, and says so when an iPhone answers with none', async () => {
  expect([...(await takePicture(drawnAs('iVBORw==')))]).toEqual([0x89, 0x50, 0x4e, 0x47]);
  await expect(takePicture(drawnAs())).rejects.toThrow('could not be drawn');
});
