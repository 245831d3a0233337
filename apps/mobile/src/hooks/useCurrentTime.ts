import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The time, refreshed at local midnight and on returning to the foreground: enough to name days. */
export function useCurrentTime(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const refreshTime = (): void => setNow(Date.now());
    const timer = setTimeout(refreshTime, new Date(now).setHours(24, 0, 0, 0) - Date.now());
    const subscription = AppState.addEventListener('change', refreshTime);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [now]);
  return now;
}
