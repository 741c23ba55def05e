import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { systemAlerts } from '../../device/systemAlerts';
import { destinationOf } from '../../navigation/destinations';
import { pushService } from '../../stores/notifications';
import { useColors } from '../../theme/useColors';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';

const SHOWN_FOR_MS = 5000;

function open({ link }) {
  router.navigate(link ?? '/inbox');
}

/** Shows what PushService receives, below the header so that its buttons stay in reach. */
export function NotificationBanner() {
  const { t } = useTranslation();
  const colors = useColors();
  const top = useSafeAreaInsets().top + 60;
  const [shown, setShown] = useState(null);
  const dismiss = () => setShown(null);

  useEffect(
    () =>
      pushService.onReceive((notification) => {
        setShown(notification);
        systemAlerts?.show(notification, () => open(notification));
      }),
    [],
  );
  useEffect(() => {
    const stop = pushService.onWithdraw((matches) => {
      setShown((current) => (current && matches(current) ? null : current));
      systemAlerts?.withdraw(matches);
    });
    return () => {
      stop();
      // Signing out leaves no one's words on the desktop.
      systemAlerts?.withdraw(() => true);
    };
  }, []);
  useEffect(() => {
    const timer = setTimeout(() => setShown(null), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  if (!shown) return null;
  return (
    <View
      role="alert"
      style={[styles.banner, { top, backgroundColor: colors.card, borderColor: colors.link }]}
    >
      <Row
        icon={destinationOf(shown.link ?? '/inbox').icon}
        title={shown.title}
        detail={shown.body}
        onPress={() => {
          dismiss();
          open(shown);
        }}
        style={styles.content}
      />
      <IconButton icon="close" tone="quiet" label={t('actions.close')} onPress={dismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    right: '2%',
    width: '96%',
    maxWidth: 420,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 12,
    borderWidth: 1,
    overflow: 'hidden',
  },
  content: { flex: 1, paddingRight: 0 },
});
