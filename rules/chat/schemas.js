import { z } from 'zod';
import { id, requiredText } from '../common/fields.js';
import { MEDIA_KINDS } from '../media/limits.js';
import {
  MAX_FORWARDED_MESSAGES,
  MAX_FORWARD_TARGETS,
  MAX_GROUP_NAME_LENGTH,
  MAX_GROUP_SIZE,
  MAX_TEXT_LENGTH,
  MUTE_CHOICES,
} from './limits.js';

const messageText = z.string('The message must be text').refine(
  // An emoji is one character, though it takes two places in a string.
  (text) => text.length <= MAX_TEXT_LENGTH || [...text].length <= MAX_TEXT_LENGTH,
  `A message can be up to ${MAX_TEXT_LENGTH.toLocaleString('en-US')} characters`,
);

const people = z.array(id).max(MAX_GROUP_SIZE, `A group can have up to ${MAX_GROUP_SIZE} members`);

const groupName = requiredText('Group name', MAX_GROUP_NAME_LENGTH);

export const newMessage = z
  .object({
    clientId: z.string().min(1).max(128),
    kind: z.enum(['text', ...MEDIA_KINDS]).default('text'),
    text: messageText.nullish(),
    mediaKey: id.nullish(),
    replyToId: id.nullish(),
    mentionIds: people.optional(),
  })
  .refine(({ kind, text }) => kind !== 'text' || Boolean(text?.trim()), {
    path: ['text'],
    message: 'Write a message first',
  })
  .refine(({ kind, mediaKey }) => (kind === 'text') === !mediaKey, {
    path: ['mediaKey'],
    message: 'A text message has no file, and every other kind needs one',
  });

export const messageEdit = z.object({ text: messageText, mentionIds: people.optional() });

export const forwarding = z.object({
  messageIds: z
    .array(id)
    .min(1, 'Choose a message to forward')
    .max(MAX_FORWARDED_MESSAGES, `Forward up to ${MAX_FORWARDED_MESSAGES} messages at once`),
  conversationIds: z
    .array(id)
    .min(1, 'Choose a chat to forward to')
    .max(MAX_FORWARD_TARGETS, `Forward to up to ${MAX_FORWARD_TARGETS} chats at once`),
});

export const groupDetails = z.object({ name: groupName, photoKey: id.nullish() });

export const newConversation = z.discriminatedUnion(
  'type',
  [
    z.object({ type: z.literal('direct'), memberIds: people }),
    groupDetails.extend({ type: z.literal('group'), memberIds: people }),
  ],
  'A chat’s type is direct or group',
);

export const groupChanges = groupDetails.extend({ ownerId: id }).partial();

export const newMembers = z.object({ memberIds: people.min(1, 'Choose someone to add') });

export const preferenceChanges = z
  .object({
    pinned: z.boolean(),
    archived: z.boolean(),
    markedUnread: z.boolean(),
    mute: z.enum([...MUTE_CHOICES, 'off']),
  })
  .partial();
