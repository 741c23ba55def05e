import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Modal, Portal, Snackbar } from 'react-native-paper';
import { useEscapeKey } from '../../device/useEscapeKey';
import { useOverlays } from '../../stores/overlays';
import { useColors } from '../../theme/useColors';
import { ViewerHost } from '../media/ViewerHost';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

function Question({ title, message, confirmLabel, cancelLabel, destructive, answer }) {
  const { t } = useTranslation();
  const backgroundColor = useColors().card;
  const decline = () => answer(false);
  useEscapeKey(decline);
  return (
    <Portal>
      <Modal
        visible
        onDismiss={decline}
        overlayAccessibilityLabel={t('actions.close')}
        contentContainerStyle={styles.frame}
      >
        <View
          role="alertdialog"
          aria-modal
          aria-label={title}
          style={[styles.question, { backgroundColor }]}
        >
          <Text role="heading" aria-level={2} variant="header">
            {title}
          </Text>
          {message ? <Text tone="quiet">{message}</Text> : null}
          <View style={styles.answers}>
            <Button kind="text" label={cancelLabel ?? t('actions.cancel')} onPress={decline} />
            <Button destructive={destructive} label={confirmLabel} onPress={() => answer(true)} />
          </View>
        </View>
      </Modal>
    </Portal>
  );
}

function dismissToast() {
  useOverlays.setState({ toast: null });
}

/** Draws what `viewMedia`, `confirm` and `showToast` ask for, above any open sheet. */
export function Overlays() {
  const { toast, question } = useOverlays();
  return (
    <>
      <ViewerHost />
      {question ? <Question {...question} /> : null}
      {toast ? (
        <Portal key={toast.message}>
          <Snackbar
            visible
            duration={5000}
            onDismiss={dismissToast}
            action={toast.action}
            wrapperStyle={styles.toast}
          >
            {toast.message}
          </Snackbar>
        </Portal>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { width: '88%', maxWidth: 420, alignSelf: 'center', boxShadow: 'none' },
  question: { padding: 20, gap: 12, borderRadius: 16 },
  answers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 8,
    marginTop: 8,
  },
  toast: { bottom: 72, maxWidth: 560, alignSelf: 'center' },
});
