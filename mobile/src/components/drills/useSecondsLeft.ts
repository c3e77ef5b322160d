import { useEffect, useState } from 'react';

function secondsUntil(deadline: number): number {
  return Math.max(0, Math.ceil((deadline - performance.now()) / 1000));
}

/** Whole seconds to a deadline on the monotonic clock. Only its caller renders as they pass. */
export function useSecondsLeft(deadline: number): number {
  const [seconds, setSeconds] = useState(() => secondsUntil(deadline));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function readClock(): void {
      const msLeft = deadline - performance.now();
      setSeconds(secondsUntil(deadline));
      if (msLeft > 0) timer = setTimeout(readClock, Math.ceil(msLeft % 1000) || 1000);
    }
    readClock();
    return () => clearTimeout(timer);
  }, [deadline]);

  return seconds;
}
