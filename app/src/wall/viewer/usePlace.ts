import { useEffect, useState } from 'react';
import { z } from 'zod';
import { RACE_PAGES } from '../../race/terms/desk';

const pageSchema = z.discriminatedUnion('name', [
  z.object({ name: z.enum(['board', 'trends']) }),
  z.object({ name: z.literal('race'), part: z.enum([...RACE_PAGES, 'Changes']) }),
  /** One panel of a car's board, maximised. */
  z.object({ name: z.literal('panel'), id: z.string() }),
  /** A lap, and the car whose best is laid over it. */
  z.object({ name: z.literal('review'), lap: z.number().optional(), againstCarId: z.string().optional() }),
]);

const placeSchema = z.object({
  page: pageSchema,
  /** Whose page it is, where that is not the first car on the board. */
  pageCarId: z.string().optional(),
  carId: z.string().optional(),
  besideId: z.string().optional(),
});

export type Page = z.infer<typeof pageSchema>;
type Place = z.infer<typeof placeSchema>;

const BOARD: Place = { page: { name: 'board' } };
const placeInHistory = () => placeSchema.catch(BOARD).parse(window.history.state);

/**
 * Where the viewer is. It is kept in the browser's history, and not in the address, which holds the link's token. Every
 * page lies one step from the board, so Back always returns there.
 */
export function usePlace() {
  const [place, setPlace] = useState(placeInHistory);

  useEffect(() => {
    function follow() {
      const { page, pageCarId } = placeInHistory();
      setPlace((was) => ({ ...was, page, pageCarId }));
    }
    window.addEventListener('popstate', follow);
    return () => window.removeEventListener('popstate', follow);
  }, []);

  const { carId, besideId, page } = place;
  useEffect(() => window.history.replaceState({ ...placeInHistory(), carId, besideId }, ''), [carId, besideId, page]);

  return {
    ...place,
    showCars: (cars: Pick<Place, 'carId' | 'besideId'>) => setPlace({ page, ...cars }),
    open(next: Page, pageCarId?: string) {
      const opened = { ...place, page: next, pageCarId };
      const wasOnBoard = page.name === 'board';
      setPlace(opened);
      if (next.name !== 'board') window.history[wasOnBoard ? 'pushState' : 'replaceState'](opened, '');
      else if (!wasOnBoard) window.history.back();
    },
  };
}
