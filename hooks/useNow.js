import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The current time, updated every `intervalMs` and on returning to the foreground. */
export function useNow(intervalMs = 15_000) {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const updateNow = () => setNow(new Date());
    const intervalId = setInterval(updateNow, intervalMs);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, [intervalMs]);

  return now;
}
