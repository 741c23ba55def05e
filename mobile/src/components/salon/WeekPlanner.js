import { seatsLeft } from '@companion/rules/salon/booking';
import { firstAvailable, weekAtAGlance } from '@companion/rules/salon/availability';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOffice } from '../../hooks/useOffice';
import { Hint } from '../ui/Hint';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { Choices } from './Choices';
import { Shortcuts } from './Shortcuts';
import { SlotGrid } from './SlotGrid';
import { useExactTime } from './SlotTerms';
import { WeekStrip } from './WeekStrip';

function DayNote({ day }) {
  const { t } = useTranslation();
  if (day.slots.length === 0) {
    return <Hint icon="calendar-blank-outline" message={t('salon.book.noSlots')} />;
  }
  if (day.state === 'closed') {
    const message = t('salon.obstacles.closed', { reason: day.slots[0].closedReason });
    return <Notice tone="warning" message={message} />;
  }
  const isFull = day.slots.every((slot) => slot.closedReason || seatsLeft(slot) === 0);
  return isFull && !day.booking ? <Notice message={t('salon.book.dayFull')} /> : null;
}

/** Treatment, staff member, day and slot. `onChoose` takes the slot and `{ treatment, member }`. */
export function WeekPlanner({ week, own, moving, now, onChoose }) {
  const { t } = useTranslation();
  const { calendar } = useOffice();
  const exactTime = useExactTime();
  const [treatmentId, setTreatmentId] = useState((moving ?? own.lastVisit)?.treatmentId);
  const [staffId, setStaffId] = useState(null);
  const choice = {
    treatment: week.treatments.find(({ id }) => id === treatmentId) ?? week.treatments[0],
    member: week.staff.find(({ id }) => id === staffId),
  };

  const daysWith = (id) =>
    weekAtAGlance({ slots: week.items, bookings: own.bookings, staffId: id, now, calendar });
  const days = daysWith(choice.member?.id);
  // Chosen once, so that the page does not jump to another day as this one fills.
  const [date, setDate] = useState(() =>
    calendar.dateOf((moving ?? firstAvailable(days))?.start ?? now),
  );
  const open = days.filter(({ state }) => state !== 'past');
  const day = open.find((one) => one.date === date) ?? open[0];
  const choosing = { week, choice, daysWith, movingId: moving?.id };

  function chooseStaff(id) {
    setStaffId(id);
    const theirDays = daysWith(id);
    const first = firstAvailable(theirDays, moving?.id);
    const isFreeHere = theirDays.some((one) => one.date === day?.date && one.seats > 0);
    if (first && !isFreeHere) setDate(calendar.dateOf(first.start));
  }

  return (
    <>
      <View style={styles.choosing}>
        <Choices {...choosing} onTreatment={setTreatmentId} onStaff={chooseStaff} />
        <Shortcuts {...choosing} lastVisit={own.lastVisit} onChoose={onChoose} />
      </View>
      <WeekStrip days={days} date={day?.date} onChange={setDate} />
      {day ? <DayNote day={day} /> : <Hint message={t('salon.book.weekOver')} />}
      <SlotGrid
        slots={day?.slots ?? []}
        bookings={own.bookings}
        places={own.places}
        staffMember={choice.member}
        onChoose={(slot) => onChoose(slot, choice)}
      />
      <Text variant="caption" tone="quiet" center>
        {t('salon.book.nextWeek', { opening: exactTime(calendar.weekOf(now).end) })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ choosing: { gap: 8 } });
