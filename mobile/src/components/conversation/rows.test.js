import { describe, expect, test } from 'vitest';
import { buildRows } from './rows';

const VIEW = { myId: 'ana', hasOlder: false, othersReadSeq: 0, unread: null };

function thread(...lines) {
  return lines.map(([senderId, time, more], index) => ({
    id: `m${index + 1}`,
    seq: index + 1,
    clientId: `c${index + 1}`,
    kind: 'text',
    senderId,
    sentAt: new Date(`2027-03-${time}`).toISOString(),
    ...more,
  }));
}

function outline(messages, view) {
  return buildRows(messages, { ...VIEW, edges: new Set(), ...view }).map(
    ({ type, message, startsRun, endsRun }) =>
      type === 'message' ? `${startsRun ? '(' : ''}${message.seq}${endsRun ? ')' : ''}` : type,
  );
}

describe('the rows of a conversation', () => {
  test('a run is one sender within ten minutes, ended by a system line or midnight', () => {
    const messages = thread(
      ['ben', '09T10:00'],
      ['ben', '09T10:10'],
      ['ben', '09T10:21'],
      ['ben', '09T10:22', { kind: 'system' }],
      ['ben', '09T10:23'],
      ['ana', '09T23:59'],
      ['ana', '10T00:01'],
    );
    expect(outline(messages).join(' ')).toBe('day (1 2) (3) system (5) (6) day (7)');
  });

  test('the first of a partial history claims no day, since earlier ones may share it', () => {
    expect(outline(thread(['ben', '09T10:00']), { hasOlder: true })).toEqual(['(1)']);
  });

  test('a row keeps its shape when older messages load above it', () => {
    const messages = thread(['ben', '09T10:00'], ['ben', '09T10:01'], ['ben', '09T10:02']);
    const edges = new Set();
    expect(outline(messages.slice(1), { hasOlder: true, edges })).toEqual(['(2', '3)']);
    expect(outline(messages, { edges })).toEqual(['day', '(1)', '(2', '3)']);
  });

  test('the divider skips own, deleted and system messages, and ignores later arrivals', () => {
    const messages = thread(
      ['ana', '09T10:00'],
      ['ben', '09T11:00', { deletedAt: 'then' }],
      ['ben', '09T12:00', { kind: 'system' }],
      ['ben', '09T13:00'],
    );
    expect(outline(messages, { unread: { after: 0, until: 4 } }).slice(-2)).toEqual([
      'unread',
      '(4)',
    ]);
    expect(outline(messages, { unread: { after: 0, until: 3 } })).not.toContain('unread');
    expect(outline(messages.slice(3), { hasOlder: true, unread: { after: 0, until: 4 } })).toEqual([
      '(4)',
    ]);
  });

  test('a queued message keeps its key once sent, and never shares it with a colleague’s', () => {
    const [theirs, sent] = thread(['ben', '09T10:00', { clientId: 'c2' }], ['ana', '09T10:01']);
    const queued = { clientId: 'c2', queuedAt: sent.sentAt, status: 'waiting' };
    const last = (message, view) =>
      buildRows([theirs, message], { ...VIEW, edges: new Set(), ...view }).slice(-2);

    expect(last(queued)).toMatchObject([{ key: 'm1' }, { key: 'c2', delivery: 'waiting' }]);
    expect(last(sent)[1]).toMatchObject({ key: 'c2', delivery: 'sent' });
    expect(last(sent, { othersReadSeq: 2 })[1]).toMatchObject({ delivery: 'read' });
  });
});
