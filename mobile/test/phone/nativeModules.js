// Stand-ins for native code that jest-expo lacks. A test may mock any of these again.
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-date-picker', () => 'DatePicker');
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock('expo-audio', () => require('./audio'));
jest.mock('expo-video', () => ({ VideoView: 'VideoView', useVideoPlayer: jest.fn() }));
jest.mock('react-native-compressor', () => ({
  Video: { compress: jest.fn() },
  createVideoThumbnail: jest.fn(),
}));

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, text) => void keychain.set(key, text),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

jest.mock('expo-crypto', () => {
  const { webcrypto, createHash, randomUUID } = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    getRandomValues: (array) => webcrypto.getRandomValues(array),
    digestStringAsync: async (_algorithm, text, { encoding }) =>
      createHash('sha256').update(text).digest(encoding),
  };
});

// The real list draws no rows until it has been measured, and nothing is measured here.
jest.mock('@legendapp/list/react-native', () => {
  const { useImperativeHandle } = require('react');
  const { FlatList } = require('react-native');
  const nothing = () => {};
  function LegendList({
    ref,
    data,
    renderItem,
    keyExtractor,
    ListHeaderComponent,
    ListEmptyComponent,
  }) {
    useImperativeHandle(ref, () => ({
      scrollToIndex: nothing,
      scrollToEnd: nothing,
      getState: () => ({ listen: () => nothing }),
    }));
    return (
      <FlatList
        {...{ data, renderItem, keyExtractor, ListHeaderComponent, ListEmptyComponent }}
        initialNumToRender={30}
      />
    );
  }
  return { LegendList };
});

require('axios').defaults.proxy = false;
require('react-native').AppState.currentState = 'active';
globalThis.WebSocket = class extends require('ws') {
  constructor(url) {
    super(url);
    this.on('error', () => {});
  }
};
