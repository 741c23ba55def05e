import { t } from '../../i18n/translate';
import { formatDate } from '../../utils/dates';

export function rateInWords({ annualRatePercent: rate, method }) {
  return rate === 0 ? t('loans.rates.free') : t(`loans.rates.${method}`, { rate });
}

export function monthRangeInWords({ minMonths: least, maxMonths: most }) {
  return least === most
    ? t('loans.months', { count: most })
    : t('loans.monthRange', { least, most });
}

export function askedInWords({ amount, months }, money) {
  const term = t('loans.months', { count: months });
  return t('loans.amountOver', { amount: money.format(amount), term });
}

export function fullDate(date) {
  return formatDate(date, 'd MMM yyyy');
}

/** The parts that are given, on one line. */
export function joined(...parts) {
  return parts.filter(Boolean).join(' · ');
}
