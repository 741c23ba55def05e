export async function up({ createTable, id, ref, text, instant, integer, boolean, json }) {
  await createTable(
    'mediaFiles',
    {
      id,
      uploaderId: ref('employees'),
      // `uploaded`, then `attached`, then `released` until its bytes have been erased.
      status: text,
      kind: text,
      type: text,
      name: text,
      size: integer,
      width: integer.optional(),
      height: integer.optional(),
      durationSec: integer.optional(),
      waveform: json.optional(),
      hasThumbnail: boolean,
      createdAt: instant,
    },
    { indexes: [['status', 'createdAt']] },
  );
  await createTable(
    'mediaReferences',
    { holder: text, recordId: text, mediaKey: ref('mediaFiles') },
    { primaryKey: ['holder', 'recordId', 'mediaKey'], indexes: [['mediaKey']] },
  );
  await createTable(
    'mediaCookies',
    { id, sessionId: ref('sessions').cascade() },
    { indexes: [['sessionId']] },
  );
}
