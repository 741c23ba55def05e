import { toStaff } from '../../infra/live/audience.js';
import { replaceMedia } from '../media/references.js';
import { announceAccessChange } from '../people/accounts.js';
import { readMe } from './profile.js';

export async function editProfile(context, changes) {
  if (Object.keys(changes).length === 0) return readMe(context);

  await context.transact(async (tx) => {
    const { id, avatarKey: earlierKey } = tx.actor;
    const { avatarKey } = await tx.db
      .updateTable('employees')
      .set(changes)
      .where('id', '=', id)
      .returning('avatarKey')
      .executeTakeFirstOrThrow();
    const photo = { kinds: ['image'], field: 'avatarKey' };
    await replaceMedia(tx, { holder: 'employee', id }, [avatarKey], photo);

    announceAccessChange(tx, [id]);
    if (avatarKey !== earlierKey) tx.publish(toStaff, 'catalog.changed', { catalog: 'directory' });
  });
  return readMe(context);
}
