import { newId } from '../../infra/ids.js';
import { notFound } from '../../infra/refusal.js';
import { audit } from '../audit/entries.js';
import { detachMedia, replaceMedia } from '../media/references.js';
import { rewordNotifications, withdrawNotifications } from '../notifications/notify.js';
import { readAnnouncement } from './announcements.js';
import { tellOfCorrection, tellOfPublication } from './events.js';

function setImage(tx, id, imageKey) {
  return replaceMedia(tx, { holder: 'announcement', id }, [imageKey], {
    kinds: ['image'],
    field: 'imageKey',
  });
}

export function publishAnnouncement(context, input) {
  return context.transact(async (tx) => {
    const id = newId();
    await tx.db
      .insertInto('announcements')
      .values({ ...input, id, authorId: tx.actor.id, publishedAt: tx.now })
      .execute();
    await setImage(tx, id, input.imageKey);
    await audit(tx, 'announcement.published', id);
    await tellOfPublication(tx, 'announcement.published', id, {
      title: 'New announcement',
      body: input.title,
      link: `/updates/announcements/${id}`,
    });
    return readAnnouncement(tx, id);
  });
}

export function correctAnnouncement(context, id, input) {
  return context.transact(async (tx) => {
    await tx.db
      .updateTable('announcements')
      .set({ ...input, editedAt: tx.now })
      .where('id', '=', id)
      .execute();
    const announcement = await readAnnouncement(tx, id);
    await setImage(tx, id, input.imageKey);
    await rewordNotifications(tx, id, input.title);
    await audit(tx, 'announcement.corrected', id);
    tellOfCorrection(tx);
    return announcement;
  });
}

export function withdrawAnnouncement(context, id) {
  return context.transact(async (tx) => {
    const removed = await tx.db
      .deleteFrom('announcements')
      .where('id', '=', id)
      .returning('title')
      .executeTakeFirst();
    if (!removed) throw notFound('Announcement');
    await detachMedia(tx, { holder: 'announcement', id });
    await withdrawNotifications(tx, id);
    await audit(tx, 'announcement.withdrawn', id, removed);
    tellOfCorrection(tx);
  });
}
