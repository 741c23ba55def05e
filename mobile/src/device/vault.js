import { AESEncryptionKey, AESSealedData, aesDecryptAsync, aesEncryptAsync } from 'expo-crypto';
import { secrets } from './secrets';

const KEY_NAME = 'vaultKey';
let currentKey;

async function loadKey() {
  const stored = await secrets.get(KEY_NAME);
  if (stored) return AESEncryptionKey.import(stored, 'hex');
  const key = await AESEncryptionKey.generate();
  await secrets.set(KEY_NAME, await key.encoded('hex'));
  return key;
}

/** Encrypts text for the phone's disk, with a key that lives in the keychain. */
export const vault = {
  async seal(text) {
    const sealed = await aesEncryptAsync(
      new TextEncoder().encode(text),
      await (currentKey ??= loadKey()),
    );
    return sealed.combined('base64');
  },
  async open(sealed) {
    const bytes = await aesDecryptAsync(
      // Android takes only bytes here, though the library's types also allow base64.
      AESSealedData.fromCombined(Uint8Array.from(atob(sealed), (char) => char.charCodeAt(0))),
      await (currentKey ??= loadKey()),
    );
    return new TextDecoder().decode(bytes);
  },
  async discardKey() {
    currentKey = undefined;
    await secrets.remove(KEY_NAME);
  },
};
