import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../theme/useColors';
import { WallpaperNote } from './WallpaperNote';

/** The `list` of chats, where there is room for it, beside the open one, or beside an invitation to open one. */
export function SplitView({ list, children }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.split}>
      {list ? (
        <View
          style={[styles.list, { backgroundColor: colors.chatBar, borderColor: colors.border }]}
        >
          {list}
        </View>
      ) : null}
      {children ?? (
        <View style={[styles.vacant, { backgroundColor: colors.wallpaper }]}>
          <WallpaperNote text={t('conversation.choose')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row' },
  list: { width: '34%', minWidth: 320, maxWidth: 400, borderRightWidth: 1 },
  vacant: { flex: 1, justifyContent: 'center' },
});
