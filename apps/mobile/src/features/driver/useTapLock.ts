import { useEffect, useState } from 'react';

const TAP_LOCK_MS = 700;

/** The stage button becomes the next stage's at once, so a double tap would skip a stage irreversibly. */
export function useTapLock(): { isLocked: boolean; lockTaps: () => void } {
  const [isLocked, setIsLocked] = useState(false);
  useEffect(() => {
    if (!isLocked) return;
    const timer = setTimeout(() => setIsLocked(false), TAP_LOCK_MS);
    return () => clearTimeout(timer);
  }, [isLocked]);
  return { isLocked, lockTaps: () => setIsLocked(true) };
}
