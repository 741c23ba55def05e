import { expect, test } from 'vitest';
import { numbers, say, searchAs, startDirect, textOf, writeHistory } from '../../../test/chat.js';
import { upload } from '../../../test/media.js';
import { startCompany } from '../../../test/startCompany.js';

const QUERIES_BY_TEXT = {
  明日の会議室: ['会議', '室', '明日の会議室'],
  議会と会社: ['議会'],
  'ОТЧЁТ готов': ['отчёт', 'отчет', 'гот отч'],
  'Réunion à Zürich': ['reunion zurich', 'ZÜR'],
  'مُحَمَّد وصل': ['محمد'],
  שָׁלוֹם: ['שלום'],
  ประชุมพรุ่งนี้: ['พรุ่งนี้'],
  '내일 회의실에서': ['회의'],
  'कल बैठक है': ['बैठक'],
  新しいAPIの設計: ['api', 'APIの'],
  'Shipped 🚀': ['🚀'],
  'It’s 100% C++ "OR" not': ['100%', 'c++', '"or"', 'NOT'],
};

test('search ignores case, accents and vowel marks, in any script', async () => {
  const { ana, ben } = await startCompany();
  const chat = await startDirect(ana, ben);
  for (const text of Object.keys(QUERIES_BY_TEXT)) await say(ana, chat, text);

  for (const [text, queries] of Object.entries(QUERIES_BY_TEXT)) {
    for (const query of queries) expect(await searchAs(ben, query), query).toEqual([text]);
  }
  for (const pattern of ['', '%', '*', '.*', "' or 1=1 --", 'r_union', 'a:* | !b', '"', '\\']) {
    expect(await searchAs(ben, pattern), pattern).toEqual([]);
  }
});

test('search covers one’s own chats or one of them, newest first, in pages', async () => {
  const { ana, ben, cho, admin } = await startCompany();
  const [withBen, withCho] = [await startDirect(ana, ben), await startDirect(ana, cho)];
  for (const n of numbers(1, 5)) await say(ana, n % 2 ? withBen : withCho, `Plan ${n}`);

  const first = await ana.get('/messages?q=plan&limit=3');
  const second = await ana.get(`/messages?q=plan&limit=3&cursor=${first.nextCursor}`);

  expect(first.items.map(textOf)).toEqual(['Plan 5', 'Plan 4', 'Plan 3']);
  expect(second).toMatchObject({ items: [{ text: 'Plan 2' }, { text: 'Plan 1' }] });
  expect(second.nextCursor).toBeUndefined();
  expect(await searchAs(ana, 'plan', `&conversationId=${withCho.id}`)).toEqual([
    'Plan 4',
    'Plan 2',
  ]);
  expect(await searchAs(ben, 'plan', `&conversationId=${withCho.id}`)).toEqual([]);
  expect(await searchAs(admin, 'plan')).toEqual([]);
});

test('a document is found by its name', async () => {
  const { ana, ben } = await startCompany();
  const { mediaKey } = await upload(ana, 'document');
  await say(ana, await startDirect(ana, ben), 'Here', { kind: 'document', mediaKey });

  expect(await searchAs(ben, 'document.pdf')).toEqual(['Here']);
});

test('the job indexes a long backlog, so that a search need not', async () => {
  const company = await startCompany();
  const { ana, ben, runJobs, transact } = company;
  const chat = await startDirect(ana, ben);
  await writeHistory(company, chat, 1200, (n) => ({ sender: ana, text: `Note ${n}x` }));

  await runJobs();

  const indexed = await transact(({ db }) =>
    db.selectFrom('messageTerms').select('terms').execute(),
  );
  expect(indexed).toHaveLength(1200);
  expect(await searchAs(ben, '1200x')).toEqual(['Note 1200x']);
});
