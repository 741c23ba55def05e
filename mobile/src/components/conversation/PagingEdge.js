import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useColors } from '../../theme/useColors';
import { Tap } from '../ui/Tap';
import { WallpaperNote } from './WallpaperNote';

/** An end of the list beyond which there is more: on its way, or to be asked for again. */
export function PagingEdge({ hasFailed, onRetry }) {
  const { t } = useTranslation();
  const color = useColors().quiet;
  return (
    <View style={styles.edge}>
      {hasFailed ? (
        <Tap filled onPress={onRetry} style={styles.edge}>
          <WallpaperNote text={t('conversation.list.notLoaded')} />
        </Tap>
      ) : (
        <ActivityIndicator aria-label={t('states.loading')} color={color} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ edge: { minHeight: 48, justifyContent: 'center' } });
