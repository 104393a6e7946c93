import type { Language } from '@tele/contract/common';
import { memoize } from 'es-toolkit/function';
import type { Dictation, DictationOutcome, RecognitionOptions } from '../dictation';

// TypeScript's DOM library declares the events of the Web Speech API, but not the recognizer.
interface SpeechRecognition {
  lang: string;
  processLocally: boolean;
  continuous: boolean;
  interimResults: boolean;
  onstart: () => void;
  onresult: (event: SpeechRecognitionEvent) => void;
  onerror: (event: SpeechRecognitionErrorEvent) => void;
  onend: () => void;
  start(): void;
  stop(): void;
}

interface LanguagePackQuery {
  langs: string[];
  processLocally: true;
}

interface SpeechRecognitionClass {
  new (): SpeechRecognition;
  prototype: object;
  available(
    query: LanguagePackQuery,
  ): Promise<'available' | 'downloadable' | 'downloading' | 'unavailable'>;
  install(query: LanguagePackQuery): Promise<boolean>;
}

/** The variants for which browsers have an on-device language pack. */
const LOCALES: Record<Language, string> = { en: 'en-US', fr: 'fr-FR' };

const OUTCOMES_BY_ERROR: Partial<Record<SpeechRecognitionErrorCode, DictationOutcome>> = {
  aborted: 'finished',
  'no-speech': 'finished',
  'not-allowed': 'permissionDenied',
  'language-not-supported': 'languageMissing',
};

export function createBrowserDictation(): Dictation {
  const Recognition = findOnDeviceRecognitionClass();
  return {
    // A downloadable pack counts, because only a user gesture can install it.
    isAvailable: memoize(
      async (language: Language) =>
        Recognition !== undefined &&
        (await Recognition.available(buildQuery(language))) !== 'unavailable',
    ),
    async recognizeSpeech(options) {
      if (!Recognition || !(await Recognition.install(buildQuery(options.language)))) {
        return 'languageMissing';
      }
      return options.signal.aborted ? 'finished' : runRecognition(new Recognition(), options);
    },
  };
}

/** A recognizer without `processLocally` may send the audio to the browser's vendor. */
function findOnDeviceRecognitionClass(): SpeechRecognitionClass | undefined {
  const { SpeechRecognition } = window as { SpeechRecognition?: SpeechRecognitionClass };
  return SpeechRecognition && 'processLocally' in SpeechRecognition.prototype
    ? SpeechRecognition
    : undefined;
}

function buildQuery(language: Language): LanguagePackQuery {
  return { langs: [LOCALES[language]], processLocally: true };
}

function runRecognition(
  recognition: SpeechRecognition,
  { language, signal, onListening, onTranscript }: RecognitionOptions,
): Promise<DictationOutcome> {
  return new Promise((resolve) => {
    recognition.lang = LOCALES[language];
    recognition.processLocally = true;
    recognition.continuous = true;
    recognition.interimResults = true;
    recognition.onstart = onListening;
    recognition.onresult = ({ results }) =>
      onTranscript(Array.from(results, (result) => result.item(0).transcript.trim()).join(' '));
    recognition.onerror = ({ error }) => resolve(OUTCOMES_BY_ERROR[error] ?? 'failed');
    recognition.onend = () => resolve('finished');
    signal.addEventListener('abort', () => recognition.stop());
    recognition.start();
  });
}
