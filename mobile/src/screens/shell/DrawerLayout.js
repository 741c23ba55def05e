import { usePathname } from 'expo-router';
import { Drawer } from 'expo-router/drawer';
import { useEffect } from 'react';
import { DrawerMenu } from '../../components/layout/DrawerMenu';
import { keepAppOffline } from '../../device/offlineShell';
import { isTopLevel } from '../../navigation/destinations';
// Loaded with the shell, because it saves an approved gate pass for use offline.
import '../../stores/passes';
import { useColors } from '../../theme/useColors';
import { useIsWide } from '../../theme/useIsWide';

export function DrawerLayout() {
  const colors = useColors();
  useEffect(keepAppOffline, []);
  return (
    <Drawer
      drawerContent={({ navigation }) => <DrawerMenu navigation={navigation} />}
      screenOptions={{
        headerShown: false,
        drawerType: useIsWide() ? 'permanent' : 'front',
        // Deeper in, a swipe from the edge goes back.
        swipeEnabled: isTopLevel(usePathname()),
        overlayColor: colors.scrim,
        drawerStyle: { width: 280, backgroundColor: colors.bar },
      }}
    />
  );
}
