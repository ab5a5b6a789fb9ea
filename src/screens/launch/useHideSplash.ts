import { useEffect } from 'react';

import { useServices } from '../../context';

export function useHideSplash(shouldHide: boolean): void {
  const { splashScreen } = useServices();
  useEffect(() => {
    if (shouldHide) {
      splashScreen.hide();
    }
  }, [shouldHide, splashScreen]);
}
