import { stretchesOf } from '@companion/rules/rooms/slots';
import { useTranslation } from 'react-i18next';
import { useOffice } from '../../hooks/useOffice';
import { useMe } from '../../stores/account';
import { Hint } from '../ui/Hint';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { takenInWords } from './words';

function iconOf(taken) {
  if (!taken) return <Icon name="plus-circle-outline" size={24} tone="success" />;
  return <Icon name={taken.holder ? 'account-outline' : 'wrench-outline'} size={24} />;
}

/** The rest of a room's day in words: what a row of the timeline shows, and does at a tap. */
export function DayRows({ room, day: { soonest, today }, onPick }) {
  const { t } = useTranslation();
  const { timeRange } = useOffice();
  const me = useMe();
  if (soonest >= today.end) return <Hint message={t('rooms.dayOver')} />;

  return stretchesOf(room, { start: soonest, end: today.end }).map((stretch) => {
    const times = timeRange(stretch.taken?.holder ? stretch.taken : stretch);
    const words = takenInWords(stretch.taken, me);
    return (
      <Row
        key={stretch.start}
        leading={iconOf(stretch.taken)}
        title={times}
        detail={words}
        label={`${room.name}, ${times}, ${words}`}
        trailing={<Icon name="chevron-right" />}
        onPress={() => onPick(room, stretch)}
      />
    );
  });
}
