import { Camera, CameraView } from 'expo-camera';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { prepareQrReader } from './qrReader';

const QR_ONLY = { barcodeTypes: ['qr'] };

/** Whether the camera may be used. With `mayAsk`, the system asks the person if it still can. */
export async function openCamera({ mayAsk }) {
  const [{ granted }] = await Promise.all([
    mayAsk ? Camera.requestCameraPermissionsAsync() : Camera.getCameraPermissionsAsync(),
    prepareQrReader(),
  ]);
  return granted;
}

/** Fills its parent, and calls `onRead(text)` for every frame that shows a QR code. */
export function QrCamera({ facing, onRead, onFail }) {
  // In a browser, expo-camera keeps the first callback that it is given.
  const latest = useRef(onRead);
  useEffect(() => {
    latest.current = onRead;
    return () => (latest.current = null);
  });

  return (
    <CameraView
      facing={facing}
      barcodeScannerSettings={QR_ONLY}
      onBarcodeScanned={({ data }) => latest.current?.(data)}
      onMountError={onFail}
      style={StyleSheet.absoluteFill}
    />
  );
}
