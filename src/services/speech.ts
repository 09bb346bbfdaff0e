import { speak, stop } from 'expo-speech';

import type { SpeechSynthesizer } from './types';

export const speechSynthesizer: SpeechSynthesizer = {
  speak(text, languageTag) {
    // expo-speech queues utterances, and a queued instruction would be spoken after its turn.
    void stop();
    // With its own audio session, iOS lowers the driver's music instead of stopping it.
    speak(text, { language: languageTag, useApplicationAudioSession: false });
  },

  stop() {
    void stop();
  },
};
