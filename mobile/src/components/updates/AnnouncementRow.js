import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOffice } from '../../hooks/useOffice';
import { MediaImage } from '../media/MediaImage';
import { Pill } from '../ui/Pill';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

export function AnnouncementRow({
  announcement: { id, title, excerpt, imageKey, publishedAt, readAt },
}) {
  const { t } = useTranslation();
  const { dayAndTime } = useOffice();
  return (
    <Tap onPress={() => router.push(`/updates/announcements/${id}`)} style={styles.row}>
      <View style={styles.words}>
        <Text variant="title" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="detail" tone="quiet" numberOfLines={2}>
          {excerpt.replace(/\s+/g, ' ')}
        </Text>
        <View style={styles.foot}>
          {readAt ? null : <Pill tone="info" label={t('updates.new')} />}
          <Text variant="small" tone="quiet">
            {dayAndTime(publishedAt)}
          </Text>
        </View>
      </View>
      {imageKey ? <MediaImage mediaKey={imageKey} style={styles.image} /> : null}
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: 16, paddingVertical: 12 },
  words: { flex: 1, gap: 4 },
  foot: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  image: { width: 72, height: 72, borderRadius: 8 },
});
