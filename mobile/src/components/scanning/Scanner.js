import { useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QrCamera, openCamera } from '../../device/QrCamera';
import { useIsInFront } from '../../hooks/useIsInFront';
import { OnScreenContext } from '../../hooks/useQuery';
import { useColors } from '../../theme/useColors';
import { createReadLatch } from '../../utils/readLatch';
import { Hint } from '../ui/Hint';
import { PermissionHelp } from '../ui/PermissionHelp';
import { Text } from '../ui/Text';

/** `status` is `opening`, `open`, `denied` or `failed`. */
function useCamera(isOnScreen, isInFront) {
  const [status, setStatus] = useState('opening');

  useEffect(() => {
    if (!isOnScreen || status !== 'opening') return;
    openCamera({ mayAsk: true }).then(
      (isAllowed) => setStatus(isAllowed ? 'open' : 'denied'),
      () => setStatus('failed'),
    );
  }, [isOnScreen, status]);

  // Back from the system's settings. Asking would itself leave the foreground, and so loop.
  useEffect(() => {
    if (!isInFront || status !== 'denied') return;
    openCamera({ mayAsk: false }).then(
      (isAllowed) => isAllowed && setStatus('open'),
      () => {},
    );
  }, [isInFront, status]);

  return { status, retry: () => setStatus('opening'), fail: () => setStatus('failed') };
}

/**
 * A live viewfinder that calls `onScan(text)` once each time that a QR code is held up.
 * The camera runs only while its screen is on show. `reason` explains a denied camera.
 */
export function Scanner({ facing = 'back', hint, reason, onScan }) {
  const { t } = useTranslation();
  const colors = useColors();
  const isOnScreen = useContext(OnScreenContext);
  const isInFront = useIsInFront();
  const { status, retry, fail } = useCamera(isOnScreen, isInFront);
  const [isNewRead] = useState(createReadLatch);

  if (status === 'denied') {
    return (
      <PermissionHelp
        permission="camera"
        reason={reason ?? t('scanning.cameraNeed')}
        onRetry={retry}
      />
    );
  }
  if (status === 'failed') {
    const action = { label: t('actions.retry'), onPress: retry };
    return <Hint icon="camera-off-outline" message={t('scanning.cameraFailed')} action={action} />;
  }
  return (
    <View style={styles.scanner}>
      <View
        role="img"
        aria-label={t('scanning.viewfinder')}
        style={[styles.viewfinder, { backgroundColor: colors.ink }]}
      >
        {status === 'open' && isOnScreen && isInFront ? (
          <QrCamera
            facing={facing}
            onRead={(text) => isNewRead(text) && onScan(text)}
            onFail={fail}
          />
        ) : null}
        <View style={[styles.frame, { borderColor: colors.paper }]} />
      </View>
      <Text variant="detail" tone="quiet" center>
        {hint ?? t('scanning.hint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  scanner: { width: '100%', maxWidth: 420, alignSelf: 'center', gap: 8 },
  viewfinder: { aspectRatio: 1, borderRadius: 12, overflow: 'hidden' },
  frame: { flex: 1, margin: '14%', borderWidth: 3, borderRadius: 16 },
});
