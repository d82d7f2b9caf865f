import type { Speech } from '@rtd/core/base/ports';
import type * as ExpoSpeech from 'expo-speech';

export function expoSpeech({ speak, stop }: Pick<typeof ExpoSpeech, 'speak' | 'stop'>): Speech {
  return {
    say(words, { urgent } = {}) {
      // On the app's own audio session, an iPhone's silent switch and screen lock would mute an alarm.
      const say = () => speak(words, { language: 'en', useApplicationAudioSession: false });
      if (urgent) void stop().then(say, say);
      else say();
    },
  };
}
