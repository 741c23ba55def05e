import { Stack } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomBar } from '../../components/layout/BottomBar';
import { NotificationBanner } from '../../components/layout/NotificationBanner';
import { PageGuard } from '../../components/layout/PageGuard';
import { isTopLevel } from '../../navigation/destinations';
import { openWaitingLink } from '../../navigation/waitingLink';

function pathOf(route) {
  return `/${route.name.replace(/(^|\/)index$/, '')}`;
}

function screenOptions({ route }) {
  return { headerShown: false, animation: isTopLevel(pathOf(route)) ? 'none' : 'default' };
}

function guard({ route, children }) {
  return <PageGuard path={pathOf(route)}>{children}</PageGuard>;
}

/** One stack for all pages, so that Back retraces a path that crosses sections. */
export function PagesLayout() {
  useEffect(openWaitingLink, []);
  return (
    <View style={styles.fill}>
      <View role="main" style={styles.fill}>
        <Stack screenOptions={screenOptions} screenLayout={guard} />
      </View>
      <BottomBar />
      <NotificationBanner />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
