import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** The BCP 47 tags of `language` that the device recognizes without a network. */
  listLocales(language: string): Promise<string[]>;
  /** Resolves at the end of one utterance, or when a later call replaces this one. */
  recognizeSpeech(locale: string): Promise<void>;
  /** Releases the microphone. A last transcript can follow. */
  stopListening(): void;
  /** The whole utterance so far. */
  readonly onTranscript: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Dictation');
