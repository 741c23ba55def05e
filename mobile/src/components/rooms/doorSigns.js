import { doorCodeOf } from '@companion/rules/rooms/doorCodes';
import { serverUrl } from '../../device/platform';
import { t } from '../../i18n/translate';
import { roomFacts } from './words';

/** A room's page for `printCodes`. */
export function doorSignOf(room) {
  return {
    title: room.name,
    subtitle: roomFacts(room),
    value: doorCodeOf(serverUrl, room.id),
    note: t('rooms.door.signNote'),
  };
}
