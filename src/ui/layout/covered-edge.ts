import { createContext } from 'react';

/** The safe-area edge that the tab bar or the side rail already covers. */
export const CoveredEdgeContext = createContext<'bottom' | 'left' | null>(null);
