import { useEffect, useEffectEvent, useState } from 'react';

/** Hands over files pasted or dropped on the page, and tells whether some are being held over it. */
export function useDroppedFiles(onFiles, isEnabled) {
  const [isHovering, setHovering] = useState(false);

  const receive = useEffectEvent((event, { files, types }) => {
    setHovering(false);
    // Cells copied from a spreadsheet come as text and as a picture of it; the text is meant.
    const isRichText = types.includes('text/plain') && types.includes('text/html');
    if (files.length === 0 || (event.type === 'paste' && isRichText)) return;
    event.preventDefault();
    onFiles([...files]);
  });

  useEffect(() => {
    if (!isEnabled) return undefined;
    const listening = new AbortController();
    const on = (type, listener) =>
      document.addEventListener(type, listener, { signal: listening.signal });
    on('paste', (event) => receive(event, event.clipboardData));
    on('drop', (event) => receive(event, event.dataTransfer));
    on('dragleave', ({ relatedTarget }) => relatedTarget || setHovering(false));
    on('dragover', (event) => {
      if (!event.dataTransfer.types.includes('Files')) return;
      event.preventDefault();
      setHovering(true);
    });
    return () => listening.abort();
  }, [isEnabled]);

  return isHovering && isEnabled;
}
