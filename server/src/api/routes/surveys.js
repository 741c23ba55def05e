import { QUESTION_KINDS } from '@companion/rules/updates/questions';
import { surveyInput } from '@companion/rules/updates/schemas';
import { z } from 'zod';
import {
  correctSurvey,
  publishSurvey,
  withdrawSurvey,
} from '../../domain/updates/publishSurvey.js';
import {
  exportSurveyResults,
  listManagedSurveys,
  readSurveyResults,
} from '../../domain/updates/surveyResults.js';
import { answerSurvey, listSurveys, readSurvey } from '../../domain/updates/surveys.js';
import { route } from '../route.js';
import { dateTime, listOf, pageQuery } from '../shapes/common.js';

const roles = ['admin'];
const answers = z.record(
  z.string(),
  z.union([z.string(), z.array(z.string()), z.number(), z.null()]),
);

const survey = z.object({
  id: z.string(),
  title: z.string(),
  questions: z.array(
    z.object({
      id: z.string(),
      kind: z.enum(QUESTION_KINDS),
      text: z.string(),
      options: z.array(z.string()).optional(),
    }),
  ),
  opensAt: dateTime,
  closesAt: dateTime.nullable(),
});
const ownSurvey = survey.extend({ answers: answers.nullable(), submittedAt: dateTime.nullable() });
const managedSurvey = survey.extend({ withdrawnAt: dateTime.nullable(), responseCount: z.int() });
const results = managedSurvey.extend({
  totals: z.array(
    z.object({
      questionId: z.string(),
      answerCount: z.int(),
      choices: z.array(z.object({ label: z.string(), count: z.int() })),
      texts: z.array(z.string()),
    }),
  ),
});

export const routes = [
  route(
    'GET /surveys',
    {
      summary: 'Surveys that have opened, with one’s own answers',
      query: pageQuery,
      returns: listOf(ownSurvey),
    },
    ({ context, query }) => listSurveys(context, query),
  ),
  route('GET /surveys/:id', { summary: 'One survey', returns: ownSurvey }, ({ context, params }) =>
    readSurvey(context, params.id),
  ),
  route(
    'POST /surveys/:id/responses',
    {
      summary: 'Answer a survey, once',
      body: z.object({ answers }),
      returns: ownSurvey,
      status: 201,
    },
    ({ context, params, body }) => answerSurvey(context, params.id, body),
  ),
  route(
    'GET /admin/surveys',
    {
      summary: 'Every survey, with its number of responses',
      roles,
      query: pageQuery,
      returns: listOf(managedSurvey),
    },
    ({ context, query }) => listManagedSurveys(context, query),
  ),
  route(
    'POST /admin/surveys',
    {
      summary: 'Publish or schedule a survey',
      roles,
      body: surveyInput,
      returns: managedSurvey,
      status: 201,
    },
    ({ context, body }) => publishSurvey(context, body),
  ),
  route(
    'GET /admin/surveys/:id',
    { summary: 'A survey with its totals', roles, returns: results },
    ({ context, params }) => readSurveyResults(context, params.id),
  ),
  route(
    'GET /admin/surveys/:id/export',
    { summary: 'Responses as CSV, without names or times', roles, download: true },
    ({ context, params }) => exportSurveyResults(context, params.id),
  ),
  route(
    'PUT /admin/surveys/:id',
    { summary: 'Correct a survey', roles, body: surveyInput, returns: managedSurvey },
    ({ context, params, body }) => correctSurvey(context, params.id, body),
  ),
  route(
    'DELETE /admin/surveys/:id',
    { summary: 'Withdraw a survey, keeping its results', roles },
    ({ context, params }) => withdrawSurvey(context, params.id),
  ),
];
