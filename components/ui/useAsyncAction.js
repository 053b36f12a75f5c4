import { useRef, useState } from 'react';

import { formatError } from '../../format/errors';

// Most saves take less, and a spinner would only flicker.
const LOOKS_BUSY_AFTER_MS = 150;

/** Runs one save or deletion at a time, so a double tap acts once, and keeps why it failed. */
export default function useAsyncAction() {
  const isRunning = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState();

  async function run(task) {
    if (isRunning.current) return;
    isRunning.current = true;
    setFailure(undefined);
    const timer = setTimeout(setBusy, LOOKS_BUSY_AFTER_MS, true);
    try {
      await task();
    } catch ({ error = 'writeFailed' }) {
      setFailure(formatError({ error }));
    }
    clearTimeout(timer);
    setBusy(false);
    isRunning.current = false;
  }

  return { run, busy, failure };
}
