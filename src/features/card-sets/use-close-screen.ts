import { useEffect, useState } from 'react';

import { navigateBack } from '../../ui/screen/navigate-back';

/** `closeScreen` goes back after the next render, and only once even on a double tap. */
export function useCloseScreen() {
  const [isClosing, setIsClosing] = useState(false);
  useEffect(() => {
    if (isClosing) navigateBack();
  }, [isClosing]);
  return { isClosing, closeScreen: () => setIsClosing(true) };
}
