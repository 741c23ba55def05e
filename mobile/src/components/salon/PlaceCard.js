import { useTranslation } from 'react-i18next';
import { leaveWaitlist } from '../../api/salon';
import { useAction } from '../../hooks/useAction';
import { confirm } from '../../stores/overlays';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { ButtonRow } from './ButtonRow';
import { useWaitlistTerms } from './SlotTerms';
import { VisitHeading } from './VisitHeading';
import { serviceName } from './words';

/** A waitlist place. `onTake` is given while a seat in its slot is free for anyone. */
export function PlaceCard({ place, isSkipped, onTake }) {
  const { t } = useTranslation();
  const terms = useWaitlistTerms(place);
  const leave = useAction(async (_, options) => {
    const isSure = await confirm({
      title: t('salon.waitlist.leaveTitle'),
      message: t('salon.waitlist.leaveMessage'),
      confirmLabel: t('salon.waitlist.leaveConfirm'),
      cancelLabel: t('salon.waitlist.stay'),
    });
    if (isSure) await leaveWaitlist(place.id, options);
  });

  const position = t('salon.slot.inLine', { position: place.position });
  return (
    <Card>
      <VisitHeading
        visit={place}
        above={place.treatment && serviceName(place.service)}
        trailing={<Pill label={position} tone="info" />}
      />
      {onTake ? (
        <Notice tone="success" message={t('salon.waitlist.seatFree')} />
      ) : (
        <Text variant="detail" tone="quiet">
          {isSkipped ? t('salon.waitlist.skipped') : terms}
        </Text>
      )}
      <ButtonRow
        buttons={[
          onTake && { kind: 'primary', label: t('salon.waitlist.take'), onPress: onTake },
          { label: t('salon.waitlist.leave'), busy: leave.isBusy, onPress: leave.run },
        ]}
      />
    </Card>
  );
}
