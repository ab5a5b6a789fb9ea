import { useWindowDimensions } from 'react-native';

import { sizes } from '../theme';

interface WindowClass {
  isLandscape: boolean;
  isCompact: boolean;
}

export function useWindowClass(): WindowClass {
  const { width, height } = useWindowDimensions();
  return {
    isLandscape: width > height,
    isCompact: Math.min(width, height) < sizes.compactBreakpoint,
  };
}
