import { shiftDate } from '@companion/rules/office/calendar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOffice } from '../../hooks/useOffice';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

/** Steps through days, as far as `lastDate`. */
export function DayPicker({ date, lastDate, detail, onChange }) {
  const { t } = useTranslation();
  const { dayName } = useOffice();
  return (
    <View style={styles.picker}>
      <IconButton
        icon="chevron-left"
        label={t('salon.desk.previousDay')}
        onPress={() => onChange(shiftDate(date, -1))}
      />
      <View aria-live="polite" style={styles.words}>
        <Text variant="title" center>
          {dayName(date)}
        </Text>
        <Text variant="caption" tone="quiet" center>
          {detail}
        </Text>
      </View>
      <IconButton
        icon="chevron-right"
        label={t('salon.desk.nextDay')}
        disabled={date >= lastDate}
        onPress={() => onChange(shiftDate(date, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: 4 },
  words: { flex: 1 },
});
