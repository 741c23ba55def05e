import { MINUTE, after } from '@companion/rules/common/durations';
import { QUARTER } from '@companion/rules/rooms/limits';
import { earliestEnd, stageOf } from '@companion/rules/rooms/times';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { cancelBooking, changeBooking, endBooking } from '../../api/rooms';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { useOffice } from '../../hooks/useOffice';
import { confirm, showToast } from '../../stores/overlays';
import { Button } from '../ui/Button';

const EXTENSIONS = [QUARTER, 2 * QUARTER];

/** Extend, and cancel or end now, for a held booking of one's own. */
export function HolderActions({ booking }) {
  const { t } = useTranslation();
  const { calendar, timeRange } = useOffice();
  const now = useNow();
  const { id, room, invitees } = booking;
  const announceEnd = ({ end }) => showToast(t('rooms.endsAt', { time: calendar.timeOf(end) }));

  const extend = useAction(async (end, options) =>
    announceEnd(await changeBooking(id, { end }, options)),
  );
  const end = useAction(async (_input, options) => {
    const isSure = await confirm({
      title: t('rooms.end.question'),
      message: t('rooms.end.detail', { time: calendar.timeOf(earliestEnd(booking, now)) }),
      confirmLabel: t('rooms.end.action'),
    });
    if (isSure) announceEnd(await endBooking(id, options));
  });
  const cancel = useAction(async (_input, options) => {
    const isSure = await confirm({
      title: t('rooms.cancel.question'),
      message: t(invitees.length > 0 ? 'rooms.cancel.withInvitees' : 'rooms.cancel.detail', {
        room: room.name,
        times: timeRange(booking),
      }),
      confirmLabel: t('rooms.cancel.action'),
      cancelLabel: t('rooms.cancel.keep'),
      destructive: true,
    });
    if (isSure) await cancelBooking(id, options);
  });
  const [stop, key] = stageOf(booking, now) === 'running' ? [end, 'end'] : [cancel, 'cancel'];

  return (
    <View style={styles.actions}>
      {EXTENSIONS.map((length) => (
        <Button
          key={length}
          kind="tonal"
          compact
          label={t('rooms.extend', { minutes: length / MINUTE })}
          accessibilityLabel={t('rooms.extendLabel', { minutes: length / MINUTE })}
          disabled={extend.isBusy}
          onPress={() => extend.run(after(booking.end, length))}
          style={styles.action}
        />
      ))}
      <Button
        kind="outlined"
        compact
        destructive
        label={t(`rooms.${key}.action`)}
        disabled={key === 'end' && earliestEnd(booking, now) >= booking.end}
        onPress={stop.run}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1 },
});
