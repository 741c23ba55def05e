import { EQUIPMENT } from '@companion/rules/rooms/limits';
import { roomInput } from '@companion/rules/rooms/schemas';
import { useTranslation } from 'react-i18next';
import { addRoom, editRoom } from '../../api/roomsAdmin';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormScreen } from '../../components/form/FormScreen';
import { PhotoField } from '../../components/form/PhotoField';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/layout/Screen';
import { useAdminRoom } from '../../components/rooms/useAdminRoom';
import { equipmentOption } from '../../components/rooms/words';
import { Loaded } from '../../components/ui/Loaded';
import { useServerForm } from '../../hooks/useServerForm';
import { goBack } from '../../navigation/moves';
import { showToast } from '../../stores/overlays';

const BLANK = {
  name: '',
  floor: '',
  capacity: null,
  equipment: [],
  photoKey: null,
  releasesNoShows: false,
};

export function RoomFormScreen({ room }) {
  const { t } = useTranslation();
  const form = useServerForm({
    schema: roomInput,
    defaultValues: room ?? BLANK,
    send: room ? (values, options) => editRoom(room.id, values, options) : addRoom,
    onDone() {
      showToast(t('forms.saved'));
      goBack('/admin/rooms/new');
    },
  });
  const field = (name) => ({ form, name, label: t(`rooms.admin.fields.${name}`) });

  return (
    <FormScreen form={form} title={t(room ? 'rooms.admin.edit' : 'rooms.admin.add')}>
      <TextField {...field('name')} />
      <TextField {...field('floor')} />
      <TextField {...field('capacity')} numeric />
      <ChoiceField {...field('equipment')} options={EQUIPMENT.map(equipmentOption)} />
      <PhotoField {...field('photoKey')} />
      <SwitchField {...field('releasesNoShows')} note={t('rooms.admin.releaseNote')} />
    </FormScreen>
  );
}

export function EditRoomScreen() {
  const query = useAdminRoom();
  if (query.data) return <RoomFormScreen room={query.data} />;
  return (
    <Screen>
      <Loaded query={query} />
    </Screen>
  );
}
