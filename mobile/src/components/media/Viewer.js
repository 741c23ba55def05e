import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useEscapeKey } from '../../device/useEscapeKey';
import { closeViewer, useViewer } from '../../stores/media';
import { useColors } from '../../theme/useColors';
import { Text } from '../ui/Text';
import { Spinner } from './Spinner';
import { VideoPlayback } from './VideoPlayback';
import { ViewerButton } from './ViewerButton';
import { ZoomablePhoto } from './ZoomablePhoto';
import { useSaving } from './useSaving';

function step(by) {
  useViewer.setState(({ items, index }) => (items[index + by] ? { index: index + by } : {}));
}

function followSwipe(direction) {
  if (direction === 'down') closeViewer();
  else step({ left: 1, right: -1 }[direction] ?? 0);
}

function Toolbar({ media, index, count }) {
  const { t } = useTranslation();
  const { save, isSaving } = useSaving(media);
  return (
    <View style={styles.toolbar}>
      <ViewerButton icon="close" label={t('actions.close')} onPress={closeViewer} />
      {count > 1 ? (
        <View style={styles.steps}>
          <ViewerButton
            icon="chevron-left"
            label={t('media.viewer.previous')}
            disabled={index === 0}
            onPress={() => step(-1)}
          />
          <Text tone="paper">{t('media.viewer.position', { number: index + 1, count })}</Text>
          <ViewerButton
            icon="chevron-right"
            label={t('media.viewer.next')}
            disabled={index === count - 1}
            onPress={() => step(1)}
          />
        </View>
      ) : null}
      {isSaving ? (
        <Spinner tone="paper" style={styles.saving} />
      ) : (
        <ViewerButton icon="tray-arrow-down" label={t('media.viewer.save')} onPress={save} />
      )}
    </View>
  );
}

export function Viewer({ items, index, isPrivate }) {
  const { t } = useTranslation();
  const backgroundColor = useColors().ink;
  const { media, caption } = items[index];
  const kind = t(`media.kinds.${media.kind}`);
  useEscapeKey(closeViewer);

  return (
    <Portal>
      <Modal
        visible
        onDismiss={closeViewer}
        overlayAccessibilityLabel={t('actions.close')}
        style={styles.edgeToEdge}
        contentContainerStyle={styles.fill}
      >
        <StatusBar style="light" />
        <SafeAreaView
          role="dialog"
          aria-modal
          aria-label={kind}
          style={[styles.fill, { backgroundColor }]}
        >
          <Toolbar media={media} index={index} count={items.length} />
          {media.kind === 'video' ? (
            <VideoPlayback key={index} media={media} />
          ) : (
            <ZoomablePhoto
              key={index}
              media={media}
              label={caption || kind}
              isPrivate={isPrivate}
              onSwipe={followSwipe}
            />
          )}
          {caption ? (
            <Text tone="paper" center numberOfLines={4} style={styles.caption}>
              {caption}
            </Text>
          ) : null}
        </SafeAreaView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginTop: 0, marginBottom: 0 },
  fill: { flex: 1 },
  toolbar: { flexDirection: 'row', justifyContent: 'space-between', padding: 8 },
  steps: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  saving: { width: 44 },
  caption: { margin: 16 },
});
