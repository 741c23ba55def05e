import { fireEvent, screen } from 'expo-router/testing-library';
import { apiAs, openPhone } from '../../../test/phone/openPhone';

test('holding a chat opens its actions', async () => {
  await openPhone('maya', '/chats');

  await fireEvent(await screen.findByRole('button', { name: /^Lunch crew,/ }), 'longPress');

  expect(await screen.findByText('Pin to top')).toBeTruthy();
});

test('group info lists the members, and gives only the owner their controls', async () => {
  const { items } = await apiAs('maya').get('/conversations');
  const { id } = items.find(({ name }) => name === 'Spring release');

  await openPhone('maya', `/chats/${id}/info`);

  expect(await screen.findByText('Sofia Marchetti')).toBeTruthy();
  expect(screen.getByText('9 members')).toBeTruthy();
  expect(screen.queryByText('Add members')).toBeNull();
});
