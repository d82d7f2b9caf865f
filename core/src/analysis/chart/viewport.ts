import { clamp } from 'es-toolkit';
import { createListeners } from '../../base/listeners.ts';
import { watched, type Watched } from '../../base/watched.ts';
import { sizeOf, type Range } from '../../channels/scale.ts';

const NARROWEST = 1 / 50_000;
const WHOLE: Range = { from: 0, to: 1 };

/** The part of the axis in view, as fractions of it, so that a zoom outlasts a change of laps. */
export function createViewport(initial = WHOLE) {
  const window = watched(initial);
  const size = () => sizeOf(window.get());
  /** `across` runs from 0 at the chart's left edge to 1 at its right. */
  const fractionAt = (across: number) => window.get().from + across * size();

  function show(wanted: Range) {
    const shown = clamp(sizeOf(wanted), NARROWEST, 1);
    const from = clamp(wanted.from, 0, 1 - shown);
    window.patch({ from, to: from + shown });
  }

  /** In widths of the chart. */
  const pan = (widths: number) => show({ from: fractionAt(widths), to: fractionAt(1 + widths) });

  return {
    window: window as Watched<Range>,
    isZoomed: () => size() < 1,
    fractionAt,
    show,
    showAll: () => show(WHOLE),
    pan,
    /** Above 1 zooms in. What lies at `across` stays there. */
    zoom(factor: number, across: number) {
      const next = Math.max(size() / factor, NARROWEST);
      const from = fractionAt(across) - across * next;
      show({ from, to: from + next });
    },
    acrossOf: (fraction: number) => (fraction - window.get().from) / size(),
    /** Pans just far enough to have it in view. */
    reveal(fraction: number) {
      const beyond = fraction - clamp(fraction, fractionAt(0.05), fractionAt(0.95));
      if (beyond) pan(beyond / size());
    },
  };
}

export type Viewport = ReturnType<typeof createViewport>;

/** The cursor, as the time into the chosen lap. Strips, values, map and video all follow it. */
export function createPlayhead() {
  const elapsedMs = watched(0);
  const seeks = createListeners<number>();
  return {
    elapsedMs,
    /** The second cursor, if it has been put down. */
    secondMs: watched<number | undefined>(undefined),
    isPlaying: watched(false),
    /** A jump by the user, as against playback moving on. */
    seek(toMs: number) {
      elapsedMs.set(toMs);
      seeks.emit(toMs);
    },
    onSeek: seeks.subscribe,
  };
}

export type Playhead = ReturnType<typeof createPlayhead>;
