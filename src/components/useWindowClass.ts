import { createContext } from 'react';

import { useRequiredContext } from '../context/useRequiredContext';

interface WindowClass {
  isLandscape: boolean;
  isCompact: boolean;
}

export const WindowClassContext = createContext<WindowClass | null>(null);

export function useWindowClass(): WindowClass {
  return useRequiredContext(WindowClassContext, 'WindowClassProvider');
}
