import { useRef, useState } from 'react';

import { problemText } from '../../format/problems';

/** Runs one save or deletion at a time, so a double tap acts once, and keeps why it failed. */
export default function useAttempt() {
  const isRunning = useRef(false);
  const [status, setStatus] = useState({ busy: false });

  async function attempt(task) {
    if (isRunning.current) return;
    isRunning.current = true;
    setStatus({ busy: true });
    try {
      await task();
      setStatus({ busy: false });
    } catch ({ problem = 'writeFailed' }) {
      setStatus({ busy: false, failure: problemText({ problem }) });
    }
    isRunning.current = false;
  }

  return { attempt, ...status };
}
