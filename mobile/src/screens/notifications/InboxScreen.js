import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { markNotificationsRead } from '../../api/notifications';
import { Screen } from '../../components/layout/Screen';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { QueryList } from '../../components/ui/QueryList';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';
import { destinationOf } from '../../navigation/destinations';
import { useCounts } from '../../navigation/useCounts';
import { inboxQuery } from '../../stores/notifications';
import { formatRecent } from '../../utils/dates';

function open({ id, link, readAt }) {
  // Offline it simply stays unread.
  if (!readAt) markNotificationsRead([id]).catch(() => {});
  if (link) router.push(link);
}

function NotificationRow({ notification, now }) {
  const { t } = useTranslation();
  const { title, body, link, createdAt, readAt } = notification;
  const corner = (
    <View style={styles.corner}>
      <Text variant="small" tone="quiet">
        {formatRecent(createdAt, now)}
      </Text>
      {readAt ? null : <Icon name="circle" size={12} tone="link" label={t('inbox.unread')} />}
    </View>
  );
  return (
    <Row
      icon={destinationOf(link ?? '/inbox').icon}
      title={title}
      detail={body}
      trailing={corner}
      onPress={() => open(notification)}
    />
  );
}

export function InboxScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const markRead = useAction(markNotificationsRead);
  const hasUnread = useCounts().inbox > 0;

  return (
    <Screen
      background="card"
      actions={
        hasUnread && (
          <IconButton icon="check-all" label={t('inbox.markAllRead')} onPress={markRead.run} />
        )
      }
    >
      <QueryList
        query={useQuery(inboxQuery)}
        hint={{ icon: 'bell-outline', message: t('inbox.empty') }}
        renderItem={(notification) => <NotificationRow notification={notification} now={now} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  corner: { alignSelf: 'flex-start', alignItems: 'flex-end', gap: 8, paddingTop: 3 },
});
