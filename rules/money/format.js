// Building a formatter is slow, and a list formats hundreds of amounts.
const formatters = new Map();

function formatterFor(locale, options) {
  const key = JSON.stringify([locale, options]);
  if (!formatters.has(key)) {
    formatters.set(key, new Intl.NumberFormat(locale, { numberingSystem: 'latn', ...options }));
  }
  return formatters.get(key);
}

function split(amount, digits) {
  const text = String(Math.abs(amount)).padStart(digits + 1, '0');
  return [text.slice(0, text.length - digits), text.slice(text.length - digits)];
}

/** Minor units with no sign of currency and no grouping, for files and text boxes: `4000.50`. */
export function plainAmount(amount, { currencyDigits, decimalMark = '.' }) {
  const [whole, fraction] = split(amount, currencyDigits);
  return `${amount < 0 ? '-' : ''}${whole}${fraction && decimalMark}${fraction}`;
}

/** Minor units as people of `locale` write them. With `short`, a round amount has no decimals. */
export function formatMoney(amount, { currency, currencyDigits, locale = 'en', short = false }) {
  const [whole, allDecimals] = split(amount, currencyDigits);
  const fraction = short && Number(allDecimals) === 0 ? '' : allDecimals;
  // Intl lays out the whole units, which are exact; the decimals then replace its zeros.
  const layout = formatterFor(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: fraction.length,
    maximumFractionDigits: fraction.length,
  }).format(Number(whole));
  const text = layout.replace(new RegExp(`0{${fraction.length}}(?=\\D*$)`), fraction);
  return amount < 0 ? `−${text}` : text;
}

export function decimalMarkIn(locale) {
  return formatterFor(locale, {}).format(0.5).includes(',') ? ',' : '.';
}

/** The sign that `locale` gives a currency, such as `€` or `CHF`. */
export function currencySign(currency, locale, currencyDisplay = 'symbol') {
  return formatterFor(locale, { style: 'currency', currency, currencyDisplay })
    .format(0)
    .replace(/0([.,]0+)?|[\s\u200e\u200f]/g, '');
}
