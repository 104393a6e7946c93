import type { Language } from '@tele/contract/common';
import NativeDictation from '@tele/modules/NativeDictation';
import { memoize } from 'es-toolkit/function';
import { Platform } from 'react-native';
import { getLocales } from 'react-native-localize';
import { PERMISSIONS, requestMultiple, RESULTS } from 'react-native-permissions';
import type { Dictation } from '../dictation';

export function createPhoneDictation(): Dictation {
  const findCachedLocale = memoize(findLocale);
  return {
    isAvailable: async (language) => (await findCachedLocale(language)) !== undefined,
    async recognizeSpeech({ language, signal, onListening, onTranscript }) {
      const locale = await findCachedLocale(language);
      if (locale === undefined) return 'languageMissing';
      if (!(await requestPermissions())) return 'permissionDenied';
      if (signal.aborted) return 'finished';

      const stopListening = (): void => NativeDictation.stopListening();
      const subscription = NativeDictation.onTranscript(onTranscript);
      signal.addEventListener('abort', stopListening);
      onListening();
      try {
        await NativeDictation.recognizeSpeech(locale);
        return 'finished';
      } finally {
        subscription.remove();
        signal.removeEventListener('abort', stopListening);
      }
    },
  };
}

/** Prefers the user's regional variant of `language`. */
async function findLocale(language: Language): Promise<string | undefined> {
  const installedTags = await NativeDictation.listLocales(language);
  const preferredTags = getLocales().map((locale) => locale.languageTag);
  return preferredTags.find((tag) => installedTags.includes(tag)) ?? installedTags[0];
}

async function requestPermissions(): Promise<boolean> {
  const statuses = await requestMultiple(
    Platform.OS === 'ios'
      ? [PERMISSIONS.IOS.MICROPHONE, PERMISSIONS.IOS.SPEECH_RECOGNITION]
      : [PERMISSIONS.ANDROID.RECORD_AUDIO],
  );
  return Object.values(statuses).every((status) => status === RESULTS.GRANTED);
}
