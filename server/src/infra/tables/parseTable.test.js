import { MAX_FILE_BYTES, MAX_ROWS, MAX_UNPACKED_BYTES } from '@companion/rules/imports/limits';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { workbookOf } from '../../../test/tables.js';
import { Refusal } from '../refusal.js';
import { parseTable } from './parseTable.js';
import { readTable } from './readTable.js';

const COLUMNS = [
  { name: 'employeeNo', type: 'code', required: true },
  { name: 'name', aliases: ['full name'] },
  { name: 'netPay', type: 'amount', required: true },
  { name: 'hireDate', type: 'date' },
  { name: 'rate', type: 'percent', decimals: 2 },
  { name: 'from', type: 'month' },
];
const OPTIONS = { currency: 'EUR', currencyDigits: 2, signs: ['€', 'EUR'], thisYear: 2027 };
const CLEAN =
  'employeeNo,name,netPay,hireDate\n007,Zoë 王,4000.50,2021-03-25\n8,Al,900,2020-02-01\n';
const PEOPLE = [
  { employeeNo: '007', name: 'Zoë 王', netPay: 400050, hireDate: '2021-03-25' },
  { employeeNo: '8', name: 'Al', netPay: 90000, hireDate: '2020-02-01' },
];

function read(content, answers) {
  return parseTable(Buffer.from(content), COLUMNS, { ...OPTIONS, ...answers });
}

/** Reads `cells` as one column of an otherwise sound file. */
async function readAs(column, cells, answers) {
  const [heading, filler] = column === 'netPay' ? ['', ''] : ['netPay;', '1;'];
  const lines = cells.map((cell) => `1;${filler}${cell}`);
  const table = await read([`employeeNo;${heading}${column}`, ...lines].join('\n'), answers);
  return { ...table, values: table.rows.map((row) => row[column]) };
}

describe('a file gives the same rows as a clean one', () => {
  test.each(
    Object.entries({
      'as it is': CLEAN,
      'with a byte-order mark and CRLF': `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`,
      'with tabs, as Excel’s Unicode text': Buffer.from(
        `\ufeff${CLEAN.replaceAll(',', '\t')}`,
        'utf16le',
      ),
      'with decomposed accents': CLEAN.normalize('NFD'),
      'with a delimiter ending each row': CLEAN.replace(/(\d)\n/g, '$1,\n'),
      'as German payroll saves it': [
        'sep=;',
        'Payroll, March',
        '',
        'Hire date;Notes;EMPLOYEE NO.;Net pay (EUR);Full Name',
        '25.03.2021;"a; b";007;4.000,50 €;Zoë 王',
        ';;;;',
        '01.02.2020;;8;900,00 €;  Al ',
        'Total;;;4.900,50 €;',
      ].join('\n'),
      'as American payroll saves it': [
        'Employee #, Name, net_pay, hire-date',
        '="007", "Zoë 王", "EUR 4,000.50", 3/25/2021 12:00 AM',
        'Employee #, Name, net_pay, hire-date',
        '8, Al, 900, 2/1/2020',
      ].join('\r'),
      'as a workbook with a cover sheet': workbookOf({
        About: [['Exported in March']],
        Pay: [
          ['Payroll'],
          [],
          [null, 'Employee No', 'Name', 'Net pay', 'Hire date'],
          [null, '007', 'Zoë 王', 4000.4999999999995, { number: 44280, format: 'dd/mm/yyyy' }],
          [null, 8, 'Al', '900,00', '1 Feb 2020'],
        ],
      }),
    }),
  )('%s', async (_, content) => {
    expect(await read(content)).toMatchObject({ rows: PEOPLE, problems: [], questions: [] });
  });
});

test('a workbook’s cells are read as they are shown', async () => {
  const { rows, problems } = await read(
    workbookOf({
      Pay: [
        ['employeeNo', 'netPay', 'rate', 'hireDate'],
        [{ number: 7, format: '00000' }, 4.25, { number: 0.07, format: '0.0%' }],
        ['8', 1, 5, { error: '#N/A' }],
      ],
    }),
  );
  expect(rows).toEqual([{ row: 2, employeeNo: '00007', netPay: 425, rate: 7, hireDate: null }]);
  expect(problems).toEqual([
    { row: 3, column: 'hireDate', message: '“#N/A” is a spreadsheet error, not a value' },
  ]);
});

test('dates and months are read in their many spellings', async () => {
  const dates = ['2021/3/5', '20210305', '5-Mar-21', 'March 5th, 2021', 'Fri, 05 Mar 2021'];
  dates.push('5. März 2021', '2021年3月5日', '2021-03-05T00:00:00Z', '2021-03-05 17:30');
  expect((await readAs('hireDate', dates)).values).toEqual(dates.map(() => '2021-03-05'));

  const months = ['2027-04', '04/2027', 'April 2027', 'Apr-27', '2027-04-01'];
  expect((await readAs('from', months)).values).toEqual(months.map(() => '2027-04'));

  const notDates = ['2021-02-30', '44280', '13/13/2021', '2021-03-05T23:00:00Z', 'soon'];
  expect((await readAs('hireDate', notDates)).problems).toHaveLength(notDates.length);
});

test.each([
  ['1503.0,1,', 'was changed by the spreadsheet'],
  ['"1,503",1,', 'was changed by the spreadsheet'],
  ['7,4.00E+03,', 'may have lost digits'],
  ['7,1,44280', 'is a day number'],
  ['7\x1b,1,', 'control character'],
])('what a spreadsheet made of %j is refused by its cause', async (line, cause) => {
  const { problems } = await read(`employeeNo,netPay,hireDate\n${line}`);
  expect(problems).toMatchObject([{ row: 2, message: expect.stringContaining(cause) }]);
});

