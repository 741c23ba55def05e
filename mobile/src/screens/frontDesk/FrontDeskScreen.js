import { HOUR } from '@companion/rules/common/durations';
import { calendarDate } from '@companion/rules/common/fields';
import { hasEnded } from '@companion/rules/salon/booking';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DayPicker } from '../../components/frontDesk/DayPicker';
import { DeskSheets } from '../../components/frontDesk/DeskSheets';
import { ServiceTabs, useServiceParam } from '../../components/frontDesk/ServiceTabs';
import { SlotCard } from '../../components/frontDesk/SlotCard';
import { useReopening } from '../../components/frontDesk/useReopening';
import { Screen } from '../../components/layout/Screen';
import { dotted } from '../../components/salon/words';
import { Button } from '../../components/ui/Button';
import { Loaded } from '../../components/ui/Loaded';
import { Notice } from '../../components/ui/Notice';
import { OfficeTimeNote } from '../../components/ui/OfficeTimeNote';
import { useNow } from '../../hooks/useNow';
import { useOffice } from '../../hooks/useOffice';
import { useQuery } from '../../hooks/useQuery';
import { daySheetQuery } from '../../stores/salonOffice';

function summarise(slots, t) {
  const statuses = slots.flatMap(({ bookings }) => bookings.map(({ status }) => status));
  return dotted(
    ...['booked', 'attended', 'no_show'].map((status) =>
      t(`salon.desk.counts.${status}`, { count: statuses.filter((one) => one === status).length }),
    ),
  );
}

/** Today's sheet starts at what still needs the desk. */
function Slots({ day, isToday, now, onOpen }) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(!isToday);
  const isSettled = (slot) =>
    hasEnded(slot, now - HOUR) && slot.bookings.every(({ status }) => status !== 'booked');
  const shown = day.items.filter((slot) => showsAll || !isSettled(slot));
  const count = day.items.length - shown.length;

  return (
    <>
      {count > 0 ? (
        <Button
          kind="text"
          label={t('salon.desk.showEarlier', { count })}
          onPress={() => setShowsAll(true)}
        />
      ) : null}
      {shown.map((slot) => (
        <SlotCard
          key={slot.id}
          slot={slot}
          now={now}
          isDayClosed={Boolean(day.closure)}
          onOpen={onOpen}
        />
      ))}
    </>
  );
}

export function FrontDeskScreen() {
  const { t } = useTranslation();
  const { calendar } = useOffice();
  const now = useNow();
  const today = calendar.dateOf(now);
  const service = useServiceParam();
  const date = calendarDate.safeParse(useLocalSearchParams().date).data ?? today;
  const query = useQuery(daySheetQuery, { service, date });
  const [opened, setOpened] = useState(null);
  const reopen = useReopening();
  const day = query.data;
  const closure = day?.closure;

  // Without a date in the address, a desk left open overnight turns to the new day.
  const turnTo = (next) => router.setParams({ date: next === today ? undefined : next });
  const header = (
    <>
      <ServiceTabs />
      <DayPicker
        date={date}
        lastDate={calendar.weekOf(now).days[6].date}
        detail={day ? summarise(day.items, t) : ' '}
        onChange={turnTo}
      />
    </>
  );
  const backToToday = <Button kind="text" label={t('dates.today')} onPress={() => turnTo(today)} />;

  return (
    <Screen scroll under={header} actions={date !== today && backToToday}>
      <OfficeTimeNote />
      {closure ? <Notice tone="warning" message={t('salon.obstacles.closed', closure)} /> : null}
      {closure && date >= today ? (
        <Button
          kind="outlined"
          label={t('salon.desk.reopenDay')}
          onPress={() => reopen.run(closure)}
        />
      ) : null}
      <Loaded
        query={query}
        hint={{ icon: 'calendar-blank-outline', message: t('salon.desk.empty') }}
      >
        {() => (
          <Slots
            key={service + date}
            day={day}
            isToday={date === today}
            now={now}
            onOpen={setOpened}
          />
        )}
      </Loaded>
      {!closure && day?.items.some((slot) => !hasEnded(slot, now)) ? (
        <Button
          kind="outlined"
          destructive
          label={t('salon.desk.closeDay')}
          onPress={() => setOpened({ sheet: 'closeDay' })}
        />
      ) : null}
      {opened && day ? (
        <DeskSheets
          opened={opened}
          service={service}
          day={day}
          now={now}
          onClose={() => setOpened(null)}
        />
      ) : null}
    </Screen>
  );
}
