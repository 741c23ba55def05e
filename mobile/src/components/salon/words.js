import { t } from '../../i18n/translate';
import { formatDate } from '../../utils/dates';

const A_MONDAY = 4;

export function serviceName(service) {
  return t(`destinations.${service}.name`);
}

/** "Haircut with Marco", or the service's name where no treatment was chosen. */
export function titleOf({ service, treatment, staff }) {
  const what = treatment ?? serviceName(service);
  return staff ? t('salon.visit.with', { what, staff }) : what;
}

/** 1 is Monday. */
export function weekdayName(weekday, pattern = 'EEEE') {
  return formatDate(`2021-01-${String(A_MONDAY + weekday - 1).padStart(2, '0')}`, pattern);
}

export function optionsOf(entries) {
  return entries.map(({ id, name }) => ({ value: id, label: name }));
}

export function dotted(...parts) {
  return parts.filter(Boolean).join(' · ');
}
