import { forwarding, messageEdit, newMessage } from '@companion/rules/chat/schemas';
import { z } from 'zod';
import { forwardMessages } from '../../domain/chat/forward.js';
import { setPinned } from '../../domain/chat/pins.js';
import { setReaction } from '../../domain/chat/reactions.js';
import { deleteMessage, editMessage } from '../../domain/chat/revise.js';
import { sendMessage } from '../../domain/chat/send.js';
import { route } from '../route.js';
import { message } from '../shapes/chat.js';
import { listOf } from '../shapes/common.js';

const reaction = { params: { emoji: z.string().max(32) }, returns: message };

export const routes = [
  route(
    'POST /conversations/:id/messages',
    {
      summary: 'Send a message; a resend with the same clientId returns the first',
      body: newMessage,
      status: 201,
      returns: message,
    },
    ({ context, params, body }) => sendMessage(context, params.id, body),
  ),
  route(
    'POST /forwards',
    {
      summary: 'Copy messages into other chats',
      body: forwarding,
      status: 201,
      returns: listOf(message.pick({ id: true, conversationId: true, seq: true })),
    },
    ({ context, body }) => forwardMessages(context, body),
  ),
  route(
    'PATCH /messages/:id',
    { summary: 'Edit one’s own text', body: messageEdit, returns: message },
    ({ context, params, body }) => editMessage(context, params.id, body),
  ),
  route(
    'DELETE /messages/:id',
    { summary: 'Delete one’s own message', returns: message },
    ({ context, params }) => deleteMessage(context, params.id),
  ),
  route(
    'PUT /messages/:id/reactions/:emoji',
    { summary: 'React to a message', ...reaction },
    ({ context, params }) => setReaction(context, params.id, params.emoji, true),
  ),
  route(
    'DELETE /messages/:id/reactions/:emoji',
    { summary: 'Take a reaction back', ...reaction },
    ({ context, params }) => setReaction(context, params.id, params.emoji, false),
  ),
  route(
    'PUT /messages/:id/pin',
    { summary: 'Pin a message for all members', returns: message },
    ({ context, params }) => setPinned(context, params.id, true),
  ),
  route(
    'DELETE /messages/:id/pin',
    { summary: 'Unpin a message', returns: message },
    ({ context, params }) => setPinned(context, params.id, false),
  ),
];
