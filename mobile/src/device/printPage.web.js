let frame;

// expo-print would print the app itself. The frame stays until the next call, because some
// browsers return from `print` while the dialog still reads it.
export async function printPage(html) {
  frame?.remove();
  frame = Object.assign(document.createElement('iframe'), { srcdoc: html, inert: true });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow.print();
}
