import { shiftDate } from '@companion/rules/office/calendar';
import { questionInput, surveyFields } from '@companion/rules/updates/schemas';
import { z } from 'zod';
import { BLANK_QUESTION } from '../../components/updates/QuestionsEditor';
import { t } from '../../i18n/translate';

const typedQuestion = z.preprocess(
  (question) => ({
    ...question,
    options: question.options.split('\n').filter((line) => line.trim()),
  }),
  questionInput,
);

const moment = z
  .object({ date: z.string(), time: z.string() })
  .refine(({ date, time }) => date || !time, {
    path: ['date'],
    error: () => t('updates.manage.dateNeeded'),
  });

/** Checks the form's values, and turns them into what the server takes. */
export function surveyFormSchema(calendar) {
  return z
    .object({ ...surveyFields(typedQuestion), opens: moment, closes: moment })
    .transform(({ opens, closes, ...survey }) => ({
      ...survey,
      opensAt: opens.date ? calendar.instantAt(opens.date, opens.time || undefined) : undefined,
      closesAt: closes.date
        ? calendar.instantAt(
            closes.time ? closes.date : shiftDate(closes.date, 1),
            closes.time || undefined,
          )
        : null,
    }));
}

export function surveyFormValues(calendar, { title = '', questions, opensAt, closesAt }) {
  const typed = (at) => ({
    date: at ? calendar.dateOf(at) : '',
    time: at ? calendar.timeOf(at) : '',
  });
  return {
    title,
    questions: questions?.map(({ kind, text, options = [] }) => ({
      kind,
      text,
      options: options.join('\n'),
    })) ?? [BLANK_QUESTION],
    opens: typed(opensAt),
    closes: typed(closesAt),
  };
}
