import { millis } from '@companion/rules/common/durations';
import { useTranslation } from 'react-i18next';
import { stopWatching } from '../../api/rooms';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { useOffice } from '../../hooks/useOffice';
import { useQuery } from '../../hooks/useQuery';
import { watchesQuery } from '../../stores/rooms';
import { Card } from '../ui/Card';
import { Hint } from '../ui/Hint';
import { IconButton } from '../ui/IconButton';
import { OfficeTimeNote } from '../ui/OfficeTimeNote';
import { QueryList } from '../ui/QueryList';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { BookingCard } from './BookingCard';
import { useMyBookings } from './useMyBookings';

function Watches({ watches }) {
  const { t } = useTranslation();
  const { timeRange } = useOffice();
  const stop = useAction(stopWatching);
  return (
    <Section title={t('rooms.watch.heading')}>
      <Card flush>
        {watches.map((watch) => (
          <Row
            key={watch.id}
            icon="bell-outline"
            title={`${watch.roomName}, ${timeRange(watch)}`}
            trailing={
              <IconButton
                icon="close"
                tone="quiet"
                label={t('rooms.watch.stop')}
                onPress={() => stop.run(watch.id)}
              />
            }
          />
        ))}
      </Card>
    </Section>
  );
}

export function MyBookingsView({ onFind }) {
  const { t } = useTranslation();
  const { differsFromPhone } = useOffice();
  const { query, held, past, twoRoomsWarning } = useMyBookings();
  const now = useNow();
  const watches = useQuery(watchesQuery).data?.items.filter(({ end }) => millis(end) > now) ?? [];
  const part = (id, isShown, element) => (isShown ? [{ id, element }] : []);
  const find = { label: t('rooms.mine.find'), onPress: onFind };

  const items = [
    ...part('zone', differsFromPhone, <OfficeTimeNote />),
    ...part(
      'none',
      held.length === 0,
      <Hint icon="calendar-blank-outline" message={t('rooms.mine.empty')} action={find} />,
    ),
    ...held,
    ...part('watches', watches.length > 0, <Watches watches={watches} />),
    ...part('past', past.length > 0, <Section title={t('rooms.mine.past')} />),
    ...past,
  ];

  return (
    <QueryList
      cards
      query={query}
      items={items}
      renderItem={(item) =>
        item.element ?? <BookingCard booking={item} warning={twoRoomsWarning(item)} />
      }
    />
  );
}
