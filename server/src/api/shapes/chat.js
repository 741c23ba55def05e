import { MEDIA_KINDS } from '@companion/rules/media/limits';
import { z } from 'zod';
import { dateTime, directoryEntry, person } from './common.js';
import { media } from './media.js';

const kind = z.enum(['text', ...MEDIA_KINDS, 'system']);
const optionalText = z.string().nullable();
const named = z.object({ id: z.string(), name: z.string() });

/** A message's number, or a count of changes, in a query string. */
export const position = z.coerce.number().int().min(0);

const quote = z.object({
  state: z.enum(['shown', 'deleted', 'earlier']),
  id: z.string(),
  seq: z.int().optional(),
  senderId: z.string().optional(),
  senderName: z.string().optional(),
  kind: kind.optional(),
  text: optionalText.optional(),
});

export const message = z.object({
  id: z.string(),
  conversationId: z.string(),
  seq: z.int(),
  changeNo: z.int(),
  clientId: optionalText,
  senderId: z.string(),
  sender: person,
  kind,
  text: optionalText,
  mediaKey: optionalText,
  durationSec: z.number().nullable(),
  media: media.nullable(),
  replyToId: optionalText,
  replyTo: quote.nullable(),
  forwardedFromId: optionalText,
  mentions: z.array(named),
  reactions: z.record(z.string(), z.array(z.string())),
  system: z.object({ action: z.string(), people: z.array(named), name: optionalText }).nullable(),
  sentAt: dateTime,
  editedAt: dateTime.nullable(),
  pinnedAt: dateTime.nullable(),
  deletedAt: dateTime.nullable(),
});

export const conversation = z.object({
  id: z.string(),
  type: z.enum(['direct', 'group']),
  name: optionalText,
  title: z.string(),
  photoKey: optionalText,
  avatarUrl: optionalText,
  peer: directoryEntry.nullable(),
  memberIds: z.array(z.string()),
  ownerId: optionalText,
  createdById: z.string(),
  firstSeq: z.int(),
  lastSeq: z.int(),
  changeCount: z.int(),
  lastMessage: message.nullable(),
  lastMessageAt: dateTime,
  readSeq: z.int(),
  lastReadAt: dateTime.nullable(),
  othersReadSeq: z.int(),
  unreadCount: z.int(),
  mentionCount: z.int(),
  markedUnread: z.boolean(),
  pinned: z.boolean(),
  archived: z.boolean(),
  mutedUntil: dateTime.nullable(),
});
