import { shiftDate } from '@companion/rules/office/calendar';
import { blockForm } from '@companion/rules/rooms/schemas';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { blockRoom } from '../../api/roomsAdmin';
import { DateTimeField } from '../../components/form/DateTimeField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { AffectedPeople } from '../../components/rooms/AffectedPeople';
import { OfficeTimeNote } from '../../components/ui/OfficeTimeNote';
import { useOffice } from '../../hooks/useOffice';
import { useQuery } from '../../hooks/useQuery';
import { useServerForm } from '../../hooks/useServerForm';
import { goBack } from '../../navigation/moves';
import { serverNow } from '../../stores/account';
import { showToast } from '../../stores/overlays';
import { heldBookingsQuery } from '../../stores/roomsAdmin';

const times = blockForm.omit({ reason: true });

export function BlockRoomScreen() {
  const { t } = useTranslation();
  const { calendar } = useOffice();
  const { id: roomId } = useLocalSearchParams();
  const bookings = useQuery(heldBookingsQuery, { roomId });
  const today = calendar.dateOf(serverNow());
  const spanOf = ({ startDate, startTime, endDate, endTime }) => ({
    start: calendar.instantAt(startDate, startTime),
    end: calendar.instantAt(endDate, endTime),
  });

  const form = useServerForm({
    schema: blockForm,
    defaultValues: {
      startDate: today,
      startTime: calendar.timeOf(serverNow()),
      endDate: shiftDate(today, 1),
      endTime: '00:00',
      reason: '',
    },
    send: (values, options) =>
      blockRoom({ roomId, ...spanOf(values), reason: values.reason }, options),
    onDone() {
      showToast(t('rooms.admin.blocked'));
      goBack('/admin/rooms/block');
    },
  });
  const chosen = times.safeParse(form.watch()).data;
  const field = (name) => ({ form, name, label: t(`rooms.admin.fields.${name}`) });

  return (
    <FormScreen
      form={form}
      title={t('rooms.admin.block')}
      submitLabel={t('rooms.admin.blockAction')}
      above={<OfficeTimeNote />}
      below={chosen && <AffectedPeople query={bookings} span={spanOf(chosen)} />}
    >
      {['start', 'end'].map((edge) => (
        <View key={edge} style={styles.pair}>
          <DateTimeField {...field(`${edge}Date`)} mode="date" style={styles.date} />
          <DateTimeField {...field(`${edge}Time`)} mode="time" style={styles.time} />
        </View>
      ))}
      <TextField
        form={form}
        name="reason"
        label={t('rooms.admin.reason')}
        note={t('rooms.admin.blockReasonNote')}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: 8 },
  date: { flex: 4 },
  time: { flex: 3 },
});
