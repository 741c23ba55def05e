import AsyncStorage from '@react-native-async-storage/async-storage';

async function keysUnder(prefix) {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Text by key. Android allows 6 MB in all and 2 MB a key. */
export const storage = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, text) => AsyncStorage.setItem(key, text),
  remove: (key) => AsyncStorage.removeItem(key),
  entriesUnder: async (prefix) => AsyncStorage.multiGet(await keysUnder(prefix)),
  removeUnder: async (prefix) => AsyncStorage.multiRemove(await keysUnder(prefix)),
};
