import { millis } from '@companion/rules/common/durations';
import { clashesIn } from '@companion/rules/rooms/availability';
import { bookingForm } from '@companion/rules/rooms/schemas';
import { brokenEndRule, brokenRule, spanFrom } from '@companion/rules/rooms/times';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { bookRoom, changeBooking } from '../../api/rooms';
import { useServerForm } from '../../hooks/useServerForm';
import { timelineQuery } from '../../stores/rooms';

function idsOf(people) {
  return people.map(({ id }) => id);
}

function slotOf({ roomId, start, length }) {
  return { roomId, ...spanFrom(start, length) };
}

/**
 * The booking sheet's form, for a new booking or for changing `booking`, and what its values mean
 * against the live `day`: the `slot`, its `room`, its `clashes` and any other `problem`.
 */
export function useBookingForm({ draft: { people = 1, ...draft }, booking, day, onDone }) {
  const { t } = useTranslation();
  const [sent, setSent] = useState({});
  const initial = { ...draft, title: booking?.title ?? '', invitees: booking?.invitees ?? [] };
  const [firstIds] = useState(idsOf(initial.invitees));

  async function send({ title, invitees, ...times }, options) {
    const body = {
      ...slotOf(times),
      title: title || t('rooms.plainTitle'),
      // An untouched list is left out, or it would invite again someone who has just declined.
      inviteeIds: idsOf(invitees).join() === firstIds.join() ? undefined : idsOf(invitees),
    };
    setSent({ slot: slotOf(times) });
    try {
      const saved = await (booking
        ? changeBooking(booking.id, body, options)
        : bookRoom(body, options));
      setSent({ isSaved: true });
      return saved;
    } catch (error) {
      if (error.status === 409) timelineQuery.invalidate();
      throw error;
    }
  }

  const form = useServerForm({ schema: bookingForm, defaultValues: initial, send, onDone });
  const values = form.watch();
  const slot = slotOf(values);
  const rooms = day.rooms.map((room) => ({
    ...room,
    taken: room.taken.filter(({ id }) => id !== booking?.id),
  }));
  const room = rooms.find(({ id }) => id === slot.roomId);
  const hasStarted = Boolean(booking) && millis(booking.start) <= day.now;
  const isUnmoved = hasStarted && slot.start === booking.start && slot.roomId === booking.roomId;
  const broken = (isUnmoved ? brokenEndRule : brokenRule)(slot, day.now, day.today);
  // One's own new booking reaches the timeline before the reply does.
  const clashes = room && !broken && !form.isBusy && !sent.isSaved ? clashesIn(room, slot) : [];
  const isSlotSent = JSON.stringify(sent.slot) === JSON.stringify(slot);

  return {
    form,
    values,
    slot,
    room,
    rooms,
    clashes,
    isUnmoved,
    people: Math.max(people, values.invitees.length + 1),
    problem: room ? broken?.message : t('rooms.roomGone'),
    refusal: isSlotSent || !sent.slot ? form.refusal : null,
    hasTyping: values.title !== initial.title || idsOf(values.invitees).join() !== firstIds.join(),
    change(changes) {
      for (const [name, value] of Object.entries(changes)) form.setValue(name, value);
      form.clearErrors('start');
    },
  };
}
