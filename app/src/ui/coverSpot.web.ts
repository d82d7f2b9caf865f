import type { CoverSpot } from './coverSpot';

/** A browser has its own uses for a second click: it would select the text or focus the field that is there by then. */
export const coverSpot: CoverSpot = ({ x, y, side, withinMs }) => {
  const cover = document.createElement('div');
  const [left, top] = [x - scrollX - side / 2 - 1, y - scrollY - side / 2 - 1];
  cover.style.cssText = `position: fixed; z-index: 99999; left: ${left}px; top: ${top}px; padding: ${side / 2 + 1}px;
    touch-action: manipulation; cursor: pointer`;
  cover.addEventListener('mousedown', (event) => event.preventDefault());
  document.body.append(cover);
  setTimeout(() => cover.remove(), withinMs);
};
