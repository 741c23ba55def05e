import { expect, test } from 'vitest';
import { completeMention, finishedText, suggestMembers } from './mentions';

const BEN = { id: 'ben', name: 'Ben Okoro' };
const CHO = { id: 'cho', name: 'Cho Müller' };

test.each([
  ['@', [BEN, CHO]],
  ['Ask @MUL', [CHO]],
  ['(@ben ok', [BEN]],
  ['ana@ben', []],
  ['Meet @ noon', []],
  ['@Ben Okoro ', []],
])('after %j the right members are offered', (text, people) => {
  expect(suggestMembers(text, [BEN, CHO])).toEqual(people);
});

test('a finished mention is not offered again', () => {
  expect(suggestMembers('@Ben Okoro', [BEN], [BEN])).toEqual([]);
});

test('a mention is completed in the middle of a sentence', () => {
  expect(completeMention({ text: 'Ask @b about it', mentions: [CHO] }, 6, BEN)).toEqual({
    text: 'Ask @Ben Okoro about it',
    mentions: [CHO, BEN],
    caret: 15,
  });
});

test('a mention that was typed over alerts nobody', () => {
  expect(finishedText({ text: ' @Ben Okoro and @Cho ', mentions: [BEN, CHO] })).toEqual({
    text: '@Ben Okoro and @Cho',
    mentions: [BEN],
  });
});
