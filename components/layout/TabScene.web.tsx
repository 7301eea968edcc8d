import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

/** Removes an inactive tab, which stays rendered behind the active one, from the focus order. */
export function TabScene({ children }: { children: ReactNode }) {
  return (
    <div inert={!useIsFocused()} style={{ display: 'contents' }}>
      {children}
    </div>
  );
}
