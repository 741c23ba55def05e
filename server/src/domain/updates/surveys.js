import { surveyState } from '@companion/rules/updates/questions';
import { responseInput } from '@companion/rules/updates/schemas';
import { newestFirst } from '../../infra/db/paging.js';
import { conflict, invalid, notFound } from '../../infra/refusal.js';
import { tellOfOwnProgress } from './events.js';

function published({ db, now }) {
  return db.selectFrom('surveys').where('opensAt', '<=', now).where('withdrawnAt', 'is', null);
}

function withOwnResponse(context) {
  return published(context).leftJoin('surveyResponses', (join) =>
    join.onRef('surveyId', '=', 'surveys.id').on('employeeId', '=', context.actor.id),
  );
}

function surveys(context) {
  return withOwnResponse(context).selectAll('surveys').select(['answers', 'submittedAt']);
}

export function listSurveys(context, page) {
  return newestFirst(surveys(context), 'id', page);
}

export async function readSurvey(context, id) {
  const survey = await surveys(context).where('id', '=', id).executeTakeFirst();
  if (!survey) throw notFound('Survey');
  return survey;
}

export async function countUnansweredSurveys(context) {
  const unanswered = await withOwnResponse(context)
    .select(['opensAt', 'closesAt'])
    .where('submittedAt', 'is', null)
    .execute();
  return unanswered.filter((survey) => surveyState(survey, context.now) === 'open').length;
}

export function answerSurvey(context, id, input) {
  return context.transact(async (tx) => {
    // Shared, so that answers do not queue but an edit of the questions waits for them.
    const survey = await published(tx)
      .selectAll()
      .where('id', '=', id)
      .forShare()
      .executeTakeFirst();
    if (!survey) throw notFound('Survey');
    if (surveyState(survey, tx.now) === 'closed')
      throw invalid('survey_closed', 'This survey has closed');
    const { data, error } = responseInput(survey.questions).safeParse(input);
    if (error)
      throw invalid('bad_input', error.issues[0].message, {
        field: error.issues[0].path.slice(0, 2).join('.'),
      });

    const isFirst = await tx.db
      .insertInto('surveyResponses')
      .values({
        surveyId: id,
        employeeId: tx.actor.id,
        answers: JSON.stringify(data.answers),
        submittedAt: tx.now,
      })
      .onConflict((clash) => clash.doNothing())
      .returning('surveyId')
      .executeTakeFirst();
    if (!isFirst) throw conflict('already_answered', 'You have already answered this survey');
    await tellOfOwnProgress(tx, id);
    return readSurvey(tx, id);
  });
}
