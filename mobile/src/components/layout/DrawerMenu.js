import { usePathname } from 'expo-router';
import { useDrawerStatus } from 'expo-router/drawer';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSignOut } from '../../hooks/useSignOut';
import { destinationOf, destinationsFor } from '../../navigation/destinations';
import { switchTo } from '../../navigation/moves';
import { useCounts } from '../../navigation/useCounts';
import { useMe } from '../../stores/account';
import { useColors } from '../../theme/useColors';
import { useIsWide } from '../../theme/useIsWide';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const SECTIONS = [['top', 'service'], ['desk'], ['account']];

// Memoised, because the drawer is drawn again at every move and every arriving message.
const Entry = memo(function Entry({
  name,
  path,
  icon,
  count,
  isCurrent,
  isOnShow,
  isHidden,
  navigation,
}) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Row
      title={t(`destinations.${name}.name`)}
      tone={isCurrent ? 'onSelected' : 'text'}
      leading={<Icon name={icon} size={24} tone={isCurrent ? 'onSelected' : 'quiet'} />}
      trailing={<Badge count={count} />}
      aria-current={isCurrent && 'page'}
      tabIndex={isHidden ? -1 : 0}
      onPress={() => {
        navigation.closeDrawer();
        if (!isOnShow) switchTo(path);
      }}
      style={[styles.item, isCurrent && { backgroundColor: colors.selected }]}
    />
  );
});

const Identity = memo(function Identity({ me }) {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.brand}>
        <Text variant="figure" weight="heavy" tone="link">
          {t('appName')}
        </Text>
        <Text variant="small" tone="quiet">
          {me.office.companyName || t('signIn.tagline')}
        </Text>
      </View>
      <Row leading={<Avatar of={me} />} title={me.name} detail={me.title} />
    </>
  );
});

export function DrawerMenu({ navigation }) {
  const { t } = useTranslation();
  const colors = useColors();
  const me = useMe();
  const counts = useCounts();
  const pathname = usePathname();
  const signOut = useSignOut();
  const { top, bottom } = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === 'open';
  const isHidden = !useIsWide() && !isOpen;
  const section = [styles.section, { borderColor: colors.border }];

  function renderDestination({ key, path, icon }) {
    const isCurrent = `${pathname}/`.startsWith(`${path}/`) || destinationOf(pathname).key === key;
    return (
      <Entry
        key={key}
        name={key}
        path={path}
        icon={icon}
        count={counts[key]}
        isCurrent={isCurrent}
        isOnShow={path === pathname}
        isHidden={isHidden}
        navigation={navigation}
      />
    );
  }

  return (
    <ScrollView
      role="navigation"
      aria-label={t('navigation.all')}
      aria-hidden={isHidden}
      contentContainerStyle={{ paddingTop: top, paddingBottom: bottom }}
    >
      <Identity me={me} />
      {SECTIONS.map((groups) => destinationsFor(me, ...groups))
        .filter((destinations) => destinations.length > 0)
        .map((destinations) => (
          <View key={destinations[0].key} style={section}>
            {destinations.map(renderDestination)}
          </View>
        ))}
      <View style={section}>
        <Row
          icon="logout"
          tone="error"
          title={t('signOut.action')}
          tabIndex={isHidden ? -1 : 0}
          onPress={signOut}
          style={styles.item}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  brand: { paddingHorizontal: 16, paddingTop: 12 },
  section: { padding: 8, borderTopWidth: 1 },
  item: { minHeight: 44, paddingHorizontal: 12, borderRadius: 8, gap: 16 },
});
