import { useIsFocused } from '@react-navigation/native';
import { Activity, type ReactNode } from 'react';

/**
 * Suspends the effects of a FlashList while its screen is covered. The stack hides that screen with
 * `display: none`, where FlashList (as of 2.3.3) measures every row as 0 high, renders all rows and
 * loses its scroll offset.
 */
export function ScrollPreserver({ children }: { children: ReactNode }) {
  return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>;
}
