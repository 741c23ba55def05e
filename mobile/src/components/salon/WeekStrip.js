import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../theme/useColors';
import { formatDate } from '../../utils/dates';
import { ProgressBar } from '../ui/ProgressBar';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

function Day({ day, isSelected, onPress }) {
  const { t } = useTranslation();
  const colors = useColors();
  const isPast = day.state === 'past';
  const state = day.booking && !isPast ? 'booked' : day.state;
  const words = { count: day.seats };
  const toneOr = (tone) => (isSelected ? 'onPrimary' : tone);

  return (
    <Tap
      filled
      role="radio"
      aria-checked={isSelected}
      label={`${formatDate(day.date, 'EEEE d MMMM')}, ${t(`salon.daySpoken.${state}`, words)}`}
      disabled={isPast}
      onPress={onPress}
      style={[
        styles.day,
        { borderColor: isPast ? 'transparent' : colors.border },
        !isPast && { backgroundColor: isSelected ? colors.primary : colors.card },
      ]}
    >
      <Text variant="small" tone={toneOr('quiet')} maxFontSizeMultiplier={1.3}>
        {formatDate(day.date, 'EEE')}
      </Text>
      <Text variant="title" tone={toneOr(isPast ? 'quiet' : 'text')} maxFontSizeMultiplier={1.3}>
        {formatDate(day.date, 'd')}
      </Text>
      {isPast ? null : (
        <>
          <ProgressBar
            value={day.seats}
            max={day.capacity}
            tone={toneOr('success')}
            height={3}
            style={styles.gauge}
          />
          <Text
            variant="tiny"
            weight="medium"
            tone={toneOr({ free: 'success', booked: 'link' }[state] ?? 'quiet')}
            maxFontSizeMultiplier={1.1}
            center
          >
            {t(`salon.day.${state}`, words)}
          </Text>
        </>
      )}
    </Tap>
  );
}

/** Monday to Sunday, each with how free it is. `days` come from `weekAtAGlance`. */
export function WeekStrip({ days, date, onChange }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('salon.book.thisWeek')} style={styles.strip}>
      {days.map((day) => (
        <Day
          key={day.date}
          day={day}
          isSelected={day.date === date}
          onPress={() => onChange(day.date)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 4 },
  day: { flex: 1, alignItems: 'center', paddingVertical: 7, borderRadius: 8, borderWidth: 1 },
  gauge: { width: '60%', marginVertical: 3 },
});
