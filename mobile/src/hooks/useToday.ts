import { MINUTE_MS } from '@atamakin/models';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { phoneTimeZone } from '@/configs/time-zone';
import { localDayOf } from '@/practice/daily/local-day';

function currentDay(): string {
  return localDayOf(new Date(), phoneTimeZone());
}

/** The local day, `YYYY-MM-DD`. It turns at midnight, with the app open or on resume. */
export function useToday(): string {
  const [today, setToday] = useState(currentDay);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    // Every zone's midnight is on a whole minute, whatever daylight saving or travel does to it.
    function checkEachMinute(): void {
      setToday(currentDay());
      clearTimeout(timer);
      timer = setTimeout(checkEachMinute, MINUTE_MS - (Date.now() % MINUTE_MS));
    }
    checkEachMinute();
    const subscription = AppState.addEventListener('change', checkEachMinute);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, []);

  return today;
}
