import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { Sheet } from '../ui/Sheet';
import { Stepper } from '../ui/Stepper';
import { COMMON_LENGTHS } from './drafts';
import { StartChips, StartStepper } from './StartPicker';
import { lengthOptions } from './words';

export function NeedsCard({ needs: { people, length, from }, largest, day, onChange }) {
  const { t } = useTranslation();
  const [isPicking, setPicking] = useState(false);
  const start = { label: t('rooms.find.from'), day, value: from };

  return (
    <Card style={styles.card}>
      <View style={styles.steppers}>
        <Stepper
          label={t('rooms.find.people')}
          text={people}
          onLess={people > 1 ? () => onChange({ people: people - 1 }) : undefined}
          onMore={people < largest ? () => onChange({ people: people + 1 }) : undefined}
          style={styles.stepper}
        />
        <StartStepper
          {...start}
          onChange={(chosen) => onChange({ from: chosen })}
          onPress={() => setPicking(true)}
          style={styles.stepper}
        />
      </View>
      <Chips
        scroll
        label={t('rooms.howLong')}
        options={lengthOptions(COMMON_LENGTHS)}
        value={length}
        onChange={(chosen) => onChange({ length: chosen })}
      />
      {isPicking ? (
        <Sheet title={start.label} onClose={() => setPicking(false)}>
          <StartChips
            {...start}
            onChange={(chosen) => {
              onChange({ from: chosen });
              setPicking(false);
            }}
          />
        </Sheet>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12, paddingBottom: 8 },
  steppers: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  stepper: { flexGrow: 1, flexBasis: 140 },
});
