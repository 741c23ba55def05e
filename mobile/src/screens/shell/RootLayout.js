import { useFonts } from 'expo-font';
import { SplashScreen, Stack } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { restoreSession } from '../../auth/session';
import { Overlays } from '../../components/layout/Overlays';
import { keepLinksUntilSignIn } from '../../navigation/waitingLink';
import { useAccount } from '../../stores/account';
import { Themed } from '../../theme/Themed';
import { FONT_FILES } from '../../theme/type';

SplashScreen.preventAutoHideAsync();
keepLinksUntilSignIn();

export function RootLayout() {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const status = useAccount((state) => state.status);
  const isReady = status !== 'starting' && Boolean(hasFonts || fontError);

  useEffect(() => {
    if (status === 'starting') restoreSession();
  }, [status]);
  useEffect(() => {
    if (isReady) SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={styles.fill}>
      <KeyboardProvider>
        <Themed>
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Protected guard={status === 'signedIn'}>
              <Stack.Screen name="(main)" />
            </Stack.Protected>
            <Stack.Protected guard={status !== 'signedIn'}>
              <Stack.Screen name="(auth)/sign-in" />
            </Stack.Protected>
          </Stack>
          <Overlays />
        </Themed>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
