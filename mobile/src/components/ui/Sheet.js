import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEscapeKey } from '../../device/useEscapeKey';
import { useColors } from '../../theme/useColors';
import { useIsWide } from '../../theme/useIsWide';
import { IconButton } from './IconButton';
import { Text } from './Text';

/**
 * A panel over the screen, open for as long as it is rendered. Its content scrolls and is padded,
 * unless `flush` (for rows) or `tall` (for a list that scrolls by itself). It is drawn outside the
 * navigator, so use `router` in it and no navigation hooks.
 */
export function Sheet({ title, onClose, flush, tall, footer, children }) {
  const { t } = useTranslation();
  const colors = useColors();
  const isWide = useIsWide();
  const height = useWindowDimensions().height * 0.88;
  const { bottom } = useSafeAreaInsets();
  useEscapeKey(onClose);

  const panel = {
    backgroundColor: colors.card,
    paddingBottom: bottom,
    [tall ? 'height' : 'maxHeight']: height,
  };
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('actions.close')}
        style={!isWide && styles.atFoot}
        contentContainerStyle={styles.frame}
      >
        <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.shrinking}>
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            style={[styles.panel, isWide && styles.floating, panel]}
          >
            <View style={styles.header}>
              <Text
                role="heading"
                aria-level={2}
                variant="header"
                numberOfLines={2}
                style={styles.title}
              >
                {title}
              </Text>
              <IconButton icon="close" tone="quiet" label={t('actions.close')} onPress={onClose} />
            </View>
            {tall ? (
              children
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={flush ? styles.flush : styles.padded}
              >
                {children}
              </ScrollView>
            )}
            {footer ? <View style={styles.padded}>{footer}</View> : null}
          </View>
        </KeyboardAvoidingView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  atFoot: { justifyContent: 'flex-end', marginBottom: 0 },
  frame: {
    width: '100%',
    maxWidth: 560,
    maxHeight: '100%',
    alignSelf: 'center',
    boxShadow: 'none',
  },
  shrinking: { flexShrink: 1 },
  panel: { flexShrink: 1, borderTopLeftRadius: 16, borderTopRightRadius: 16, overflow: 'hidden' },
  floating: { borderRadius: 16 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 16,
    paddingRight: 4,
    paddingTop: 8,
  },
  title: { flex: 1 },
  padded: { padding: 16, paddingTop: 8, gap: 12 },
  flush: { paddingBottom: 8 },
});
