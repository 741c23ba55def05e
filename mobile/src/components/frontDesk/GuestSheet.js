import { CORRECTION_DAYS, mayRelease } from '@companion/rules/salon/outcomes';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { releaseSeat } from '../../api/frontDesk';
import { useAction } from '../../hooks/useAction';
import { useOffice } from '../../hooks/useOffice';
import { confirm } from '../../stores/overlays';
import { ButtonRow } from '../salon/ButtonRow';
import { optionsOf } from '../salon/words';
import { Chips } from '../ui/Chips';
import { Fact } from '../ui/Fact';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { useMarking } from './useMarking';

const MARKS = ['attended', 'no_show', 'booked'];

/** One booking in full: its outcome, who served it, and freeing its seat. */
export function GuestSheet({ booking, staff, now, onClose }) {
  const { t } = useTranslation();
  const { dayAndTime } = useOffice();
  const { mark, obstacleTo } = useMarking(booking, now);
  const { employee, status } = booking;
  const obstacle = obstacleTo('no_show');

  const release = useAction(async (_, options) => {
    const isSure = await confirm({
      title: t('salon.desk.releaseTitle'),
      message: t('salon.desk.releaseMessage', employee),
      confirmLabel: t('salon.visit.cancelBooking'),
      cancelLabel: t('salon.visit.keep'),
      destructive: true,
    });
    if (isSure) await releaseSeat(booking.id, options);
  });

  function openProfile() {
    onClose();
    router.push(`/directory/${employee.id}`);
  }

  return (
    <Sheet title={employee.name} onClose={onClose}>
      {booking.absenceReportedAt ? (
        <Notice tone="warning" message={t('salon.desk.absentDetail')} />
      ) : null}
      <Fact label={t('salon.desk.when')} value={dayAndTime(booking.start)} />
      <Fact label={t('salon.wishes.treatment')} value={booking.treatment} />
      <Fact
        label={t('salon.wishes.staff')}
        value={staff.find(({ id }) => id === booking.preferredStaffId)?.name}
      />
      <Fact label={t('salon.desk.note')} value={booking.note} />
      <Fact label={t('salon.desk.source')} value={t(`salon.desk.sources.${booking.source}`)} />
      <Section
        title={t('salon.desk.outcome')}
        note={obstacle && t(`salon.desk.obstacles.${obstacle}`, { days: CORRECTION_DAYS })}
      >
        <Chips
          label={t('salon.desk.outcome')}
          value={status}
          options={MARKS.map((value) => ({
            value,
            label: t(`salon.outcomes.${value}`),
            disabled: value !== status && Boolean(obstacleTo(value)),
          }))}
          onChange={(value) => value !== status && mark(value)}
        />
      </Section>
      {status === 'attended' && staff.length > 0 && !obstacleTo(status) ? (
        <Section title={t('salon.desk.servedBy')}>
          <Chips
            label={t('salon.desk.servedBy')}
            value={booking.staffId}
            options={optionsOf(staff)}
            onChange={(staffId) => mark(status, staffId)}
          />
        </Section>
      ) : null}
      <ButtonRow
        buttons={[
          { label: t('salon.desk.profile'), onPress: openProfile },
          mayRelease(booking, now) && {
            label: t('salon.desk.release'),
            destructive: true,
            busy: release.isBusy,
            onPress: release.run,
          },
        ]}
      />
    </Sheet>
  );
}
