import { useEffect, useState } from 'react';
import { getNow } from './dates';

/** The server's time in epoch milliseconds, refreshed every `intervalMs`. */
export function useNow(intervalMs: number): number {
  const [now, setNow] = useState(getNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(getNow()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
