import { createSearchIndex } from '../searchIndex.js';

export async function up(tools) {
  const { db, createTable, id, ref, text, instant, integer, boolean, json } = tools;

  await createTable('conversations', {
    id,
    type: text,
    name: text.optional(),
    photoKey: text.optional(),
    ownerId: ref('employees').optional(),
    createdById: ref('employees'),
    pairKey: text.optional().unique(),
    rosterId: text,
    lastSeq: integer.defaultTo(0),
    changeCount: integer.defaultTo(0),
    lastMessageAt: instant,
  });
  await createTable(
    'conversationMembers',
    {
      conversationId: ref('conversations'),
      employeeId: ref('employees'),
      joinedAt: instant,
      firstSeq: integer,
      readSeq: integer,
      lastReadAt: instant.optional(),
      markedUnread: boolean.defaultTo(false),
      pinned: boolean.defaultTo(false),
      archived: boolean.defaultTo(false),
      mutedUntil: instant.optional(),
    },
    { primaryKey: ['conversationId', 'employeeId'], indexes: [['employeeId']] },
  );
  await createTable(
    'messages',
    {
      id,
      conversationId: ref('conversations'),
      seq: integer,
      changeNo: integer,
      senderId: ref('employees'),
      // The sender's id and the client id as one value, so that a batch finds its resends at once.
      sendKey: text.optional().unique(),
      kind: text,
      text: text.optional(),
      media: json.optional(),
      replyToId: text.optional(),
      forwardedFromId: text.optional(),
      mentions: json.optional(),
      reactions: json.optional(),
      system: json.optional(),
      sentAt: instant,
      editedAt: instant.optional(),
      pinnedAt: instant.optional(),
      deletedAt: instant.optional(),
    },
    { unique: [['conversationId', 'seq']], indexes: [['conversationId', 'changeNo']] },
  );
  for (const column of ['media', 'mentions', 'pinnedAt']) {
    await db.schema
      .createIndex(`messages_with_${column}`)
      .on('messages')
      .columns(['conversationId', 'seq'])
      .where(column, 'is not', null)
      .execute();
  }

  await createSearchIndex(tools);
  await createTable(
    'searchProgress',
    { conversationId: ref('conversations'), changeNo: integer },
    { primaryKey: ['conversationId'] },
  );
}
