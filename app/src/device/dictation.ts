import type { Language } from '@tele/contract/common';

export type DictationOutcome = 'finished' | 'permissionDenied' | 'languageMissing' | 'failed';

export interface RecognitionOptions {
  language: Language;
  /** Aborting releases the microphone. A last transcript can follow. */
  signal: AbortSignal;
  /** Called after any permission prompt and language download. */
  onListening: () => void;
  /** Receives all the text recognized so far, which replaces the previous transcript. */
  onTranscript: (transcript: string) => void;
}

/** Speech recognition on the device. A recognizer that sends audio elsewhere counts as none. */
export interface Dictation {
  /** Every text field calls it on mounting, so adapters cache the result. */
  isAvailable(language: Language): Promise<boolean>;
  /** Resolves when recognition ends. Starting a recognition ends the previous one. */
  recognizeSpeech(options: RecognitionOptions): Promise<DictationOutcome>;
}
