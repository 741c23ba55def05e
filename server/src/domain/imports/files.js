import { currencySign } from '@companion/rules/money/format';
import { readTable } from '../../infra/tables/readTable.js';
import { assess } from './assess.js';
import { applyChanges, assessForGood, auditPreview } from './commit.js';
import { moneyFor, requireImport } from './definitions.js';
import { holdImport, needsColleague } from './held.js';
import { reportOf } from './report.js';

// A currency's code begins with its country's, whose own sign for it may not be the English one.
function signsOf(currency) {
  const home = new Intl.Locale(`und-${currency.slice(0, 2)}`).maximize().baseName;
  return [
    currency,
    currencySign(currency, 'en-CA'),
    currencySign(currency, 'en'),
    currencySign(currency, 'en', 'narrowSymbol'),
    currencySign(currency, home),
  ];
}

async function openFile(context, kind, { bytes }, { decimalMark, dateOrder, sheet }) {
  const definition = requireImport(context, kind);
  const money = await moneyFor(context, definition);
  const table = await readTable(bytes, definition.columns, {
    ...money,
    signs: money.currency && signsOf(money.currency),
    thisYear: context.now.getUTCFullYear(),
    decimalMark,
    dateOrder,
    sheet,
  });
  return { definition, money, table };
}

/** What importing `file`, a `{ name, bytes }`, would do. `options.shown` is how many changes to list. */
export async function previewImport(context, kind, file, options) {
  const { definition, money, table } = await openFile(context, kind, file, options);
  const assessment = await assess(context, definition, table, options);
  await auditPreview(context, definition);
  return {
    ...reportOf(assessment, definition, money, {
      firstFor: context.actor?.id,
      shown: options.shown,
    }),
    needsColleague: needsColleague(context, definition, assessment),
  };
}

/** Imports all of a file or none of it. */
export async function runImport(context, kind, file, options) {
  const { definition, money, table } = await openFile(context, kind, file, options);
  return context.transact(async (tx) => {
    const assessment = await assessForGood(tx, definition, table, options);
    if (!needsColleague(tx, definition, assessment)) {
      return applyChanges(tx, definition, assessment, money);
    }
    await holdImport(tx, definition, file.name, table.rows);
    return { status: 'held', counts: assessment.counts };
  });
}
