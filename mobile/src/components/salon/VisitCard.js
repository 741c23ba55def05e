import {
  cancelDeadline,
  hasStarted,
  isUnseenPromotion,
  mayCancel,
} from '@companion/rules/salon/booking';
import { useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { acknowledgePromotion, cancelVisit, downloadVisit, reportAbsence } from '../../api/salon';
import { saveFile } from '../../device/saveFile';
import { useAction } from '../../hooks/useAction';
import { useIsInFront } from '../../hooks/useIsInFront';
import { useOffice } from '../../hooks/useOffice';
import { OnScreenContext } from '../../hooks/useQuery';
import { confirm, showToast } from '../../stores/overlays';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { ButtonRow } from './ButtonRow';
import { useExactTime } from './SlotTerms';
import { VisitHeading } from './VisitHeading';
import { titleOf } from './words';

/** A promotion counts as seen only once its card is really in front of the person. */
function useAcknowledgement(visit, now) {
  const isOnScreen = useContext(OnScreenContext);
  const isInFront = useIsInFront();
  const isDue = isOnScreen && isInFront && isUnseenPromotion(visit) && !hasStarted(visit, now);

  useEffect(() => {
    // Offline it is tried again when the visit is next fetched.
    if (isDue) acknowledgePromotion(visit.id).catch(() => {});
  }, [isDue, visit]);
}

export function VisitCard({ visit, now, onReschedule }) {
  const { t } = useTranslation();
  const { dayAndTime } = useOffice();
  const deadline = useExactTime()(cancelDeadline(visit));
  const isChangeable = mayCancel(visit, now);
  const when = dayAndTime(visit.start);
  useAcknowledgement(visit, now);

  const share = useAction(async () => saveFile(await downloadVisit(visit.id)));
  const cancel = useAction(async (_, options) => {
    const isSure = await confirm({
      title: t('salon.visit.cancelTitle'),
      message: t('salon.visit.cancelMessage', { title: titleOf(visit), when }),
      confirmLabel: t('salon.visit.cancelBooking'),
      cancelLabel: t('salon.visit.keep'),
      destructive: true,
    });
    if (!isSure) return;
    await cancelVisit(visit.id, options);
    showToast(t('salon.visit.cancelled'));
  });
  const absence = useAction(async (_, options) => {
    const isSure = await confirm({
      title: t('salon.visit.absenceTitle'),
      message: t('salon.visit.absenceMessage'),
      confirmLabel: t('salon.visit.absenceConfirm'),
    });
    if (isSure) await reportAbsence(visit.id, options);
  });

  const shareButton = (
    <IconButton icon="calendar-export" label={t('salon.visit.share')} onPress={share.run} />
  );
  const disabled = !isChangeable;
  return (
    <Card role="group" aria-label={`${titleOf(visit)}, ${when}`}>
      <VisitHeading visit={visit} trailing={shareButton} />
      {visit.source === 'waitlist' ? (
        <Notice tone="success" message={t('salon.visit.promoted')} />
      ) : null}
      {visit.note ? <Text variant="detail">{t('salon.visit.note', visit)}</Text> : null}
      <Text variant="detail" tone="quiet">
        {t(isChangeable ? 'salon.cancelUntil' : 'salon.visit.tooLate', { deadline })}
      </Text>
      <ButtonRow
        buttons={[
          { label: t('salon.visit.reschedule'), disabled, onPress: onReschedule },
          {
            label: t('actions.cancel'),
            destructive: true,
            disabled,
            busy: cancel.isBusy,
            onPress: cancel.run,
          },
        ]}
      />
      {visit.absenceReportedAt ? <Notice message={t('salon.visit.absenceSent')} /> : null}
      {isChangeable || visit.absenceReportedAt ? null : (
        <Button
          kind="tonal"
          label={t('salon.visit.absence')}
          busy={absence.isBusy}
          onPress={absence.run}
        />
      )}
    </Card>
  );
}
