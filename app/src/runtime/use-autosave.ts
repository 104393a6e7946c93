import { SECOND_MS } from '@tele/contract/common';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useDevice } from '../device/context';
import { useIsOnScreen } from './visibility';

const AUTOSAVE_INTERVAL_MS = SECOND_MS;
const IDLE_SAVE_DELAY_MS = 300;

interface Autosave {
  hasFailed: boolean;
  /** Runs an action that consumes the value, such as Send. Saving resumes only if it fails. */
  finishWith: (action: () => Promise<void>) => Promise<void>;
}

/** Saves `value` after it changes: periodically, at a pause, when hidden, and on unmount. */
export function useAutosave<Value>(value: Value, save: (value: Value) => Promise<void>): Autosave {
  const latest = useRef({ value, save });
  const savedValue = useRef<Value | undefined>(value);
  const isFinished = useRef(false);
  const pendingSaveCount = useRef(0);
  const [hasFailed, setHasFailed] = useState(false);
  const isOnScreen = useIsOnScreen();
  const { subscribeToUnload } = useDevice();

  useEffect(() => {
    latest.current = { value, save };
  });

  const saveIfChanged = useCallback(() => {
    const { current } = latest;
    if (isFinished.current || current.value === savedValue.current) return;
    savedValue.current = current.value;
    pendingSaveCount.current++;
    void current
      .save(current.value)
      .then(
        () => setHasFailed(false),
        () => {
          savedValue.current = undefined;
          setHasFailed(true);
        },
      )
      .finally(() => pendingSaveCount.current--);
  }, []);

  useEffect(() => {
    const timer = setInterval(saveIfChanged, AUTOSAVE_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      saveIfChanged();
    };
  }, [saveIfChanged, isOnScreen]);

  useEffect(() => {
    const timer = setTimeout(saveIfChanged, IDLE_SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [saveIfChanged, value]);

  // A closing tab cannot finish a write, so the browser asks first while one is pending.
  useEffect(
    () =>
      subscribeToUnload?.(() => {
        saveIfChanged();
        return pendingSaveCount.current > 0;
      }),
    [subscribeToUnload, saveIfChanged],
  );

  async function finishWith(action: () => Promise<void>): Promise<void> {
    isFinished.current = true;
    try {
      await action();
    } catch (error) {
      isFinished.current = false;
      throw error;
    }
  }

  return { hasFailed, finishWith };
}
