import { firstAvailable } from '@companion/rules/salon/availability';
import { SERVICES } from '@companion/rules/salon/booking';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOffice } from '../../hooks/useOffice';
import { destinationOf } from '../../navigation/destinations';
import { Card } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { serviceName } from './words';

export function ServicePicker({ service }) {
  const { t } = useTranslation();
  const options = SERVICES.map((value) => ({
    value,
    label: serviceName(value),
    icon: destinationOf(`/${value}`).icon,
  }));
  return (
    <Chips
      label={t('salon.service')}
      options={options}
      value={service}
      onChange={(chosen) => chosen !== service && router.replace(`/${chosen}`)}
      style={styles.services}
    />
  );
}

/** One of `options`, each `{ id, name }`, chosen from a sheet that shows `detailOf` each. */
function Choice({ label, options, chosen, detailOf, onChange }) {
  const [isOpen, setOpen] = useState(false);

  function choose(id) {
    setOpen(false);
    onChange(id);
  }

  return (
    <>
      <Card label={`${label}: ${chosen.name}`} onPress={() => setOpen(true)} style={styles.choice}>
        <View style={styles.words}>
          <Text variant="small" tone="quiet">
            {label}
          </Text>
          <Text weight="medium" numberOfLines={2}>
            {chosen.name}
          </Text>
        </View>
        <Icon name="chevron-down" />
      </Card>
      {isOpen ? (
        <Sheet flush title={label} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={label}>
            {options.map((option) => (
              <Row
                key={String(option.id)}
                role="radio"
                aria-checked={option.id === chosen.id}
                title={option.name}
                detail={detailOf(option)}
                trailing={option.id === chosen.id && <Icon name="check" tone="link" />}
                onPress={() => choose(option.id)}
              />
            ))}
          </View>
        </Sheet>
      ) : null}
    </>
  );
}

/** The treatment, and the staff member, each of whom is listed with their first free slot. */
export function Choices({ week, choice, movingId, daysWith, onTreatment, onStaff }) {
  const { t } = useTranslation();
  const { dayAndTime } = useOffice();
  const anyone = { id: null, name: t('salon.wishes.anyone') };
  const offersTreatment = choice.treatment && !movingId;
  const offersStaff = week.staff.length > 1;

  function nextFree({ id }) {
    const slot = firstAvailable(daysWith(id), movingId);
    if (!slot) return t('salon.book.nothingFree');
    return t('salon.book.nextFree', { when: dayAndTime(slot.start) });
  }

  if (!offersTreatment && !offersStaff) return null;
  return (
    <View style={styles.row}>
      {offersTreatment ? (
        <Choice
          label={t('salon.wishes.treatment')}
          options={week.treatments}
          chosen={choice.treatment}
          detailOf={({ description }) => description}
          onChange={onTreatment}
        />
      ) : null}
      {offersStaff ? (
        <Choice
          label={t('salon.book.staff')}
          options={[anyone, ...week.staff]}
          chosen={choice.member ?? anyone}
          detailOf={nextFree}
          onChange={onStaff}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  services: { marginVertical: -5 },
  row: { flexDirection: 'row', gap: 8 },
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: 8,
    paddingLeft: 12,
    paddingRight: 6,
  },
  words: { flex: 1, minWidth: 0 },
});
