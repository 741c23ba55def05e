import { roomIdIn } from '@companion/rules/rooms/doorCodes';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { Scanner } from '../../components/scanning/Scanner';
import { Notice } from '../../components/ui/Notice';

export function DoorScanScreen() {
  const { t } = useTranslation();
  const [isWrongCode, setWrongCode] = useState(false);

  function open(code) {
    const roomId = roomIdIn(code);
    if (roomId) router.replace(`/rooms/door/${roomId}`);
    else setWrongCode(true);
  }

  return (
    <Screen scroll title={t('rooms.door.scan')}>
      <Scanner onScan={open} hint={t('rooms.door.hint')} reason={t('rooms.door.cameraReason')} />
      <Notice tone="error" message={isWrongCode && t('rooms.door.wrongCode')} />
    </Screen>
  );
}
