import { addRoom, at } from './rooms.js';
import { startCompany } from './startCompany.js';

/** A company at 09:00 with `roomA` and `roomB`. */
export async function startWithRooms(options) {
  const company = await startCompany({ now: at('09:00'), ...options });
  const roomA = await addRoom(company, 'Room A');
  return { ...company, roomA, roomB: await addRoom(company, 'Room B') };
}
