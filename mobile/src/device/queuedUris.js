// A queued file is known by a name of our own: iOS moves an app's folders when it is updated,
// and a browser's object URLs end with the page.
const SCHEME = 'queued:';

/** The name under which `keepCopies` stored a file, or undefined for any other address. */
export function queuedNameOf(uri) {
  return uri.startsWith(SCHEME) ? uri.slice(SCHEME.length) : undefined;
}

/** Stores a file and its poster with `copy(uri, name)`, and describes the copies. */
export async function keepCopies(id, file, copy) {
  async function keep(uri, name) {
    await copy(uri, name);
    return SCHEME + name;
  }
  // Players on iOS go by the extension.
  const [extension = ''] = /\.\w+$/.exec(file.name) ?? [];
  return {
    ...file,
    uri: await keep(file.uri, `${id}/file${extension}`),
    posterUri: file.posterUri && (await keep(file.posterUri, `${id}/poster.jpg`)),
  };
}
