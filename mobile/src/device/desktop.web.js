import { useLayoutEffect } from 'react';

const STEPS = { Tab: 1, ArrowDown: 1, ArrowRight: 1, ArrowUp: -1, ArrowLeft: -1 };

export const hasMouse = matchMedia('(pointer: fine)').matches;

/** Props that make a Text a real link, which keeps the browser's own menu. */
export function linkProps(href) {
  return {
    href,
    hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' },
    onContextMenu: (event) => event.stopPropagation(),
  };
}

export const oneLineAtFirst = { rows: 1 };

export function fitToText(textArea) {
  textArea.style.height = '';
  if (textArea.value) textArea.style.height = `${textArea.scrollHeight}px`;
}

export function placeCaret(input, position) {
  input.setSelectionRange(position, position);
}

/** Keeps Tab and the arrow keys within a menu while it is open, then gives the focus back. */
export function useHeldFocus(menuRef) {
  useLayoutEffect(() => {
    const menu = menuRef.current;
    const opener = document.activeElement;

    function step(event) {
      if (!STEPS[event.key]) return;
      event.preventDefault();
      const items = [...menu.querySelectorAll('[role^=menuitem]')];
      const by = event.shiftKey ? -STEPS[event.key] : STEPS[event.key];
      const from = items.indexOf(document.activeElement);
      items.at((from < 0 ? Math.min(by, 0) : from + by) % items.length).focus();
    }

    menu.focus({ preventScroll: true });
    document.addEventListener('keydown', step, true);
    return () => {
      document.removeEventListener('keydown', step, true);
      if (menu.contains(document.activeElement)) opener?.focus({ preventScroll: true });
    };
  }, [menuRef]);
}
