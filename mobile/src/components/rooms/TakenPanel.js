import { alternativesTo } from '@companion/rules/rooms/availability';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOffice } from '../../hooks/useOffice';
import { useMe } from '../../stores/account';
import { MessageButton } from '../chat/MessageButton';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { RoomPhoto } from './RoomPhoto';
import { roomFacts, takenInWords } from './words';

function Holder({ taken }) {
  const { timeRange, dayAndTime } = useOffice();
  const me = useMe();
  const { holder } = taken;
  return (
    <Row
      leading={holder ? <Avatar of={holder} /> : <Icon name="wrench-outline" size={28} />}
      title={takenInWords(taken, me)}
      detail={holder ? timeRange(taken) : [taken.start, taken.end].map(dayAndTime).join(' – ')}
      trailing={
        holder && holder.id !== me.id && <MessageButton kind="tonal" personId={holder.id} />
      }
      style={styles.holder}
    />
  );
}

/** Who has the slot that the sheet asks for, and three others to take instead. */
export function TakenPanel({ state, day }) {
  const { t } = useTranslation();
  const { timeRange } = useOffice();
  const { slot, room, rooms, people, clashes, isUnmoved, change } = state;
  const offers = isUnmoved
    ? []
    : alternativesTo({ ...slot, room, people }, rooms, day.soonest, day.today);

  return (
    <>
      {clashes.map((taken) => (
        <Holder key={taken.id} taken={taken} />
      ))}
      {offers.length > 0 ? (
        <Section title={t('rooms.sheet.alternatives')}>
          <Card flush role="group" aria-label={t('rooms.sheet.alternatives')}>
            {offers.map((offer) => (
              <Row
                key={offer.room.id + offer.start}
                leading={<RoomPhoto room={offer.room} size={40} />}
                title={`${offer.room.name}, ${timeRange(offer)}`}
                detail={roomFacts(offer.room)}
                trailing={<Icon name="chevron-right" />}
                onPress={() => change({ roomId: offer.room.id, start: offer.start })}
              />
            ))}
          </Card>
        </Section>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ holder: { paddingHorizontal: 0, paddingVertical: 0 } });
