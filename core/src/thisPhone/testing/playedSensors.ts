import { watched } from '../../base/watched.ts';

/** A phone's sensors. `system.onFix` and `system.onMotion` are set for as long as the app has them on. */
export function playedSensors(obstacle = null) {
  const system = { obstacle, questions: 0, onFix: null, onMotion: null };
  const phoneSensors = {
    obstacle: async () => system.obstacle,
    advice: { refused: 'Allow it.', approximate: 'Make it precise.' },
    askForLocation: async () => void system.questions++,
    startGps: async (onFix) => void (system.onFix = onFix),
    stopGps: async () => void (system.onFix = null),
    watchMotion(onMotion) {
      system.onMotion = onMotion;
      return () => (system.onMotion = null);
    },
    isInView: watched(true),
  };
  return { system, phoneSensors };
}
