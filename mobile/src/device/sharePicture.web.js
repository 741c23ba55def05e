import { setStringAsync } from 'expo-clipboard';
import { saveFile } from './saveFile';

export const sharesTextApart = false;

async function capture(view, name) {
  const { captureRef } = await import('react-native-view-shot');
  const picture = await fetch(await captureRef(view, { format: 'png', result: 'data-uri' }));
  return new File([await picture.blob()], `${name}.png`, { type: 'image/png' });
}

async function openSheet(content) {
  if (!navigator.canShare?.(content)) return false;
  // Closing the sheet is a choice. Any other failure means that it never opened.
  return navigator.share(content).then(
    () => true,
    (error) => error.name === 'AbortError',
  );
}

/** Resolves to `saved` where the browser has no share sheet for files. */
export async function sharePicture(view, { name, title, text }) {
  const file = await capture(view, name);
  if (await openSheet({ title, text, files: [file] })) return 'shared';
  await saveFile({ name: file.name, type: file.type, content: file });
  await shareText({ text });
  return 'saved';
}

export async function shareText({ text }) {
  await setStringAsync(text);
}
