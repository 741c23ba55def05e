import { WAITLIST_PLACES, seatsLeft } from '@companion/rules/salon/booking';
import { useTranslation } from 'react-i18next';
import { PlaceCard } from '../../components/salon/PlaceCard';
import { VisitCard } from '../../components/salon/VisitCard';
import { Hint } from '../../components/ui/Hint';
import { Section } from '../../components/ui/Section';
import { useOffice } from '../../hooks/useOffice';

export function UpcomingView({ service, own, week, now, onBook, onChoose, onReschedule }) {
  const { t } = useTranslation();
  const { calendar } = useOffice();
  const { upcoming, bookings, places } = own;

  function isSkipped(place) {
    const date = calendar.dateOf(place.start);
    return (
      place.service === service && bookings.some(({ start }) => calendar.dateOf(start) === date)
    );
  }

  function takerOf({ slotId, treatmentId, preferredStaffId, note }) {
    const slot = week?.items.find(({ id }) => id === slotId);
    if (!slot || seatsLeft(slot) === 0) return undefined;
    const treatment = week.treatments.find(({ id }) => id === treatmentId);
    return () => onChoose(slot, { treatment, member: { id: preferredStaffId }, note });
  }

  if (upcoming.length + places.length === 0) {
    const action = { label: t('salon.upcoming.findTime'), onPress: onBook };
    return (
      <Hint icon="calendar-blank-outline" message={t('salon.upcoming.empty')} action={action} />
    );
  }
  return (
    <>
      {upcoming.map((visit) => (
        <VisitCard
          key={visit.id}
          visit={visit}
          now={now}
          onReschedule={() => onReschedule(visit)}
        />
      ))}
      {places.length > 0 ? (
        <Section
          title={t('salon.waitlist.title')}
          note={t('salon.waitlist.used', { used: places.length, places: WAITLIST_PLACES })}
        >
          {places.map((place) => (
            <PlaceCard
              key={place.id}
              place={place}
              isSkipped={isSkipped(place)}
              onTake={takerOf(place)}
            />
          ))}
        </Section>
      ) : null}
    </>
  );
}
