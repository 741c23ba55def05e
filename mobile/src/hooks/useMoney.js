import {
  currencySign,
  decimalMarkIn,
  formatMoney,
  plainAmount,
} from '@companion/rules/money/format';
import { parseAmount } from '@companion/rules/money/parse';
import { useMemo } from 'react';
import { locale } from '../device/locale';
import { useAccount } from '../stores/account';

function describe(currency, currencyDigits) {
  const sign = currency ? currencySign(currency, locale) : '';
  const local = {
    currency,
    currencyDigits,
    locale,
    decimalMark: decimalMarkIn(locale),
    signs: [sign, currency ?? ''],
  };
  return {
    sign,
    digits: currencyDigits,
    format: (amount, options) => formatMoney(amount, { ...local, ...options }),
    plain: (amount) => plainAmount(amount, local),
    parse: (text) => parseAmount(text, local),
  };
}

/** Minor units of the office's currency, written and read the way this phone does. */
export function useMoney() {
  const currency = useAccount(({ me }) => me.office.currency);
  const currencyDigits = useAccount(({ me }) => me.office.currencyDigits);
  return useMemo(() => describe(currency, currencyDigits ?? 0), [currency, currencyDigits]);
}
