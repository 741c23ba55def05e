import { HOUR, MINUTE } from '@companion/rules/common/durations';
import { stateOf } from '@companion/rules/rooms/availability';
import { t } from '../../i18n/translate';

const EQUIPMENT_ICONS = {
  screen: 'television',
  video: 'video-outline',
  whiteboard: 'presentation',
  phone: 'phone-outline',
  projector: 'projector',
  stepFree: 'wheelchair-accessibility',
};

export function equipmentOption(item) {
  return { value: item, label: t(`rooms.equipment.${item}`), icon: EQUIPMENT_ICONS[item] };
}

function lengthInWords(length) {
  const parts = { hours: Math.floor(length / HOUR), minutes: (length % HOUR) / MINUTE };
  if (parts.hours === 0) return t('rooms.length.minutes', parts);
  return t(parts.minutes === 0 ? 'rooms.length.hours' : 'rooms.length.both', parts);
}

export function lengthOptions(lengths) {
  return lengths.map((value) => ({ value, label: lengthInWords(value) }));
}

/** "Floor 2", but "Ground floor" as it was typed. */
export function floorInWords(floor) {
  return /^\S{1,3}$/.test(floor) ? t('rooms.floor', { floor }) : floor;
}

export function roomFacts({ capacity, floor }) {
  return `${t('rooms.seats', { count: capacity })} · ${floorInWords(floor)}`;
}

/** "Free until 14:00" or "Busy, free at 11:30", with the tone to show it in. */
export function stateInWords(room, { now, today }, calendar) {
  const { isFree, until, current, freeAt } = stateOf(room, now, today);
  const change = until ?? freeAt;
  const busy = current?.holder ? 'busy' : 'blocked';
  const key = `rooms.state.${isFree ? 'free' : busy}${change ? 'Until' : ''}`;
  return {
    text: t(key, { time: change && calendar.timeOf(change) }),
    tone: isFree ? 'success' : 'warning',
  };
}

/** Who or what has a stretch of a room's day, or that it is free. */
export function takenInWords(taken, me) {
  if (!taken) return t('rooms.slot.free');
  if (!taken.holder) return t('rooms.slot.blocked', { reason: taken.reason });
  if (taken.holder.id === me.id) return t('rooms.slot.yours');
  return t('rooms.slot.takenBy', { name: taken.holder.name });
}
