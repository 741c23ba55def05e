import { checkInOpensAt, isCheckInOpen } from '@companion/rules/rooms/times';
import { useTranslation } from 'react-i18next';
import { checkIn } from '../../api/rooms';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { useOffice } from '../../hooks/useOffice';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

/** Where the check-in of a held booking stands, and the button while it is open. */
export function CheckIn({ booking }) {
  const { t } = useTranslation();
  const { timeOf } = useOffice().calendar;
  const isOpen = isCheckInOpen(booking, useNow());
  const { run, isBusy } = useAction(checkIn);
  const { id, checkedInAt, releaseAt } = booking;

  if (checkedInAt) {
    return (
      <Notice tone="success" message={t('rooms.checkIn.done', { time: timeOf(checkedInAt) })} />
    );
  }
  const notes = [
    !isOpen && t('rooms.checkIn.opens', { time: timeOf(checkInOpensAt(booking)) }),
    releaseAt && t('rooms.checkIn.deadline', { time: timeOf(releaseAt) }),
  ].filter(Boolean);

  return (
    <>
      {notes.length > 0 ? (
        <Text variant="detail" tone={releaseAt ? 'warning' : 'quiet'}>
          {notes.join(' ')}
        </Text>
      ) : null}
      {isOpen ? (
        <Button
          icon="check"
          label={t('rooms.checkIn.action')}
          busy={isBusy}
          onPress={() => run(id)}
        />
      ) : null}
    </>
  );
}
