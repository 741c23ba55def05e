import { button } from './fixtures.js';

/** Presses the named button and answers the file chooser that it opens. */
export async function chooseFiles(page, name, files) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, name).click(),
  ]);
  await chooser.setFiles(files);
}

/** How many files the page holds in `kept-files` or `queued-files`. */
export function storedCount(page, database) {
  return page.evaluate(async (name) => {
    const result = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const opened = await result(indexedDB.open(name));
    return result(opened.transaction('files').objectStore('files').count());
  }, database);
}
