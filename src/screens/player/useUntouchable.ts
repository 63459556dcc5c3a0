import { useEffect, useState } from 'react';
import { guardsTouches } from '../../components/touchGuard';
import { GUARD_MS } from '../../components/touchGuard/spot';
import type { ClassSnapshot } from '../../types/class';

/** True for a moment after the class has changed `shown` by itself, while a touch was aimed at what it replaced. */
export function useUntouchable(
  { changedByItself }: ClassSnapshot,
  shown: string | number | boolean,
): boolean {
  const [settled, setSettled] = useState(shown);
  if (shown !== settled && !(changedByItself && guardsTouches())) setSettled(shown);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(shown), GUARD_MS);
    return () => clearTimeout(timer);
  }, [shown]);
  return shown !== settled;
}
