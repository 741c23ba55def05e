import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { markAnnouncementRead } from '../../api/updates';
import { Screen } from '../../components/layout/Screen';
import { MediaImage } from '../../components/media/MediaImage';
import { Loaded } from '../../components/ui/Loaded';
import { Text } from '../../components/ui/Text';
import { useOffice } from '../../hooks/useOffice';
import { useQuery } from '../../hooks/useQuery';
import { useConnection } from '../../live/connection';
import { announcementQuery } from '../../stores/updates';

function Article({
  announcement: { id, title, body, imageKey, authorName, publishedAt, editedAt, readAt },
}) {
  const { t } = useTranslation();
  const { dayAndTime } = useOffice();
  const isOnline = useConnection(({ status }) => status === 'online');

  useEffect(() => {
    // If this fails it stays unread, and is marked when it is next opened.
    if (!readAt && isOnline) markAnnouncementRead(id).catch(() => {});
  }, [id, readAt, isOnline]);

  return (
    <>
      {imageKey ? (
        <MediaImage full mediaKey={imageKey} contentFit="contain" style={styles.image} />
      ) : null}
      <View style={styles.heading}>
        <Text role="heading" aria-level={2} variant="headline">
          {title}
        </Text>
        <Text variant="detail" tone="quiet">
          {[authorName, dayAndTime(publishedAt), editedAt && t('updates.edited')]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </View>
      <Text selectable>{body}</Text>
    </>
  );
}

export function AnnouncementScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  return (
    <Screen scroll background="card" title={t('updates.announcement')}>
      <Loaded query={useQuery(announcementQuery, { id })}>
        {(announcement) => <Article announcement={announcement} />}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', aspectRatio: 16 / 9, borderRadius: 8 },
  heading: { gap: 4 },
});
