import { expect, test } from 'vitest';
import { loadPreferences } from '../database/preferences.ts';
import { withItsCorners } from './brought.ts';
import { cornerMapsPreference as corners, withCornerMap } from './debrief/corners.ts';

const layout = (lengthM, name) => ({ lengthM, bends: [{ lat: 1, lon: 2, lengthM: 50, name }] });

test('a guest’s corner names come first for it alone, and are stored only once they have been edited', async () => {
  const [ours, mine, theirs, renamed] = [
    await loadPreferences(),
    layout(3000, 'Mine'),
    layout(3001, 'Theirs'),
    layout(3001, 'Renamed'),
  ];
  await ours.set(corners, [mine]);
  const guest = withItsCorners(ours, corners.changesFor([theirs], []));
  expect(guest.get(corners)).toEqual([theirs, mine]);

  await guest.suggest(corners, withCornerMap(guest.get(corners), layout(900, 'Other')));
  expect(ours.get(corners)).toEqual([layout(900, 'Other'), mine]);
  await guest.set(corners, withCornerMap(guest.get(corners), renamed));
  expect(guest.get(corners)).toEqual([renamed, layout(900, 'Other'), mine]);
});
