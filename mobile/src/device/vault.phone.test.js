import { vault } from './vault';

// The cipher is left out. What matters is the form in which each native function takes its data.
jest.mock('expo-crypto', () => ({
  AESEncryptionKey: { generate: async () => ({ encoded: async () => '00' }) },
  AESSealedData: {
    fromCombined(bytes) {
      if (typeof bytes === 'string') throw new TypeError('Android expects a ByteArray');
      return { bytes };
    },
  },
  aesEncryptAsync: async (bytes) => ({
    combined: async (encoding) => require('node:buffer').Buffer.from(bytes).toString(encoding),
  }),
  aesDecryptAsync: async ({ bytes }) => bytes,
}));

test('sealed text opens again, on Android too', async () => {
  expect(await vault.open(await vault.seal('Zoë owes €120'))).toBe('Zoë owes €120');
});
