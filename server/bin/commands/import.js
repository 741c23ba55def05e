import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { MAX_FILE_BYTES } from '@companion/rules/imports/limits';
import { Argument, Option } from 'commander';
import { problemLine } from '../../src/domain/imports/commit.js';
import { previewImport, runImport } from '../../src/domain/imports/files.js';
import { invalid } from '../../src/infra/refusal.js';
import { tooManyBytes } from '../../src/infra/tables/faults.js';
import { withCompany } from '../lifecycle.js';

const ANSWERED_BY = { decimalMark: '--decimal-mark', dateOrder: '--date-order', sheet: '--sheet' };

async function load(path) {
  const cannotRead = (error) => {
    throw invalid('unreadable_file', `${path} cannot be read (${error.code}).`);
  };
  if ((await stat(path).catch(cannotRead)).size > MAX_FILE_BYTES) throw tooManyBytes();
  return { name: basename(path), bytes: await readFile(path).catch(cannotRead) };
}

function questionLine({ key, message, options }) {
  const answers = options.map(({ value }) => `${ANSWERED_BY[key]} ${JSON.stringify(value)}`);
  return `${message} Answer with ${answers.join(' or ')}.`;
}

function refusalOf({ problems, problemCount, questions }) {
  const lines = [...problems.map(problemLine), ...questions.map(questionLine)];
  if (problemCount > problems.length) lines.push(`…and ${problemCount - problems.length} more.`);
  return invalid('import_refused', [...lines, 'Nothing was imported.'].join('\n'));
}

function changeLine({ action, label, fields }) {
  const parts = fields.map(({ column, from, to }) =>
    action === 'added'
      ? `${column}: ${to}`
      : `${column}: ${from || '(blank)'} → ${to || '(blank)'}`,
  );
  return `${action} ${label}: ${parts.join('; ')}`;
}

function countsLine(counts) {
  return Object.entries(counts)
    .map(([action, count]) => `${count} ${action}`)
    .join(', ');
}

async function report(context, kind, file, options) {
  const preview = await previewImport(context, kind, file, { ...options, shown: Infinity });
  if (!preview.fingerprint) throw refusalOf(preview);
  for (const change of preview.changes) console.log(changeLine(change));
  if (preview.ignoredColumns.length > 0) {
    console.error(`Columns not used: ${preview.ignoredColumns.join(', ')}.`);
  }
  console.log(`Dry run, nothing saved: ${countsLine(preview.counts)}.`);
}

async function save(context, kind, file, options) {
  const { counts } = await runImport(context, kind, file, options).catch((error) => {
    throw error.code === 'import_refused' ? refusalOf(error.details) : error;
  });
  console.log(`${countsLine(counts)}.`);
}

async function importFile(kind, path, options) {
  const file = await load(path);
  await withCompany((context) => (options.dryRun ? report : save)(context, kind, file, options));
}

export function define(program) {
  program
    .command('import')
    .description('add and update records from a CSV or .xlsx file, all or nothing')
    .addArgument(new Argument('<kind>').choices(['people', 'pay', 'loans', 'cover']))
    .argument('<file>')
    .option('--dry-run', 'only list what would change')
    .option('--deactivate-missing', 'deactivate the people, or end the cover, that the file omits')
    .addOption(new Option('--decimal-mark <mark>', 'settles 4.000').choices(['point', 'comma']))
    .addOption(
      new Option('--date-order <order>', 'settles 01/02/2027').choices(['dmy', 'mdy', 'ymd']),
    )
    .option('--sheet <name>', 'the sheet to read, when several have the columns')
    .action(importFile);
}
