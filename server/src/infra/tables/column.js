import { readCell, tidyText } from './cells.js';
import { quoted } from './faults.js';

const QUESTIONS = {
  amount: {
    key: 'decimalMark',
    asks: 'Which decimal mark does the file use?',
    labels: { point: 'Point, as in 1,234.50', comma: 'Comma, as in 1.234,50' },
  },
  date: {
    key: 'dateOrder',
    asks: 'In which order does the file write dates?',
    labels: { dmy: 'Day, month, year', mdy: 'Month, day, year', ymd: 'Year, month, day' },
  },
};

/** The one reading that all of these ways agree on, if they do. */
function agreed(ways, names) {
  const [first, ...others] = names.map((name) => ways[name]);
  const isSame = ({ value, problem }) => value === first.value && problem === first.problem;
  return first && others.every(isSame) ? first : undefined;
}

/**
 * Reads one column's `{ row, cell }`s. A cell that could be read two ways follows the way that
 * fits the whole column, then the caller's answer; failing both, it raises a `question`.
 */
export function readColumn(entries, column, options) {
  const readings = entries.map(({ cell }) => readCell(cell, column, options));
  if (!QUESTIONS[column.type]) return { readings };

  const { key, asks, labels } = QUESTIONS[column.type];
  const fitting = Object.keys(labels).filter((way) =>
    readings.every(({ ways }) => !ways || ways[way]),
  );
  const chosen = fitting.includes(options[key]) ? [options[key]] : fitting;
  let question;

  function settle({ ways }, { row, cell }) {
    const reading = agreed(ways, Object.keys(ways)) ?? agreed(ways, chosen);
    if (reading) return reading;
    const doubt = `${quoted(tidyText(cell))} can be read in more than one way`;
    if (fitting.length === 0) {
      return { problem: `${doubt}, and the column mixes them. Write the whole column one way` };
    }
    question ??= {
      key,
      message: `Row ${row}, ${column.name}: ${doubt}. ${asks}`,
      options: fitting.map((value) => ({ value, label: labels[value] })),
    };
    return { isOpen: true };
  }

  const settled = readings.map((reading, index) =>
    reading.ways ? settle(reading, entries[index]) : reading,
  );
  return { readings: settled, question };
}
