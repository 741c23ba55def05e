import { shiftDate } from '@companion/rules/office/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useOffice } from '../../hooks/useOffice';
import { useQuery } from '../../hooks/useQuery';
import { lunchSitesQuery } from '../../stores/lunch';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

/** A day and its sites. It counts from today, so a code left on show changes at midnight. */
export function useLunchDay(firstOffset = 0) {
  const [offset, setOffset] = useState(firstOffset);
  const date = shiftDate(useOffice().calendar.dateOf(useNow()), offset);
  return { date, offset, setOffset, sites: useQuery(lunchSitesQuery, { date }) };
}

export function DayStepper({ day: { date, offset, setOffset } }) {
  const { t } = useTranslation();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-left"
        label={t('lunch.admin.previousDay')}
        onPress={() => setOffset(offset - 1)}
      />
      <Text variant="title" center aria-live="polite" style={styles.day}>
        {useOffice().dayName(date)}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('lunch.admin.nextDay')}
        onPress={() => setOffset(offset + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  day: { minWidth: 160 },
});
