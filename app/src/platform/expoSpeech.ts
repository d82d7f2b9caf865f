import type { Speech } from '@rtd/core/base/ports';
import type * as ExpoSpeech from 'expo-speech';

export function expoSpeech({ speak, stop }: Pick<typeof ExpoSpeech, 'speak' | 'stop'>): Speech {
  return {
    say(words, { urgent } = {}) {
      const say = () => speak(words, { language: 'en' });
      if (urgent) void stop().then(say, say);
      else say();
    },
  };
}
