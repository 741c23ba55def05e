import { seatsLeft } from '@companion/rules/salon/booking';
import { intentFor } from '@companion/rules/salon/intent';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { BookingSheet } from '../../components/salon/BookingSheet';
import { Loaded } from '../../components/ui/Loaded';
import { OfficeTimeNote } from '../../components/ui/OfficeTimeNote';
import { Tabs } from '../../components/ui/Tabs';
import { useNow } from '../../hooks/useNow';
import { useOffice } from '../../hooks/useOffice';
import { BookView } from './BookView';
import { PastView } from './PastView';
import { UpcomingView } from './UpcomingView';
import { useServiceWeek } from './useServiceWeek';

const TABS = ['book', 'upcoming', 'past'];

function isOwn(slot, { upcoming, places }) {
  const held = seatsLeft(slot) === 0 ? [...upcoming, ...places] : upcoming;
  return held.some(({ slotId }) => slotId === slot.id);
}

function ServiceScreen({ service }) {
  const { t } = useTranslation();
  const { calendar } = useOffice();
  const now = useNow();
  const params = useLocalSearchParams();
  const tab = TABS.includes(params.tab) ? params.tab : 'book';
  const { week, own } = useServiceWeek(service, calendar.weekOf(now).start, now);
  const [movingId, setMovingId] = useState(null);
  const [chosen, setChosen] = useState(null);
  const moving = tab === 'book' ? own.data?.upcoming.find(({ id }) => id === movingId) : undefined;
  const slot = own.data && week.data?.items.find(({ id }) => id === chosen?.slotId);

  function show(nextTab, visitToMove) {
    setChosen(null);
    setMovingId(visitToMove?.id);
    router.setParams({ tab: nextTab });
  }

  function choose(picked, choice) {
    if (!moving && isOwn(picked, own.data)) show('upcoming');
    else setChosen({ slotId: picked.id, choice });
  }

  const count = own.data && own.data.upcoming.length + own.data.places.length;
  const options = TABS.map((value) => ({
    value,
    label: t(`salon.tabs.${value}`),
    count: value === 'upcoming' ? count : 0,
  }));
  const shared = { now, onChoose: choose };

  return (
    <Screen scroll={tab !== 'past'} under={<Tabs options={options} value={tab} onChange={show} />}>
      {tab === 'past' ? <PastView service={service} /> : <OfficeTimeNote />}
      {tab === 'book' ? (
        <BookView
          {...shared}
          service={service}
          week={week}
          own={own}
          moving={moving}
          onKeep={() => show('upcoming')}
        />
      ) : null}
      {tab === 'upcoming' ? (
        <Loaded query={own}>
          {() => (
            <UpcomingView
              {...shared}
              service={service}
              own={own.data}
              week={week.data}
              onBook={() => show('book')}
              onReschedule={(visit) => show('book', visit)}
            />
          )}
        </Loaded>
      ) : null}
      {slot ? (
        <BookingSheet
          slot={slot}
          intent={intentFor(slot, { ...own.data, ...week.data, moving, now, calendar })}
          week={week.data}
          choice={chosen.choice}
          onClose={() => setChosen(null)}
          onDone={() => show('upcoming')}
        />
      ) : null}
    </Screen>
  );
}

export function SalonScreen() {
  return <ServiceScreen service="salon" />;
}

export function RelaxationScreen() {
  return <ServiceScreen service="relaxation" />;
}
