import { RATINGS } from '@companion/rules/updates/questions';
import { newestFirst } from '../../infra/db/paging.js';
import { csvFile } from '../../infra/exports/csvFile.js';
import { notFound } from '../../infra/refusal.js';

function managedSurveys({ db }) {
  return db
    .selectFrom('surveys')
    .selectAll()
    .select((eb) =>
      eb
        .selectFrom('surveyResponses')
        .select(eb.fn.countAll().as('count'))
        .whereRef('surveyId', '=', 'surveys.id')
        .as('responseCount'),
    );
}

export function listManagedSurveys(context, page) {
  return newestFirst(managedSurveys(context), 'id', page);
}

export async function readManagedSurvey(context, id) {
  const survey = await managedSurveys(context).where('id', '=', id).executeTakeFirst();
  if (!survey) throw notFound('Survey');
  return survey;
}

// Sorted by content: the stored order would tell who answered, or when.
async function anonymousAnswers({ db }, id) {
  const rows = await db
    .selectFrom('surveyResponses')
    .select('answers')
    .where('surveyId', '=', id)
    .orderBy((eb) => eb.cast('answers', 'text'))
    .execute();
  return rows.map(({ answers }) => answers);
}

function totalsOf(question, responses) {
  const given = responses.map((answers) => answers[question.id]).filter(Boolean);
  const choices = given.flat();
  const options = question.kind === 'rating' ? RATINGS : (question.options ?? []);
  return {
    questionId: question.id,
    answerCount: given.length,
    choices: options.map((option) => ({
      label: String(option),
      count: choices.filter((choice) => choice === option).length,
    })),
    texts: question.kind === 'text' ? given.sort() : [],
  };
}

export async function readSurveyResults(context, id) {
  const [survey, responses] = await Promise.all([
    readManagedSurvey(context, id),
    anonymousAnswers(context, id),
  ]);
  return { ...survey, totals: survey.questions.map((question) => totalsOf(question, responses)) };
}

export async function exportSurveyResults(context, id) {
  const [{ questions }, responses] = await Promise.all([
    readManagedSurvey(context, id),
    anonymousAnswers(context, id),
  ]);
  const rows = responses.map((answers) =>
    questions.map((question) => [answers[question.id]].flat().join('; ')),
  );
  return csvFile(
    'survey-results',
    questions.map(({ text }) => text),
    rows,
  );
}
