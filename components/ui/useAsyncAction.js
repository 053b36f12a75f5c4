import { useRef, useState } from 'react';

import { useShowToast } from './Toast';
import useIsMounted from './useIsMounted';
import useSaveErrorHandler from './useSaveErrorHandler';

// Most saves take less, and a spinner would only flicker.
const LOOKS_BUSY_AFTER_MS = 150;

/** Runs one save or deletion at a time, so a double tap acts once, and keeps why it failed. */
export default function useAsyncAction() {
  const isRunning = useRef(false);
  const isMounted = useIsMounted();
  const showToast = useShowToast();
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState();
  // She may have moved on while a slow write was failing.
  const handleError = useSaveErrorHandler((message) =>
    isMounted() ? setError(message) : showToast(message, 'red'),
  );

  async function run(task) {
    if (isRunning.current) return;
    isRunning.current = true;
    setError(undefined);
    const timer = setTimeout(setBusy, LOOKS_BUSY_AFTER_MS, true);
    try {
      await task();
    } catch (caught) {
      handleError(caught);
    }
    clearTimeout(timer);
    setBusy(false);
    isRunning.current = false;
  }

  return { run, busy, error };
}
