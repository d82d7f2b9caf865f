import { render, screen } from '@testing-library/react-native';
import { Headlines } from './Headlines';

const LAP = {
  number: 1,
  trackId: 'oval',
  direction: 'forward',
  timeMs: 90_000,
  sectorMs: [30_000, 30_000, 30_000],
  tags: [],
  valid: true,
  cones: 0,
  penaltyMs: 0,
};

test.each([
  ['Needs sectors', { sectorMs: [] }],
  ['Needs a clean lap', { tags: ['out'] }],
  ['Needs a lap without cones', { cones: 1, penaltyMs: 2000 }],
  ['1:30.000', {}],
])('the theoretical best reads “%s” only where that is so', async (words, lap) => {
  await render(<Headlines laps={[{ ...LAP, ...lap }]} />);
  expect(screen.getByLabelText('Theoretical best')).toHaveTextContent(words, { exact: false });
});
