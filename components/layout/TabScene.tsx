import type { ReactNode } from 'react';

/** Native platforms detach inactive tabs, so only the web implementation wraps `children`. */
export function TabScene({ children }: { children: ReactNode }) {
  return children;
}
