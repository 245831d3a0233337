import * as Speech from 'expo-speech';

export async function speakText(text: string): Promise<void> {
  // Asked for a missing language, the system would read French with another language's voice.
  const languages = (await Speech.getAvailableVoicesAsync())
    .map((voice) => voice.language)
    .filter((language) => /^fr\b/i.test(language));
  const language = languages.includes('fr-FR') ? 'fr-FR' : languages[0];
  if (!language) throw new Error('No installed voice has the language "fr"');
  await Speech.stop();
  return new Promise((resolve, reject) => {
    Speech.speak(text, {
      language,
      useApplicationAudioSession: false,
      onDone: resolve,
      onStopped: resolve,
      onError: reject,
    });
  });
}
