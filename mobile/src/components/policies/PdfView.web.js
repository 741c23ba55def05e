import { version } from 'pdfjs-dist/package.json';
import { useEffect, useEffectEvent, useRef } from 'react';
import { drawPdf } from './drawPdf.web';

// The build copies pdf.js here as it is: bundling it would be slow, and its worker is a file anyway.
const FOLDER = `${process.env.EXPO_BASE_URL}/assets/pdfjs-${version.replaceAll('.', '-')}`;
const SCROLLER = { position: 'absolute', inset: 0, overflowY: 'auto', padding: '0 8px' };

async function loadPdfjs() {
  const pdfjs = await import(/* @metro-ignore */ `${FOLDER}/pdf.min.mjs`);
  pdfjs.GlobalWorkerOptions.workerSrc = `${FOLDER}/pdf.worker.min.mjs`;
  return pdfjs;
}

export function PdfView({ bytes, label, onError }) {
  const scroller = useRef(null);
  const fail = useEffectEvent(onError);

  useEffect(() => {
    const element = scroller.current;
    // pdf.js takes over the buffer that it is given.
    const drawing = loadPdfjs().then((pdfjs) => drawPdf(pdfjs, element, bytes.slice(0)));
    drawing.catch(() => fail());
    return () => void drawing.then((clear) => clear()).catch(() => {});
  }, [bytes]);

  return <div ref={scroller} role="document" aria-label={label} tabIndex={0} style={SCROLLER} />;
}
