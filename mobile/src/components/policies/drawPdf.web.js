// The PDF page. A browser runs it in the app; phones run it in a WebView, where the build puts it
// beside pdf.js. So it imports nothing.

const MAX_CANVAS_WIDTH = 2400;
const STYLE = `
  .pdf-page { position: relative; margin: 8px auto; max-width: 1000px; background: white; }
  .pdf-page canvas, .pdf-text { position: absolute; inset: 0; width: 100%; height: 100%; }
  .pdf-text { overflow: hidden; line-height: 1; -webkit-text-size-adjust: none; }
  .pdf-text :is(span, br) {
    position: absolute; color: transparent; white-space: pre; cursor: text; transform-origin: 0 0;
  }`;

function append(parent, tag, properties) {
  return parent.appendChild(Object.assign(document.createElement(tag), properties));
}

/** Draws a page while it is near the screen, and gives its memory back when it is not. */
function addPage(pdfjs, scroller, page) {
  const viewport = page.getViewport({ scale: 1 });
  const sheet = append(scroller, 'div', { className: 'pdf-page' });
  sheet.style.aspectRatio = viewport.width / viewport.height;
  const canvas = append(sheet, 'canvas', { ariaHidden: 'true', width: 0, height: 0 });
  let drawing;
  let words;

  function draw([{ isIntersecting }]) {
    drawing?.cancel();
    // Twice what the screen needs, so that it stays sharp when pinched.
    const sharpWidth = Math.min(MAX_CANVAS_WIDTH, sheet.clientWidth * devicePixelRatio * 2);
    const scaled = page.getViewport({ scale: isIntersecting ? sharpWidth / viewport.width : 0 });
    Object.assign(canvas, { width: scaled.width, height: scaled.height });
    if (!isIntersecting) return;

    drawing = page.render({ canvasContext: canvas.getContext('2d'), viewport: scaled });
    // Unseen text over the picture, for screen readers, selecting and searching.
    words ??= new pdfjs.TextLayer({
      textContentSource: page.streamTextContent(),
      container: append(sheet, 'div', { className: 'pdf-text' }),
      viewport,
    }).render();
    Promise.allSettled([drawing.promise, words]);
  }

  const observers = [
    new IntersectionObserver((entries) => draw(entries.slice(-1)), {
      root: scroller,
      rootMargin: '100% 0px',
    }),
    new ResizeObserver(() =>
      sheet.style.setProperty('--scale-factor', sheet.clientWidth / viewport.width),
    ),
  ];
  for (const observer of observers) observer.observe(sheet);
  return observers;
}

/** Fills a scrolling element with a PDF's pages. Resolves to a function that clears it again. */
export async function drawPdf(pdfjs, scroller, data) {
  const pdf = await pdfjs.getDocument({ data, isEvalSupported: false, verbosity: 0 }).promise;
  const numbers = Array.from({ length: pdf.numPages }, (_, index) => index + 1);
  const pages = await Promise.all(numbers.map((number) => pdf.getPage(number)));

  append(scroller, 'style', { textContent: STYLE });
  const observers = pages.flatMap((page) => addPage(pdfjs, scroller, page));
  return () => {
    for (const observer of observers) observer.disconnect();
    scroller.replaceChildren();
    pdf.destroy();
  };
}
