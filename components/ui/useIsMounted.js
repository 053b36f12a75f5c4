import { useEffect, useRef } from 'react';

/** Returns a function that says whether the component is still there, for use after a wait. */
export default function useIsMounted() {
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);
  return () => isMounted.current;
}
