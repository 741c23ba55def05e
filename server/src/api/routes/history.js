import { id } from '@companion/rules/common/fields';
import { z } from 'zod';
import { listSharedMedia, readChanges, readHistory } from '../../domain/chat/history.js';
import { listPins } from '../../domain/chat/pins.js';
import { listReaders } from '../../domain/chat/reading.js';
import { searchMessages } from '../../domain/chat/search.js';
import { route } from '../route.js';
import { message, position } from '../shapes/chat.js';
import { dateTime, listOf, pageQuery, person } from '../shapes/common.js';

const limited = pageQuery.pick({ limit: true });

const historyQuery = limited
  .extend({ before: position.optional(), after: position.optional(), around: position.optional() })
  .refine(
    ({ before, after, around }) => [before, after, around].filter(Number.isInteger).length <= 1,
    'Give only one of before, after and around',
  );

const counted = z.object({ items: z.array(message), changeCount: z.int() });

export const routes = [
  route(
    'GET /conversations/:id/messages',
    {
      summary: 'A page of history, oldest first: the latest, or before, after or around a seq',
      query: historyQuery,
      returns: counted.extend({ firstSeq: z.int(), lastSeq: z.int() }),
    },
    ({ context, params, query }) => readHistory(context, params.id, query),
  ),
  route(
    'GET /conversations/:id/changes',
    {
      summary: 'Messages added or altered since a change count, or only the deleted ones',
      query: limited.extend({ since: position, only: z.enum(['deleted']).optional() }),
      returns: counted.extend({ hasMore: z.boolean() }),
    },
    ({ context, params, query }) => readChanges(context, params.id, query),
  ),
  route(
    'GET /conversations/:id/pins',
    { summary: 'Pinned messages, newest pin first', returns: listOf(message) },
    ({ context, params }) => listPins(context, params.id),
  ),
  route(
    'GET /conversations/:id/media',
    {
      summary: 'Messages with a file, newest first',
      query: limited.extend({
        shelf: z.enum(['visual', 'document', 'voice']).optional(),
        cursor: position.optional(),
      }),
      returns: listOf(message),
    },
    ({ context, params, query }) => listSharedMedia(context, params.id, query),
  ),
  route(
    'GET /messages',
    {
      summary: 'Search one’s chats, or one of them, newest first',
      query: pageQuery.extend({ q: z.string().max(200), conversationId: id.optional() }),
      returns: listOf(message),
    },
    ({ context, query }) => searchMessages(context, query),
  ),
  route(
    'GET /messages/:id/readers',
    {
      summary: 'Who has read one’s message, and who has not',
      returns: listOf(person.extend({ hasRead: z.boolean(), lastReadAt: dateTime.nullable() })),
    },
    ({ context, params }) => listReaders(context, params.id),
  ),
];
