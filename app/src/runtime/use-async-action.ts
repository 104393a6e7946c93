import { useRef, useState } from 'react';
import { useErrorFormatter } from './labels';

export interface AsyncAction<Args extends unknown[]> {
  /** Ignored while a run is pending, so a double tap acts once. */
  run: (...args: Args) => void;
  isPending: boolean;
  error: unknown;
  errorMessage: string | undefined;
}

export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): AsyncAction<Args> {
  const formatError = useErrorFormatter();
  const isRunning = useRef(false);
  const [{ isPending, error }, setState] = useState<{ isPending: boolean; error?: unknown }>({
    isPending: false,
  });

  async function runAction(args: Args): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ isPending: true });
    try {
      await action(...args);
      setState({ isPending: false });
    } catch (thrownError) {
      setState({ isPending: false, error: thrownError });
    } finally {
      isRunning.current = false;
    }
  }

  return {
    run: (...args) => void runAction(args),
    isPending,
    error,
    errorMessage: error === undefined ? undefined : formatError(error),
  };
}
