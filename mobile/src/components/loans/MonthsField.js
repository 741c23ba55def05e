import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextField } from '../form/TextField';
import { IconButton } from '../ui/IconButton';
import { monthRangeInWords } from './words';

/** The number of months, typed or stepped within an offer's range. */
export function MonthsField({ form, offer }) {
  const { t } = useTranslation();
  const { minMonths, maxMonths } = offer;
  const typed = useWatch({ control: form.control, name: 'months' });
  const months = typeof typed === 'number' ? typed : 0;

  function step(by) {
    const next = Math.min(maxMonths, Math.max(minMonths, months + by));
    form.setValue('months', next, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <View style={styles.line}>
      <TextField
        form={form}
        name="months"
        numeric
        label={t('loans.form.months')}
        note={monthRangeInWords(offer)}
        style={styles.field}
      />
      <IconButton
        icon="minus-circle-outline"
        label={t('loans.form.fewer')}
        disabled={months <= minMonths}
        onPress={() => step(-1)}
        style={styles.step}
      />
      <IconButton
        icon="plus-circle-outline"
        label={t('loans.form.more')}
        disabled={months >= maxMonths}
        onPress={() => step(1)}
        style={styles.step}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: 4 },
  field: { flex: 1 },
  step: { marginTop: 12 },
});
