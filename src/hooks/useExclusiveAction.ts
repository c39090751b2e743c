import {useRef} from 'react';

/**
 * Returns `action`, with calls ignored while it runs. A disabled button is not
 * enough: a second tap can arrive before the render that disables it.
 */
export function useExclusiveAction(
  action: () => Promise<unknown>,
): () => Promise<void> {
  const isRunning = useRef(false);
  return async () => {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    try {
      await action();
    } finally {
      isRunning.current = false;
    }
  };
}