describe('a value that could be read two ways', () => {
  test('follows the rest of its column, whatever is answered', async () => {
    const amounts = await readAs('netPay', ['4.000', '12,50'], { decimalMark: 'point' });
    expect(amounts.values).toEqual([400000, 1250]);
    const dates = await readAs('hireDate', ['01/02/2021', '12/31/2020']);
    expect(dates.values).toEqual(['2021-01-02', '2020-12-31']);
  });

  test('is asked about by name, then follows the answer', async () => {
    const asked = await readAs('hireDate', ['03/03/2021', '01/02/2021']);
    expect(asked.questions).toMatchObject([
      {
        key: 'dateOrder',
        message: expect.stringContaining('Row 3, hireDate: “01/02/2021”'),
        options: [{ value: 'dmy' }, { value: 'mdy' }],
      },
    ]);
    const answered = await readAs('hireDate', ['01/02/2021'], { dateOrder: 'dmy' });
    expect(answered.values).toEqual(['2021-02-01']);

    expect((await readAs('netPay', ['4.000', '900'])).questions[0].key).toBe('decimalMark');
    expect((await readAs('netPay', ['4.000'], { decimalMark: 'comma' })).values).toEqual([400000]);
  });

  test('is refused in a column that mixes both ways', async () => {
    const { problems } = await readAs('netPay', ['1,50', '1.50', '4.000'], {
      decimalMark: 'comma',
    });
    expect(problems).toMatchObject([
      { row: 4, column: 'netPay', message: expect.stringContaining('mixes') },
    ]);
  });

  test('includes which of two sheets is meant', async () => {
    const sheet = (pay) => [
      ['employeeNo', 'netPay'],
      ['1', pay],
    ];
    const file = workbookOf({ March: sheet(3), April: sheet(4) });
    expect((await read(file)).questions).toMatchObject([{ key: 'sheet' }]);
    expect((await read(file, { sheet: 'April' })).rows).toMatchObject([{ netPay: 400 }]);
  });
});

test('problems name the row as a spreadsheet numbers it, and the column', async () => {
  const lines = ['Title', '', 'employeeNo,netPay,name', '1,,"two', 'lines"', '2,$5,', '3,4,000,'];
  const file = Buffer.from([...lines, '1.2E+11,1,', '5,1,Zoë'].join('\n'), 'latin1');
  const { rows, problems } = await read(file);
  expect(rows).toEqual([]);
  expect(problems.map(({ row, column, message }) => `${row} ${column} ${message}`).sort()).toEqual([
    '4 netPay This cell must be filled in',
    '5 netPay “$5” is not an amount in EUR',
    expect.stringMatching(/^6 undefined This row has more cells than the header/),
    expect.stringMatching(/^7 employeeNo .* was changed by the spreadsheet/),
    expect.stringMatching(/^8 name .* Save the file as “CSV UTF-8”/),
  ]);
});

test.each([
  ['', 'The file is empty'],
  ['employeeNo,netPay\n\n', 'no rows under its header'],
  ['7,4000\n8,900', 'No header was found'],
  [
    'employeeNo,Net pay (USD)\n7,1',
    'no column for netPay. These headings were not recognised: “Net pay (USD)”',
  ],
  ['employeeNo,netPay,Name,Full name\n7,1,a,b', '“Name” and “Full name” could each be name'],
  ['employeeNo,netPay\n7,1\n"8,1\n9,1', 'Row 3 has a quotation mark'],
  ['PK\x03\x04 cut short', 'damaged'],
])('the file %j is refused with its cause', async (content, cause) => {
  await expect(read(content)).rejects.toThrow(cause);
});

test('a workbook with no sheets is refused', async () => {
  await expect(read(workbookOf({}))).rejects.toBeInstanceOf(Refusal);
});

test('what is too large is refused before it is read', async () => {
  const rows = [
    ['employeeNo', 'netPay'],
    ['1', 1],
  ];
  const farCell = workbookOf({ Pay: rows }, (xml) => xml.replace('"B2"', '"XFD1048576"'));
  const padding = ' '.repeat(MAX_UNPACKED_BYTES);
  const inflated = workbookOf({ Pay: rows }, (xml) => xml.replace('<sheetData>', `${padding}$&`));

  const refusal = (bytes) => readTable(bytes, COLUMNS, OPTIONS).catch((error) => error);
  expect((await refusal(farCell)).message).toContain('reaches XFD1048576');
  expect((await refusal(inflated)).message).toContain('unpack to 100 MB');
  expect((await refusal(Buffer.alloc(MAX_FILE_BYTES + 1))).status).toBe(413);
  await expect(read(`employeeNo,netPay\n${'1,1\n'.repeat(MAX_ROWS + 1)}`)).rejects.toThrow(
    '100,000 rows',
  );
});

test('a damaged file is read or refused, and never crashes the reader', async () => {
  const samples = [
    Buffer.from(CLEAN),
    workbookOf({
      Pay: [
        ['employeeNo', 'netPay'],
        ['1', 1],
      ],
    }),
  ];
  const damage = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 4 });
  const property = fc.asyncProperty(fc.constantFrom(...samples), damage, async (sample, edits) => {
    const bytes = Buffer.from(sample);
    for (const [place, byte] of edits) bytes[place % bytes.length] = byte;
    await read(bytes).catch((error) => expect(error).toBeInstanceOf(Refusal));
  });
  await fc.assert(property, { seed: 8, numRuns: 300 });
});
