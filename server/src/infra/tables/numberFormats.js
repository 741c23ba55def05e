const BUILT_IN_FORMATS = { 9: '0%', 10: '0.00%' };
const STYLED_VALUE =
  /(<(?:\w+:)?c ([^>]*)(?<!\/)>(?:<(?:\w+:)?f\b[^>]*(?:\/>|>[^<]*<\/(?:\w+:)?f>))?<(?:\w+:)?v>)([^<]+)/g;

function attribute(tag, name) {
  return new RegExp(`\\b${name}="([^"]*)"`).exec(tag)?.[1];
}

function formatsByStyle(styles) {
  const formats = { ...BUILT_IN_FORMATS };
  for (const [tag] of styles.matchAll(/<(\w+:)?numFmt [^>]*>/g)) {
    formats[attribute(tag, 'numFmtId')] ??= attribute(tag, 'formatCode');
  }
  const [cellStyles = ''] = /<(\w+:)?cellXfs\b.*cellXfs>/s.exec(styles) ?? [];
  return [...cellStyles.matchAll(/<(\w+:)?xf\b[^>]*>/g)].map(
    ([tag]) => formats[attribute(tag, 'numFmtId')] ?? '',
  );
}

/** A number to the 15 digits that spreadsheets keep, which drops the noise of binary fractions. */
export function storedFigure(stored) {
  return /^\d+$|%$/.test(stored) ? stored : String(Number(Number(stored).toPrecision(15)));
}

/**
 * The workbook reader gives stored values only: 7 for a cell that shows `007`, 0.05 for `5%`, and
 * nothing for `#N/A`. Each would be misread, so a sheet's XML is given the shown value first.
 */
export function keepWhatIsShown(sheet, styles) {
  const formats = formatsByStyle(styles);
  const withErrors = sheet.replace(/(<(?:\w+:)?c [^>]*\bt=)"e"/g, '$1"str"');
  if (!formats.some((format) => /^00+$|%$/.test(format))) return withErrors;

  return withErrors.replace(STYLED_VALUE, (cell, start, attributes, value) => {
    if (/\bt="(?!n")/.test(attributes)) return cell;
    const format = formats[/\bs="(\d+)"/.exec(attributes)?.[1] ?? 0] ?? '';
    if (/^0+$/.test(format) && /^\d+$/.test(value))
      return start + value.padStart(format.length, '0');
    return /[0 ]%$/.test(format) ? `${start}${storedFigure(String(value * 100))}%` : cell;
  });
}
