import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEscapeKey } from '../../device/useEscapeKey';
import { OnScreenContext } from '../../hooks/useQuery';
import { useColors } from '../../theme/useColors';
import { useIsWide } from '../../theme/useIsWide';
import { CrashBoundary } from './CrashBoundary';
import { FieldScrollView } from './FieldScrollView';
import { IconButton } from './IconButton';
import { Text } from './Text';

function Panel({ title, onClose, flush, tall, footer, children }) {
  const { t } = useTranslation();
  const colors = useColors();
  const isWide = useIsWide();
  const height = useWindowDimensions().height * 0.88;
  const { bottom } = useSafeAreaInsets();
  useEscapeKey(onClose);
  // KeyboardAvoidingView works from its own position, which here its padding would keep moving.
  const keyboardShift = useReanimatedKeyboardAnimation().height;
  const aboveKeyboard = useAnimatedStyle(() => ({
    paddingBottom: Math.max(0, -keyboardShift.value - bottom),
  }));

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
        <Animated.View style={[styles.shrinking, aboveKeyboard]}>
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
            <CrashBoundary>
              {tall ? (
                children
              ) : (
                <FieldScrollView contentContainerStyle={flush ? styles.flush : styles.padded}>
                  {children}
                </FieldScrollView>
              )}
              {footer ? <View style={styles.padded}>{footer}</View> : null}
            </CrashBoundary>
          </View>
        </Animated.View>
      </Modal>
    </Portal>
  );
}

/**
 * A panel over the screen, open for as long as it is rendered, and out of sight while another page
 * covers its own. It takes `title`, `onClose` and `footer`. Its content scrolls and is padded,
 * unless `flush` (for rows) or `tall` (for a list that scrolls by itself). It is drawn outside the
 * navigator, so use `router` in it and no navigation hooks.
 */
export function Sheet(props) {
  return useContext(OnScreenContext) ? <Panel {...props} /> : null;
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
