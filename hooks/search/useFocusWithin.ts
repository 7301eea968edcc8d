import { useRef, useState } from 'react';

/** Tracks whether a descendant of the view that receives `focusHandlers` has focus. */
export function useFocusWithin() {
  const [hasFocus, setHasFocus] = useState(false);
  const blurTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const focusHandlers = {
    onFocus() {
      clearTimeout(blurTimer.current);
      setHasFocus(true);
    },
    // Deferred, because moving between descendants fires blur before focus.
    onBlur() {
      blurTimer.current = setTimeout(() => setHasFocus(false));
    },
  };
  return { hasFocus, focusHandlers };
}
