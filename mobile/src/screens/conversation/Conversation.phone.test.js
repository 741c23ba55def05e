import { fireEvent, screen } from 'expo-router/testing-library';
import { Linking, Platform, View } from 'react-native';
import { apiAs, openPhone, settle } from '../../../test/phone/openPhone';

async function openGroupWith(text) {
  const [maya, priya] = [apiAs('maya'), apiAs('priya')];
  const memberIds = [(await maya.get('/me')).id, (await apiAs('daniel').get('/me')).id];
  const chat = await priya.post('/conversations', { type: 'group', name: Platform.OS, memberIds });
  await priya.post(`/conversations/${chat.id}/messages`, { clientId: chat.id, kind: 'text', text });
  await openPhone('maya', `/chats/${chat.id}`);
  return () => priya.get(`/conversations/${chat.id}`).then(({ lastMessage }) => lastMessage);
}

test('a long press opens the menu, from which a reply is written and sent', async () => {
  jest
    .spyOn(View.prototype, 'measureInWindow')
    .mockImplementation((done) => done(46, 300, 200, 34));
  const lastMessage = await openGroupWith('Who has the key?');

  fireEvent(await screen.findByText('Who has the key?'), 'longPress');
  fireEvent.press(await screen.findByRole('menuitem', { name: 'Reply' }));
  fireEvent.changeText(screen.getByLabelText('Message'), 'I do');
  fireEvent.press(screen.getByLabelText('Send'));
  await screen.findByLabelText('Sent');
  await settle();

  expect(await lastMessage()).toMatchObject({
    text: 'I do',
    replyTo: { text: 'Who has the key?' },
  });
});

test('a link is handed to the system', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await openGroupWith('Call +49 30 1234567');

  fireEvent.press(await screen.findByText('+49 30 1234567'));

  expect(openURL).toHaveBeenCalledWith('tel:+49301234567');
});
