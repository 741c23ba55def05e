import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import DatePicker from 'react-native-date-picker';
import { Dialog, Portal } from 'react-native-paper';
import { useOffice } from '../../hooks/useOffice';
import { serverNow } from '../../stores/account';
import { formatDate } from '../../utils/dates';
import { Button } from '../ui/Button';
import { PickerBox } from './PickerBox';

// The picker runs in UTC, where a wall-clock value needs no zone data.
const MODES = {
  date: {
    icon: 'calendar-outline',
    toIso: (date) => `${date}T12:00Z`,
    fromIso: (iso) => iso.slice(0, 10),
  },
  time: {
    icon: 'clock-outline',
    toIso: (time) => `2001-01-01T${time}Z`,
    fromIso: (iso) => iso.slice(11, 16),
  },
};

export function DateTimeInput({
  mode,
  label,
  value,
  onChange,
  hasError,
  optional,
  minuteStep = 1,
}) {
  const { t } = useTranslation();
  const { calendar } = useOffice();
  const [draft, setDraft] = useState(null);
  const { icon, toIso, fromIso } = MODES[mode];

  function open() {
    const step = minuteStep * 60_000;
    const nextStep = Math.floor(serverNow() / step) * step;
    setDraft(value || (mode === 'date' ? calendar.dateOf : calendar.timeOf)(nextStep));
  }

  function finish(chosen) {
    onChange(chosen);
    setDraft(null);
  }

  return (
    <>
      <PickerBox
        label={label}
        text={value && mode === 'date' ? formatDate(value, 'EEE d MMM yyyy') : value}
        icon={icon}
        hasError={hasError}
        onPress={open}
      />
      {draft ? (
        <Portal>
          <Dialog visible onDismiss={() => setDraft(null)}>
            <Dialog.Title>{label}</Dialog.Title>
            <DatePicker
              mode={mode}
              date={new Date(toIso(draft))}
              onDateChange={(date) => setDraft(fromIso(date.toISOString()))}
              timeZoneOffsetInMinutes={0}
              minuteInterval={minuteStep}
              style={styles.picker}
            />
            <Dialog.Actions>
              {optional ? (
                <Button kind="text" label={t('actions.clear')} onPress={() => finish('')} />
              ) : null}
              <Button kind="text" label={t('actions.done')} onPress={() => finish(draft)} />
            </Dialog.Actions>
          </Dialog>
        </Portal>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
