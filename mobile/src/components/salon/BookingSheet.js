import { MINUTE, millis } from '@companion/rules/common/durations';
import { WAITLIST_PLACES } from '@companion/rules/salon/booking';
import { visitDetails } from '@companion/rules/salon/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { bookSeat, joinWaitlist, moveVisit } from '../../api/salon';
import { useOffice } from '../../hooks/useOffice';
import { useServerForm } from '../../hooks/useServerForm';
import { showToast } from '../../stores/overlays';
import { ownWeekQuery } from '../../stores/salon';
import { FormSheet } from '../form/FormSheet';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { CancelTerms, Clashes, useWaitlistTerms } from './SlotTerms';
import { WishFields } from './WishFields';
import { dotted, serviceName } from './words';

function submitIntent({ kind, booking }, request, options) {
  if (kind === 'move') return moveVisit(booking.id, request, options);
  return (kind === 'wait' ? joinWaitlist : bookSeat)(request, options);
}

function takenStaff(slot, { kind, booking }) {
  if (kind === 'wait') return [];
  const ownId = booking?.slotId === slot.id && booking.preferredStaffId;
  return slot.busyStaffIds.filter((id) => id !== ownId);
}

function firstValues(slot, intent, { treatment, member, note = '' }) {
  const { booking } = intent;
  const staffId = member?.id ?? booking?.preferredStaffId;
  const isOffered = slot.staffIds.includes(staffId) && !takenStaff(slot, intent).includes(staffId);
  return {
    treatmentId: booking?.treatmentId ?? treatment?.id ?? null,
    preferredStaffId: isOffered ? staffId : null,
    note: booking?.note ?? note,
  };
}

function Outlook({ slot, intent: { kind, booking } }) {
  const { t } = useTranslation();
  const { dayAndTime } = useOffice();
  const terms = useWaitlistTerms(slot);
  if (kind === 'wait') {
    const position = t('salon.confirm.position', { position: slot.waitingCount + 1 });
    return <Notice icon="account-clock-outline" message={`${position} ${terms}`} />;
  }
  if (!booking || booking.slotId === slot.id) return null;
  const message = t('salon.confirm.replaces', { when: dayAndTime(booking.start) });
  return <Notice icon="swap-horizontal" message={message} />;
}

/** Confirms a booking, a move or a waitlist place. It follows the slot live, until it is sent. */
export function BookingSheet({ week, choice, onClose, onDone, ...live }) {
  const { t } = useTranslation();
  const { calendar, dayName, dayAndTime, timeRange } = useOffice();
  const [sent, setSent] = useState(null);
  const { slot, intent } = sent ?? live;
  const action = intent.booking?.slotId === slot.id ? 'edit' : intent.kind;

  const form = useServerForm({
    schema: visitDetails,
    defaultValues: firstValues(slot, intent, choice),
    async send(wishes, options) {
      setSent(live);
      try {
        const result = await submitIntent(intent, { ...wishes, slotId: slot.id }, options);
        await ownWeekQuery.refetch({ service: slot.service });
        return result;
      } catch (error) {
        setSent(null);
        throw error;
      }
    },
    onDone({ start }) {
      showToast(t(`salon.confirm.done.${action}`, { when: dayAndTime(start) }));
      onDone();
    },
  });

  const minutes = Math.round((millis(slot.end) - millis(slot.start)) / MINUTE);
  const limits = { reason: slot.closedReason, count: week.weeklyCap, places: WAITLIST_PLACES };
  return (
    <FormSheet
      form={form}
      title={`${dayName(calendar.dateOf(slot.start))}, ${timeRange(slot)}`}
      submit={{ label: t(`salon.confirm.submit.${action}`), disabled: Boolean(intent.obstacle) }}
      hasUnsaved={Boolean(form.formState.dirtyFields.note)}
      onClose={onClose}
    >
      <Text variant="detail" tone="quiet">
        {dotted(serviceName(slot.service), t('salon.minutes', { count: minutes }))}
      </Text>
      {intent.obstacle ? (
        <Notice tone="warning" message={t(`salon.obstacles.${intent.obstacle}`, limits)} />
      ) : (
        <>
          <Outlook slot={slot} intent={intent} />
          <Clashes slot={slot} exceptId={intent.booking?.id} />
          {intent.kind === 'wait' ? null : <CancelTerms slot={slot} />}
          <WishFields
            form={form}
            slot={slot}
            treatments={week.treatments}
            staff={week.staff}
            takenIds={takenStaff(slot, intent)}
          />
        </>
      )}
    </FormSheet>
  );
}
