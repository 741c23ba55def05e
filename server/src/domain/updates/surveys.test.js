import { expect, test } from 'vitest';
import { startCompany } from '../../../test/startCompany.js';

const SURVEY = {
  title: 'Lunch',
  questions: [
    { kind: 'single', text: 'Where?', options: ['In', 'Out'] },
    { kind: 'multiple', text: 'When?', options: ['Mon', 'Tue'] },
    { kind: 'rating', text: 'How good?' },
    { kind: 'text', text: 'Why?' },
  ],
};

async function startSurvey(changes) {
  const company = await startCompany();
  const { id } = await company.admin.post('/admin/surveys', { ...SURVEY, ...changes });
  const answer = (person, answers = { q3: 4 }) =>
    person.post(`/surveys/${id}/responses`, { answers });
  return { ...company, id, answer, managed: `/admin/surveys/${id}` };
}

test('a survey takes answers only from its opening until its close, and is announced once', async () => {
  const [opensAt, closesAt] = ['2027-03-10T10:00:00Z', '2027-03-10T11:00:00Z'];
  const { ana, ben, cho, clock, runJobs, answer } = await startSurvey({ opensAt, closesAt });

  clock.set('2027-03-10T09:59:59.999Z');
  await expect(answer(ana)).rejects.toMatchObject({ status: 404 });
  expect((await ana.get('/surveys')).items).toEqual([]);

  clock.set(opensAt);
  await answer(ana);
  await runJobs();
  clock.set('2027-03-10T10:59:59.999Z');
  await runJobs();
  await answer(ben);
  expect((await cho.get('/notifications')).items).toMatchObject([{ title: 'New survey' }]);

  clock.set(closesAt);
  await expect(answer(cho)).rejects.toMatchObject({
    status: 422,
    message: 'This survey has closed',
  });
});

test('a survey that is put off or closes stops asking, and asks the rest when it opens again', async () => {
  const { ana, ben, admin, clock, runJobs, answer, managed } = await startSurvey();
  const [opensAt, closesAt] = ['2027-03-10T10:00:00Z', '2027-03-10T11:00:00Z'];
  const alertCount = async (person) => (await person.get('/notifications')).items.length;
  await answer(ana);

  await admin.put(managed, { ...SURVEY, opensAt, closesAt });
  expect(await alertCount(ben)).toBe(0);

  clock.set(opensAt);
  await runJobs();
  expect([await alertCount(ana), await alertCount(ben)]).toEqual([0, 1]);

  const live = await ben.listen();
  clock.set(closesAt);
  await runJobs();
  expect((await live.drain()).map(({ type }) => type)).toContain('home.changed');
  expect(await alertCount(ben)).toBe(0);
});

test('each person answers once, even with two taps at the same moment', async () => {
  const { ana, admin, answer, managed } = await startSurvey();

  const race = await Promise.allSettled([answer(ana), answer(ana), answer(ana)]);

  expect(race.map(({ reason }) => reason?.code).sort()).toEqual([
    'already_answered',
    'already_answered',
    undefined,
  ]);
  expect((await admin.get(managed)).responseCount).toBe(1);
});

test.each([
  [{ q1: 'Elsewhere' }, 'Choose from the options'],
  [{ q2: 'Mon' }, 'Choose from the options'],
  [{ q3: 6 }, 'A rating must be a whole number from 1 to 5'],
  [{ q9: 'x' }, 'The questions have changed. Open the survey again.'],
  [{ q2: [], q4: ' ' }, 'Answer at least one question'],
])('%j is refused, and uses up nothing', async (answers, message) => {
  const { ana, answer } = await startSurvey();

  await expect(answer(ana, answers)).rejects.toMatchObject({ status: 422, message });

  expect((await answer(ana)).answers).toEqual({ q3: 4 });
});

test('questions lock at the first answer, while the title and close can still change', async () => {
  const { ana, admin, answer, managed } = await startSurvey();
  const shorter = { ...SURVEY, questions: SURVEY.questions.slice(0, 3) };
  await admin.put(managed, shorter);
  await answer(ana);

  await expect(admin.put(managed, SURVEY)).rejects.toMatchObject({
    status: 409,
    code: 'questions_locked',
  });
  await expect(
    admin.put(managed, { ...shorter, closesAt: '2027-03-10T09:00:00Z' }),
  ).rejects.toThrow('must close after');
  expect((await admin.put(managed, { ...shorter, title: 'Food' })).title).toBe('Food');
});

test('results outlive a withdrawal, name nobody, and export as text', async () => {
  const { ana, ben, admin, id, answer, managed } = await startSurvey();
  await answer(ana, { q1: 'Out', q2: ['Mon', 'Tue', 'Mon'], q3: 5, q4: '=1+1' });
  await answer(ben, { q1: 'In', q2: ['Mon'] });
  await admin.delete(managed);

  const results = await admin.get(managed);

  expect(
    results.totals.map(({ choices, texts }) => [...choices.map(({ count }) => count), ...texts]),
  ).toEqual([[1, 1], [2, 1], [0, 0, 0, 0, 1], ['=1+1']]);
  expect(JSON.stringify(results)).not.toMatch(new RegExp(`${ana.id}|Reyes`));
  expect(await admin.get(`${managed}/export`)).toBe(
    'Where?,When?,How good?,Why?\r\nIn,Mon,,\r\nOut,"Mon; Tue",5,\'=1+1\r\n',
  );
  await expect(ana.get(`/surveys/${id}`)).rejects.toMatchObject({ status: 404 });
  await expect(ana.get(managed)).rejects.toMatchObject({ status: 403 });
});
