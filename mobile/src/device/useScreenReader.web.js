/** A browser does not tell, and react-native-web would always answer yes. */
export function useScreenReader() {
  return false;
}
