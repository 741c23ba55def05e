import { useEffect, useEffectEvent } from 'react';

// In the order in which they opened: one press closes only what lies on top.
const layers = [];

/** Calls `onEscape`, when there is one, on the Escape key. */
export function useEscapeKey(onEscape) {
  const isOpen = Boolean(onEscape);
  const close = useEffectEvent(() => onEscape());

  useEffect(() => {
    if (!isOpen) return undefined;
    const listener = ({ key }) => key === 'Escape' && layers.at(-1) === listener && close();
    layers.push(listener);
    document.addEventListener('keydown', listener, true);
    return () => {
      layers.splice(layers.indexOf(listener), 1);
      document.removeEventListener('keydown', listener, true);
    };
  }, [isOpen]);
}
