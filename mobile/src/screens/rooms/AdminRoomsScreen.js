import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { doorSignOf } from '../../components/rooms/doorSigns';
import { HeldBookingsView } from '../../components/rooms/HeldBookingsView';
import { RoomPhoto } from '../../components/rooms/RoomPhoto';
import { UsageView } from '../../components/rooms/UsageView';
import { roomFacts } from '../../components/rooms/words';
import { printCodes } from '../../components/scanning/printCodes';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { Pill } from '../../components/ui/Pill';
import { QueryList } from '../../components/ui/QueryList';
import { Row } from '../../components/ui/Row';
import { Tabs } from '../../components/ui/Tabs';
import { useQuery } from '../../hooks/useQuery';
import { allRoomsQuery } from '../../stores/roomsAdmin';

const TABS = ['rooms', 'bookings', 'usage'];

function Status({ room }) {
  const { t } = useTranslation();
  if (!room.active) return <Pill label={t('rooms.admin.inactive')} />;
  if (room.blocks.length > 0) return <Pill tone="warning" label={t('rooms.repairs')} />;
  return <Icon name="chevron-right" />;
}

export function AdminRoomsScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState('rooms');
  const query = useQuery(allRoomsQuery);
  const inUse = query.data?.items.filter(({ active }) => active) ?? [];
  const tabs = TABS.map((value) => ({ value, label: t(`rooms.admin.tabs.${value}`) }));

  return (
    <Screen
      under={<Tabs options={tabs} value={tab} onChange={setTab} />}
      actions={
        <IconButton
          icon="printer-outline"
          label={t('rooms.admin.printAll')}
          disabled={inUse.length === 0}
          onPress={() => printCodes(inUse.map(doorSignOf))}
        />
      }
      footer={
        tab === 'rooms' && (
          <Button
            icon="plus"
            label={t('rooms.admin.add')}
            onPress={() => router.push('/admin/rooms/new')}
          />
        )
      }
    >
      {tab === 'rooms' ? (
        <QueryList
          query={query}
          hint={{ icon: 'table-chair', message: t('rooms.admin.empty') }}
          renderItem={(room) => (
            <Row
              leading={<RoomPhoto room={room} size={52} />}
              title={room.name}
              detail={roomFacts(room)}
              trailing={<Status room={room} />}
              onPress={() => router.push(`/admin/rooms/${room.id}`)}
            />
          )}
        />
      ) : null}
      {tab === 'bookings' ? <HeldBookingsView /> : null}
      {tab === 'usage' ? <UsageView /> : null}
    </Screen>
  );
}
