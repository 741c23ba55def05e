import { useNavigation, usePathname } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { destinationsFor, isTopLevel } from '../../navigation/destinations';
import { switchTo } from '../../navigation/moves';
import { useCounts } from '../../navigation/useCounts';
import { useMe } from '../../stores/account';
import { useColors } from '../../theme/useColors';
import { useIsWide } from '../../theme/useIsWide';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

/** Leads to `path`, or without one opens the drawer. Memoised: the bar redraws at every move. */
const BarItem = memo(function BarItem({ name, path, icon, count, isCurrent }) {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();

  function open() {
    if (!path) navigation.dispatch({ type: 'OPEN_DRAWER' });
    else if (!isCurrent) switchTo(path);
  }

  return (
    <Tap
      filled
      label={count ? t('navigation.withCount', { name, count }) : name}
      aria-current={isCurrent && 'page'}
      onPress={open}
      style={styles.item}
    >
      <View style={[styles.icon, isCurrent && { backgroundColor: colors.selected }]}>
        <Icon name={icon} size={24} tone={isCurrent ? 'onSelected' : 'quiet'} />
        <Badge count={count} small style={styles.badge} />
      </View>
      <Text
        variant="small"
        weight={isCurrent ? 'bold' : 'medium'}
        tone={isCurrent ? 'link' : 'quiet'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
      >
        {name}
      </Text>
    </Tap>
  );
});

export function BottomBar() {
  const { t } = useTranslation();
  const colors = useColors();
  const pathname = usePathname();
  const counts = useCounts();
  const isWide = useIsWide();
  const paddingBottom = useSafeAreaInsets().bottom;
  const destinations = destinationsFor(useMe(), 'top', 'service').filter(({ inBar }) => inBar);

  if (!isTopLevel(pathname)) return null;
  if (isWide || destinations.length === 0) return <View style={{ paddingBottom }} />;
  return (
    <View
      role="navigation"
      aria-label={t('navigation.main')}
      style={[
        styles.bar,
        { paddingBottom, backgroundColor: colors.bar, borderColor: colors.border },
      ]}
    >
      {destinations.map(({ key, path, icon }) => (
        <BarItem
          key={key}
          name={t(`destinations.${key}.name`)}
          icon={icon}
          count={counts[key]}
          isCurrent={path === pathname}
          path={path}
        />
      ))}
      <BarItem name={t('actions.menu')} icon="menu" />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  item: { flex: 1, minHeight: 64, alignItems: 'center', justifyContent: 'center', gap: 2 },
  icon: { width: 56, height: 30, borderRadius: 15, alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', top: -3, left: 32 },
});
