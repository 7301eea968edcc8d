import { createContext } from 'react';

/** Safe-area insets of the full window, for overlays that cover the dock and header. */
export const WindowInsetsContext = createContext({ top: 0, bottom: 0, left: 0, right: 0 });
