import { useNavigation } from 'expo-router';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useConnection } from '../../live/connection';
import { destinationOf, isTopLevel } from '../../navigation/destinations';
import { goBack } from '../../navigation/moves';
import { useColors } from '../../theme/useColors';
import { useIsWide } from '../../theme/useIsWide';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { PageContext } from './PageContext';

function WayOut({ path }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  if (!isTopLevel(path))
    return <IconButton icon="arrow-left" label={t('actions.back')} onPress={() => goBack(path)} />;
  if (isWide) return <View style={styles.indent} />;
  return (
    <IconButton
      icon="menu"
      label={t('actions.menu')}
      onPress={() => navigation.dispatch({ type: 'OPEN_DRAWER' })}
    />
  );
}

function OfflineBanner() {
  const { t } = useTranslation();
  const colors = useColors();
  if (!useConnection(({ status }) => status === 'offline')) return null;
  return (
    <View role="status" style={[styles.offline, { backgroundColor: colors.warningTint }]}>
      <Icon name="cloud-off-outline" size={16} tone="warning" />
      <Text variant="caption" weight="bold" tone="warning">
        {t('states.offline')}
      </Text>
      <Text variant="caption" tone="warning" numberOfLines={1} style={styles.shrinking}>
        {t('states.offlineDetail')}
      </Text>
    </View>
  );
}

/**
 * The top of a page. `title` is text or an element, the destination's name unless given;
 * `leading` replaces the menu or back button; `under` holds tabs or a search field.
 */
export function Header({ title, leading, actions, under, tone = 'bar', showsOffline = true }) {
  const { t } = useTranslation();
  const colors = useColors();
  const path = useContext(PageContext);
  const paddingTop = useSafeAreaInsets().top;
  const heading = title ?? t(`destinations.${destinationOf(path).key}.name`);

  return (
    <View
      style={[
        styles.header,
        { paddingTop, backgroundColor: colors[tone], borderColor: colors.border },
      ]}
    >
      <View style={styles.bar}>
        {leading ?? <WayOut path={path} />}
        <View style={styles.title}>
          {typeof heading === 'string' ? (
            <Text role="heading" aria-level={1} variant="header" numberOfLines={1}>
              {heading}
            </Text>
          ) : (
            heading
          )}
        </View>
        {actions}
      </View>
      {showsOffline ? <OfflineBanner /> : null}
      {under}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1 },
  bar: { flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: 56, paddingHorizontal: 4 },
  indent: { width: 8 },
  title: { flex: 1, minWidth: 0 },
  offline: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 16,
    paddingVertical: 5,
  },
  shrinking: { flexShrink: 1 },
});
