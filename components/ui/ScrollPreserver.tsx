import type { ReactNode } from 'react';

/** A covered native screen keeps its layout, so only the web variant has work to do. */
export const ScrollPreserver = ({ children }: { children: ReactNode }) => children;
