import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../../device/context';
import type { DictationOutcome } from '../../device/dictation';
import { useLanguage } from '../../i18n/language';
import { ContentCoveredContext } from '../../runtime/visibility';
import { insertTranscript, type TextSelection } from './insert-transcript';

interface DictatedField {
  value: string;
  onChangeText: (text: string) => void;
  maxLength?: number;
}

interface FieldDictation {
  status: DictationOutcome | 'preparing' | 'listening';
  startListening: () => void;
  stopListening: () => void;
  setSelection: (selection: TextSelection) => void;
}

interface Recognition {
  controller: AbortController;
  /** The field's value as of the last transcript. */
  expectedValue: string;
}

export function useIsDictationAvailable(): boolean {
  const { dictation } = useDevice();
  const language = useLanguage();
  const [isAvailable, setIsAvailable] = useState(false);
  useEffect(() => {
    dictation.isAvailable(language).then(setIsAvailable, () => setIsAvailable(false));
  }, [dictation, language]);
  return isAvailable;
}

/** Writes speech into `field` at its cursor. */
export function useDictation(field: DictatedField): FieldDictation {
  const { dictation } = useDevice();
  const language = useLanguage();
  const [status, setStatus] = useState<FieldDictation['status']>('finished');
  const fieldRef = useRef(field);
  const selectionRef = useRef<TextSelection>(undefined);
  const recognitionRef = useRef<Recognition>(undefined);

  const stopListening = useCallback(() => recognitionRef.current?.controller.abort(), []);
  useHiddenListener(stopListening);

  // After typing or Send has changed the value, a further transcript would undo that change.
  useLayoutEffect(() => {
    if (field.value === recognitionRef.current?.expectedValue) return;
    stopListening();
    recognitionRef.current = undefined;
  }, [field.value, stopListening]);

  useLayoutEffect(() => {
    fieldRef.current = field;
  });

  function startListening(): void {
    const { value, maxLength } = field;
    const selection = selectionRef.current ?? { start: value.length, end: value.length };
    const recognition = { controller: new AbortController(), expectedValue: value };
    const { signal } = recognition.controller;

    function onTranscript(transcript: string): void {
      if (recognitionRef.current !== recognition || transcript.trim() === '') return;
      const { text, cursorIndex } = insertTranscript(
        value,
        selection,
        transcript.trim(),
        maxLength,
      );
      recognition.expectedValue = text;
      selectionRef.current = { start: cursorIndex, end: cursorIndex };
      fieldRef.current.onChangeText(text);
    }

    function updateStatus(newStatus: FieldDictation['status']): void {
      if (!signal.aborted) setStatus(newStatus);
    }

    recognitionRef.current = recognition;
    setStatus('preparing');
    signal.addEventListener('abort', () => setStatus('finished'));
    dictation
      .recognizeSpeech({
        language,
        signal,
        onTranscript,
        onListening: () => updateStatus('listening'),
      })
      .then(updateStatus, () => updateStatus('failed'));
  }

  return {
    status,
    startListening,
    stopListening,
    setSelection(selection) {
      selectionRef.current = selection;
    },
  };
}

/** Calls `onHidden` when the user can no longer see the field, which may be outside any screen. */
function useHiddenListener(onHidden: () => void): void {
  const navigation = useContext(NavigationContext);
  const isCovered = useContext(ContentCoveredContext);
  useEffect(() => navigation?.addListener('blur', onHidden), [navigation, onHidden]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') onHidden();
    });
    return () => {
      subscription.remove();
      onHidden();
    };
  }, [isCovered, onHidden]);
}
