import { HOUR } from '@companion/rules/common/durations';
import { hasStarted, isUnseenPromotion } from '@companion/rules/salon/booking';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ButtonRow } from '../salon/ButtonRow';
import { OutcomePill } from '../salon/OutcomePill';
import { titleOf } from '../salon/words';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { useMarking } from './useMarking';

function Standing({ booking }) {
  const { t } = useTranslation();
  if (booking.status !== 'booked') return <OutcomePill status={booking.status} />;
  if (booking.absenceReportedAt) return <Pill tone="warning" label={t('salon.desk.absent')} />;
  if (isUnseenPromotion(booking)) return <Pill tone="info" label={t('salon.desk.unseen')} />;
  return <Icon name="chevron-right" />;
}

/** One booking of the day sheet. From an hour before its start, it is marked in one tap. */
export function GuestRow({ booking, now, onOpen }) {
  const { t } = useTranslation();
  const { mark, obstacleTo } = useMarking(booking, now);
  const { employee, note, status } = booking;
  const isDue = status === 'booked' && hasStarted(booking, now + HOUR) && !obstacleTo('attended');
  const markAs = (outcome) => ({
    label: t(`salon.outcomes.${outcome}`),
    disabled: Boolean(obstacleTo(outcome)),
    onPress: () => mark(outcome),
  });

  return (
    <View role="group" aria-label={employee.name}>
      <Row
        leading={<Avatar of={employee} size={36} />}
        title={employee.name}
        detail={note ? `${titleOf(booking)}\n${t('salon.visit.note', { note })}` : titleOf(booking)}
        trailing={<Standing booking={booking} />}
        onPress={onOpen}
      />
      {isDue ? (
        <View style={styles.marks}>
          <ButtonRow buttons={[{ ...markAs('attended'), kind: 'tonal' }, markAs('no_show')]} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { paddingLeft: 64, paddingRight: 16, paddingBottom: 10 },
});
