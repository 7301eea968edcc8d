import { useSyncExternalStore } from 'react';
import { SECOND } from '@/domain/time/durations';

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function subscribeToClock(listener: () => void) {
  if (listeners.size === 0)
    timer = setInterval(() => listeners.forEach((notify) => notify()), SECOND);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

/** Evaluates `selectValue` every second and re-renders only when the result changes. */
export const useClockValue = <T extends string | number | boolean>(
  selectValue: (now: Date) => T,
): T => useSyncExternalStore(subscribeToClock, () => selectValue(new Date()));
