import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

/**
 * The latest result of `work`, which runs again when it is a new function, and only while its
 * screen is in front. So a tab that lies under the board costs a verdict nothing.
 */
export function useWorkedOut<Result>(
  work: (signal: AbortSignal) => Promise<Result>,
): Result | undefined {
  const [result, setResult] = useState<Result>();
  useFocusEffect(
    useCallback(() => {
      const run = new AbortController();
      void work(run.signal).then((latest) => {
        if (!run.signal.aborted) setResult(latest);
      });
      return () => run.abort();
    }, [work]),
  );
  return result;
}
