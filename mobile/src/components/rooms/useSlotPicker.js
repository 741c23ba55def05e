import { router } from 'expo-router';
import { useCallback } from 'react';
import { useMe } from '../../stores/account';
import { draftAt } from './drafts';

/** What a tap on a slot does: one's own booking opens, and any other time goes to `onDraft`. */
export function useSlotPicker({ today: { end } }, onDraft) {
  const myId = useMe().id;
  return useCallback(
    (room, { start, taken }) => {
      if (taken?.holder?.id === myId) router.push(`/rooms/bookings/${taken.id}`);
      else onDraft(draftAt(room, start, { end }));
    },
    [myId, end, onDraft],
  );
}
