import { SERVICES } from '@companion/rules/salon/booking';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { destinationOf } from '../../navigation/destinations';
import { Chips } from '../ui/Chips';
import { optionsOf, serviceName } from './words';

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
    />
  );
}

export function TreatmentPicker({ treatments, value, onChange }) {
  const { t } = useTranslation();
  if (treatments.length === 0) return null;
  const label = t('salon.wishes.treatment');
  return (
    <Chips scroll label={label} options={optionsOf(treatments)} value={value} onChange={onChange} />
  );
}

export function StaffPicker({ staff, value, onChange }) {
  const { t } = useTranslation();
  if (staff.length < 2) return null;
  const anyone = { value: null, label: t('salon.wishes.anyone'), icon: 'account-multiple-outline' };
  return (
    <Chips
      scroll
      label={t('salon.wishes.staff')}
      options={[anyone, ...optionsOf(staff)]}
      value={value}
      onChange={onChange}
    />
  );
}
