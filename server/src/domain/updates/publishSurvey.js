import { isDeepStrictEqual } from 'node:util';
import { hasOptions } from '@companion/rules/updates/questions';
import { newId } from '../../infra/ids.js';
import { conflict, invalid, notFound } from '../../infra/refusal.js';
import { audit } from '../audit/entries.js';
import { rewordNotifications, withdrawNotifications } from '../notifications/notify.js';
import { tellOfCorrection, tellOfPublication } from './events.js';
import { readManagedSurvey } from './surveyResults.js';

function toRow({ title, questions, opensAt, closesAt }) {
  if (closesAt && closesAt <= opensAt) {
    throw invalid('closes_before_opening', 'A survey must close after it opens', {
      field: 'closesAt',
    });
  }
  const numbered = questions.map(({ kind, text, options }, index) => ({
    id: `q${index + 1}`,
    kind,
    text,
    ...(hasOptions(kind) && { options }),
  }));
  return { title, questions: JSON.stringify(numbered), opensAt, closesAt };
}

/** A survey that has closed, or been put off, stops asking for answers in badges and inboxes. */
async function retractShutSurveys(tx) {
  const shut = await tx.db
    .updateTable('surveys')
    .set({ announced: false })
    .where('announced', '=', true)
    .where((eb) => eb('opensAt', '>', tx.now).or('closesAt', '<=', tx.now))
    .returning('id')
    .execute();
  for (const { id } of shut) await withdrawNotifications(tx, id);
  if (shut.length > 0) tellOfCorrection(tx);
}

async function whoAnswered({ db }, id) {
  const rows = await db
    .selectFrom('surveyResponses')
    .select('employeeId')
    .where('surveyId', '=', id)
    .execute();
  return rows.map(({ employeeId }) => employeeId);
}

/** Tells staff of a survey each time that it opens, unless they have answered it. */
export async function announceOpenSurveys(tx) {
  await retractShutSurveys(tx);
  const opened = await tx.db
    .updateTable('surveys')
    .set({ announced: true })
    .where('announced', '=', false)
    .where('withdrawnAt', 'is', null)
    .where('opensAt', '<=', tx.now)
    .where((eb) => eb.or([eb('closesAt', 'is', null), eb('closesAt', '>', tx.now)]))
    .returning(['id', 'title'])
    .execute();
  for (const { id, title } of opened) {
    await tellOfPublication(tx, 'survey.published', id, {
      title: 'New survey',
      body: title,
      link: `/updates/surveys/${id}`,
      exceptIds: await whoAnswered(tx, id),
    });
  }
}

async function finish(tx, action, id) {
  await audit(tx, action, id);
  await announceOpenSurveys(tx);
  tellOfCorrection(tx);
  return readManagedSurvey(tx, id);
}

export function publishSurvey(context, input) {
  return context.transact(async (tx) => {
    const id = newId();
    await tx.db
      .insertInto('surveys')
      .values({ id, ...toRow({ opensAt: tx.now.toISOString(), ...input }) })
      .execute();
    return finish(tx, 'survey.published', id);
  });
}

async function lockSurvey(tx, id) {
  const found = await tx.db
    .selectFrom('surveys')
    .select('id')
    .where('id', '=', id)
    .where('withdrawnAt', 'is', null)
    .forUpdate()
    .executeTakeFirst();
  if (!found) throw notFound('Survey');
  return readManagedSurvey(tx, id);
}

export function correctSurvey(context, id, input) {
  return context.transact(async (tx) => {
    const current = await lockSurvey(tx, id);
    const row = toRow({ opensAt: current.opensAt, ...input });
    if (
      current.responseCount > 0 &&
      !isDeepStrictEqual(JSON.parse(row.questions), current.questions)
    ) {
      throw conflict('questions_locked', 'The questions cannot change once someone has answered');
    }
    await tx.db.updateTable('surveys').set(row).where('id', '=', id).execute();
    await rewordNotifications(tx, id, row.title);
    return finish(tx, 'survey.corrected', id);
  });
}

/** Takes a survey away from staff. Admins keep its results. */
export function withdrawSurvey(context, id) {
  return context.transact(async (tx) => {
    await lockSurvey(tx, id);
    await tx.db.updateTable('surveys').set({ withdrawnAt: tx.now }).where('id', '=', id).execute();
    await withdrawNotifications(tx, id);
    await finish(tx, 'survey.withdrawn', id);
  });
}
