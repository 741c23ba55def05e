import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { apiAs, openPhone, settle } from '../../../test/phone/openPhone';

test('a free slot on the timeline is booked under a typed title', async () => {
  const title = `Planning on ${Platform.OS}`;
  await openPhone('olga', '/rooms');
  fireEvent.press(screen.getByRole('tab', { name: 'Timeline' }));
  // Under large text the list comes first.
  const toGrid = screen.queryByLabelText('Show as a timeline');
  if (toGrid) fireEvent.press(toGrid);

  // The two platforms share a server, so each takes a room of its own.
  const room = Platform.OS === 'ios' ? 'Anchor' : 'Galley';
  fireEvent.press(screen.getAllByLabelText(new RegExp(`^${room}, .*, Free$`)).at(-1));
  fireEvent.changeText(await screen.findByLabelText('Title'), title);
  fireEvent.press(screen.getByText(/^Book \d/));
  await screen.findByText('The room is yours');
  await settle();

  const { items } = await apiAs('olga').get('/room-bookings');
  expect(items.find((booking) => booking.title === title).room.name).toBe(room);
});
