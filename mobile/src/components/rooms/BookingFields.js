import { MAX_TITLE_LENGTH } from '@companion/rules/rooms/limits';
import { earliestEnd, lengthOf } from '@companion/rules/rooms/times';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Field } from '../form/Field';
import { PickerBox } from '../form/PickerBox';
import { TextField } from '../form/TextField';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { LengthChips } from './LengthChips';
import { RoomPhoto } from './RoomPhoto';
import { StartStepper } from './StartPicker';
import { roomFacts } from './words';

/** `state` is from `useBookingForm`; `onOpen` shows the list of rooms, starts or people. */
export function BookingFields({ state, day, onOpen }) {
  const { t } = useTranslation();
  const { form, values, room, isUnmoved, change } = state;
  const { start, invitees } = values;

  return (
    <>
      {isUnmoved ? (
        <Notice tone="neutral" message={t('rooms.sheet.started')} />
      ) : (
        <>
          <Row
            leading={room && <RoomPhoto room={room} size={44} />}
            title={room?.name ?? t('rooms.sheet.room')}
            detail={room && roomFacts(room)}
            label={`${t('rooms.sheet.room')}: ${room?.name ?? ''}`}
            trailing={<Icon name="menu-down" />}
            onPress={() => onOpen('room')}
            style={styles.room}
          />
          <Field form={form} name="start">
            {() => (
              <StartStepper
                label={t('rooms.sheet.start')}
                day={day}
                value={start}
                onChange={(chosen) => change({ start: chosen })}
                onPress={() => onOpen('start')}
              />
            )}
          </Field>
        </>
      )}
      {room ? (
        <Field form={form} name="length" heading={t('rooms.howLong')}>
          {({ value, onChange }) => (
            <LengthChips
              room={room}
              start={start}
              today={day.today}
              shortest={isUnmoved ? lengthOf({ start, end: earliestEnd(values, day.now) }) : 0}
              value={value}
              onChange={onChange}
            />
          )}
        </Field>
      ) : null}
      <TextField
        form={form}
        name="title"
        label={t('rooms.sheet.title')}
        placeholder={t('rooms.plainTitle')}
        note={t('rooms.sheet.titleNote')}
        maxLength={MAX_TITLE_LENGTH}
      />
      {isUnmoved ? null : (
        <PickerBox
          label={t('rooms.sheet.people')}
          icon="account-plus-outline"
          text={invitees.map(({ name }) => name).join(', ')}
          onPress={() => onOpen('people')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ room: { paddingHorizontal: 0, paddingVertical: 0 } });
