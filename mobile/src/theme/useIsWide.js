import { useWindowDimensions } from 'react-native';

/** Whether the drawer has room to stay open. */
export function useIsWide() {
  return useWindowDimensions().width >= 1000;
}
