import { router } from 'expo-router';
import { draftAt } from './drafts';

/** What a tap on a slot does: one's own booking opens, and any other time goes to `onDraft`. */
export function slotPicker(me, today, onDraft) {
  return (room, { start, taken }) => {
    if (taken?.holder?.id === me.id) router.push(`/rooms/bookings/${taken.id}`);
    else onDraft(draftAt(room, start, today));
  };
}
