import { useErrorBoundary } from 'react-error-boundary';

import { formatError } from '../../format/errors';
import { SaveError } from '../../services/SaveError';

/** Hands `onMessage` the reason for a refused save. Any other error is a bug, for the error screen. */
export default function useSaveErrorHandler(onMessage) {
  const { showBoundary } = useErrorBoundary();
  return (error) =>
    error instanceof SaveError
      ? onMessage(formatError({ error: error.code }))
      : showBoundary(error);
}
