import { sortBy } from 'es-toolkit';
import type { Box } from '../base/boxes.ts';
import { placeOnGrid, STRIP_SHARE, type Page, type Sized } from './grid.ts';

interface CrampedPage extends Page {
  /** In a lower row, digits could not be read at speed. */
  lowestRow: number;
}

/**
 * `placeOnGrid` for a page that banners may have left too low for all its gauges. Those that matter least then get no
 * box: by `rankOf`, lowest first, then the smaller, then the later.
 */
export function placeWhatFits<T extends Sized>(
  gauges: readonly T[],
  { lowestRow, ...page }: CrampedPage,
  rankOf: (gauge: T) => number,
): (Box | undefined)[] {
  function boxesOf(sizes: readonly Sized[], gap: number) {
    const boxes = placeOnGrid(sizes, { ...page, gap });
    const isLegible = sizes.every(
      ({ rows }, at) => boxes[at].height >= Math.min(Math.floor(page.height), rows * (lowestRow + gap) - gap),
    );
    return isLegible ? boxes : undefined;
  }

  const gap = page.gap / 2;
  const whole = boxesOf(gauges, page.gap) ?? boxesOf(gauges, gap);
  if (whole) return whole;

  const stripHeight = Math.ceil(STRIP_SHARE * lowestRow) + gap + 1;
  const strip = page.height >= stripHeight + lowestRow && gauges.find(({ rows }) => rows === 0);
  const mostRows = Math.max(1, Math.floor((page.height - (strip ? stripHeight : 0) + gap) / (lowestRow + gap)));
  const place = (some: T[]) =>
    boxesOf(
      some.map(({ span, rows }) => ({ span, rows: Math.min(rows, mostRows) })),
      gap,
    );

  let kept: T[] = [];
  const wanted = gauges.filter((gauge) => gauge.rows > 0 || gauge === strip);
  for (const gauge of sortBy(wanted, [(each) => -rankOf(each), ({ span, rows }) => -span * (rows || Infinity)])) {
    const more = gauges.filter((each) => each === gauge || kept.includes(each));
    if (place(more)) kept = more;
  }
  const boxes = place(kept) ?? [];
  return gauges.map((gauge) => boxes[kept.indexOf(gauge)]);
}
