import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { liftBlock, reactivateRoom } from '../../api/roomsAdmin';
import { Screen } from '../../components/layout/Screen';
import { DeactivateSheet } from '../../components/rooms/DeactivateSheet';
import { doorSignOf } from '../../components/rooms/doorSigns';
import { RoomDetails } from '../../components/rooms/RoomDetails';
import { useAdminRoom } from '../../components/rooms/useAdminRoom';
import { printCodes } from '../../components/scanning/printCodes';
import { QrCode } from '../../components/scanning/QrCode';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Loaded } from '../../components/ui/Loaded';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Row';
import { Section } from '../../components/ui/Section';
import { useAction } from '../../hooks/useAction';
import { useOffice } from '../../hooks/useOffice';

function Blocks({ blocks }) {
  const { t } = useTranslation();
  const { dayAndTime } = useOffice();
  const lift = useAction(liftBlock);
  if (blocks.length === 0) return null;
  return (
    <Section title={t('rooms.repairs')}>
      <Card flush>
        {blocks.map(({ id, reason, start, end }) => (
          <Row
            key={id}
            icon="wrench-outline"
            title={reason}
            detail={[start, end].map(dayAndTime).join(' – ')}
            trailing={
              <Button kind="text" label={t('rooms.admin.lift')} onPress={() => lift.run(id)} />
            }
          />
        ))}
      </Card>
    </Section>
  );
}

function DoorCode({ room }) {
  const { t } = useTranslation();
  const sign = doorSignOf(room);
  return (
    <Section title={t('rooms.admin.doorCode')} note={t('rooms.admin.doorCodeNote')}>
      <Card style={styles.code}>
        <QrCode value={sign.value} size={180} label={t('rooms.admin.doorCode')} />
        <Button
          kind="outlined"
          icon="printer-outline"
          label={t('scanning.print')}
          onPress={() => printCodes([sign])}
        />
      </Card>
    </Section>
  );
}

function Room({ room }) {
  const { t } = useTranslation();
  const [isDeactivating, setDeactivating] = useState(false);
  const reactivate = useAction(reactivateRoom);
  const opening = (page) => () => router.push(`/admin/rooms/${room.id}/${page}`);

  return (
    <>
      {room.active ? null : <Notice tone="warning" message={t('rooms.roomGone')} />}
      <RoomDetails room={room} />
      <Card flush>
        <Row icon="pencil-outline" title={t('rooms.admin.edit')} onPress={opening('edit')} />
        {room.active ? (
          <>
            <Row icon="wrench-outline" title={t('rooms.admin.block')} onPress={opening('block')} />
            <Row
              icon="door-closed-lock"
              tone="error"
              title={t('rooms.admin.deactivate')}
              onPress={() => setDeactivating(true)}
            />
          </>
        ) : (
          <Row
            icon="door-open"
            title={t('rooms.admin.reactivate')}
            onPress={() => reactivate.run(room.id)}
          />
        )}
      </Card>
      <Blocks blocks={room.blocks} />
      {room.active ? <DoorCode room={room} /> : null}
      {isDeactivating ? (
        <DeactivateSheet room={room} onClose={() => setDeactivating(false)} />
      ) : null}
    </>
  );
}

export function AdminRoomScreen() {
  const query = useAdminRoom();
  return (
    <Screen scroll title={query.data?.name}>
      <Loaded query={query}>{(room) => <Room room={room} />}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ code: { alignItems: 'center' } });
