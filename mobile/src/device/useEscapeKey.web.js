import { useEffect } from 'react';

/** Calls `onEscape`, when there is one, on the Escape key. */
export function useEscapeKey(onEscape) {
  useEffect(() => {
    const listener = ({ key }) => key === 'Escape' && onEscape?.();
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }, [onEscape]);
}
