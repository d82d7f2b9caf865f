import { watched } from '@rtd/core/base/watched';
import { noop } from 'es-toolkit';
import type { Siren } from './ports/siren';

const LOOP_S = 1.6;
const BEEP_S = 0.16;
const BEEPS = [
  { fromS: 0, hz: 1320 },
  { fromS: 0.22, hz: 990 },
  { fromS: 0.44, hz: 1320 },
  { fromS: 0.66, hz: 990 },
];

function beepsAt(sampleRate: number) {
  const wave = new Float32Array(Math.round(LOOP_S * sampleRate));
  for (const { fromS, hz } of BEEPS) {
    for (let index = 0; index < BEEP_S * sampleRate; index++) {
      const s = index / sampleRate;
      const loudness = Math.min(0.9, 200 * s, 200 * (BEEP_S - s));
      wave[Math.round(fromS * sampleRate) + index] = loudness * Math.sin(2 * Math.PI * hz * s);
    }
  }
  return wave;
}

/** The loop needs no timer, so it goes on in a tab that is hidden. */
export function browserSiren(): Siren {
  const audio = new AudioContext();
  const wave = beepsAt(audio.sampleRate);
  const buffer = audio.createBuffer(1, wave.length, audio.sampleRate);
  buffer.copyToChannel(wave, 0);

  const isBlocked = watched(audio.state !== 'running');
  audio.addEventListener('statechange', () => isBlocked.set(audio.state !== 'running'));
  for (const gesture of ['click', 'keydown']) addEventListener(gesture, () => void audio.resume().catch(noop), true);

  return {
    isBlocked,
    sound() {
      const source = new AudioBufferSourceNode(audio, { buffer, loop: true });
      source.connect(audio.destination);
      source.start();
      return () => source.stop();
    },
  };
}
