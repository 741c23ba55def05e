import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOffice } from '../../hooks/useOffice';
import { confirmDiscard, showToast } from '../../stores/overlays';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { BookingChoices } from './BookingChoices';
import { BookingFields } from './BookingFields';
import { CapacityWarning } from './CapacityWarning';
import { TakenPanel } from './TakenPanel';
import { useBookingForm } from './useBookingForm';
import { useMyBookings } from './useMyBookings';
import { WatchButton } from './WatchButton';

function Verdict({ state, booking }) {
  const { t } = useTranslation();
  const { timeRange } = useOffice();
  const { twoRoomsWarning } = useMyBookings();
  const { form, slot, room, values, clashes, problem, refusal } = state;

  if (clashes.length > 0) {
    return (
      <>
        <Notice tone="error" message={t('rooms.sheet.taken', { times: timeRange(slot) })} />
        {state.isUnmoved ? null : <WatchButton slot={slot} />}
      </>
    );
  }
  return (
    <>
      {room ? <CapacityWarning room={room} invitees={values.invitees} /> : null}
      <Notice tone="warning" message={twoRoomsWarning({ ...slot, id: booking?.id })} />
      <Notice tone="error" message={problem ?? refusal?.message} />
      <Button
        label={t(booking ? 'rooms.saveTimes' : 'rooms.bookTimes', { times: timeRange(slot) })}
        disabled={Boolean(problem)}
        busy={form.isBusy}
        onPress={form.submit}
      />
    </>
  );
}

/**
 * Books `draft`, which is `{ roomId, start, length }`, or changes `booking`. It follows the live
 * timeline, so tapping a taken slot and losing a race look the same, and what was typed stays.
 */
export function BookingSheet({ draft, booking, day, firstList = null, onClose }) {
  const { t } = useTranslation();
  const [list, setList] = useState(firstList);
  const state = useBookingForm({ draft, booking, day, onDone: finish });

  function finish({ id }) {
    const open = { label: t('rooms.view'), onPress: () => router.push(`/rooms/bookings/${id}`) };
    if (booking) showToast(t('forms.saved'));
    else showToast(t('rooms.booked'), open);
    onClose();
  }

  async function close() {
    if (!state.hasTyping || (await confirmDiscard())) onClose();
  }

  if (list) {
    const back = () => setList(null);
    const done = list === 'people' && <Button label={t('actions.done')} onPress={back} />;
    return (
      <Sheet tall title={t(`rooms.sheet.${list}`)} onClose={back} footer={done}>
        <BookingChoices list={list} state={state} day={day} onDone={back} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t(booking ? 'rooms.sheet.change' : 'rooms.sheet.book')}
      onClose={close}
      footer={<Verdict state={state} booking={booking} />}
    >
      {state.clashes.length > 0 ? <TakenPanel state={state} day={day} /> : null}
      <BookingFields state={state} day={day} onOpen={setList} />
    </Sheet>
  );
}
