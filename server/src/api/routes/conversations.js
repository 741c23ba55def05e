import {
  groupChanges,
  newConversation,
  newMembers,
  preferenceChanges,
} from '@companion/rules/chat/schemas';
import { z } from 'zod';
import { listConversations, readConversation } from '../../domain/chat/conversations.js';
import { addMembers, changeGroup, removeMember } from '../../domain/chat/groups.js';
import { announceTyping, listMembers } from '../../domain/chat/membership.js';
import { setPreferences } from '../../domain/chat/preferences.js';
import { moveReadMarker } from '../../domain/chat/reading.js';
import { startConversation } from '../../domain/chat/start.js';
import { route } from '../route.js';
import { conversation } from '../shapes/chat.js';
import { dateTime, directoryEntry, listOf } from '../shapes/common.js';

const member = directoryEntry.extend({
  joinedAt: dateTime,
  firstSeq: z.int(),
  readSeq: z.int(),
  lastReadAt: dateTime.nullable(),
});

const readMarker = z.object({
  conversationId: z.string(),
  employeeId: z.string(),
  seq: z.int(),
  lastReadAt: dateTime.nullable(),
});

export const routes = [
  route(
    'GET /conversations',
    { summary: 'All of one’s chats, last message first', returns: listOf(conversation) },
    ({ context }) => listConversations(context),
  ),
  route(
    'POST /conversations',
    {
      summary: 'Start a group, or open the direct chat with a colleague',
      body: newConversation,
      status: 201,
      returns: conversation,
    },
    ({ context, body }) => startConversation(context, body),
  ),
  route(
    'GET /conversations/:id',
    { summary: 'One chat', returns: conversation },
    ({ context, params }) => readConversation(context, params.id),
  ),
  route(
    'PATCH /conversations/:id',
    {
      summary: 'As its owner, rename a group, set its photo or hand it over',
      body: groupChanges,
      returns: conversation,
    },
    ({ context, params, body }) => changeGroup(context, params.id, body),
  ),
  route(
    'PATCH /conversations/:id/preferences',
    {
      summary: 'Pin, archive, mute or mark unread, for oneself',
      body: preferenceChanges,
      returns: conversation,
    },
    ({ context, params, body }) => setPreferences(context, params.id, body),
  ),
  route(
    'GET /conversations/:id/members',
    { summary: 'A chat’s members and how far each has read', returns: listOf(member) },
    ({ context, params }) => listMembers(context, params.id),
  ),
  route(
    'POST /conversations/:id/members',
    { summary: 'As its owner, add people to a group', body: newMembers, returns: conversation },
    ({ context, params, body }) => addMembers(context, params.id, body.memberIds),
  ),
  route(
    'DELETE /conversations/:id/members/:employeeId',
    { summary: 'Leave a group or, as its owner, remove someone' },
    ({ context, params }) => removeMember(context, params.id, params.employeeId),
  ),
  route(
    'PUT /conversations/:id/read-marker',
    {
      summary: 'Move one’s read position forward',
      body: z.object({ seq: z.int().min(0) }),
      returns: readMarker,
    },
    ({ context, params, body }) => moveReadMarker(context, params.id, body.seq),
  ),
  route(
    'POST /conversations/:id/typing',
    { summary: 'Tell the other members that one is typing' },
    ({ context, params }) => announceTyping(context, params.id),
  ),
];
